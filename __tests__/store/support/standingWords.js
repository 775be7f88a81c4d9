import { STATUSES } from '../../../rules/standing/findings.js';
import english from '../../../rules/words/en.js';
import { wordsOf } from '../../report/printing.js';

// Reads findings and counts back out of what people are shown.

export const wordOf = status => english.status[status];

export const copiesOf = report => [
  wordsOf(report),
  report.mail.body,
  report.text.body,
];

// The finding's name, in any case. A test's page gives a system's as "Charging system High".
export const nameOf = type =>
  new RegExp(wordOf(type).replace(' ', ' (system )?'), 'i');

// "Batteries 2, 4–6: Replace (…)" gives replace@2, replace@4, replace@5 and replace@6.
function findingsInMessage({ body }) {
  return body.split('\n').flatMap(line => {
    const [, list = '1', word] =
      line.match(
        /^(?:- )?(?:Batter(?:y|ies) ([\d, –]+): )?([^(:.]+)(?: \(.*\))?$/,
      ) ?? [];
    const type = STATUSES.find(status => wordOf(status) === word);
    return (type ? list.split(', ') : []).flatMap(range => {
      const [first, last = first] = range.split('–').map(Number);
      return Array.from(
        { length: last - first + 1 },
        (_, step) => `${type}@${first + step}`,
      );
    });
  });
}

export function expectMessagesToList(report, findings) {
  const keys = findings
    .map(({ type, position = 1 }) => `${type}@${position}`)
    .sort();
  expect(findingsInMessage(report.mail).sort()).toEqual(keys);
  expect(findingsInMessage(report.text).sort()).toEqual(keys);
}

export function expectCountsIn(report, { counts }) {
  const figures = [
    [counts.good, 'Good'],
    [counts.watch, 'Good, but watch'],
    [counts.retest, 'Retest'],
    [counts.replace, 'Replace'],
    [counts.untested, 'Not tested'],
  ];
  const lines = figures
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${label}: ${count}`);
  expect(wordsOf(report)).toContain(figures.flat().join(' '));
  expect(report.mail.body).toContain(`\n\n${lines.join('\n')}\n\n`);
}

export function expectRowToShow({ status, note, more }, findings) {
  const text = [status, ...more.map(pill => pill.status)].map(wordOf) + note;
  expect(status).toBe(findings[0]?.type ?? 'good');
  for (const { type } of findings.filter(({ position }) => !position)) {
    expect(text).toMatch(nameOf(type));
  }
}
