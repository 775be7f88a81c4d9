import { accepted, refused } from '../support/checkResult.js';
import {
  HUFFMAN_FRAMES,
  imageFormatOf,
  listChunks,
  listSegments,
  START_OF_SCAN,
} from '../support/imageFiles.js';

// Over 400 dots an inch on a report.
export const LOGO_BOX = { width: 600, height: 240 };
// Room for a photograph that fills the box as a PNG.
export const LOGO_BYTES = 500_000;

const PNG_HEADER_LENGTH = 25;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) {
    crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return crc;
});

function isIntact({ whole }) {
  const crc = whole
    .subarray(4, -4)
    .reduce((sum, byte) => CRC_TABLE[(sum ^ byte) & 0xff] ^ (sum >>> 8), -1);
  return ~crc === whole.subarray(-4).reduce((sum, byte) => (sum << 8) | byte);
}

// Each gives a whole file's two sides in pixels, or null.
const SIDES_OF = {
  png(bytes, view) {
    const chunks = listChunks(bytes, view);
    const isWhole =
      chunks?.[0].type === 'IHDR' &&
      chunks[0].whole.length === PNG_HEADER_LENGTH &&
      chunks.some(({ type }) => type === 'IDAT') &&
      chunks.every(isIntact);
    return isWhole ? [view.getUint32(16), view.getUint32(20)] : null;
  },
  jpeg(bytes, view) {
    const segments = listSegments(bytes, view);
    const frame = segments?.find(({ code }) => HUFFMAN_FRAMES.includes(code));
    const scan = segments?.find(({ code }) => code === START_OF_SCAN);
    return scan?.body > frame?.body + 5
      ? [view.getUint16(frame.body + 1), view.getUint16(frame.body + 3)]
      : null;
  },
};

// Gives a file's media type. A JPEG may lie on its side, with a tag that turns it upright,
// so the box fits either way round.
export function readLogo(bytes) {
  const format = imageFormatOf(bytes);
  if (!format) {
    return refused('logo_not_png_or_jpeg');
  }
  if (bytes.length > LOGO_BYTES) {
    return refused('logo_too_large');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sides = SIDES_OF[format](bytes, view);
  if (!sides?.every(Boolean)) {
    return refused('logo_damaged');
  }
  return Math.max(...sides) > LOGO_BOX.width ||
    Math.min(...sides) > LOGO_BOX.height
    ? refused('logo_too_large')
    : accepted(`image/${format}`);
}

export const describeLogo = logo =>
  logo
    ? { version: logo.version, mediaType: logo.mediaType, base64: logo.base64 }
    : null;
