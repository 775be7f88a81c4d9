// The structure of PNG and JPEG files, read without decoding a pixel.

const SIGNATURES = { jpeg: '\xff\xd8\xff', png: '\x89PNG\r\n\x1a\n' };

export const PNG_SIGNATURE_LENGTH = SIGNATURES.png.length;
const CHUNK_OVERHEAD = 12;

const MARKER = 0xff;
const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;
export const HUFFMAN_FRAMES = [0xc0, 0xc1, 0xc2];

// 'jpeg', 'png' or undefined. Pickers mislabel files, so the first bytes decide.
export function imageFormatOf(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, PNG_SIGNATURE_LENGTH));
  return Object.keys(SIGNATURES).find(format =>
    start.startsWith(SIGNATURES[format]),
  );
}

// A PNG's [{type, whole}], or null if it was cut short.
export function listChunks(bytes, view) {
  const chunks = [];
  let at = PNG_SIGNATURE_LENGTH;
  while (at + CHUNK_OVERHEAD <= bytes.length) {
    const end = at + CHUNK_OVERHEAD + view.getUint32(at);
    const type = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    chunks.push({ type, whole: bytes.subarray(at, end) });
    if (type === 'IEND') {
      return chunks;
    }
    at = end;
  }
  return null;
}

// Stuffed bytes, padding and restart markers have no length after them.
const opensSegment = code =>
  code >= 0xc0 && code !== MARKER && (code < 0xd0 || code > 0xd8);

// A JPEG's [{code, body}], or null if it was cut short.
export function listSegments(bytes, view) {
  const segments = [];
  let at = 2;
  while (at !== -1 && bytes[at + 1] !== END_OF_IMAGE) {
    const code = bytes[at + 1];
    if (opensSegment(code) && at + 4 <= bytes.length) {
      segments.push({ code, body: at + 4 });
      at += 1 + view.getUint16(at + 2);
    }
    at = bytes.indexOf(MARKER, at + 1);
  }
  return at === -1 ? null : segments;
}
