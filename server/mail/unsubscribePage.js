import { html } from '../../rules/support/markup.js';
import { digestWordsFor } from './digestWords.js';
import { framed, heading } from './frame.js';

const form = label => html`<form method="post" style="margin: 20px 0 0;">
<button style="width: 100%; min-height: 52px; border: 0; border-radius: 12px; background: #2563eb; color: #ffffff; font: inherit; font-weight: 600; cursor: pointer;">${label}</button>
</form>`;

// `step` is 'ask', 'done' or 'unknown'.
export function unsubscribePage(step, locale) {
  const { language, t } = digestWordsFor(locale);
  const title = t(`pages.${step}.title`);
  const body = [
    heading(title),
    html`<p style="margin: 0;">${t(`pages.${step}.body`)}</p>`,
    step === 'ask' && form(t('unsubscribe')),
  ];
  return framed({ language, title, body });
}
