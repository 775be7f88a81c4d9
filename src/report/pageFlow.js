import { roomOnPage, SMALLEST_GAP } from './parts/document.js';

const FEWEST_ROWS_AT_A_BREAK = 2;

const heightOf = ({ height, rows = [] }) =>
  rows.reduce((sum, row) => sum + row.height, height);

function cutIntoPages({ head, runningHead, blocks, footnotes }, context) {
  const room = roomOnPage(footnotes, context);
  const pages = [];
  let left = 0;

  function openPage({ markup, height }) {
    pages.push({ sections: [markup], footnotes });
    left = room - height;
  }

  function place(markup, height) {
    pages.at(-1).sections.push(markup);
    left -= SMALLEST_GAP + height;
  }

  const fits = height => SMALLEST_GAP + height <= left;

  function makeRoomFor(height) {
    if (!fits(height) && pages.at(-1).sections.length > 1) {
      openPage(runningHead);
    }
  }

  function placeRows({ height: frame, rows, draw, keepWhole }) {
    const opening = keepWhole ? rows : rows.slice(0, FEWEST_ROWS_AT_A_BREAK);
    makeRoomFor(heightOf({ height: frame, rows: opening }));
    let [drawn, height] = [[], frame];
    for (const row of rows) {
      if (drawn.length > 0 && !fits(height + row.height)) {
        place(draw(drawn), height);
        openPage(runningHead);
        [drawn, height] = [[], frame];
      }
      drawn.push(row.markup);
      height += row.height;
    }
    place(draw(drawn), height);
  }

  openPage(head);
  for (const block of blocks.filter(Boolean)) {
    if (block.rows) {
      placeRows(block);
    } else {
      makeRoomFor(block.height);
      place(block.markup, block.height);
    }
  }
  return pages;
}

// Cuts blocks into the pages that reportDocument takes, because WebKit neither repeats a table's header
// nor keeps a row whole. A block is {height, markup}, where the height is the most that it needs.
// One that can be cut is {height, rows, draw(rows), keepWhole?}: its rows are blocks, and its height is its frame's.
// A block that is `spare` is left out where that saves a page.
export function flowPages(content, context) {
  const whole = cutIntoPages(content, context);
  const blocks = content.blocks.filter(block => !block?.spare);
  if (whole.length === 1 || blocks.length === content.blocks.length) {
    return whole;
  }
  const shorter = cutIntoPages({ ...content, blocks }, context);
  return shorter.length < whole.length ? shorter : whole;
}

export const spare = block => block && { ...block, spare: true };
