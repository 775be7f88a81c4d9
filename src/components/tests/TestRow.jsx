import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { batteryStatusOf } from '../../../rules/standing/findings.js';
import { findingsOfTest } from '../../../rules/standing.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { testSummary } from '../../present/rowSummaries.js';
import { selectIsHistoryRead } from '../../Store/readiness.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import SummaryRow from './SummaryRow.jsx';
import { testBadges } from './testBadges.js';

// Shows what a test found, and opens it. Other props, such as its `title`, go to the row.
export default function TestRow({ test, asset, badges = [], ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tests = useSelector(state => selectTestsOfAsset(state, asset?.id));
  const findings = useMemo(
    () => findingsOfTest(test, { asset, tests }),
    [test, asset, tests],
  );
  // Only the earlier tests can tell Good from Watch.
  const isSure =
    useSelector(selectIsHistoryRead) || batteryStatusOf(test) !== 'good';
  return (
    <SummaryRow
      summary={isSure ? testSummary(test, findings, { t, format }) : null}
      badges={[...badges, ...testBadges(t, [test])]}
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
      {...props}
    />
  );
}
