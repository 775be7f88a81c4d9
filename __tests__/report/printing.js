import { htmlToPdf, launchChromium } from '../../test/chromium.js';
import { readPdf } from '../../test/pdf.js';
import { withPhoneFonts } from './phoneFonts.js';

// What office printers leave blank, in points.
const UNPRINTABLE_EDGE = 18;

// Starts Chromium for a suite. The function that it returns prints a report and reads the PDF back.
export function setUpPrinter() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());
  return async report => {
    const bytes = await htmlToPdf(browser, withPhoneFonts(report));
    return { bytes, ...(await readPdf(bytes)) };
  };
}

// Kerning tucks letters under each other, so a small overlap is allowed.
function overlap(first, second) {
  const across =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const lower = first.baseline > second.baseline ? first : second;
  return (
    across > lower.size / 3 &&
    Math.abs(first.baseline - second.baseline) < 0.75 * lower.size
  );
}

// The runs of text that leave the printable area or lie on top of another.
export function clippedText({ runs, width, height }) {
  const outside = run =>
    Math.min(
      run.left,
      width - run.right,
      run.baseline - run.size,
      height - run.baseline,
    ) < UNPRINTABLE_EDGE;
  return runs
    .filter(
      run =>
        outside(run) ||
        runs.some(other => other !== run && overlap(run, other)),
    )
    .map(({ text }) => text);
}

// A report's words as its HTML has them, for checks that need no PDF.
export const wordsOf = ({ html }) =>
  html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

export const pagesPlanned = ({ html }) => html.split('<article').length - 1;
