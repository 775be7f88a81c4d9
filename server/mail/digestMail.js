import { html } from '../../rules/support/markup.js';
import { digestContent } from './digestContent.js';
import { digestWordsFor } from './digestWords.js';
import { framed, heading } from './frame.js';

const TONES = {
  warn: 'background: #fef9c3; color: #a16207;',
  bad: 'background: #fee2e2; color: #b91c1c;',
  info: 'background: #dbeafe; color: #1d4ed8;',
  neutral: 'background: #f3f4f6; color: #374151;',
};
const TONE_OF_SECTION = {
  failed: 'bad',
  replace: 'bad',
  retest: 'warn',
  check: 'warn',
  due: 'info',
  soon: 'neutral',
};

const pill = (tone, word) =>
  html`<span class="${tone}" style="${TONES[tone]} padding: 2px 8px; border-radius: 10px; font-size: 12px; font-weight: 600; white-space: nowrap;">${word}</span>`;

function tile({ name, count, figure, label }, index) {
  const tone = count > 0 ? TONE_OF_SECTION[name] : 'neutral';
  return html`${index > 0 && html`<td style="padding: 2px;"></td>`}
<td class="${tone}" width="25%" align="center" style="${TONES[tone]} padding: 10px 3px; border-radius: 12px; font-size: 12px; font-weight: 600; white-space: nowrap;"><div style="font-size: 22px; font-weight: 700; line-height: 1.2;">${figure}</div>${label}</td>`;
}

const line = ({ word, detail, note }, tone) => html`
<div style="padding-top: 4px; font-size: 14px;">${pill(tone, word)} ${detail} ${note && pill('neutral', note)}</div>`;

const row = ({ title, about, lines }, tone) => html`
<div class="row" style="padding: 10px 0; border-top: 1px solid #e5e7eb;">
<b dir="auto" style="margin-right: 4px; font-weight: 600;">${title}</b> <span dir="auto" class="muted" style="color: #4b5563; font-size: 13px;">${about}</span>
${lines.map(each => line(each, tone))}</div>`;

const section = ({ name, title, figure, rows, more }) => html`
<h2 style="margin: 24px 0 8px; font-size: 18px; line-height: 1.3;">${title} <span class="muted" style="color: #4b5563; font-weight: 400;">(${figure})</span></h2>
${rows.map(each => row(each, TONE_OF_SECTION[name]))}
${more && html`<div class="row muted" style="padding-top: 10px; border-top: 1px solid #e5e7eb; color: #4b5563; font-size: 14px;">${more}</div>`}`;

const bodyOf = ({
  title,
  subtitle,
  tiles,
  tilesCaption,
  sections,
}) => html`${heading(title)}
<p class="muted" style="margin: 0 0 20px; color: #4b5563; font-size: 14px;">${subtitle}</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>${tiles.map(tile)}</tr></table>
<p class="muted" style="margin: 6px 0 0; color: #4b5563; font-size: 12px;">${tilesCaption}</p>
${sections.map(section)}`;

const bracketed = text => (text ? ` (${text})` : '');

const lineText = ({ word, detail, note }) =>
  `  ${word}${detail ? ` · ${detail}` : ''}${bracketed(note)}`;

const sectionText = ({ title, figure, rows, more }) =>
  [
    title.toUpperCase() + bracketed(figure),
    ...rows.flatMap(each => [
      `- ${each.title}${bracketed(each.about)}`,
      ...each.lines.map(lineText),
    ]),
    ...(more ? [more] : []),
  ].join('\n');

// From {digest, organization, tally, now, unsubscribeUrl}. Null when there is nothing to say.
export function digestMail({ unsubscribeUrl, ...facts }) {
  const { language, t } = digestWordsFor(facts.digest.locale);
  const content = digestContent(facts, t);
  if (!content) {
    return null;
  }
  const { subject, title, subtitle, sections } = content;
  const link = `${unsubscribeUrl}?language=${language}`;
  const foot = html`${t('why')} <a class="muted" href="${link}" style="color: #4b5563;">${t('unsubscribe')}</a>`;
  return {
    subject,
    text: [
      `${title}\n${subtitle}`,
      ...sections.map(sectionText),
      t('why'),
      `${t('unsubscribe')}\n${link}`,
    ].join('\n\n'),
    html: framed({
      language,
      title: subject,
      body: bodyOf(content),
      foot,
      width: 600,
    }),
    headers: {
      'Auto-Submitted': 'auto-generated',
      // Prepared, because some mail services can't read this header when it is folded.
      'List-Unsubscribe': { prepared: true, value: `<${link}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
