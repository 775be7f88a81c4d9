import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { toneOfSign } from './icons.js';
import { largeTitle } from './largeTitle.js';
import { colors } from './palette.js';

const SIDE_PADDING = 20;
const TEXT_SIZE = 13;
const LABEL_SIZE = 11;
const BANNER_PADDING = 30;
const FIGURE_HEIGHT = 46;

export const HEADLINE_STYLES = css`
  .headline {
    overflow: hidden;
    margin-top: 4px;
    border: 1.5px solid var(--ink);
    border-radius: 14px;
  }
  .banner {
    padding: 11px ${SIDE_PADDING}px 12px;
    background: var(--ground);
    font-size: ${TEXT_SIZE}px;
  }
  .tally {
    display: flex;
    padding: 8px 0 9px;
    text-align: center;
  }
  .tally > div {
    flex: 1;
    padding: 0 4px;
  }
  .tally > div + div {
    border-left: 1px solid ${colors.line};
  }
  .tally b {
    font-size: 22px;
  }
  .tally p {
    color: var(--ink);
    font-size: ${LABEL_SIZE}px;
    font-weight: 700;
  }
  .tally .none * {
    color: ${colors.muted};
    font-weight: 400;
  }
`;

function figureRow(figures, { sheet }) {
  const box = {
    width: sheet.textWidth / figures.length - 10,
    size: LABEL_SIZE,
  };
  const labels = figures.map(({ label }) => textHeight(label, box));
  const markup = html`<div class="tally">
    ${figures.map(
      ({ value, label, tone = 'neutral', none }) =>
        html`<div class="${tone} ${none && 'none'}">
          <b>${value}</b>
          <p>${label}</p>
        </div>`,
    )}
  </div>`;
  return { height: FIGURE_HEIGHT + Math.max(...labels), markup };
}

// What to do, in the colour of its `sign`, over a row of figures: [{value, label, tone?, none?}].
export function headline({ sign, title, text, figures }, context) {
  const width = context.sheet.textWidth - 2 * SIDE_PADDING;
  const signedTitle = largeTitle({ sign, title }, { width, size: 26 });
  const row = figures.length > 0 ? figureRow(figures, context) : null;
  const height =
    BANNER_PADDING +
    signedTitle.height +
    textHeight(text, { width, size: TEXT_SIZE }) +
    (row?.height ?? 0);
  const markup = html`<section class="headline ${toneOfSign(sign)}">
    <div class="banner">
      ${signedTitle}
      <p>${text}</p>
    </div>
    ${row}
  </section>`;
  return { height, markup };
}
