import { htmlToPdf, launchChromium } from '../../test/chromium.js';

// Chromium starts with the first PDF, so the rest of the preview works without it.
export function createPdfPrinter() {
  let launching = null;

  async function launch() {
    const browser = await launchChromium({
      handleSIGINT: false,
      handleSIGTERM: false,
    });
    return browser.on('disconnected', () => {
      launching = null;
    });
  }

  return {
    async print(page) {
      launching ??= launch().catch(error => {
        launching = null;
        throw error;
      });
      return htmlToPdf(await launching, page);
    },
    stop: async () => (await launching)?.close(),
  };
}
