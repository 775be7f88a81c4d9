import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { AppError } from '../../../rules/support/appError.js';
import { mapInSlices } from '../../../rules/support/slices.js';
import {
  MOST_SHEET_ROWS,
  MOST_UNPACKED_BYTES,
  MOST_UNPACKED_MEGABYTES,
} from '../limits.js';

// Pictures, charts and pivot tables are never unpacked.
const NEEDED_PART =
  /^(?:\[Content_Types]\.xml|(?:xl\/)?_rels\/[^/]*|xl\/(?:\w*sheets\/)?(?!calcChain)[^/]+\.xml)$/;
const SHEET_PART = /^xl\/worksheets\//;
// Packed data can grow a thousandfold, so its size is checked after each small piece.
const PIECE_BYTES = 4096;

const EMPTY_CELL_OR_ROW = /<(?:\w+:)?(?:c|row) [^<>]*\/>/g;
const ROW_END = /<\/(?:\w+:)?row>/;
const VALUE = /[^>]<\/(?:\w+:)?[vt]>/;
const LONG_NUMBER = /(<(?:\w+:)?v>)(\d{16,}<)/g;
const PADDED_FORMAT = /formatCode="00+"/;

function statedSizes(bytes) {
  const sizes = new Map();
  let total = 0;
  let entries = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      entries += 1;
      if (entries > bytes.length) {
        throw new AppError('workbook_unreadable');
      }
      if (NEEDED_PART.test(name)) {
        sizes.set(name, originalSize);
        total += originalSize;
      }
      return false;
    },
  });
  if (total > MOST_UNPACKED_BYTES) {
    throw new AppError('workbook_too_large', {
      megabytes: MOST_UNPACKED_MEGABYTES,
    });
  }
  return sizes;
}

// Each part gets the room that the file states for it, so one that understates its size fails at once.
async function unpack(bytes, slicing) {
  const sizes = statedSizes(bytes);
  const parts = new Map();
  const unzip = new Unzip(file => {
    if (!sizes.has(file.name) || parts.has(file.name)) {
      return;
    }
    const part = { content: new Uint8Array(sizes.get(file.name)), filled: 0 };
    parts.set(file.name, part);
    file.ondata = (error, piece) => {
      if (error || part.filled + piece.length > part.content.length) {
        throw new AppError('workbook_unreadable');
      }
      part.content.set(piece, part.filled);
      part.filled += piece.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const ends = Array.from(
    { length: Math.ceil(bytes.length / PIECE_BYTES) },
    (_, index) => (index + 1) * PIECE_BYTES,
  );
  const push = end =>
    unzip.push(bytes.subarray(end - PIECE_BYTES, end), end >= bytes.length);
  await mapInSlices(ends, push, slicing);
  if ([...sizes].some(([name, size]) => parts.get(name)?.filled !== size)) {
    throw new AppError('workbook_unreadable');
  }
  return parts;
}

// Cells that are only formatted can be most of a sheet. A number too long for JavaScript is marked as text.
function trimSheet(content) {
  const xml = utf8toString(content).replace(EMPTY_CELL_OR_ROW, '');
  const filledRows = xml.split(ROW_END).filter(row => VALUE.test(row));
  if (filledRows.length > MOST_SHEET_ROWS + 1) {
    throw new AppError('sheet_too_many_rows', { most: MOST_SHEET_ROWS });
  }
  return utf8fromString(xml.replace(LONG_NUMBER, "$1'$2"));
}

// The workbook reader has no limits that suit a phone. This gives it a copy that is known to be within ours.
export async function trimWorkbook(bytes, slicing) {
  const files = {};
  for (const [name, { content }] of await unpack(bytes, slicing)) {
    files[name] = SHEET_PART.test(name) ? trimSheet(content) : content;
  }
  const styles = files['xl/styles.xml'];
  return {
    bytes: zipSync(files, { level: 0 }),
    padsNumbers: Boolean(styles) && PADDED_FORMAT.test(utf8toString(styles)),
  };
}
