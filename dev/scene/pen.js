// Scenes are drawn around the origin, which is the middle of the picture.
export const SCENE = { width: 720, height: 1280 };
export const MONO = 'ui-monospace, Menlo, "DejaVu Sans Mono", monospace';
export const SANS = 'Inter-Bold, sans-serif';

export function penFor(context) {
  return {
    box(fill, [x, y, width, height], radius = 0) {
      context.fillStyle = fill;
      context.beginPath();
      context.roundRect(x, y, width, height, radius);
      context.fill();
    },
    text(text, [x, y], { fill, font, align = 'center', maxWidth }) {
      Object.assign(context, { fillStyle: fill, font, textAlign: align });
      context.fillText(text, x, y, maxWidth);
    },
    line(stroke, width, path) {
      Object.assign(context, {
        strokeStyle: stroke,
        lineWidth: width,
        lineCap: 'round',
      });
      context.stroke(new Path2D(path));
    },
    fade(from, to, ends) {
      const gradient = context.createLinearGradient(...ends);
      gradient.addColorStop(0, from);
      gradient.addColorStop(1, to);
      return gradient;
    },
  };
}
