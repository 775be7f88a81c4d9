import { useRef, useState } from 'react';
import { AppError } from '../../rules/support/appError.js';
import { useDevice } from '../context/DeviceContext.jsx';

// Runs one call at a time, so a double tap acts once. `run` never rejects: a failure lands in `error`.
export function useAction(action) {
  const { crashes } = useDevice();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (failure) {
      if (!(failure instanceof AppError)) {
        crashes.record('action_failed', failure);
      }
      setError(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(null) };
}
