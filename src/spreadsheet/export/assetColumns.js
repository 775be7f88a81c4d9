import { memoizeIn } from '../../../rules/support/memoize.js';
import { joinLabels } from '../textCells.js';
import { cellWords } from './cellWords.js';

const SEPARATOR = '; ';

// For records of {asset, standing}. People's formulas rely on the order, so a new column goes last.
export function assetColumns({ groups, connections }, t) {
  const { kinds, statuses, lists, declined, never, yes } = cellWords(t);
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  const batteryName = memoizeIn(new Map(), position =>
    t('battery:position', { position }),
  );

  function findingText(finding, { batteryCount }) {
    const { type, position, test } = finding;
    const remarks = [
      position && batteryCount > 1 && batteryName(position),
      test?.sharedBy &&
        connections.find(({ id }) => id === test.sharedBy)?.organizationName,
      finding.declined && declined,
    ].filter(Boolean);
    return remarks.length > 0
      ? `${statuses[type]} (${remarks.join(', ')})`
      : statuses[type];
  }

  const own =
    field =>
    ({ asset }) =>
      asset[field];
  return {
    name: own('name'),
    kind: ({ asset }) => kinds[asset.kind],
    vin: own('vin'),
    make: own('make'),
    model: own('model'),
    year: own('year'),
    batteryCode: own('batteryCode'),
    batteryCount: own('batteryCount'),
    customerEmail: own('customerEmail'),
    notes: own('notes'),
    verdict: ({ standing }) => statuses[standing.status],
    weakestPct: ({ standing }) => standing.lowestPct,
    lastTested: ({ standing: { visits } }) =>
      visits.length > 0 ? new Date(visits.at(-1).endTime) : null,
    assetId: own('id'),
    findings: ({ asset, standing: { findings } }) =>
      findings.map(finding => findingText(finding, asset)).join(SEPARATOR),
    workLists: ({ standing }) =>
      standing.lists.map(list => lists[list]).join(SEPARATOR),
    nextTest: ({ standing: { dueTime, archived } }) =>
      dueTime === null || archived ? null : new Date(dueTime),
    group: ({ asset }) => groupNames.get(asset.groupId),
    plate: own('plate'),
    serial: own('serial'),
    customerName: own('customerName'),
    customerPhone: own('customerPhone'),
    batteryLabels: ({ asset }) => joinLabels(asset.batteryLabels ?? []),
    testIntervalDays: ({ asset: { testIntervalDays: days } }) =>
      days === 0 ? never : days,
    archived: ({ standing }) => (standing.archived ? yes : null),
  };
}
