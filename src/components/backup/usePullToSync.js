import { useDispatch } from 'react-redux';
import { syncNow } from '../../Store/syncStatus.js';
import { useAction } from '../../hooks/useAction.js';

// A list's props for pull to refresh.
export function usePullToSync() {
  const dispatch = useDispatch();
  const { busy, run } = useAction(() => dispatch(syncNow()));
  return { refreshing: busy, onRefresh: run };
}
