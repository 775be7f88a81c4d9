import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const FILES = {
  Arabic: '@fontsource/tajawal/files/tajawal-arabic-400-normal.woff2',
  Chinese:
    '@fontsource/zcool-kuaile/files/zcool-kuaile-chinese-simplified-400-normal.woff2',
};

// Every phone has fonts for these scripts, but a computer that runs the tests may not.
export function withPhoneFonts(report) {
  if (!/\p{Script=Arabic}|\p{Script=Han}/u.test(report.html)) {
    return report;
  }
  const faces = Object.entries(FILES).map(([family, file]) => {
    const data = readFileSync(resolve(file), 'base64');
    return `@font-face { font-family: ${family}; src: url(data:font/woff2;base64,${data}) }`;
  });
  const style = `${faces.join('')} body { font-family: Arial, Arabic, Chinese }`;
  const html = report.html
    .replace("default-src 'none'", '$&; font-src data:')
    .replace('</style>', `${style}</style>`);
  return { ...report, html };
}
