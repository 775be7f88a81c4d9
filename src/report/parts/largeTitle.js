import { textHeight, textWidth } from '../fitText.js';
import { html } from '../../../rules/support/markup.js';
import { signed } from './icons.js';

const SIGN_EMS = 1.6;
const SMALLEST_SIZE = 21;

// A title after its sign. It shrinks from `size` to stay on one line, and wraps when that is not enough.
export function largeTitle({ sign, title }, { width, size: largest }) {
  const onOneLine = Math.floor(width / (textWidth(title, 1) + SIGN_EMS));
  const size = Math.max(SMALLEST_SIZE, Math.min(largest, onOneLine));
  return {
    height: textHeight(title, { width: width - SIGN_EMS * size, size }),
    markup: html`<div style="font-size: ${size}px">
      ${signed(sign, title)}
    </div>`,
  };
}
