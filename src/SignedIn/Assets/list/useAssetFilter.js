import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ASSET_KINDS } from '../../../../rules/assetKinds.js';
import { useGroupSearch } from '../../../components/groups/useGroupSearch.js';
import { selectAssetList } from '../../../Store/assets.js';
import { selectGroups } from '../../../Store/groups.js';

export const ARCHIVED = 'archived';
export const UNGROUPED = 'ungrouped';

// Each chip is a kind of asset, UNGROUPED or ARCHIVED. Only those that narrow the list to something are offered.
function chipsFor(active, isUngrouped, hasArchived) {
  const kinds = new Set(active.map(({ kind }) => kind));
  return [
    ...ASSET_KINDS.filter(kind => kinds.size > 1 && kinds.has(kind)),
    active.some(isUngrouped) && !active.every(isUngrouped) && UNGROUPED,
    hasArchived && ARCHIVED,
  ].filter(Boolean);
}

// The assets that the chosen group, a chip and a search leave. `start` is another list's `settings`.
export function useAssetFilter(start = {}) {
  const search = useGroupSearch(start);
  const { typed, query, groupId, widened } = search;
  const [chosenChip, setChip] = useState(start.chip ?? null);
  const groups = useSelector(selectGroups);
  const active = useSelector(state => selectAssetList(state, { groupId }));
  const hasArchived = useSelector(
    state => selectAssetList(state, { groupId, archived: true }).length > 0,
  );
  const isUngrouped = useMemo(() => {
    const ids = new Set(groups.map(({ id }) => id));
    return asset => !ids.has(asset.groupId);
  }, [groups]);
  const chips = useMemo(
    () => chipsFor(active, isUngrouped, hasArchived),
    [active, isUngrouped, hasArchived],
  );
  // The chosen chip's last asset may have been changed or deleted.
  const chip = chips.includes(chosenChip) ? chosenChip : null;
  const found = useSelector(state =>
    selectAssetList(state, {
      groupId,
      query,
      kind: ASSET_KINDS.includes(chip) ? chip : null,
      archived: chip === ARCHIVED,
    }),
  );
  const assets = useMemo(
    () => (chip === UNGROUPED ? found.filter(isUngrouped) : found),
    [chip, found, isUngrouped],
  );

  return {
    assets,
    activeCount: active.length,
    search,
    chips,
    chip,
    setChip,
    settings: { typed, widened, chip },
    reset(text = '') {
      search.setTyped(text);
      setChip(null);
    },
  };
}
