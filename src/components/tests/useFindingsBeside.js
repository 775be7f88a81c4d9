import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findingsBeside } from '../../../rules/standing.js';
import { selectIsHistoryRead } from '../../Store/readiness.js';
import { selectTestsOfAsset } from '../../Store/tests.js';

// The asset's findings that this test doesn't show. None until all of its tests have been read.
export function useFindingsBeside(test, asset) {
  const tests = useSelector(
    state => selectIsHistoryRead(state) && selectTestsOfAsset(state, asset?.id),
  );
  return useMemo(
    () => (tests ? findingsBeside(test, { asset, tests }) : []),
    [test, asset, tests],
  );
}
