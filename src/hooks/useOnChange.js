import { useEffect, useRef } from 'react';

// Calls `respond` when `value` changes, but not at first.
export function useOnChange(value, respond) {
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== value) {
      last.current = value;
      respond();
    }
  });
}
