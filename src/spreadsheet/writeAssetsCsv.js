import { cellWords } from './cellWords.js';
import { markAsText } from './textCells.js';
import { localTime, writeTable } from './writeTable.js';

// `standings` maps an asset's id to its assetStanding().
export function writeAssetsCsv({ assets, standings }, { t, locale }) {
  const { kinds, verdicts } = cellWords(t);
  const standingOf = asset => standings.get(asset.id) ?? {};
  const columns = {
    name: asset => markAsText(asset.name),
    kind: asset => kinds[asset.kind],
    vin: asset => markAsText(asset.vin),
    make: asset => markAsText(asset.make),
    model: asset => markAsText(asset.model),
    year: asset => asset.year,
    batteryCode: asset => markAsText(asset.batteryCode),
    batteryCount: asset => asset.batteryCount,
    customerEmail: asset => markAsText(asset.customerEmail),
    notes: asset => markAsText(asset.notes),
    verdict: asset => verdicts[standingOf(asset).verdict ?? 'not_tested'],
    weakestPct: asset => standingOf(asset).weakest?.sohPct,
    lastTested: asset => {
      const time = standingOf(asset).lastTestedTime;
      return time && localTime(time);
    },
    assetId: asset => asset.id,
  };
  return writeTable(columns, assets, { t, locale });
}
