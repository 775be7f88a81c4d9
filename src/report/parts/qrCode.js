import QRCode from 'qrcode';
import { html } from '../../../rules/markup.js';

// A line for each run of dark squares, which keeps hundreds of labels small enough for a web view.
function pathOf({ size, data }) {
  let path = '';
  for (let row = 0; row < size; row += 1) {
    const squares = data.subarray(row * size, (row + 1) * size).join('');
    const lines = squares.replace(/0+|1+/g, run =>
      run[0] === '1' ? `h${run.length}` : `m${run.length} 0`,
    );
    path += `M0 ${row + 0.5}${lines}`;
  }
  return path;
}

// `side` is in pixels, or a length with its unit. The caller leaves the white margin around it.
export function qrCode(text, { label, side, correction = 'M' }) {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: correction });
  return html`<svg
    role="img"
    aria-label="${label}"
    width="${side}"
    height="${side}"
    viewBox="0 0 ${modules.size} ${modules.size}"
  >
    <path stroke="#000" d="${pathOf(modules)}" />
  </svg>`;
}
