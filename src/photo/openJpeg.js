import jpeg from 'jpeg-js';
import {
  HUFFMAN_FRAMES,
  listSegments,
  START_OF_SCAN,
} from '../../rules/support/imageFiles.js';
import { checkDimensions, damaged, unsupported } from './fileErrors.js';
import { MAX_MEGAPIXELS } from './limits.js';
import { pictureFromRgba } from './picture.js';

const ADOBE_COLOURS = 0xee;
const OTHER_FRAMES = [
  0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
// Each scan costs a pass over the picture. Encoders write about ten.
const MAX_SCANS = 32;
const DECODING = {
  useTArray: true,
  maxResolutionInMP: MAX_MEGAPIXELS,
  maxMemoryUsageInMB: 192,
};

export function openJpeg(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // jpeg-js decodes a whole picture of zeros before it notices that a file was cut short.
  const segments = listSegments(bytes, view) ?? [];
  const having = (...codes) =>
    segments.filter(({ code }) => codes.includes(code));
  if (having(...OTHER_FRAMES).length > 0) {
    throw unsupported();
  }
  const frames = having(...HUFFMAN_FRAMES);
  const scanCount = having(START_OF_SCAN).length;
  if (frames.length !== 1 || scanCount === 0 || scanCount > MAX_SCANS) {
    throw damaged();
  }
  const [{ body }] = frames;
  const bitsPerSample = bytes[body];
  if (bitsPerSample !== 8) {
    throw unsupported();
  }
  checkDimensions(view.getUint16(body + 3), view.getUint16(body + 1));

  if (having(ADOBE_COLOURS).length > 0) {
    return pictureFromRgba(jpeg.decode(bytes, DECODING));
  }
  // A camera's first channel is already brightness, so the colour transform is skipped.
  const { data, width, height } = jpeg.decode(bytes, {
    ...DECODING,
    colorTransform: false,
    formatAsRGBA: false,
  });
  return { data, width, height, channels: 3 };
}
