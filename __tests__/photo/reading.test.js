import { createCanvas } from '@napi-rs/canvas';
import { STICKER_TEXT } from '../../bench/photos/drawScene.js';
import { FAULTS } from '../../bench/photos/faults.js';
import { renderPhoto } from '../../bench/photos/renderPhoto.js';
import { MAX_CODE_LENGTH } from '../../rules/testerCode.js';
import { readPhoto } from '../../src/photo/readPhoto.js';
import { CODE, drawCodes, isTesterCode, plainCode } from './images.js';

const anyText = () => true;
const read = (canvas, accept = isTesterCode) =>
  readPhoto(canvas.encodeSync('png'), accept);

function whitened(canvas, ...box) {
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(...box);
  return canvas;
}

describe('rendered photos', () => {
  test.each(
    Object.keys(FAULTS).map((condition, seed) => ({ condition, seed })),
  )(
    'a severe case of $condition gives the tester’s code, if it shows one',
    async shot => {
      const { bytes, payload } = renderPhoto({
        ...shot,
        severity: 0.7,
        width: 800,
      });
      expect(await readPhoto(bytes, isTesterCode)).toBe(payload);
    },
  );
});

describe('two codes in one picture', () => {
  const beside = text =>
    drawCodes(520, 340, [
      { text, x: 30, y: 30, unit: 7 },
      { x: 370, y: 120, unit: 3 },
    ]);

  test('the accepted one is returned, whichever it is', async () => {
    const canvas = beside(STICKER_TEXT);
    expect(await read(canvas)).toBe(CODE);
    expect(await read(canvas, text => text === STICKER_TEXT)).toBe(
      STICKER_TEXT,
    );
  });

  test('a valid code is found beside a larger one with a bad checksum', async () => {
    expect(await read(beside(CODE.replace('612', '613')))).toBe(CODE);
  });

  test('each is offered once, and refusing both gives null', async () => {
    const offered = [];
    const text = await read(beside(STICKER_TEXT), each => {
      offered.push(each);
      return false;
    });
    expect(text).toBeNull();
    expect(offered.sort()).toEqual([CODE, STICKER_TEXT]);
  });

  test.each([0, 2, 5])(
    'code %i is found on a sheet of six alike',
    async wanted => {
      const codes = Array.from({ length: 6 }, (_, index) => ({
        text:
          index === wanted
            ? CODE
            : CODE.replace('612', `70${index}`).replace('BT', 'XX'),
        x: 30 + 200 * (index % 3),
        y: index < 3 ? 30 : 230,
        unit: 4,
      }));
      expect(await read(drawCodes(640, 440, codes))).toBe(CODE);
    },
  );
});

describe('unusual codes', () => {
  test.each([
    ['top-left', 20, 20],
    ['top-right', 122, 20],
    ['bottom-left', 20, 122],
  ])('glare has erased the %s finder', async (_, x, y) => {
    expect(await read(whitened(plainCode(), x, y, 21, 21))).toBe(CODE);
  });

  test('a mirrored code, as a front camera saves it', async () => {
    const canvas = createCanvas(163, 163);
    const context = canvas.getContext('2d');
    context.scale(-1, 1);
    context.drawImage(plainCode(), -163, 0);
    expect(await read(canvas)).toBe(CODE);
  });

  test('one pixel a module, with no border', async () => {
    expect(await read(drawCodes(41, 41, [{ x: 0, y: 0, unit: 1 }]))).toBe(CODE);
  });

  test('a code that fills a large photo', async () => {
    expect(
      await read(drawCodes(1280, 1280, [{ x: 45, y: 45, unit: 29 }])),
    ).toBe(CODE);
  });

  test('the longest text that a tester may show', async () => {
    const text = CODE.repeat(6).slice(0, MAX_CODE_LENGTH);
    expect(
      await read(
        drawCodes(420, 420, [{ text, x: 30, y: 30, unit: 4 }]),
        anyText,
      ),
    ).toBe(text);
  });
});

describe('nothing to read', () => {
  test('a code erased past repair gives null, not a guess', async () => {
    expect(
      await read(whitened(plainCode(), 50, 50, 70, 70), anyText),
    ).toBeNull();
  });

  test('the search ends on a picture full of finders', async () => {
    const canvas = drawCodes(800, 600, []);
    const code = plainCode();
    for (let at = 0; at < 500; at++) {
      canvas
        .getContext('2d')
        .drawImage(
          code,
          17,
          17,
          27,
          27,
          32 * (at % 25),
          30 * Math.floor(at / 25),
          27,
          27,
        );
    }
    expect(await read(canvas, anyText)).toBeNull();
  });

  test.each([
    [1, 1],
    [1, 900],
    [900, 2],
  ])('a blank picture of %i by %i', async (width, height) => {
    expect(await read(drawCodes(width, height, []), anyText)).toBeNull();
  });
});
