import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { CAPTION_HEIGHT, captioned } from './caption.js';
import { signed } from './icons.js';
import { colors } from './palette.js';

const SIZE = 11;
const NOTE_SIZE = 10;
const SIDE_PADDING = 4;
const SIGN_WIDTH = 17;
const ROW_PADDING = { roomy: 5, dense: 2 };
const HEADER_HEIGHT = 23;

export const TABLE_STYLES = css`
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
    font-size: ${SIZE}px;
  }
  th,
  td {
    padding: ${ROW_PADDING.roomy}px ${SIDE_PADDING}px;
    border-bottom: 1px solid ${colors.line};
    text-align: left;
    vertical-align: top;
  }
  th {
    padding-bottom: 4px;
    border-color: ${colors.edge};
    color: ${colors.muted};
    font-size: ${NOTE_SIZE}px;
    white-space: nowrap;
  }
  tr > :first-child {
    padding-left: 0;
  }
  .dense td {
    padding-top: ${ROW_PADDING.dense}px;
    padding-bottom: ${ROW_PADDING.dense}px;
  }
  table .figures {
    text-align: right;
  }
  td.name {
    font-weight: 700;
  }
  td .verdict {
    align-items: flex-start;
  }
  td small {
    display: block;
    color: ${colors.muted};
    font-size: ${NOTE_SIZE}px;
    font-weight: 400;
  }
  .quiet {
    color: ${colors.muted};
  }
`;

function widthsOf(columns, { textWidth }) {
  const total = key => columns.reduce((sum, each) => sum + (each[key] ?? 0), 0);
  const perShare = (textWidth - total('width')) / (total('share') || 1);
  return columns.map(
    ({ width = 0, share = 0 }) => width + Math.floor(share * perShare),
  );
}

function cellBlock(cell, kind, outerWidth) {
  const { text, sign, note, span = 1 } = cell;
  const width = outerWidth - 2 * SIDE_PADDING;
  const content = [
    sign ? signed(sign, text) : html`<bdi>${text}</bdi>`,
    note && html` <small><bdi>${note}</bdi></small>`,
  ];
  return {
    height:
      textHeight(text, { width: width - (sign ? SIGN_WIDTH : 0), size: SIZE }) +
      textHeight(note, { width, size: NOTE_SIZE }),
    markup: html`<td class="${kind}" colspan="${span}">${content}</td>`,
  };
}

function rowBlock({ cells, quiet }, { columns, widths, spacing }) {
  let next = 0;
  const drawn = cells.map(given => {
    const cell = given?.text === undefined ? { text: given } : given;
    const at = next;
    next += cell.span ?? 1;
    const width = widths.slice(at, next).reduce((sum, each) => sum + each);
    return cellBlock(cell, !cell.span && columns[at].kind, width);
  });
  const tallest = Math.max(...drawn.map(({ height }) => height));
  return {
    height: tallest + 2 * ROW_PADDING[spacing] + 1,
    markup: html`<tr class="${quiet && 'quiet'}">
      ${drawn}
    </tr>`,
  };
}

// A block that flowPages cuts between rows, with its header on each page. Nothing, if it has no rows.
// A column is {heading, kind?: 'name' | 'figures'} with a `width` in pixels, a `share` of what is left, or both.
// A row is {cells, quiet?}, and a cell is text or {text, sign?, note?, span?}.
export function table(content, { sheet }) {
  const { heading, caption, columns, rows, keepWhole, dense } = content;
  const widths = widthsOf(columns, sheet);
  const spacing = dense ? 'dense' : 'roomy';
  const header = columns.map(
    (column, index) =>
      html`<th class="${column.kind}" style="width: ${widths[index]}px">
        ${column.heading}
      </th>`,
  );
  const draw = drawn =>
    html`<section>
      ${captioned(heading, caption)}
      <table class="${spacing}">
        <thead>
          <tr>
            ${header}
          </tr>
        </thead>
        <tbody>
          ${drawn}
        </tbody>
      </table>
    </section>`;
  return (
    rows.length > 0 && {
      height: CAPTION_HEIGHT + HEADER_HEIGHT,
      rows: rows.map(row => rowBlock(row, { columns, widths, spacing })),
      draw,
      keepWhole,
    }
  );
}
