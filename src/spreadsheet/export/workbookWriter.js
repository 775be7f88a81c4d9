import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate } from 'fflate';
import { DAY_MS } from '../../../rules/standing/history.js';
import { colToLetter } from '../hucre.js';
import { wallClockMs } from './localTime.js';
import {
  escapeXml,
  partsAround,
  SHEET_PATH,
  sheetEnd,
  sheetStart,
  STYLES,
} from './workbookParts.js';

// A spreadsheet counts days from the end of 1899.
const DAYS_BEFORE_1970 = 25569;
const FASTEST = { level: 1 };
// In characters. The narrowest holds a time or a VIN, and a heading needs room for its filter's button.
const NARROWEST_COLUMN = 21;
const FILTER_BUTTON = 5;

const textCell = (place, text, style) =>
  `<c r="${place}" s="${style}" t="inlineStr"><is><t>${escapeXml(text)}</t></is></c>`;

function valueCell(place, value) {
  if (typeof value === 'number') {
    return `<c r="${place}"><v>${value}</v></c>`;
  }
  if (!value) {
    return '';
  }
  if (typeof value === 'string') {
    return textCell(place, value, STYLES.text);
  }
  const [ms, style] = value.day
    ? [Date.parse(value.day), STYLES.day]
    : [wallClockMs(value), STYLES.time];
  return `<c r="${place}" s="${style}"><v>${ms / DAY_MS + DAYS_BEFORE_1970}</v></c>`;
}

// Packs rows as they come. hucre's writers pack a whole workbook in one go, which would freeze the screen,
// or need web streams, which Hermes lacks.
export function workbookWriter({ headings, sheetName }, emit) {
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    emit(bytes);
  });
  function openPart(path) {
    const part = new ZipDeflate(path, FASTEST);
    zip.add(part);
    return (xml, isLast) => part.push(utf8fromStringLoose(xml), isLast);
  }

  const letters = headings.map((_, index) => colToLetter(index));
  let rowCount = 0;
  function rowOf(values, cellOf) {
    rowCount += 1;
    const cells = values.map((value, at) =>
      cellOf(letters[at] + rowCount, value),
    );
    return `<row r="${rowCount}">${cells.join('')}</row>`;
  }

  partsAround(sheetName).forEach(([path, xml]) => openPart(path)(xml, true));
  const write = openPart(SHEET_PATH);
  const widths = headings.map(({ length }) =>
    Math.max(NARROWEST_COLUMN, length + FILTER_BUTTON),
  );
  write(sheetStart(widths));
  write(
    rowOf(headings, (place, text) => textCell(place, text, STYLES.heading)),
  );
  return {
    addRows: rows => write(rows.map(row => rowOf(row, valueCell)).join('')),
    end() {
      write(sheetEnd(headings.length, rowCount), true);
      zip.end();
    },
  };
}
