import { cellWords } from './cellWords.js';
import { markAsText } from './textCells.js';
import { localTime, tableWriter } from './writeTable.js';

// Its records are {asset, standing}.
export function assetsWriter({ t, locale }) {
  const { kinds, statuses } = cellWords(t);
  const columns = {
    name: ({ asset }) => markAsText(asset.name),
    kind: ({ asset }) => kinds[asset.kind],
    vin: ({ asset }) => markAsText(asset.vin),
    make: ({ asset }) => markAsText(asset.make),
    model: ({ asset }) => markAsText(asset.model),
    year: ({ asset }) => asset.year,
    batteryCode: ({ asset }) => markAsText(asset.batteryCode),
    batteryCount: ({ asset }) => asset.batteryCount,
    customerEmail: ({ asset }) => markAsText(asset.customerEmail),
    notes: ({ asset }) => markAsText(asset.notes),
    verdict: ({ standing }) => statuses[standing.status],
    weakestPct: ({ standing }) => standing.lowestPct,
    lastTested: ({ standing: { visits } }) =>
      visits.length > 0 ? localTime(visits.at(-1).endTime) : null,
    assetId: ({ asset }) => asset.id,
  };
  return tableWriter(columns, { t, locale });
}
