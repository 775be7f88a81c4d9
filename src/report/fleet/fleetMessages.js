import { ratingText } from '../../present/overviewWords.js';
import { mailOf, textOf } from '../mail.js';
import { bulleted, needLines, needParagraphs } from './needs.js';

// A fleet report's e-mail and text message. Both name every type of finding, with the assets that have it.
export function fleetMessages(subject, title, { t, format }) {
  const { group, issuer, headline, needs, overview, visitPages } = subject;
  const verdict = [`${headline.title}.`, headline.text];
  const toOrder = overview.orders
    .filter(({ now }) => now.length > 0)
    .map(
      ({ rating, now }) =>
        `${format.integer(now.length)} × ${ratingText(t, rating)}`,
    );
  const attached = t(
    `fleetReport:mail.${visitPages.length > 0 ? 'withVisits' : 'attached'}`,
    { period: subject.when },
  );
  return {
    mail: mailOf({
      group,
      issuer,
      subject: title,
      paragraphs: [
        [attached],
        verdict,
        ...needParagraphs(t, needs),
        bulleted(t, t('overview:orders.title'), toOrder),
        headline.figures.map(({ value, label }) => `${value} ${label}`),
      ],
    }),
    text: textOf({
      issuer,
      lines: [title, ...verdict, ...needLines(t, needs)],
    }),
  };
}
