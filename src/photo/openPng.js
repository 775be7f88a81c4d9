import pako from 'pako';
import UPNG from 'upng-js';
import {
  listChunks,
  PNG_SIGNATURE_LENGTH,
} from '../../rules/support/imageFiles.js';
import { checkDimensions, damaged, unsupported } from './fileErrors.js';
import { pictureFromRgba } from './picture.js';

// upng-js loops for ever on a broken text chunk, so it is shown only these.
const PIXEL_CHUNKS = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const GREY = 0;
const PALETTE = 3;
const COLOUR_TYPES = {
  [GREY]: { channels: 1, depths: [1, 2, 4, 8, 16] },
  2: { channels: 3, depths: [8, 16] },
  [PALETTE]: { channels: 1, depths: [1, 2, 4, 8] },
  4: { channels: 2, depths: [8, 16] },
  6: { channels: 4, depths: [8, 16] },
};

function join(parts) {
  const joined = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

function readHeader(view) {
  const width = view.getUint32(16);
  const height = view.getUint32(20);
  const depth = view.getUint8(24);
  const colours = COLOUR_TYPES[view.getUint8(25)];
  const interlace = view.getUint8(28);
  if (
    !colours?.depths.includes(depth) ||
    view.getUint16(26) !== 0 ||
    interlace > 1
  ) {
    throw damaged();
  }
  checkDimensions(width, height);
  // upng-js scrambles these.
  if (interlace && depth === 1) {
    throw unsupported();
  }
  return {
    height,
    rowLength: Math.ceil((width * depth * colours.channels) / 8),
  };
}

// upng-js inflates without limit, and takes missing rows for black ones.
function checkInflatedLength(chunks, { height, rowLength }) {
  const least = height * (rowLength + 1);
  // Interlacing adds filter bytes and padding.
  const most = least + 4 * height + 16;
  const stream = join(
    chunks
      .filter(({ type }) => type === 'IDAT')
      .map(({ whole }) => whole.subarray(8, -4)),
  );
  let length = 0;
  // Raw, past the zlib header: upng-js verifies the checksum.
  const inflater = new pako.Inflate({ raw: true });
  inflater.onData = part => {
    length += part.length;
    if (length > most) {
      throw damaged();
    }
  };
  inflater.push(stream.subarray(2), true);
  if (inflater.err || length < least) {
    throw damaged();
  }
}

// upng-js misplaces rows and transparency in shallow greys, but not in the equal palette.
function greysAsPalette(png) {
  const count = 2 ** png.depth;
  const PLTE = Array.from(
    { length: 3 * count },
    (_, index) => (Math.floor(index / 3) * 255) / (count - 1),
  );
  const tRNS = Array.from({ length: count }, (_, grey) =>
    grey === png.tabs.tRNS ? 0 : 255,
  );
  return { ...png, ctype: PALETTE, tabs: { PLTE, tRNS } };
}

export function openPng(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [header, ...rest] = listChunks(bytes, view) ?? [];
  if (header?.type !== 'IHDR') {
    throw damaged();
  }
  const chunks = rest.filter(({ type }) => PIXEL_CHUNKS.includes(type));
  checkInflatedLength(chunks, readHeader(view));
  const png = UPNG.decode(
    join([
      bytes.subarray(0, PNG_SIGNATURE_LENGTH),
      header.whole,
      ...chunks.map(({ whole }) => whole),
    ]).buffer,
  );
  const [rgba] = UPNG.toRGBA8(
    png.ctype === GREY && png.depth <= 8 ? greysAsPalette(png) : png,
  );
  return pictureFromRgba({
    data: new Uint8Array(rgba),
    width: png.width,
    height: png.height,
  });
}
