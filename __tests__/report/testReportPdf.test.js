import jsQR from 'jsqr';
import { reportNumber, writeReportCode } from '../../rules/codes/reportCode.js';
import { PAPER_POINTS } from '../../src/report/paper.js';
import { testReport } from '../../src/report/testReport.js';
import { drawPdf } from '../../test/pdf.js';
import { clippedText, setUpPrinter } from './printing.js';
import { longest } from './longestSubjects.js';
import {
  aloneOn,
  judged,
  ISSUER,
  settingsFor,
  TRUCK,
  wornTruck,
} from './subjects.js';

const print = setUpPrinter();
const printed = (records, settings = settingsFor()) =>
  print(testReport(records, settings));

describe('a printed test report', () => {
  test('holds the header, asset, verdicts, readings, trend and notes', async () => {
    const records = wornTruck();
    const { text, pages } = await printed(records);

    expect(pages).toHaveLength(1);
    expect(clippedText(pages[0])).toEqual([]);
    for (const expected of [
      ISSUER.name,
      ISSUER.contactLine,
      'Truck 14 2020 Peterbilt 579 VIN 1XPBD49X3LD900505',
      'Battery 2 of 2 12 V flooded, rated 950 CCA Code 614141900312',
      `Report ${reportNumber(records.test)} Technician Bay 2 Tester T0042187`,
      'Replace The battery has lost too much of its strength',
      'Starting system Low The engine may be slow to start',
      'Charging system OK',
      'needs 70% of rated 551 CCA',
      '12.4 V or more 12.52 V',
      '9.6 V or more 9.20 V',
      '13.2 to 14.8 V 14.10 V',
      'Down 11 points since Oct 8, 2026',
      '94% 88% 80% 69% 58%',
      records.test.notes,
    ]) {
      expect(text).toContain(expected);
    }
  });

  test.each([
    [
      'good',
      {},
      [
        'Good The battery passed, and can stay in service. Have it tested again by Apr 7, 2027.',
        'Starting system OK',
        'strong enough? Yes',
      ],
    ],
    [
      'flat',
      { ocv: 12.2, chargeV: 12.9 },
      [
        'Charge and retest The battery is too flat',
        'Provisional health',
        'Charging system Low',
        'charged? No',
        'strong enough? Unknown',
      ],
    ],
    [
      'shorted',
      { ocv: 9.4, chargeV: 15.6 },
      [
        'Bad cell The battery’s voltage points to a failed cell',
        'Charging system High',
        'minimum voltage? No',
      ],
    ],
    [
      '6 V',
      { nominalV: 6, ocv: 6.35, crankV: 4.5, chargeV: 7.1 },
      [
        '6 V AGM',
        '6.2 V or more 6.35 V',
        '4.8 V or more 4.50 V',
        '6.6 to 7.4 V 7.10 V',
        'Starting system Low',
      ],
    ],
    [
      'bench-tested',
      { crankV: null, chargeV: null },
      [
        'Starting system Not tested',
        'Charging system Not tested',
        '9.6 V or more Not tested',
      ],
    ],
  ])('words a %s battery with no asset', async (name, reading, phrases) => {
    const { text, pages } = await printed(aloneOn(undefined, judged(reading)));

    expect(pages).toHaveLength(1);
    ['No asset', ...phrases].forEach(phrase => expect(text).toContain(phrase));
  });

  test.each([
    [
      'en-US',
      'America/Chicago',
      'letter',
      /January 7, 2027.{1,4}8:40 AM CST/,
      '12.52 V',
    ],
    [
      'en-GB',
      'Europe/London',
      'a4',
      /7 January 2027.{1,4}14:40 GMT/,
      '12.52 V',
    ],
    [
      'de-DE',
      'Europe/Berlin',
      'a4',
      /7\. Januar 2027.{1,4}15:40 MEZ/,
      '12,52 V',
    ],
  ])('follows %s in %s', async (locale, timeZone, paper, time, volts) => {
    const { text, pages } = await printed(
      wornTruck(),
      settingsFor(locale, { timeZone }),
    );

    expect(text).toMatch(time);
    expect(text).toContain(volts);
    expect(Math.abs(pages[0].height - PAPER_POINTS[paper].height)).toBeLessThan(
      1,
    );
  });

  test('keeps markup, accents, Arabic and Chinese as text', async () => {
    const markup =
      '</p><script>alert("x")</script> &amp; <img src=x> {{count}}';
    const test = judged(
      { testerSerial: '<b>T1' },
      { notes: `${markup}\n电池已更换\nبطارية` },
    );
    const { text } = await printed({
      ...aloneOn(
        { ...TRUCK, name: 'شاحنة', make: 'Škoda', model: '"Été" <i>' },
        test,
      ),
      issuer: {
        ...ISSUER,
        name: '港口车队',
        contactLine: '</title><style>*{display:none}',
      },
    });
    // A PDF holds Arabic as joined letter shapes, in the order that they are drawn.
    const letters = text.normalize('NFKC').replace(/ /g, '');
    const bothWays = letters + [...letters].reverse().join('');

    for (const typed of [
      markup,
      '<b>T1',
      'Škoda "Été" <i>',
      '</title><style>*{display:none}',
    ]) {
      expect(text).toContain(typed);
    }
    for (const typed of ['港口车队', '电池已更换', 'شاحنة', 'بطارية']) {
      expect(bothWays).toContain(typed);
    }
  });

  test.each([
    ['a usual code', wornTruck(), 150],
    ['the longest code', longest('W'), 300],
  ])(
    'has a QR that reads back to the test, for %s',
    async (name, records, dotsPerInch) => {
      const { bytes } = await printed(records);
      const { data, width, height } = await drawPdf(bytes, dotsPerInch);
      const footRows = Math.round(height / 5);
      const foot = data.subarray(-footRows * width * 4);

      expect(
        jsQR(foot, width, footRows, { inversionAttempts: 'dontInvert' })?.data,
      ).toBe(writeReportCode(records.test));
    },
  );
});

describe.each(['letter', 'a4'])(
  'with every field at its longest, on %s',
  paper => {
    const SHORTED = { nominalV: 12, ocv: 10.5 };
    const SURFACE_CHARGE = { nominalV: 12, ocv: 13.5, measuredCca: 900 };
    const squeezed = text => text.replace(/[\s·]/g, '');

    test.each([
      ['unbroken wide words', 'fr-FR', longest('W')],
      [
        'words that waste half a line',
        'es-MX',
        longest(`${'W'.repeat(33)} `, { reading: SHORTED }),
      ],
      [
        'notes full of line breaks',
        'en-US',
        longest('Maintenance ', { notesPattern: 'W\n' }),
      ],
      [
        'Chinese, on a first test',
        'fr-CA',
        { ...longest('电池', { reading: SURFACE_CHARGE }), testsOfAsset: [] },
      ],
    ])('%s (%s) fit one page whole', async (name, locale, records) => {
      const { test, asset, issuer } = records;
      const { text, pages } = await printed(
        records,
        settingsFor(locale, { paper }),
      );

      expect(pages).toHaveLength(1);
      expect(clippedText(pages[0])).toEqual([]);
      // In the page's order, so that one field cannot stand in for another.
      const fields = [
        issuer.name,
        issuer.contactLine,
        asset.name,
        '2020',
        asset.make,
        asset.model,
        'VIN',
        asset.vin,
        issuer.members[0].displayName,
        test.testerSerial,
        test.notes,
      ];
      let rest = squeezed(text);
      for (const field of fields.map(squeezed)) {
        expect(rest).toContain(field);
        rest = rest.slice(rest.indexOf(field) + field.length);
      }
    });
  },
);
