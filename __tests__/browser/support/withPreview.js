import { launchChromium } from '../../../test/chromium.js';
import { cloudAt } from './cloud.js';
import { onConsoleError, phoneOn, WINDOW } from './phone.js';

// Gives a plain script the tests' helpers, on a running `npm run dev`. Options go to newPage().
export async function withPreview(work, options) {
  const url = `http://localhost:${process.env.PORT || 5173}`;
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ ...WINDOW, ...options });
    onConsoleError(page, console.error);
    await page.goto(url, { timeout: 120_000 });
    await work({ page, phone: phoneOn(page), cloud: cloudAt(url) });
  } finally {
    await browser.close();
  }
}
