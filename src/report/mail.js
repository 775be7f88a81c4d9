import { cleanLine } from '../../rules/text.js';

// A plain-text message: a summary, signed as the report is. A paragraph is a list of lines.
export function mailOf({ asset, issuer, subject, paragraphs }) {
  return {
    to: asset?.customerEmail ?? undefined,
    subject: cleanLine(subject),
    body: [...paragraphs, [issuer.name, issuer.contactLine]]
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}

export function labelled(t, label, text) {
  return t('report:labelled', { replace: { label, text } });
}
