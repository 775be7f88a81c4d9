import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const POINTS_PER_INCH = 72;

async function withPdf(bytes, read) {
  // pdf.js takes over the buffer that it is given, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    width,
    height,
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    runs: items
      .filter(({ str }) => str.trim())
      .map(item => ({
        text: item.str,
        left: item.transform[4],
        right: item.transform[4] + item.width,
        baseline: height - item.transform[5],
        size: item.height,
      })),
  };
}

// A PDF's selectable text, whole and by page. Runs of text are placed in points from the top left.
export function readPdf(bytes) {
  return withPdf(bytes, async pdf => {
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      pages.push(await readPage(await pdf.getPage(number)));
    }
    return { pages, text: pages.map(({ text }) => text).join(' ') };
  });
}

// The first page as RGBA pixels: {data, width, height}.
export function drawPdf(bytes, dotsPerInch) {
  return withPdf(bytes, async pdf => {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: dotsPerInch / POINTS_PER_INCH });
    const [width, height] = [viewport.width, viewport.height].map(Math.ceil);
    const canvasContext = createCanvas(width, height).getContext('2d');
    await page.render({ canvasContext, viewport }).promise;
    return canvasContext.getImageData(0, 0, width, height);
  });
}
