import { survivingRow } from '../rows.js';
import { readSoundFields } from '../storage/soundFields.js';

// The id of the deleted asset that an entry's test or edit has landed on, if any.
function deletedAssetOf({ kind, record, isCopy }, rowOf) {
  const assetId = kind === 'assets' ? record.id : record.assetId;
  if (!assetId || isCopy || record.deletedAt) {
    return null;
  }
  const asset = survivingRow(rowOf, 'assets', assetId);
  return asset.was ? asset.id : null;
}

// The ids of assets that someone else deleted while work on them waited on this phone.
// They are kept until the user has answered the notice.
export async function openStranded({ disk, keys, crashes }, onChange) {
  let { assetIds = [] } = await readSoundFields(
    { disk, device: { crashes } },
    keys.stranded,
    { assetIds: Array.isArray },
  );

  async function store(ids) {
    if (ids.join() !== assetIds.join()) {
      await disk.write([[keys.stranded, { assetIds: ids }]]);
      assetIds = ids;
      onChange();
    }
  }

  return {
    assetIds: () => assetIds,
    // Call it before the settled entries leave the outbox.
    noteAmong(settled, { rowOf, outbox }) {
      const found = settled
        .map(entry => deletedAssetOf(entry, rowOf))
        .filter(id => id && !outbox.get('assets', id)?.record.deletedAt);
      const stillDeleted = assetIds.filter(id => rowOf('assets', id).was);
      return store([...new Set([...stillDeleted, ...found])]);
    },
    forget: assetId => store(assetIds.filter(id => id !== assetId)),
  };
}
