import { TEST_LOGINS } from '../../../dev/testLogins.js';

// Tall enough for the whole 390 by 844 screen.
export const WINDOW = {
  viewport: { width: 1280, height: 900 },
  locale: 'en-US',
  timezoneId: 'UTC',
};

// One page of the preview, worked as a person works a phone.
export function phoneOn(page) {
  const change = changes =>
    page.evaluate(each => window.voltmarkBench.change(each), changes);
  const holdUp = (kind, text, symbology) =>
    change({ inView: { kind, text, symbology } });

  async function fileAt(path, name) {
    const dataUrl = await page.evaluate(async address => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(address)).blob());
      await new Promise(resolve => reader.addEventListener('load', resolve));
      return reader.result;
    }, path);
    return { name, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
  }

  return {
    page,
    // The app with its Modals and the system's sheets, and nothing of the workbench.
    screen: page.locator('body > :not(#workbench)'),

    signIn: user =>
      page.evaluate(token => window.voltmarkBench.signIn(token), user.token),
    async signInAs(login) {
      const name = `Sign in as ${TEST_LOGINS[login].label}`;
      await page.getByRole('button', { name }).click();
      await page.getByRole('button', { name, disabled: false }).waitFor();
    },
    restart: () => page.reload(),

    showCode: text => holdUp('tester', text, 'qr'),
    showVin: (text, symbology = 'code-39') => holdUp('vin', text, symbology),
    showBatteryCode: (text, symbology = 'upc-a') =>
      holdUp('battery', text, symbology),
    takeAway: () => change({ inView: null }),
    setAirplaneMode: airplaneMode => change({ airplaneMode }),
    // Any switch of dev/world.js, such as {lens: 'none'} or {cameraPermission: 'blocked'}.
    set: change,

    // The file in the mail composer or share sheet, and the one last sent to the printer.
    async attachment() {
      const link = page.locator('.attachment');
      return fileAt(await link.getAttribute('href'), await link.innerText());
    },
    async printed() {
      const job = page.locator('#print-job');
      return fileAt(
        await job.getAttribute('src'),
        await job.getAttribute('title'),
      );
    },

    screenshot: path =>
      page.locator('#phone').screenshot({ path, animations: 'disabled' }),
  };
}

export function onConsoleError(page, report) {
  page.on('pageerror', error => report(error.stack));
  page.on('console', message => {
    // Chromium logs every refused or cut-off API call, which the app is meant to handle.
    const isApiCall = message.location().url.match(/^http:\/\/[^/]+\/api\//);
    if (message.type() === 'error' && !isApiCall) {
      report(`${message.text()} (${message.location().url})`);
    }
  });
}
