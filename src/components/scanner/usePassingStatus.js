import { useCallback, useEffect, useRef, useState } from 'react';

const LINGER_MS = 4000;

// A scanner message that stays while frames keep reporting it, and goes a few seconds after the last one.
export function usePassingStatus() {
  const [status, setStatus] = useState(null);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  const show = useCallback(next => {
    clearTimeout(timer.current);
    setStatus(last =>
      last?.text === next?.text && last?.detail === next?.detail ? last : next,
    );
    if (next && !next.lasting) {
      timer.current = setTimeout(() => setStatus(null), LINGER_MS);
    }
  }, []);

  return [status, show];
}
