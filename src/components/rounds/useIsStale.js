import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow.js';
import { selectIsStale } from '../../Store/rounds/rounds.js';

// Whether a round has been left for too long to carry on unasked.
export function useIsStale(round) {
  // Only to look again on coming back: its time moves in steps, and the limit is exact.
  useNow();
  return useSelector(
    state => Boolean(round) && selectIsStale(state, round, Date.now()),
  );
}
