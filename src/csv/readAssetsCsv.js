import { assetRowReader } from './readAssetRow.js';
import { readTable } from './readTable.js';

const TOTALS_LABEL = /^(?:grand |sub)?totals?\b[\s:\d]*$/i;

const nameKey = ({ name }) => name.toLowerCase();

// Finds the asset that a row describes: by its exported id, by its VIN, or by its name where either lacks a VIN.
function assetFinder(assets) {
  const indexOf = (list, keyOf) =>
    new Map(list.map(asset => [keyOf(asset), asset]));
  const byId = indexOf(assets, ({ id }) => id);
  const byVin = indexOf(assets, ({ vin }) => vin);
  const byName = indexOf(assets, nameKey);
  const lackingVin = indexOf(
    assets.filter(({ vin }) => !vin),
    nameKey,
  );

  return (fields, assetId) => {
    const name = nameKey(fields);
    const same =
      byId.get(assetId) ??
      (fields.vin ? byVin.get(fields.vin) : byName.get(name));
    if (same) {
      return same;
    }
    // An asset has one VIN, so it can stand for only one such row.
    const namesake = lackingVin.get(name);
    lackingVin.delete(name);
    return namesake;
  };
}

// Sorts a file's rows into new assets, assets that `ownAssets` has already, and problems. It saves nothing.
export function readAssetsCsv(bytes, ownAssets) {
  const { headings, columns, rows } = readTable(bytes);
  const readRow = assetRowReader({ headings, columns });
  const findAsset = assetFinder(ownAssets);
  const firstRows = new Map();
  const added = [];
  const known = [];
  const problems = [];

  for (const { row, cells } of rows) {
    const { fields, zeroRestored, causes } = readRow(cells);
    const refuse = list =>
      problems.push({ row, name: fields.name, causes: list });
    if (causes.length) {
      refuse(causes);
      continue;
    }
    // An exported id tells apart two assets that share a name or a VIN.
    const assetId = cells[columns.assetId]?.trim();
    const identity = `${assetId} ${fields.vin ?? nameKey(fields)}`;
    if (firstRows.has(identity)) {
      const reason = fields.vin ? 'csv_repeated_vin' : 'csv_repeated_name';
      refuse([{ reason, details: { row: firstRows.get(identity) } }]);
    } else if (!assetId && !fields.vin && TOTALS_LABEL.test(fields.name)) {
      refuse([{ reason: 'csv_totals_row' }]);
    } else {
      firstRows.set(identity, row);
      const asset = findAsset(fields, assetId);
      if (asset) {
        known.push({ row, asset });
      } else {
        added.push({ row, fields, zeroRestored });
      }
    }
  }

  const used = new Set(Object.values(columns));
  const unreadHeadings = headings.filter(
    (heading, index) => heading && !used.has(index),
  );
  return { added, known, problems, unreadHeadings };
}
