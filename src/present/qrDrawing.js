import QRCode from 'qrcode';

// A QR code as a `path` to stroke, in a square of `size` units. The caller leaves the white margin around it.
// A line for each run of dark squares keeps hundreds of labels small enough for a web view.
export function qrDrawing(text, { correction = 'M', mask } = {}) {
  const { size, data } = QRCode.create(text, {
    errorCorrectionLevel: correction,
    maskPattern: mask,
  }).modules;
  const steps = [];
  for (let row = 0; row < size; row += 1) {
    steps.push(`M0 ${row + 0.5}`);
    const squares = data.subarray(row * size, (row + 1) * size);
    for (let start = 0, end = 1; start < size; end += 1) {
      if (squares[end] !== squares[start]) {
        steps.push(squares[start] ? `h${end - start}` : `m${end - start} 0`);
        start = end;
      }
    }
  }
  return { size, path: steps.join('') };
}
