import fc from 'fast-check';
import { fitText, textWidth } from '../../src/report/fitText.js';
import { html, render } from '../../rules/support/markup.js';
import { pdfName } from '../../src/report/naming.js';
import { paperFor } from '../../src/report/paper.js';
import { rangesText } from '../../src/report/runs.js';

const SEEDED = { seed: 4, numRuns: 200 };
const anyText = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });

describe('templates', () => {
  test('escape text, in lists and attributes too, and keep nested markup', () => {
    const typed = `<b a="1" c='2'>&`;
    const escaped = '&lt;b a=&quot;1&quot; c=&#39;2&#39;&gt;&amp;';

    expect(render(html`<p title="${typed}">${[typed, html`<br />`]}</p>`)).toBe(
      `<p title="${escaped}">${escaped}<br /></p>`,
    );
  });

  test('write zero, and nothing for an absent value', () => {
    expect(render(html`<p>${0}${null}${undefined}${false}</p>`)).toBe(
      '<p>0</p>',
    );
  });
});

describe('fitting text', () => {
  const BOX = { width: 580, height: 106, size: 13 };

  test('leaves a usual note at full size, with its lines', () => {
    expect(fitText('Cleaned.\n\nBracket  loose.', BOX)).toMatchObject({
      lines: ['Cleaned.', 'Bracket loose.'],
      size: 13,
    });
  });

  test('shrinks a longer list, and runs a much longer one together', () => {
    const shrunk = fitText('Item\n'.repeat(8), BOX);

    expect([shrunk.lines.length, shrunk.size]).toEqual([8, 10]);
    expect(fitText('Item\n'.repeat(20), BOX).lines).toEqual([
      Array(20).fill('Item').join(' · '),
    ]);
  });

  test('shrinks a long word until it fits its line whole', () => {
    const box = { width: 150, height: 60, size: 15 };
    const { size } = fitText('Transcontinentalverkehr AG', box);

    expect(size).toBeLessThan(box.size);
    expect(textWidth('Transcontinentalverkehr', size)).toBeLessThan(box.width);
  });

  test('never drops a letter', () => {
    const notes = fc.string({
      unit: fc.constantFrom(...'Wi电🔋 \n'),
      maxLength: 500,
      size: 'max',
    });
    const letters = text => text.replace(/[\s·]/g, '');
    fc.assert(
      fc.property(notes, text => {
        expect(letters(fitText(text, BOX).lines.join(''))).toBe(letters(text));
      }),
      SEEDED,
    );
  });
});

describe('file names', () => {
  test.each([
    ['Bay 3/4: "Été" #2?', 'Report - Bay 3 4 Été 2.pdf'],
    ['../../卡车', 'Report - 卡车.pdf'],
    ['Van\u202efdp.exe', 'Report - Van fdp.exe.pdf'],
    ['???', 'Report.pdf'],
  ])('%j gives %j', (assetName, expected) => {
    expect(pdfName(['Report', assetName, null])).toBe(expected);
  });

  test('suit any file system, whatever the asset is called', () => {
    fc.assert(
      fc.property(anyText, assetName => {
        const name = pdfName([
          'Informe de prueba de batería',
          assetName,
          'Batería 240',
          '28 sept 2027',
        ]);

        expect(name).not.toMatch(/[/\\:*?"<>|\p{Cc}\p{Cs}]/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['es-MX', 'letter'],
  ['zh-Hans-US', 'letter'],
  ['en-US-u-hc-h23', 'letter'],
  ['en-GB', 'a4'],
  ['de-DE', 'a4'],
  ['ca-ES', 'a4'],
  ['th-u-ca-buddhist', 'a4'],
  ['en', 'a4'],
])('the paper for %s is %s', (locale, paper) => {
  expect(paperFor(locale)).toBe(paper);
});

test('positions are written as ranges', () => {
  expect(rangesText([8, 3, 7, 12, 13, 14, 3])).toBe('3, 7, 8, 12–14');
});
