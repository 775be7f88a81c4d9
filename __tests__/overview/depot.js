import { LIMITS } from '../../rules/limits.js';
import { buildAsset, buildGroup, buildId } from '../../test/records.js';
import { filled } from '../report/longestSubjects.js';
import { ISSUER } from '../report/subjects.js';
import { testAt } from './fleetState.js';

// A depot's December, beside a van of another customer.
export function depot() {
  const group = buildGroup({ name: 'North depot', email: 'depot@example.com' });
  const unnamed = { id: buildId(), email: 'night-shift@example.com' };
  const inDepot = (name, fields) =>
    buildAsset({ name, groupId: group.id, ...fields });
  const truck = inDepot('Truck 14', {
    batteryCount: 2,
    batteryCode: '614141900312',
  });
  const [car, van, late, unseen, fresh] = [
    'Pool car 2',
    'Service van 3',
    'Box truck 5',
    'Site pickup',
    'Parts van',
  ].map(name => inDepot(name));
  const stranger = buildAsset({ name: 'Bakery van' });
  const overcharged = { reading: { chargeV: 16.1 } };
  const tests = [
    testAt('2026-12-03', car, 66),
    ...[
      ['06-20', 86, 80],
      ['09-20', 80, 68],
      ['12-29', 74, 58],
    ].flatMap(([day, first, second]) => [
      testAt(`2026-${day}`, truck, first, { position: 1 }),
      testAt(`2026-${day}`, truck, second, {
        position: 2,
        fittedOn: '2025-11-03',
        warrantyMonths: 24,
      }),
    ]),
    testAt('2026-11-02', van, 90, overcharged),
    testAt('2026-12-21', van, 90, { ...overcharged, authorId: unnamed.id }),
    testAt('2026-08-30', late, 88),
    testAt('2026-12-10T09:00', fresh, 50, { fittedOn: '2024-05-01' }),
    testAt('2026-12-10T10:00', fresh, 100, { newBattery: true }),
    testAt('2026-12-11', stranger, 40),
  ];
  car.declinedTestIds = [tests[0].id];
  return {
    groups: [group],
    assets: [truck, car, van, late, unseen, fresh, stranger],
    tests,
    members: [...ISSUER.members, unnamed],
  };
}

// Six such depots in one group, with every text at its limit.
export function longestDepot(pattern) {
  const text = field => filled(pattern, LIMITS[field]);
  const depots = Array.from({ length: 6 }, depot);
  const group = buildGroup({ name: text('groupName') });
  return {
    groups: [group],
    assets: depots
      .flatMap(({ assets }) => assets)
      .map(asset => ({
        ...asset,
        groupId: group.id,
        name: text('assetName'),
        plate: text('plate'),
        customerName: text('customerName'),
        batteryLabels: [text('batteryLabel'), text('batteryLabel')],
      })),
    tests: depots.flatMap(({ tests }) => tests),
    members: [{ ...ISSUER.members[0], displayName: text('displayName') }],
    organization: {
      name: text('organizationName'),
      contactLine: text('contactLine'),
    },
  };
}
