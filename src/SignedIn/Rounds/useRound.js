import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { oldestFirst } from '../../../rules/standing/history.js';
import { isSample } from '../../../rules/samples.js';
import { useIsStale } from '../../components/rounds/useIsStale.js';
import { selectVisitStanding } from '../../Store/fleet.js';
import {
  newRound,
  selectLatestOf,
  selectRound,
  selectRoundProgress,
  selectRoundToResume,
} from '../../Store/rounds/rounds.js';

function roundToOpen(state, { assetId, started }) {
  const now = Date.now();
  const stored = started
    ? selectRound(state, assetId)
    : selectRoundToResume(state, assetId, now);
  return stored ?? newRound(state, assetId, now);
}

// Samples have a visit of their own, and a code that was saved earlier may be of an older one.
function testOfVisit(scans) {
  const real = scans.filter(test => !isSample(test));
  return oldestFirst(real.length > 0 ? real : scans).at(-1);
}

// The round that a route opens: the one just `started`, else the asset's unfinished one, else a new one.
// `testId` is a test of its visit, once it has any.
export function useRound(params) {
  const store = useStore();
  const [opened] = useState(() => roundToOpen(store.getState(), params));
  const round = useSelector(state => selectLatestOf(state, opened));
  const progress = useSelector(state => selectRoundProgress(state, round));
  const testId = testOfVisit(progress.scans)?.id;
  return {
    round,
    progress,
    testId,
    standing: useSelector(
      state => testId && selectVisitStanding(state, testId),
    ),
    isStale: useIsStale(round),
  };
}
