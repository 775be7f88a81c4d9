import { useCallback } from 'react';
import { useLook } from '../../context/LookContext.jsx';
import { useLongWork } from '../../hooks/useLongWork.js';

// Builds a source's report, and again when its records change. The last one stays in view meanwhile.
export function useBuiltReport(source) {
  const backdrop = useLook().colors.line;
  const build = useCallback(
    async slices => source?.build({ backdrop, ...slices }),
    [source, backdrop],
  );
  const { result, ...state } = useLongWork(build, 'report_failed');
  return { report: result, ...state };
}
