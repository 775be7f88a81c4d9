import { html, render } from '../../rules/support/markup.js';

const FONT =
  "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// The locale is the phone's, such as "fr" or "es-MX". Any that `words` lack gets English.
export function languageOf(locale, words) {
  const asked = String(locale).toLowerCase().split(/[-_]/)[0];
  return Object.hasOwn(words, asked) ? asked : 'en';
}

// Tables and inline styles, because mail programs drop most else. It loads no image or font.
export const framed = ({ language, title, body, foot, width = 480 }) =>
  render(html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<style>
@media (max-width: 400px) {
  .brand, .card { padding-left: 16px !important; padding-right: 16px !important; }
}
@media (prefers-color-scheme: dark) {
  .page { background: #111827 !important; }
  .card { background: #1f2937 !important; color: #f9fafb !important; }
  .code { background: #134e4a !important; color: #ccfbf1 !important; }
  .muted { color: #9ca3af !important; }
  .row { border-color: #374151 !important; }
  .warn { background: #713f12 !important; color: #fde047 !important; }
  .bad { background: #7f1d1d !important; color: #fca5a5 !important; }
  .info { background: #1e3a8a !important; color: #bfdbfe !important; }
  .neutral { background: #374151 !important; color: #d1d5db !important; }
}
</style>
</head>
<body class="page" style="margin: 0; background: #f3f4f6;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding: 24px 12px;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: ${width}px; table-layout: fixed; word-wrap: break-word; font-family: ${FONT}; font-size: 16px; line-height: 1.5;">
    <tr><td class="brand" style="padding: 20px 24px; border-radius: 16px 16px 0 0; background-color: #075d56; background-image: linear-gradient(135deg, #075d56, #0f766e); color: #ffffff; font-size: 20px; font-weight: 700;">Voltmark</td></tr>
    <tr><td class="card" style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #ffffff; color: #1f2937;">${body}</td></tr>
    <tr><td class="muted" style="padding: 16px 24px; color: #4b5563; font-size: 13px;">${foot}</td></tr>
  </table>
</td></tr></table>
</body>
</html>
`);

export const heading = text =>
  html`<h1 style="margin: 0 0 4px; font-size: 22px; line-height: 1.3;">${text}</h1>`;
