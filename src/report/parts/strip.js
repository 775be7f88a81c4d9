import { textHeight } from '../fitText.js';
import { css, html } from '../../../rules/support/markup.js';
import { CAPTION_HEIGHT, captioned } from './caption.js';
import { colors } from './palette.js';
import { userText } from './userText.js';

const SMALL = 10;
const SIDE_PADDING = 10;
const FRAME_HEIGHT = 16;

export const STRIP_STYLES = css`
  .strip {
    display: flex;
    margin-top: 4px;
    padding: 5px 0;
    border: 1px solid ${colors.line};
    border-radius: 10px;
    background: ${colors.page};
    font-weight: 700;
  }
  .strip > div {
    flex: 1;
    min-width: 0;
    padding: 0 ${SIDE_PADDING}px;
  }
  .strip > div + div {
    border-left: 1px solid ${colors.line};
  }
  .strip small {
    display: block;
    color: ${colors.muted};
    font-size: ${SMALL}px;
    font-weight: 400;
  }
`;

function entry({ label, text, note }, width) {
  const value = userText(text, { width, height: 32, size: 12 });
  const small = { width, size: SMALL };
  return {
    height: textHeight(label, small) + value.height + textHeight(note, small),
    markup: html`<div>
      <small>${label}</small> ${value} <small>${note}</small>
    </div>`,
  };
}

// A row of entries {label, text, note?} under a heading. Nothing, if there are none.
export function strip({ heading, caption, entries }, { sheet }) {
  const width = sheet.textWidth / entries.length - 2 * SIDE_PADDING - 1;
  const drawn = entries.map(each => entry(each, width));
  const tallest = Math.max(...drawn.map(({ height }) => height));
  return (
    entries.length > 0 && {
      height: CAPTION_HEIGHT + FRAME_HEIGHT + tallest,
      markup: html`<section>
        ${captioned(heading, caption)}
        <div class="strip">${drawn}</div>
      </section>`,
    }
  );
}
