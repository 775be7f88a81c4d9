import { positionOf } from '../../../rules/standing/history.js';
import { batteriesText } from '../batteriesText.js';
import { customerAdvice } from '../customerAdvice.js';
import { labelled } from '../labelled.js';
import { paragraphs } from '../parts/paragraphs.js';
import { alike } from '../runs.js';

// The notes and cautions of the last visit's tests, each once.
export function visitNotes(subject, context) {
  const { asset, visit } = subject;
  const { t } = context;
  const saidOf = textsOf =>
    visit.tests.flatMap(test =>
      textsOf(test).map(text => ({ text, position: positionOf(test) })),
    );
  const said = [
    ...saidOf(({ notes }) => (notes ? [notes] : [])),
    ...saidOf(test =>
      customerAdvice(test, subject, t).cautions.map(
        ({ title, body }) => `${title}. ${body}`,
      ),
    ),
  ];
  const texts = alike(said, ({ text }) => text).map(same => {
    const which = batteriesText(
      t,
      same.map(({ position }) => position),
      asset,
    );
    return which ? labelled(t, which, same[0].text) : same[0].text;
  });
  if (
    subject.standing.visits.some(({ tests }) =>
      tests.some(test => test.addsOnly),
    )
  ) {
    texts.push(t('visitReport:countedOtherwise'));
  }
  return paragraphs({ heading: t('report:notes'), texts }, context);
}
