import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSyncStatus } from '../Store/syncStatus.js';

// For what the phone keeps no copy of. `load` makes a thunk, which runs when the screen is shown,
// when the network comes or goes, and when `trigger` changes. A failure keeps the last data.
export function useServerData(load, trigger) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const online = useSelector(state => selectSyncStatus(state).online);
  const [{ data, error }, setResult] = useState({});
  const latestCall = useRef(0);

  const reload = useCallback(async () => {
    const call = ++latestCall.current;
    setResult(last => ({ data: last.data }));
    const result = await dispatch(load()).then(
      loaded => ({ data: loaded }),
      failure => ({ error: failure }),
    );
    if (call === latestCall.current) {
      setResult(last => ({ data: last.data, ...result }));
    }
  }, [dispatch, load]);

  useEffect(() => {
    if (focused) {
      reload();
    }
  }, [reload, focused, online, trigger]);

  return { data, error, reload };
}
