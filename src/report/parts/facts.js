import { fitText } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

// The asset's column is the widest, for its VIN.
const COLUMN_SHARES = { 3: [0.37, 0.31, 0.32], 4: [0.21, 0.28, 0.26, 0.25] };
const SIZES = { 3: { lead: 15, line: 12 }, 4: { lead: 14, line: 11 } };
const GUTTER = 14;
const HEADING_HEIGHT = 16;
const LINE_GAP = 2;

export const FACTS_STYLES = css`
  .facts {
    flex-direction: row;
    justify-content: space-between;
    color: ${colors.slate};
  }
  .facts h2 {
    margin-bottom: 3px;
  }
  .lead {
    color: ${colors.ink};
    font-weight: 700;
  }
  .fact {
    margin-top: ${LINE_GAP}px;
  }
  .fact span {
    color: ${colors.muted};
  }
`;

function fact({ label = '', text }, box) {
  const { size, height } = fitText(`${label} ${text}`, box);
  const markup = html`<p class="fact" style="font-size: ${size}px">
    <span>${label}</span> <bdi>${text}</bdi>
  </p>`;
  return { height: height + LINE_GAP, markup };
}

function column({ heading, lead, lines }, width, sizes) {
  const first = userText(lead, { width, height: 38, size: sizes.lead });
  const rest = lines
    .filter(({ text }) => text)
    .map(line => fact(line, { width, height: 32, size: sizes.line }));
  const markup = html`<div style="width: ${width}px">
    <h2>${heading}</h2>
    <div class="lead">${first}</div>
    ${rest}
  </div>`;
  const height = rest.reduce((sum, line) => sum + line.height, first.height);
  return { height: HEADING_HEIGHT + height, markup };
}

// Three or four columns of {heading, lead, lines: [{label?, text}]}. What is empty is left out.
export function facts(columns, { sheet }) {
  const shown = columns.filter(Boolean);
  const room = sheet.textWidth - (shown.length - 1) * GUTTER;
  const drawn = COLUMN_SHARES[shown.length].map((share, index) =>
    column(shown[index], Math.floor(room * share), SIZES[shown.length]),
  );
  return {
    height: Math.max(...drawn.map(({ height }) => height)),
    markup: html`<section class="facts">${drawn}</section>`,
  };
}
