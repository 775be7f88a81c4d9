import { useEffect, useState } from 'react';
import { AppError } from '../../rules/support/appError.js';
import { useDevice } from '../context/DeviceContext.jsx';

// Runs `work({signal, onProgress})`, and stops it when the screen closes or hands in other work.
// The last `result` or `error` stays meanwhile, with `isCurrent` false.
export function useLongWork(work, crashCode) {
  const { crashes } = useDevice();
  const [outcome, setOutcome] = useState({});
  const [step, setStep] = useState({});

  useEffect(() => {
    const stopper = new AbortController();
    const { signal } = stopper;
    const onProgress = progress =>
      signal.aborted || setStep({ work, progress });
    work({ signal, onProgress }).then(
      result => signal.aborted || setOutcome({ work, result }),
      error => {
        if (signal.aborted) {
          return;
        }
        if (!(error instanceof AppError)) {
          crashes.record(crashCode, error);
        }
        setOutcome({ work, error });
      },
    );
    return () => stopper.abort();
  }, [work, crashCode, crashes]);

  return {
    result: outcome.result,
    error: outcome.error,
    progress: step.work === work ? step.progress : null,
    isCurrent: outcome.work === work,
  };
}
