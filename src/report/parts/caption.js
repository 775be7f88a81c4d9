import { css, html } from '../../../rules/support/markup.js';
import { colors } from './palette.js';

export const CAPTION_HEIGHT = 19;

export const CAPTION_STYLES = css`
  .caption {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 16px;
    margin-top: 4px;
  }
  .caption p {
    color: ${colors.muted};
    font-size: 11px;
  }
`;

// A section's heading, with a few words at the other end of its line.
export function captioned(heading, caption) {
  return html`<div class="caption">
    <h2>${heading}</h2>
    <p>${caption}</p>
  </div>`;
}
