import { batteryLives } from '../../rules/history.js';
import { assetReport } from '../../src/report/assetReport.js';
import { surveyAsset } from '../../src/report/assetSurvey.js';
import { stringTrend } from '../../src/report/stringTrend.js';
import { testReport } from '../../src/report/testReport.js';
import { clippedText, setUpPrinter } from './printing.js';
import {
  daysBefore,
  judged,
  longest,
  ISSUER,
  quarterly,
  settingsFor,
  TRUCK,
  upsString,
  wornTruck,
} from './subjects.js';

const print = setUpPrinter();
const printed = (records, settings = settingsFor()) =>
  print(assetReport(records, settings));

const TABLE_HEADER =
  'No. Verdict Health Change CCA / rated Open circuit Tested';
const WHOLE_ROW =
  /(\d+) (?:Good|Replace) \d+% −\d+ \d+ \/ 950 12\.84 V Jan 7, 2027/g;
const wholeRowsOn = ({ text }) =>
  [...text.matchAll(WHOLE_ROW)].map(match => Number(match[1]));

describe('a printed asset report', () => {
  test('has a truck’s batteries, the weakest and the trend on one page', async () => {
    const { text, pages } = await printed(wornTruck());

    expect(pages).toHaveLength(1);
    expect(text).toContain('Replace It gives 551 of its rated 950 CCA');
    expect(text).toContain('1 Good 84% −4 798 / 950 12.52 V OK OK Jan 7, 2027');
    expect(text).toContain(
      '2 Replace 58% −11 551 / 950 12.52 V Low OK Jan 7, 2027',
    );
    expect(text.replace(/ /g, '')).toMatch(
      /WEAKEST:BATTERY2.*HEALTHOVERTIMEBattery1Battery2/,
    );
  });

  test.each([
    [7, 'a4', 2],
    [40, 'letter', 2],
    [41, 'a4', 3],
    [240, 'letter', 7],
  ])(
    'lists %i batteries on %s in whole rows, under a header on each of its pages',
    async (count, paper, pageCount) => {
      const records = upsString(count);
      const { pages } = await printed(records, settingsFor('en-US', { paper }));
      const [overview, ...tables] = pages;

      expect(pages).toHaveLength(pageCount);
      expect(overview.text).toContain(
        `Weakest: battery ${records.weakPosition}`,
      );
      expect(overview.text).toContain(`${count - 1} Good`);
      expect(overview.text).toContain('Average Lowest');
      expect(tables.flatMap(wholeRowsOn)).toEqual(
        Array.from({ length: count }, (_, index) => index + 1),
      );
      tables.forEach(({ text }, index) => {
        expect(text).toContain('Server room UPS');
        expect(text).toContain(TABLE_HEADER);
        expect(text).toContain(`Page ${index + 2} of ${pageCount}`);
      });
    },
  );

  test.each([
    [6, 'letter', 'es-MX', 1],
    [40, 'letter', 'fr-CA', 2],
    [40, 'a4', 'fr-FR', 2],
  ])(
    'fits %i batteries on %s in %s with the longest fields and every caution',
    async (batteryCount, paper, locale, pageCount) => {
      const records = longest('W', { batteryCount });
      const others = [13.5, 13.5, 12.1, 12.1, 10.5].map((ocv, index) =>
        judged(
          {
            ocv,
            ratedCca: 3000,
            measuredCca: 9999,
            crankV: null,
            chargeV: null,
            testerSerial: records.test.testerSerial,
          },
          { position: index + 1, newBattery: true },
        ),
      );
      const { pages } = await printed(
        { ...records, testsOfAsset: [...records.testsOfAsset, ...others] },
        settingsFor(locale, { paper }),
      );

      expect(pages).toHaveLength(pageCount);
      expect(pages.flatMap(clippedText)).toEqual([]);
    },
  );

  test('says that an untested asset is untested', async () => {
    const { text } = await printed({
      asset: TRUCK,
      testsOfAsset: [],
      issuer: ISSUER,
    });

    expect(text).toContain('1 Not tested 2 Not tested');
    expect(text).not.toContain('Good');
  });
});

test('an asset with one battery gets the report of its latest test', () => {
  const testsOfAsset = quarterly([95, 90, 85]);
  const records = {
    asset: { ...TRUCK, batteryCount: 1 },
    testsOfAsset,
    issuer: ISSUER,
  };

  expect(assetReport(records, settingsFor())).toEqual(
    testReport({ ...records, test: testsOfAsset[2] }, settingsFor()),
  );
});

test('a string’s first round lists its lowest batteries in place of a trend', () => {
  const { html } = assetReport(upsString(24, 1), settingsFor());

  expect(html).toContain('Lowest health');
  expect(html).not.toContain('Health over time');
});

test('an asset’s e-mail counts the verdicts and names the weakest', () => {
  const { name, mail } = assetReport(upsString(40), settingsFor());

  expect(name).toBe(
    'Battery health report - Server room UPS - Jan 7, 2027.pdf',
  );
  expect(mail.body).toContain(
    'Good: 39\nReplace: 1\n\nWeakest: battery 20 (Replace)',
  );
});

test('samples, replaced batteries and positions that are gone do not count', () => {
  const fitted = judged(
    { testedAt: daysBefore(-1) },
    { position: 1, newBattery: true },
  );
  const { rows, standing } = surveyAsset(TRUCK, [
    ...quarterly([60, 40], { position: 1 }),
    fitted,
    judged({ testerSerial: 'SAMPLE04', ocv: 9 }, { position: 2 }),
    judged({ ocv: 9 }, { position: 3 }),
  ]);

  expect(standing.weakest).toBe(fitted);
  expect(rows.map(({ test, previous }) => [test, previous])).toEqual([
    [fitted, undefined],
    [null, undefined],
  ]);
});

test('a shared asset lists only the batteries whose tests were shared', () => {
  const asset = { ...TRUCK, sharedBy: 'a-connection', batteryCount: 30 };
  const { rows } = surveyAsset(
    asset,
    [12, 30].map(position => judged({}, { position })),
  );

  expect(rows.map(({ position }) => position)).toEqual([12, 30]);
});

test('a string’s trend has a point for each round, and a retest moves only its own battery', () => {
  const tests = [
    ...quarterly([100, 90], { position: 1 }),
    ...quarterly([90, 60], { position: 2 }),
    judged({ testedAt: daysBefore(-3), measuredCca: 700 }, { position: 2 }),
  ];

  expect(stringTrend(batteryLives(tests))).toMatchObject([
    { average: 95, lowest: 90 },
    { average: 75, lowest: 60 },
    { average: 95, lowest: 90 },
  ]);
});

test('a shared asset’s report claims no total, and calls no battery untested', () => {
  const { asset, ...records } = upsString(3, 1);
  const { html } = assetReport(
    { ...records, asset: { ...asset, sharedBy: 'a-connection' } },
    settingsFor(),
  );

  expect(html).toContain('3 batteries shared');
  expect(html).not.toContain('Not tested');
});

test('a first round with a retest gets bars, and no trend', () => {
  const testsOfAsset = [1, 2, 2].map(position => judged({}, { position }));
  const { html } = assetReport(
    { asset: TRUCK, testsOfAsset, issuer: ISSUER },
    settingsFor(),
  );

  expect(html).toContain('Health of each battery');
  expect(html).not.toContain('Health over time');
});
