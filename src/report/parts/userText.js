import { fitText, LINE_HEIGHT } from '../fitText.js';
import { css, html } from '../markup.js';

export const USER_TEXT_STYLES = css`
  .user-text {
    line-height: ${LINE_HEIGHT};
    overflow-wrap: break-word;
  }
  .splits-words {
    line-height: 1.15;
    word-break: break-all;
    line-break: anywhere;
  }
`;

// Text that someone typed, sized to its box. Each line keeps its own writing direction.
export function userText(text, box) {
  const { lines, size, splitsWords } = fitText(text, box);
  return html`<div
    class="user-text ${splitsWords && 'splits-words'}"
    style="font-size: ${size}px"
  >
    ${lines.map(line => html`<p><bdi>${line}</bdi></p>`)}
  </div>`;
}
