import { html } from '../../../rules/support/markup.js';
import { qrDrawing } from '../../present/qrDrawing.js';

// `side` is in pixels, or a length with its unit. The other options are qrDrawing's.
export function qrCode(text, { label, side, ...options }) {
  const { size, path } = qrDrawing(text, options);
  return html`<svg
    role="img"
    aria-label="${label}"
    width="${side}"
    height="${side}"
    viewBox="0 0 ${size} ${size}"
  >
    <path stroke="#000" d="${path}" />
  </svg>`;
}
