import { useStore } from 'react-redux';
import {
  hasReportNumber,
  readReportCode,
} from '../../../rules/codes/reportCode.js';
import { isSample } from '../../../rules/samples.js';
import { sameReading } from '../../../rules/testerCode.js';
import { selectTestsWithSameStamp } from '../../Store/tests.js';

// Where a valid code leads, as [route, parameters]: to Review, or to the test that has its serial and time.
// `source` is 'live' or 'gallery'.
export function useCodeDestination(attachment) {
  const store = useStore();
  return (code, source = 'live') => {
    const { rawCode, number } = readReportCode(code.rawCode);
    const scan = { ...attachment, rawCode, source: number ? 'report' : source };
    const twins = selectTestsWithSameStamp(store.getState(), code.reading);
    const equals = twins.filter(test => sameReading(test, code.reading));
    const saved =
      equals.find(test => hasReportNumber(test, number)) ??
      equals.find(test => !test.sharedBy) ??
      // Every organization has the same samples.
      equals.find(test => !isSample(test));
    if (saved) {
      return ['TestDetail', { testId: saved.id, rescanned: true }];
    }
    const differing = twins.find(test => !test.sharedBy);
    return differing
      ? ['TestDetail', { testId: differing.id, differingScan: scan }]
      : ['Review', scan];
  };
}
