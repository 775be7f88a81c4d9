import { technicianName } from '../../../rules/accounts/technicianName.js';
import { faultsOf } from '../../../rules/standing/findings.js';
import {
  effectiveTime,
  positionOf,
  wasCharged,
} from '../../../rules/standing/history.js';
import { isSample } from '../../../rules/samples.js';
import { cellWords } from './cellWords.js';

const byId = (list, valueOf) =>
  new Map(list.map(item => [item.id, valueOf(item)]));

// `watchedIds` is a Set of the tests with a Watch finding.
// People's formulas rely on the order, so a new column goes last.
export function testColumns(
  { assets, groups = [], members = [], connections = [], watchedIds },
  t,
) {
  const { kinds, types, verdicts, statuses, yes } = cellWords(t);
  const assetsById = byId(assets, asset => asset);
  const groupNames = byId(groups, ({ name }) => name);
  const technicians = byId(members, technicianName);
  const sharers = byId(connections, each => each.organizationName);
  const assetOf = test => assetsById.get(test.assetId);
  return {
    tested: test => new Date(effectiveTime(test)),
    asset: test => assetOf(test)?.name,
    position: test => assetOf(test) && positionOf(test),
    batteryVerdict: test => verdicts[test.batteryVerdict],
    sohPct: test => test.sohPct,
    startingVerdict: test => verdicts[test.startingVerdict],
    chargingVerdict: test => verdicts[test.chargingVerdict],
    nominalV: test => test.nominalV,
    batteryType: test => types[test.batteryType],
    ratedCca: test => test.ratedCca,
    measuredCca: test => test.measuredCca,
    ocv: test => test.ocv,
    crankV: test => test.crankV,
    chargeV: test => test.chargeV,
    newBattery: test => (test.newBattery ? yes : null),
    batteryCode: test => test.batteryCode,
    kind: test => kinds[assetOf(test)?.kind],
    vin: test => assetOf(test)?.vin,
    technician: ({ sharedBy, authorId }) =>
      sharedBy ? sharers.get(sharedBy) : technicians.get(authorId),
    notes: test => test.notes,
    lat: test => test.lat,
    lng: test => test.lng,
    sample: test => (isSample(test) ? yes : null),
    testerSerial: test => test.testerSerial.trim(),
    rawCode: test => test.rawCode,
    testId: test => test.id,
    assetId: test => assetOf(test)?.id,
    findings: test =>
      faultsOf(test)
        .concat(watchedIds?.has(test.id) ? 'watch' : [])
        .map(type => statuses[type])
        .join('; '),
    provisional: test => (wasCharged(test) ? null : yes),
    sharedBy: test => sharers.get(test.sharedBy),
    group: test => groupNames.get(assetOf(test)?.groupId),
    plate: test => assetOf(test)?.plate,
    customerName: test => assetOf(test)?.customerName,
    jobNumber: test => test.jobNumber,
    batteryLabel: test => assetOf(test)?.batteryLabels?.[positionOf(test) - 1],
    batterySerial: test => test.batterySerial,
    fittedOn: ({ fittedOn }) => fittedOn && { day: fittedOn },
    warrantyMonths: test => test.warrantyMonths,
  };
}
