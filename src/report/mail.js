import { cleanLine } from '../../rules/support/text.js';
import { joined } from './labelled.js';

// A plain-text summary, signed as the report is. A paragraph is a list of lines.
export function mailOf({ asset, group, issuer, subject, paragraphs }) {
  const signed = [...paragraphs, [issuer.name, issuer.contactLine]];
  return {
    to: asset?.customerEmail ?? group?.email ?? undefined,
    subject: cleanLine(subject),
    body: joined(
      signed.map(lines => joined(lines, '\n')),
      '\n\n',
    ),
  };
}

// A text message has no attachment, so its lines must stand alone.
export function textOf({ asset, issuer, lines }) {
  return {
    to: asset?.customerPhone ?? undefined,
    body: joined([...lines, issuer.name], '\n'),
  };
}
