import { css, html } from '../../../rules/support/markup.js';
import { CAPTION_HEIGHT, captioned } from './caption.js';
import { userText } from './userText.js';

const GAP = 4;

export const PARAGRAPH_STYLES = css`
  .paragraphs > * + * {
    margin-top: ${GAP}px;
  }
`;

// Texts under a heading, as a block that flowPages cuts between them. Nothing, if there are none.
export function paragraphs({ heading, texts }, { sheet }) {
  const box = { width: sheet.textWidth, height: 160, size: 12 };
  return (
    texts.length > 0 && {
      height: CAPTION_HEIGHT,
      rows: texts
        .map(text => userText(text, box))
        .map(({ height, markup }) => ({ height: height + GAP, markup })),
      draw: drawn =>
        html`<section class="paragraphs">
          ${captioned(heading)}${drawn}
        </section>`,
    }
  );
}
