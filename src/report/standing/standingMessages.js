import { dotted } from '../../../rules/words/dotted.js';
import { batteriesText } from '../batteriesText.js';
import { joined, labelled } from '../labelled.js';
import { mailOf, textOf } from '../mail.js';
import { batteryResultText } from '../resultText.js';
import { alike, runsOf } from '../runs.js';

const BULLET = '- ';

function about(positions, text, { asset }, t) {
  const which = batteriesText(t, positions, asset);
  return which ? labelled(t, which, text) : text;
}

const findingLine = ({ word, positions, reading, note }, subject, t) =>
  about(positions, `${word} (${dotted([reading, note])})`, subject, t);

// Advice is given once, after the findings that share it.
const advisedFindings = (subject, t) =>
  runsOf(subject.rows, (row, last) => row.advice === last.advice).map(run => [
    ...run.map(row => BULLET + findingLine(row, subject, t)),
    run[0].advice,
  ]);

// A text message stays short by giving a reading only where one battery has that finding.
const briefFindings = (subject, t) =>
  alike(subject.rows, ({ type, note }) => type + note).map(same => {
    const positions = same.flatMap(row => row.positions);
    const { word, note } = same[0];
    return same.length === 1
      ? findingLine(same[0], subject, t)
      : about(positions, joined([word, note && `(${note})`]), subject, t);
  });

function replacementLine({ position, before, after }, subject, context) {
  const { t } = context;
  const text = t(
    before ? 'visitReport:replaced.line' : 'visitReport:replaced.firstLine',
    {
      before: before && batteryResultText(before, context),
      after: batteryResultText(after, context),
    },
  );
  return about([position], text, subject, t);
}

// The e-mail and the text message of a visit's or an asset's report. Both name every finding.
export function standingMessages(subject, title, context) {
  const { standing, headline, replacements, ofVisit, time } = subject;
  const { t, format } = context;
  const sample = standing.ofSamples && t('report:sample.body');
  const attached = t(
    ofVisit ? 'report:mail.visitAttached' : 'report:mail.assetAttached',
    {
      date: format.longDate(time),
    },
  );
  const figures = headline.figures
    .filter(({ none }) => !none)
    .map(({ label, value }) => labelled(t, label, value));
  const fitted = replacements.map(({ position }) => position);
  return {
    mail: mailOf({
      ...subject,
      subject: title,
      paragraphs: [
        [attached, sample],
        [`${headline.title}.`, headline.text],
        figures,
        ...advisedFindings(subject, t),
        replacements.map(each => replacementLine(each, subject, context)),
      ],
    }),
    text: textOf({
      ...subject,
      lines: [
        `${title}, ${format.date(time)}`,
        sample,
        `${headline.title}.`,
        ...briefFindings(subject, t),
        fitted.length > 0 &&
          about(
            fitted,
            t('visitReport:replaced.brief', { count: fitted.length }),
            subject,
            t,
          ),
      ],
    }),
  };
}
