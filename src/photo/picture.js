// A picture is {data, width, height, channels}; each pixel's first channel is its brightness.
// Pixel (0, 0) covers the square from (0, 0) to (1, 1), so positions scale with the picture.

// Transparent pixels lie over white.
export function pictureFromRgba({ data: rgba, width, height }) {
  const count = width * height;
  const data = new Uint8Array(count);
  for (let pixel = 0, at = 0; pixel < count; pixel++, at += 4) {
    const grey = (77 * rgba[at] + 150 * rgba[at + 1] + 29 * rgba[at + 2]) >> 8;
    const alpha = rgba[at + 3];
    data[pixel] = alpha === 255 ? grey : 255 - ((255 - grey) * alpha) / 255;
  }
  return { data, width, height, channels: 1 };
}

// Averages every pixel of each factor x factor square of the area, which removes the most noise.
export function shrinkArea(picture, factor, { left, top, right, bottom }) {
  const { data: source, channels } = picture;
  const width = Math.floor((right - left) / factor);
  const height = Math.floor((bottom - top) / factor);
  const data = new Float32Array(width * height);
  const rowStep = picture.width * channels;
  const squareWidth = factor * channels;
  const squareHeight = factor * rowStep;
  const area = factor * factor;
  for (let y = 0, pixel = 0; y < height; y++) {
    let corner = (top + y * factor) * rowStep + left * channels;
    for (let x = 0; x < width; x++, corner += squareWidth) {
      let sum = 0;
      for (
        let row = corner, last = corner + squareHeight;
        row < last;
        row += rowStep
      ) {
        for (let at = row, end = row + squareWidth; at < end; at += channels) {
          sum += source[at];
        }
      }
      data[pixel++] = sum / area;
    }
  }
  return { data, width, height, channels: 1 };
}

// Averages four pixels of each square: all of them when halving, and a quick sample beyond that.
export function shrink(picture, factor) {
  if (factor === 1) {
    return picture;
  }
  const { data: source, channels } = picture;
  const width = Math.floor(picture.width / factor);
  const height = Math.floor(picture.height / factor);
  const data = new Uint8Array(width * height);
  const rowStep = picture.width * channels;
  const step = factor * channels;
  const inset = factor >> 2;
  const across = (factor - 1 - 2 * inset) * channels;
  const down = (factor - 1 - 2 * inset) * rowStep;
  const diagonal = across + down;
  for (let y = 0, pixel = 0; y < height; y++) {
    let at = (y * factor + inset) * rowStep + inset * channels;
    for (const end = pixel + width; pixel < end; pixel++, at += step) {
      data[pixel] =
        (source[at] +
          source[at + across] +
          source[at + down] +
          source[at + diagonal] +
          2) >>
        2;
    }
  }
  return { data, width, height, channels: 1 };
}

// Twice the size, on a white margin.
export function enlarge(picture, margin) {
  const { data: source, channels } = picture;
  const width = 2 * (picture.width + margin);
  const height = 2 * (picture.height + margin);
  const data = new Uint8Array(width * height).fill(255);
  for (let y = 0; y < 2 * picture.height; y++) {
    const from = (y >> 1) * picture.width;
    const to = (y + margin) * width + margin;
    for (let x = 0; x < 2 * picture.width; x++) {
      data[to + x] = source[(from + (x >> 1)) * channels];
    }
  }
  return { data, width, height, channels: 1 };
}

// Gives brightnessAt(x, y), which interpolates between pixels and repeats the picture's edge.
export function samplerOf({ data, width, height, channels }) {
  const rowStep = width * channels;
  const lastX = width - 0.501;
  const lastY = height - 0.501;
  return (x, y) => {
    const u = x > 0.5 ? (x < lastX ? x : lastX) - 0.5 : 0;
    const v = y > 0.5 ? (y < lastY ? y : lastY) - 0.5 : 0;
    const column = u | 0;
    const row = v | 0;
    const share = u - column;
    const at = row * rowStep + column * channels;
    const topLeft = data[at];
    const bottomLeft = data[at + rowStep];
    const top = topLeft + (data[at + channels] - topLeft) * share;
    const bottom =
      bottomLeft + (data[at + rowStep + channels] - bottomLeft) * share;
    return top + (bottom - top) * (v - row);
  };
}
