import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import dotenv from 'dotenv';

const PROGRAM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];
// macOS keeps its browsers off PATH.
const MAC_PROGRAMS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export class MissingChromium extends Error {}

function findChromium() {
  dotenv.config({ quiet: true });
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PROGRAM_NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const places = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...MAC_PROGRAMS];
  const program = places.find(place => existsSync(place));
  if (!program) {
    throw new MissingChromium(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.',
    );
  }
  return program;
}

// Every new window otherwise renders an address bar's pop-ups, which nobody sees.
// The switch replaces Playwright's own, so it also names the features that call Google or hold back a paint.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${UNWANTED_FEATURES.join(',')}`],
  };
}

export async function launchChromium(options) {
  // It takes most of a second to load, and the preview may never need it.
  const { chromium } = await import('playwright-core');
  return chromium.launch({ ...chromiumOptions(), ...options });
}

// Like a phone's PDF renderer, the page runs no script and has no network.
export async function htmlToPdf(browser, { html, paper }) {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html);
    return await page.pdf({ format: paper, printBackground: true });
  } finally {
    await page.close();
  }
}
