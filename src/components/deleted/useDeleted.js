import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

// What a thunk of Store/deleted.js gives, read again whenever records change.
// `deleted` is null until the first reading.
export function useDeleted(readDeleted) {
  const dispatch = useDispatch();
  const index = useSelector(state => state.records.index);
  const [result, setResult] = useState({ deleted: null, error: null });

  useEffect(() => {
    let isCurrent = true;
    dispatch(readDeleted()).then(
      deleted => isCurrent && setResult({ deleted, error: null }),
      error => isCurrent && setResult({ deleted: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, readDeleted, index]);

  return result;
}
