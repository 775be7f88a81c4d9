import { isSample } from '../../../rules/samples.js';
import { selectAssetCount } from '../fleet.js';
import { selectLogoAddress } from './logo.js';
import { selectMemberValue, setMemberValue } from '../preferences.js';
import { selectMember, selectMembers, selectOrganization } from './session.js';
import { selectSyncStatus } from '../syncStatus.js';
import { selectHasInvited } from './team.js';
import { selectRecentTests } from '../tests.js';

const LATEST_TESTS = { limit: 30 };
const MOST_TRIAL_TESTS = 3;
const HIDDEN = 'nextStepsHidden';

// Among the latest tests, so that a large fleet is not searched.
export const selectHasMadeTest = state =>
  selectRecentTests(state, LATEST_TESTS).some(
    test => test.authorId === selectMember(state)?.id,
  );

// Samples, and a first few tests of no asset, are only trying the app out.
function selectIsStartingOut(state) {
  const real = selectRecentTests(state, LATEST_TESTS).filter(
    test => !isSample(test),
  );
  return (
    selectSyncStatus(state).downloaded &&
    real.length <= MOST_TRIAL_TESTS &&
    real.every(test => !test.assetId)
  );
}

// Which of a new organization's steps are still to do, by name. Null once it is at work.
export function selectStepsToDo(state) {
  const organization = selectOrganization(state);
  if (
    !organization ||
    selectMemberValue(state, HIDDEN) ||
    !selectIsStartingOut(state)
  ) {
    return null;
  }
  return {
    header: !organization.contactLine && !selectLogoAddress(state),
    import: selectAssetCount(state) === 0,
    invite: selectMembers(state).length <= 1 && !selectHasInvited(state),
  };
}

export const hideNextSteps = () => setMemberValue(HIDDEN, true);
