import { nameKey, sortByKnown } from './knownAssets.js';
import { assetRowReader } from './readAssetRow.js';
import { readTable } from './readTable.js';

const TOTALS_LABEL = /^(?:grand |sub)?totals?(?:\s*:.*)?$/i;

// Gives a function that names the cause when a readable row is still no asset of its own.
function strayRowFinder() {
  const firstRows = new Map();
  return ({ row, fields, assetId }) => {
    if (!assetId && !fields.vin && TOTALS_LABEL.test(fields.name)) {
      return [{ reason: 'csv_totals_row' }];
    }
    // An exported id tells apart two assets that share a name or a VIN.
    const identity = `${assetId} ${fields.vin ?? nameKey(fields)}`;
    if (firstRows.has(identity)) {
      const reason = fields.vin ? 'csv_repeated_vin' : 'csv_repeated_name';
      return [{ reason, details: { row: firstRows.get(identity) } }];
    }
    firstRows.set(identity, row);
    return [];
  };
}

// Sorts a file's rows into new assets, assets that `ownAssets` has already, and problems. It saves nothing.
export function readAssetsCsv(bytes, ownAssets) {
  const { headings, columns, rows } = readTable(bytes);
  const readRow = assetRowReader({ headings, columns });
  const strayCauses = strayRowFinder();
  const good = [];
  const problems = [];

  for (const { row, cells } of rows) {
    const { fields, zeroRestored, causes: cellCauses } = readRow(cells);
    const assetId = cells[columns.assetId]?.trim() || null;
    const entry = { row, fields, assetId, zeroRestored };
    const causes = cellCauses.length ? cellCauses : strayCauses(entry);
    if (causes.length) {
      problems.push({ row, name: fields.name, causes });
    } else {
      good.push(entry);
    }
  }

  const used = new Set(Object.values(columns));
  const unreadHeadings = headings.filter(
    (heading, index) => heading && !used.has(index),
  );
  return { ...sortByKnown(good, ownAssets), problems, unreadHeadings };
}
