import QRCode from 'qrcode';
import { html } from '../markup.js';

// `side` is in pixels, or a length with its unit. The caller leaves the white margin around it.
export function qrCode(text, { label, side, correction = 'M' }) {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: correction });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      path += modules.get(row, column) ? `M${column} ${row}h1v1h-1z` : '';
    }
  }
  return html`<svg
    role="img"
    aria-label="${label}"
    width="${side}"
    height="${side}"
    viewBox="0 0 ${modules.size} ${modules.size}"
  >
    <path d="${path}" />
  </svg>`;
}
