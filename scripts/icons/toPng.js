import { createCanvas, Path2D } from '@napi-rs/canvas';
import UPNG from 'upng-js';
import { placeMark } from './placeMark.js';

export function toPng({ side, markWidth, radius = 0, ground, parts }) {
  const pen = createCanvas(side, side).getContext('2d');
  if (ground) {
    const gradient = pen.createLinearGradient(0, side, side, 0);
    ground.forEach((color, stop) => gradient.addColorStop(stop, color));
    pen.fillStyle = gradient;
    pen.roundRect(0, 0, side, side, radius);
    pen.fill();
  }

  const { scale, x, y } = placeMark({ side, markWidth });
  pen.setTransform(scale, 0, 0, scale, x, y);
  pen.lineCap = pen.lineJoin = 'round';
  for (const { path, color, lineWidth } of parts) {
    pen.fillStyle = pen.strokeStyle = color;
    if (lineWidth) {
      pen.lineWidth = lineWidth;
      pen.stroke(new Path2D(path));
    } else {
      pen.fill(new Path2D(path), 'evenodd');
    }
  }

  // UPNG leaves out an unused alpha channel, which the App Store refuses.
  const pixels = Uint8Array.from(pen.getImageData(0, 0, side, side).data);
  return Buffer.from(UPNG.encode([pixels.buffer], side, side, 0, [], true));
}
