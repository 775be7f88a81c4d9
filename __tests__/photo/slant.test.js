import QRCode from 'qrcode';
import { expose, frameOf, placeTester } from '../../bench/photos/camera.js';
import { drawEngineBay, FACE_SCALE } from '../../bench/photos/drawScene.js';
import { seededChoices } from '../../bench/photos/random.js';
import { pictureFromRgba } from '../../src/photo/picture.js';
import { readPicture } from '../../src/photo/readPicture.js';
import { drawCodes } from './images.js';

const SIDE = 640;
const DEGREE = Math.PI / 180;

// The code's far corner is about twice as far from the lens as its near one.
function slantedCloseUp(text, size, roll) {
  const random = seededChoices(size);
  const margin = 4 * FACE_SCALE;
  const paper = size * FACE_SCALE + 2 * margin;
  const frame = frameOf(drawEngineBay(random, SIDE, SIDE));
  placeTester(
    frame,
    drawCodes(paper, paper, [{ text, x: margin, y: margin, unit: FACE_SCALE }]),
    {
      centre: { x: SIDE / 2, y: SIDE / 2 },
      moduleSize: (0.65 * SIDE) / size,
      roll: roll * DEGREE,
      tilt: 50 * DEGREE,
      lean: 80 * DEGREE,
      focalLength: 0.9,
    },
  );
  const data = expose(frame, random, { exposure: 0.8, noise: 2 });
  return pictureFromRgba({ data, width: SIDE, height: SIDE });
}

test.each([
  { size: 21, letters: 13, roll: 0 },
  { size: 21, letters: 13, roll: 125 },
  { size: 25, letters: 20, roll: 305 },
  { size: 29, letters: 40, roll: 35 },
  { size: 37, letters: 80, roll: 90 },
  { size: 41, letters: 100, roll: 215 },
  { size: 45, letters: 120, roll: 170 },
  { size: 57, letters: 200, roll: 280 },
])(
  'a slanted close-up of $size modules, turned by $roll°',
  async ({ size, letters, roll }) => {
    const text = 'battery'.repeat(letters).slice(0, letters);
    expect(QRCode.create(text).modules.size).toBe(size);
    const picture = slantedCloseUp(text, size, roll);
    expect(await readPicture(picture, () => true)).toBe(text);
  },
);
