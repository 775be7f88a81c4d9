// How far each size follows the phone's text setting. As in the system's own apps, headings grow less.
export const MOST_GROWTH = {
  xs: 2,
  sm: 2,
  md: 1.75,
  lg: 1.6,
  xl: 1.5,
  verdict: 1.3,
};

// Text that cannot scroll away stops here, or it would leave no room for the page or the camera.
export const PINNED_GROWTH = 1.4;

// Any larger, and a VIN's 17 characters break across lines on a small phone.
export const CODE_GROWTH = 1.3;

const AROUND_A_FIELD = 96;
const LETTER_WIDTH = 8.2;

// A field's text can't wrap. This is how far so many letters can grow and still fit it.
export const lineGrowth = (letters, width) =>
  Math.max(1, (width - AROUND_A_FIELD) / (letters * LETTER_WIDTH));

// Widths in dp, as if the text were its usual size.
const NARROW_BELOW = 350;
const CRAMPED_BELOW = 275;

// `textScale` is how much body text has grown. When `narrow`, rows stack their parts.
// When `cramped`, decoration gives its room to words.
export function textRoom({ width, fontScale }) {
  const textScale = Math.min(Math.max(fontScale, 1), MOST_GROWTH.sm);
  return {
    textScale,
    narrow: width < NARROW_BELOW * textScale,
    cramped: width < CRAMPED_BELOW * textScale,
  };
}
