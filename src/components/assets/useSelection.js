import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAssets } from '../../Store/assets.js';

// Ticks outlast a change of filter, so that assets can be gathered from several searches.
export function useSelection(shown) {
  const all = useSelector(selectAssets);
  const [ids, setIds] = useState(() => new Set());
  const assets = useMemo(() => all.filter(({ id }) => ids.has(id)), [all, ids]);
  const shownCount = useMemo(
    () => shown.filter(({ id }) => ids.has(id)).length,
    [shown, ids],
  );
  const hasAllShown = shownCount === shown.length;

  const toggle = useCallback(
    id =>
      setIds(last => {
        const next = new Set(last);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );

  function toggleShown() {
    const next = new Set(ids);
    shown.forEach(({ id }) => (hasAllShown ? next.delete(id) : next.add(id)));
    setIds(next);
  }

  return {
    assets,
    hiddenCount: assets.length - shownCount,
    hasAllShown,
    has: id => ids.has(id),
    toggle,
    toggleShown,
    clear: () => setIds(new Set()),
  };
}
