import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectAssetById } from '../../../Store/assets.js';
import { selectStanding, selectVisitStanding } from '../../../Store/fleet.js';
import { selectTestById } from '../../../Store/tests.js';

const selectAssetOf = (state, testId) =>
  selectAssetById(state, selectTestById(state, testId)?.assetId);

// The visit of a test. If that test is deleted or moved while the visit is on show, another of its tests takes over.
// `stillStands(battery)` is whether one of its batteries is ours to test, and no later visit has tested it.
export function useVisit(firstTestId, now) {
  const store = useStore();
  const { assetId, testIds } = useMemo(() => {
    const state = store.getState();
    const tests = selectVisitStanding(state, firstTestId)?.visit.tests ?? [];
    return {
      assetId: selectAssetOf(state, firstTestId)?.id,
      testIds: [firstTestId, ...tests.map(({ id }) => id)],
    };
  }, [store, firstTestId]);
  const asset = useSelector(state => selectAssetById(state, assetId));
  const testId = useSelector(state =>
    testIds.find(id => asset && selectAssetOf(state, id)?.id === asset.id),
  );
  const standing = useSelector(
    state => testId && selectVisitStanding(state, testId),
  );
  const current = useSelector(
    state => asset && selectStanding(state, asset.id, now),
  );
  const stillStands = ({ position, test }) =>
    !asset.sharedBy &&
    (standing.ofSamples ||
      current.batteries[position - 1].test?.id === test?.id);
  return { asset, standing, testId, stillStands };
}
