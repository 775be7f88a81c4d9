import { reportNumber } from '../../../rules/codes/reportCode.js';
import { ratingOf } from '../../../rules/batteries/rating.js';
import { statusWord } from '../../present/findings.js';
import { batteryRatingText } from '../../present/wording.js';
import { assetFacts, customerFacts } from '../assetFacts.js';
import { codeOfAsset } from '../batteryProduct.js';
import { technicianOf, testedByText } from '../issuer.js';
import { facts } from '../parts/facts.js';

const MOST_LISTED = 3;

// The different values that these tests have.
function listOf(tests, valueOf) {
  const values = [...new Set(tests.map(valueOf))].filter(Boolean);
  return [
    ...values.slice(0, MOST_LISTED),
    ...(values.length > MOST_LISTED ? ['…'] : []),
  ].join(', ');
}

function batteryFacts({ asset, standing, ofVisit }, { t }) {
  const { batteries, counts, visits } = standing;
  const tests = batteries.flatMap(({ test }) => test ?? []);
  const total = batteries.length;
  const areAlike = new Set(tests.map(ratingOf)).size === 1;
  return {
    heading: t(total > 1 ? 'battery:batteries' : 'battery:battery'),
    lead:
      ofVisit && total > 1
        ? t('visitReport:testedOf', { count: total - counts.untested, total })
        : t('battery:count', { count: total }),
    lines: [
      { text: areAlike && batteryRatingText(t, tests[0]) },
      {
        text:
          batteries.some(({ peers }) => peers.onFloat) &&
          t('visitReport:onFloat'),
      },
      {
        label: t('report:code'),
        text: codeOfAsset(
          asset,
          visits.flatMap(visit => visit.tests),
        ),
      },
    ],
  };
}

function visitFacts({ standing, visit, issuer, ofVisit, time }, { t, format }) {
  const heading = t(ofVisit ? 'visitReport:visit' : 'visitReport:lastVisit');
  if (!visit) {
    return { heading, lead: statusWord(t, 'untested'), lines: [] };
  }
  const { tests, endTime } = visit;
  const { dueTime } = standing;
  return {
    heading,
    lead: ofVisit
      ? t('report:number', { number: reportNumber(tests[0]) })
      : format.longDate(endTime),
    lines: [
      { label: t('report:job'), text: listOf(tests, test => test.jobNumber) },
      {
        label: t('report:technician'),
        text: listOf(tests, test => technicianOf(test, issuer)),
      },
      { text: listOf(tests, test => testedByText(t, test, issuer)) },
      {
        label: t('battery:fields.testerSerial'),
        text: listOf(tests, test => test.testerSerial),
      },
      {
        label: t(
          dueTime < time ? 'visitReport:dueSince' : 'visitReport:nextDue',
        ),
        text: dueTime && format.date(dueTime),
      },
    ],
  };
}

export function standingFacts(subject, context) {
  const { t } = context;
  return facts(
    [
      customerFacts(t, subject),
      assetFacts(t, subject),
      batteryFacts(subject, context),
      visitFacts(subject, context),
    ],
    context,
  );
}
