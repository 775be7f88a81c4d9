import {
  batteryStatusOf,
  isDue,
  worstFirst,
} from '../../../rules/standing/findings.js';
import { effectiveTime } from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { failureWarrantyText } from '../../present/batteryFacts.js';
import { describeFinding, statusWord } from '../../present/findings.js';
import { customerAdvice } from '../customerAdvice.js';
import { testedByText } from '../issuer.js';
import { dateOf } from '../resultText.js';
import { alike } from '../runs.js';

// Says that a result is older than the report's last visit, and who made it if we did not.
export function originText(test, { visit, issuer }, context) {
  const { t } = context;
  const isOlder = effectiveTime(test) < visit.startTime;
  return dotted([
    isOlder && t('visitReport:earlier', { date: dateOf(test, context) }),
    testedByText(t, test, issuer),
  ]);
}

// Another organization's battery may have tests that it did not share.
export const noTestText = (t, asset) =>
  t(asset.sharedBy ? 'visitReport:noneShared' : 'standing:reading.untested');

function faultRow(finding, subject, context) {
  const { type, position, test, declined } = finding;
  const { t } = context;
  const marks = [
    declined && t('standing:declined'),
    originText(test, subject, context),
    failureWarrantyText(finding, subject.standing, subject.time, context),
  ];
  return {
    type,
    position,
    reading: describeFinding(finding, subject, context).reading,
    note: dotted(marks),
    advice: customerAdvice(test, subject, t).of(finding),
  };
}

function dueRow({ type, position }, subject, context) {
  const { t } = context;
  const { test } = subject.standing.batteries[position - 1];
  const reading = test
    ? t('visitReport:resultOn', {
        result: statusWord(t, batteryStatusOf(test)),
        date: dateOf(test, context),
      })
    : noTestText(t, subject.asset);
  // At a visit, an overdue battery is one that was skipped.
  const wasSkipped = subject.ofVisit && type === 'overdue';
  const marks = [
    wasSkipped && statusWord(t, type),
    test && testedByText(t, test, subject.issuer),
  ];
  return {
    type: wasSkipped ? 'untested' : type,
    position,
    reading,
    note: dotted(marks),
  };
}

// A visit's report also lists the batteries that it skipped, though they are not yet due.
function skippedAt({ standing, ofVisit }) {
  const due = new Set(
    standing.findings.filter(isDue).map(({ position }) => position),
  );
  return standing.batteries
    .filter(
      ({ position, inLastVisit }) =>
        ofVisit && !inLastVisit && !due.has(position),
    )
    .map(({ position }) => ({ type: 'untested', position }));
}

// A standing's findings in words, worst first: [{type, word, positions, reading, note, advice}].
// Batteries of which the same is said share a row.
export function findingRows(subject, context) {
  const { t } = context;
  const rows = [...subject.standing.findings, ...skippedAt(subject)]
    .map(finding =>
      (isDue(finding) ? dueRow : faultRow)(finding, subject, context),
    )
    .sort(worstFirst);
  const saying = ({ type, reading, note, advice }) =>
    [type, reading, note, advice].join();
  return alike(rows, saying).map(same => {
    const { type, reading, note, advice } = same[0];
    return {
      type,
      word: statusWord(t, type),
      positions: same.flatMap(({ position }) => position ?? []),
      reading,
      note,
      advice: advice ?? t('customer:test', { count: same.length }),
    };
  });
}
