import { SIGN_IN_WORDS } from './signInWords.js';

const FONT =
  "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Tables and inline styles, because mail programs drop most else. It loads no image or font.
const page = (code, language, words) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${words.subject(code)}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #111827 !important; }
  .card { background: #1f2937 !important; color: #f9fafb !important; }
  .code { background: #134e4a !important; color: #ccfbf1 !important; }
  .muted { color: #9ca3af !important; }
}
</style>
</head>
<body class="page" style="margin: 0; background: #f3f4f6;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding: 24px 12px;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font-family: ${FONT}; font-size: 16px; line-height: 1.5;">
    <tr><td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background-color: #075d56; background-image: linear-gradient(135deg, #075d56, #0f766e); color: #ffffff; font-size: 20px; font-weight: 700;">Voltmark</td></tr>
    <tr><td class="card" style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #ffffff; color: #1f2937;">
      <h1 style="margin: 0 0 4px; font-size: 22px; line-height: 1.3;">${words.heading}</h1>
      <p style="margin: 0;">${words.instruction}</p>
      <p class="code" style="margin: 20px 0; padding: 16px 0 16px 8px; border-radius: 12px; background: #ecfdf5; color: #075d56; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center;">${code}</p>
      <p style="margin: 0 0 8px; font-size: 14px;">${words.lifetime}</p>
      <p style="margin: 0; font-size: 14px; font-weight: 600;">${words.caution}</p>
    </td></tr>
    <tr><td class="muted" style="padding: 16px 24px; color: #4b5563; font-size: 13px;">${words.unasked}</td></tr>
  </table>
</td></tr></table>
</body>
</html>
`;

// The locale is the phone's, such as "fr" or "es-MX". Any that we lack gets English.
export function signInMail(code, locale) {
  const asked = locale?.toLowerCase().split(/[-_]/)[0];
  const language = Object.hasOwn(SIGN_IN_WORDS, asked) ? asked : 'en';
  const words = SIGN_IN_WORDS[language];
  return {
    subject: words.subject(code),
    text: [
      words.instruction,
      code,
      words.lifetime,
      words.caution,
      words.unasked,
    ].join('\n\n'),
    html: page(code, language, words),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
