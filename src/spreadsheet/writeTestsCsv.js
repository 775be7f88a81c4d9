import { technicianName } from '../../rules/accounts/technicianName.js';
import { effectiveTime, positionOf } from '../../rules/history.js';
import { isSample } from '../../rules/samples.js';
import { cellWords } from './cellWords.js';
import { markAsText } from './textCells.js';
import { localTime, tableWriter } from './writeTable.js';

export function testsWriter({ assets, members, connections }, { t, locale }) {
  const { kinds, types, verdicts, yes } = cellWords(t);
  const assetCells = new Map(
    assets.map(({ id, name, kind, vin }) => [
      id,
      { id, name: markAsText(name), kind: kinds[kind], vin: markAsText(vin) },
    ]),
  );
  // A connection's test is marked with the organization that made it.
  const authors = new Map([
    ...members.map(each => [each.id, markAsText(technicianName(each))]),
    ...connections.map(each => [each.id, markAsText(each.organizationName)]),
  ]);
  const assetOf = test => assetCells.get(test.assetId);
  const columns = {
    tested: test => localTime(effectiveTime(test)),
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
    batteryCode: test => markAsText(test.batteryCode),
    kind: test => assetOf(test)?.kind,
    vin: test => assetOf(test)?.vin,
    technician: test => authors.get(test.sharedBy ?? test.authorId),
    notes: test => markAsText(test.notes),
    lat: test => test.lat,
    lng: test => test.lng,
    sample: test => (isSample(test) ? yes : null),
    testerSerial: test => markAsText(test.testerSerial.trim()),
    rawCode: test => test.rawCode,
    testId: test => test.id,
    assetId: test => assetOf(test)?.id,
  };
  return tableWriter(columns, { t, locale });
}
