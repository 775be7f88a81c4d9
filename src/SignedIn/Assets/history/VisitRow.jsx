import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { dotted } from '../../../../rules/words/dotted.js';
import SummaryRow from '../../../components/tests/SummaryRow.jsx';
import { testBadges } from '../../../components/tests/testBadges.js';
import TestRow from '../../../components/tests/TestRow.jsx';
import { useAuthorName } from '../../../components/tests/useAuthorName.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { visitSummary } from '../../../present/rowSummaries.js';
import { positionText } from '../../../present/wording.js';
import { selectVisitStanding } from '../../../Store/fleet.js';

const eachOnce = values => [...new Set(values.filter(Boolean))].join(', ');

// A row of timelineOf(). It opens the visit's summary, or its test when it has only one.
function VisitRow({ asset, visit: { id, tests, endTime }, now }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const navigation = useNavigation();
  const authorName = useAuthorName();
  const standing = useSelector(
    state => tests.length > 1 && selectVisitStanding(state, id),
  );
  const test = tests.at(-1);
  const job = eachOnce(tests.map(({ jobNumber }) => jobNumber));
  const authors = tests.map(each =>
    each.sharedBy ? t('by', { name: authorName(each) }) : authorName(each),
  );
  const row = what => ({
    title: format.when(endTime, now),
    detail: dotted([what, eachOnce(authors), job && t('job', { job })]),
  });

  if (!standing) {
    const what =
      positionText(t, test, asset) ??
      t('battery:cca', { cca: test.measuredCca });
    return <TestRow asset={asset} test={test} {...row(what)} />;
  }
  // The summary says so when batteries were left out.
  const all = standing.batteries.length;
  return (
    <SummaryRow
      {...row(standing.counts.untested === 0 && t('tested', { all }))}
      summary={visitSummary(asset, standing, { t, format })}
      badges={testBadges(t, tests)}
      onPress={() => navigation.navigate('VisitSummary', { testId: id })}
    />
  );
}

export default memo(VisitRow);
