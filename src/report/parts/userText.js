import { fitText } from '../fitText.js';
import { html } from '../../../rules/support/markup.js';

// A block of text that someone typed, sized to its box. Each line keeps its own writing direction.
export function userText(text, box) {
  const { lines, size, height } = fitText(text, box);
  const markup = html`<div style="font-size: ${size}px">
    ${lines.map(line => html`<p><bdi>${line}</bdi></p>`)}
  </div>`;
  return { height, markup };
}
