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
const SIDE_MARGIN = 44;

export function paperFor(locale) {
  const region = REGION_OF_LOCALE.exec(locale)?.[1] ?? '';
  return LETTER_REGIONS.test(region) ? 'letter' : 'a4';
}

// A whole page in CSS pixels. Its margins are part of it, because web views disagree about page margins.
export function sheetOf(paper) {
  const points = PAPER_POINTS[paper];
  const width = Math.floor(points.width * PIXELS_PER_POINT);
  return {
    width,
    height: Math.floor(points.height * PIXELS_PER_POINT) - SPARE_PIXELS,
    sideMargin: SIDE_MARGIN,
    textWidth: width - 2 * SIDE_MARGIN,
  };
}

// A report's settings with their sheet: the `context` that every part takes.
export const onPaper = settings => ({
  ...settings,
  sheet: sheetOf(settings.paper),
});
