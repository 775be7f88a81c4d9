import { useEffect, useState } from 'react';
import { AppError } from '../../../rules/appError.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';

// Builds a source's report, and again when its records change. The last one stays in view meanwhile.
export function useBuiltReport(source) {
  const { crashes } = useDevice();
  const backdrop = useLook().colors.line;
  const [outcome, setOutcome] = useState({});
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    const stopper = new AbortController();
    const { signal } = stopper;
    const onProgress = share => signal.aborted || setProgress(share);
    source?.build({ backdrop, signal, onProgress }).then(
      report => signal.aborted || setOutcome({ source, report }),
      error => {
        if (signal.aborted) {
          return;
        }
        if (!(error instanceof AppError)) {
          crashes.record('report_failed', error);
        }
        setOutcome({ source, error });
      },
    );
    return () => stopper.abort();
  }, [source, backdrop, crashes]);

  const { report, error } = outcome;
  return { report, error, progress, isCurrent: outcome.source === source };
}
