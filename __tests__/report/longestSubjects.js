import { LIMITS } from '../../rules/limits.js';
import {
  MAX_CODE_LENGTH,
  MAX_SERIAL_LENGTH,
  withChecksum,
} from '../../rules/testerCode.js';
import { daysBefore, ISSUER, judged, TRUCK } from './subjects.js';

export const filled = (pattern, length) =>
  [...pattern.repeat(length)].slice(0, length).join('');

function longestCode({ rawCode }) {
  const body = `${rawCode.slice(0, rawCode.indexOf('|ck='))}|x=`;
  return withChecksum(
    body.padEnd(MAX_CODE_LENGTH - '|vmr=0000-0000|ck=00'.length, 'q7z'),
  );
}

// Every text at its limit, with the wordiest advice, two cautions and a trend.
export function longest(
  pattern,
  { notesPattern = pattern, batteryCount = LIMITS.batteryCount, reading } = {},
) {
  const text = field => filled(pattern, LIMITS[field]);
  const fields = { position: batteryCount };
  const latest = judged(
    {
      testerSerial: filled('W', MAX_SERIAL_LENGTH),
      testedAt: '2020-09-28T04:58:00.000Z',
      ratedCca: 3000,
      measuredCca: 2150,
      nominalV: 6,
      ocv: 12.5,
      crankV: 4.1,
      chargeV: 29.99,
      ...reading,
    },
    {
      ...fields,
      createdAt: daysBefore(100),
      batteryCode: TRUCK.batteryCode,
      notes: filled(notesPattern, LIMITS.notes),
    },
  );
  const test = { ...latest, rawCode: longestCode(latest) };
  const earlier = [
    [660, 12.7],
    [600, 12.1],
    [590, 12.7],
  ].map(([measuredCca, ocv], index) =>
    judged(
      { measuredCca, ocv, testedAt: daysBefore(400 - 90 * index) },
      fields,
    ),
  );
  return {
    test,
    testsOfAsset: [...earlier, test],
    asset: {
      ...TRUCK,
      name: text('assetName'),
      make: text('make'),
      model: text('model'),
      vin: filled('W', TRUCK.vin.length),
      batteryCount,
    },
    issuer: {
      ...ISSUER,
      name: text('organizationName'),
      contactLine: text('contactLine'),
      members: [{ ...ISSUER.members[0], displayName: text('displayName') }],
    },
  };
}

// Adds the customer, site, job, label and warranty, each at its limit too.
export function fullest(pattern, options) {
  const {
    test: bare,
    asset,
    testsOfAsset,
    ...records
  } = longest(pattern, options);
  const text = field => filled(pattern, LIMITS[field]);
  const test = {
    ...bare,
    jobNumber: text('jobNumber'),
    batterySerial: text('serial'),
    fittedOn: '2025-09-28',
    warrantyMonths: 240,
  };
  return {
    ...records,
    test,
    testsOfAsset: testsOfAsset.map(each => (each === bare ? test : each)),
    group: { name: text('groupName') },
    intervalDays: 90,
    asset: {
      ...asset,
      customerName: text('customerName'),
      plate: text('plate'),
      serial: text('serial'),
      batteryLabels: Array(asset.batteryCount).fill(text('batteryLabel')),
    },
  };
}
