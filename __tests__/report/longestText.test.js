import { assetReport } from '../../src/report/assetReport.js';
import { testReport } from '../../src/report/testReport.js';
import { visitReport } from '../../src/report/visitReport.js';
import { drawPdf } from '../../test/pdf.js';
import {
  addressOf,
  jpegOf,
  logoOf,
  MAGENTA,
  turned,
} from '../../test/logos.js';
import { clippedText, pagesPlanned, setUpPrinter } from './printing.js';
import { filled, fullest } from './longestSubjects.js';
import { settingsFor, visitOn, wornTruck } from './subjects.js';

const print = setUpPrinter();
const KINDS = { test: testReport, visit: visitReport, asset: assetReport };

const withLogo = (records, logo) => ({
  ...records,
  issuer: { ...records.issuer, logo },
});

// Every other battery has a finding of its own, and some have long notes or are new.
function everythingWrong(pattern, batteryCount) {
  const records = fullest(pattern, {
    batteryCount,
    reading: { nominalV: 12, ocv: 10.5 },
  });
  const entries = Array.from({ length: batteryCount - 1 }, (_, index) => ({
    pct: 20 + index,
    ocv: [13.5, 12.1, 9.4, 6.3][index % 4] + index / 100,
    fields: index < 3 && {
      notes: filled(pattern, 500 - index),
      newBattery: true,
      batterySerial: records.test.batterySerial,
      warrantyMonths: 240,
    },
  }));
  const testsOfAsset = [...records.testsOfAsset, ...visitOn(100, entries)];
  return withLogo({ ...records, testsOfAsset }, logoOf(600, 120));
}

test.each([
  ['test', 'W', 6, 'letter', 'fr-CA'],
  ['test', 'Maintenance ', 6, 'a4', 'es-ES'],
  ['visit', 'W', 6, 'a4', 'fr-FR'],
  ['visit', 'Maintenance ', 40, 'letter', 'es-MX'],
  ['asset', 'W', 6, 'letter', 'en-US'],
  ['asset', '电池', 40, 'a4', 'fr-FR'],
])(
  'the longest %s report (%j, %i batteries, %s, %s) prints on the pages that it numbers',
  async (kind, pattern, batteryCount, paper, locale) => {
    const report = KINDS[kind](
      everythingWrong(pattern, batteryCount),
      settingsFor(locale, { paper }),
    );
    const { pages } = await print(report);

    expect(pages).toHaveLength(pagesPlanned(report));
    expect(pages.flatMap(clippedText)).toEqual([]);
  },
);

test.each(['test', 'visit'])(
  'a %s report breaks long names only between words',
  async kind => {
    const name =
      'Transcontinentalverkehr Instandhaltungsbetriebe Niederlassung Mecklenburg';
    const { asset, issuer, ...records } = wornTruck();
    const { text } = await print(
      KINDS[kind](
        withLogo(
          {
            ...records,
            asset: { ...asset, name, customerName: name },
            issuer: { ...issuer, name },
          },
          logoOf(600, 120),
        ),
        settingsFor('fr-FR'),
      ),
    );

    expect(text.split(name).length - 1).toBe(3);
  },
);

test.each([
  ['wide', 600, 120],
  ['tall', 100, 400],
])(
  'a %s logo is printed in its own proportions, with its clear half left white',
  async (_, width, height) => {
    const { bytes } = await print(
      testReport(withLogo(wornTruck(), logoOf(width, height)), settingsFor()),
    );
    const picture = await drawPdf(bytes, 96);
    const colourAt = index =>
      [...picture.data.subarray(4 * index, 4 * index + 3)].join();
    const inked = Array.from(
      { length: 100 * picture.width },
      (__, index) => index,
    ).filter(index => colourAt(index) === MAGENTA.join());
    const across = new Set(inked.map(index => index % picture.width)).size;
    const down = inked.length / across;

    expect((2 * across) / down / (width / height)).toBeCloseTo(1, 0.5);
    expect(colourAt(inked.at(-1) + 4)).toBe('255,255,255');
  },
);

test('a JPEG that lies on its side is printed upright', async () => {
  const logo = addressOf(turned(jpegOf(240, 600)), 'jpeg');
  const { bytes } = await print(
    testReport(withLogo(wornTruck(), logo), settingsFor()),
  );
  const { data, width } = await drawPdf(bytes, 96);
  const isMagenta = index => data[4 * index] > 200 && data[4 * index + 1] < 60;
  const inked = Array.from({ length: 100 * width }, (_, index) => index).filter(
    isMagenta,
  );

  // Turned, its coloured half runs along the whole top.
  expect(new Set(inked.map(index => index % width)).size).toBeGreaterThan(125);
});
