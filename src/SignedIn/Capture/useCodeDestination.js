import { useStore } from 'react-redux';
import { sameReading } from '../../../rules/testerCode.js';
import { selectTestsWithSameStamp } from '../../Store/tests.js';

// Where a valid code leads, as [route, parameters]: to Review, or to the test that has its serial and time.
export function useCodeDestination(attachment) {
  const store = useStore();
  return ({ rawCode, reading }) => {
    const review = { ...attachment, rawCode };
    const twins = selectTestsWithSameStamp(store.getState(), reading);
    if (twins.length === 0) {
      return ['Review', review];
    }
    const same = twins.find(test => sameReading(test, reading));
    return same
      ? ['TestDetail', { testId: same.id, rescanned: true }]
      : ['TestDetail', { testId: twins[0].id, differingScan: review }];
  };
}
