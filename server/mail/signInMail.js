import { html } from '../../rules/support/markup.js';
import { framed, heading, languageOf } from './frame.js';
import { SIGN_IN_WORDS } from './signInWords.js';

const bodyOf = (code, words) => html`${heading(words.heading)}
<p style="margin: 0;">${words.instruction}</p>
<p class="code" style="margin: 20px 0; padding: 16px 0 16px 8px; border-radius: 12px; background: #ecfdf5; color: #075d56; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center;">${code}</p>
<p style="margin: 0 0 8px; font-size: 14px;">${words.lifetime}</p>
<p style="margin: 0; font-size: 14px; font-weight: 600;">${words.caution}</p>`;

export function signInMail(code, locale) {
  const language = languageOf(locale, SIGN_IN_WORDS);
  const words = SIGN_IN_WORDS[language];
  const subject = words.subject(code);
  return {
    subject,
    text: [
      words.instruction,
      code,
      words.lifetime,
      words.caution,
      words.unasked,
    ].join('\n\n'),
    html: framed({
      language,
      title: subject,
      body: bodyOf(code, words),
      foot: words.unasked,
    }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
