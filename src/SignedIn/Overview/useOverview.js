import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { spanOf } from '../../../rules/overview/periods.js';
import { useLongWork } from '../../hooks/useLongWork.js';
import { useNow } from '../../hooks/useNow.js';
import { selectGroupById } from '../../Store/groups.js';
import { loadOverview, selectFleetState } from '../../Store/overview.js';

// The figures of a route's {groupId, period}. They stay in view while new records are taken in,
// but never under another group's or period's name.
export function useOverview(params) {
  const { period } = params;
  const now = useNow();
  const fleetState = useSelector(selectFleetState);
  const group = useSelector(state => selectGroupById(state, params.groupId));
  const groupId = group?.id ?? null;
  const choice = useMemo(() => ({ groupId, period }), [groupId, period]);
  const load = useCallback(
    async slices => {
      const query = { groupId, span: spanOf(period, now) };
      return {
        choice,
        overview: await loadOverview(fleetState, query, slices),
      };
    },
    [fleetState, choice, groupId, period, now],
  );
  const { result, error, progress } = useLongWork(load, 'overview_failed');
  const overview = result?.choice === choice ? result.overview : null;
  return { overview, error, progress, group, choice, now };
}
