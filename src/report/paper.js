export const PAPER_POINTS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

// The regions for which Unicode's CLDR lists US Letter.
const LETTER_REGIONS = /^(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/i;
const REGION_OF_LOCALE = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i;
const PIXELS_PER_POINT = 96 / 72;
// A sheet exactly as tall as its paper can round over into a blank page.
const SPARE_PIXELS = 6;

export function paperFor(locale) {
  const region = REGION_OF_LOCALE.exec(locale)?.[1] ?? '';
  return LETTER_REGIONS.test(region) ? 'letter' : 'a4';
}

// A whole page in CSS pixels, margins included.
export function sheetOf(paper) {
  const { width, height } = PAPER_POINTS[paper];
  return {
    width: Math.floor(width * PIXELS_PER_POINT),
    height: Math.floor(height * PIXELS_PER_POINT) - SPARE_PIXELS,
  };
}
