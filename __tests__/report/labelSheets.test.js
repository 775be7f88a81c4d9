import jsQR from 'jsqr';
import {
  readAssetLabel,
  writeAssetLabel,
} from '../../rules/codes/assetLabel.js';
import { createTranslator } from '../../src/locales/index.js';
import { labelSheets, MOST_LABELS } from '../../src/report/labelSheets.js';
import { drawPdf } from '../../test/pdf.js';
import { buildCode, buildId } from '../../test/records.js';
import { setUpPrinter } from './printing.js';

const DOTS_PER_MM = 8;
// In millimetres, as the sheets' makers give them.
const SHEETS = {
  letter: {
    count: 10,
    width: 101.6,
    height: 50.8,
    left: 3.969,
    top: 12.7,
    pitch: 106.363,
  },
  a4: {
    count: 14,
    width: 99.1,
    height: 38.1,
    left: 4.65,
    top: 15.15,
    pitch: 101.6,
  },
};
const WORDS = [
  ['String A', 'Elm St exchange'],
  ['W'.repeat(80), 'M'.repeat(80)],
  ['<img src=x> & “Forklift”', undefined],
  [
    'Standby string of the second floor server room, left of the goods lift',
    'North depot',
  ],
];

const print = setUpPrinter();
const { t } = createTranslator('en-US');
const issuer = { name: 'Standby Power Co' };

const labelsOf = count =>
  Array.from({ length: count }, (_, index) => {
    const [name, groupName] = WORDS[index % WORDS.length];
    return { id: buildId(), name, groupName };
  });

// Part of a picture. The box is in millimetres.
function cutOut(picture, box) {
  const [left, top, width, height] = box.map(mm =>
    Math.round(mm * DOTS_PER_MM),
  );
  const data = new Uint8ClampedArray(4 * width * height);
  for (let row = 0; row < height; row += 1) {
    const start = 4 * ((top + row) * picture.width + left);
    data.set(picture.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { data, width, height };
}

const inkIn = ({ data }) =>
  new Uint32Array(data.buffer).filter(dot => dot !== 0xffffffff).length;

test.each(['letter', 'a4'])(
  'on %s, each code reads back from its own label, and no ink is within 3 mm of an edge',
  async paper => {
    const { count, width, height, left, top, pitch } = SHEETS[paper];
    const labels = labelsOf(2 * count + 1);
    const pdf = await print(
      await labelSheets({ labels, issuer }, { t, paper }),
    );
    const page = await drawPdf(pdf.bytes, DOTS_PER_MM * 25.4);
    const insides = labels
      .slice(0, count)
      .map((_, place) =>
        cutOut(page, [
          left + (place % 2) * pitch + 3,
          top + Math.floor(place / 2) * height + 3,
          width - 6,
          height - 6,
        ]),
      );

    insides.forEach((inside, place) => {
      const { data, location } = jsQR(inside.data, inside.width, inside.height);
      const { topLeftCorner: first, bottomLeftCorner: last } = location;
      expect(readAssetLabel(data)).toBe(labels[place].id);
      expect(Math.abs(first.x / DOTS_PER_MM - 2)).toBeLessThan(0.3);
      expect(
        Math.abs(first.y + last.y - inside.height) / 2 / DOTS_PER_MM,
      ).toBeLessThan(0.3);
    });
    expect(insides.reduce((sum, each) => sum + inkIn(each), 0)).toBe(
      inkIn(page),
    );

    expect(pdf.pages).toHaveLength(3);
    const [onFirst, , onLast] = pdf.pages.map(({ runs }) => runs[0].baseline);
    expect(onLast).toBeCloseTo(onFirst);
    for (const words of WORDS.flat().filter(Boolean)) {
      expect(pdf.text.replaceAll(' ', '')).toContain(words.replaceAll(' ', ''));
    }
  },
);

test('too many labels are refused', async () => {
  const labels = labelsOf(MOST_LABELS + 1);
  await expect(
    labelSheets({ labels, issuer }, { t, paper: 'a4' }),
  ).rejects.toMatchObject({ code: 'too_many_labels' });
});

test('a label holds only an id, in a form that stays', () => {
  const id = '6dc588d3-472f-40c1-a43e-0e78761dc0de';
  const text = 'VOLTMARK:ASSET:6DC588D3-472F-40C1-A43E-0E78761DC0DE';
  expect(writeAssetLabel(id)).toBe(text);
  expect([text, ` ${text.toLowerCase()}\n`].map(readAssetLabel)).toEqual([
    id,
    id,
  ]);
  for (const other of [id, `${text}0`, `x${text}`, buildCode(), '']) {
    expect(readAssetLabel(other)).toBeNull();
  }
});
