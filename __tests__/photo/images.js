import { crc32, deflateSync } from 'node:zlib';
import { createCanvas } from '@napi-rs/canvas';
import QRCode from 'qrcode';
import { readTesterCode, withChecksum } from '../../rules/testerCode.js';

export const CODE = withChecksum(
  'BT|v1|sn=T0042187|t=2026-03-04T09:12Z|nv=12|ty=agm|rc=700|mc=612|ocv=12.58|cr=10.1|ch=14.3',
);

export const isTesterCode = text => readTesterCode(text).ok;

// A white canvas with each code drawn at its {x, y, unit}.
export function drawCodes(width, height, codes) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  for (const { text = CODE, x, y, unit } of codes) {
    const { data, size } = QRCode.create(text).modules;
    data.forEach((dark, at) => {
      if (dark) {
        context.fillRect(
          x + (at % size) * unit,
          y + Math.floor(at / size) * unit,
          unit,
          unit,
        );
      }
    });
  }
  return canvas;
}

// Its odd width leaves padding at the end of a shallow PNG's rows.
export const plainCode = () => drawCodes(163, 163, [{ x: 20, y: 20, unit: 3 }]);

export function pngChunk(type, body = []) {
  const chunk = Buffer.alloc(body.length + 12);
  chunk.writeUInt32BE(body.length);
  chunk.write(type, 4);
  chunk.set(body, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), body.length + 8);
  return chunk;
}

// `rows` holds the rows as stored, each after its filter byte.
export function pngFile({
  width,
  height,
  depth = 8,
  colourType = 0,
  interlace = 0,
  rows,
  chunks = [],
}) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header.set([depth, colourType, 0, 0, interlace], 8);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    ...chunks,
    pngChunk('IDAT', deflateSync(rows)),
    pngChunk('IEND'),
  ]);
}

// First column, first row, column step and row step.
const ADAM7_PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

// The plain code in any layout. `dark` and `light` are a pixel's samples.
export function codeAsPng({ dark, light, ...layout }) {
  const canvas = plainCode();
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const bitsOf = samples =>
    samples
      .map(sample => sample.toString(2).padStart(layout.depth, '0'))
      .join('');
  const rows = [];
  for (const [left, top, across, down] of layout.interlace
    ? ADAM7_PASSES
    : [[0, 0, 1, 1]]) {
    for (let y = top; y < height; y += down) {
      let bits = '';
      for (let x = left; x < width; x += across) {
        bits += bitsOf(data[4 * (y * width + x)] ? light : dark);
      }
      rows.push(
        0,
        ...bits.match(/.{1,8}/g).map(byte => parseInt(byte.padEnd(8, '0'), 2)),
      );
    }
  }
  return pngFile({ ...layout, width, height, rows: Buffer.from(rows) });
}
