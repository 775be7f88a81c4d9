import { reportDocument } from '../../src/report/parts/document.js';
import { onPaper } from '../../src/report/paper.js';
import { visitPages, visitReport } from '../../src/report/visitReport.js';
import { clippedText, setUpPrinter, wordsOf } from './printing.js';
import {
  FOUR_BATTERY_TRUCK,
  historyOf,
  settingsFor,
  troubledString,
  upsString,
  visitOn,
} from './subjects.js';

const print = setUpPrinter();
const reportOf = records => visitReport(records, settingsFor());
const ofTruck = (...visits) =>
  reportOf(historyOf(FOUR_BATTERY_TRUCK, visits.flat()));
const everywhereIn = report => [
  wordsOf(report),
  report.mail.body,
  report.text.body,
];

describe('a printed visit report', () => {
  test('says what to do about a string, with its findings, charts and readings', async () => {
    const { pages } = await print(reportOf(troubledString()));

    expect(pages).toHaveLength(2);
    expect(pages.flatMap(clippedText)).toEqual([]);
    for (const expected of [
      'Elm St exchange',
      '38 of 40 tested',
      'Job 20417 Technician Bay 2',
      'Replace battery 28, and watch 3 batteries',
      '34 Good 3 Good, but watch 0 Retest 1 Replace 2 Not tested',
      '28 Replace 448 of 700 CCA, 64%',
      '23 Watch 72%, down 27 points since Oct 19, 2026 It is weakening fast.',
      '7 Watch 12.62 V; the others float near 13.52 V It may not be charging',
      '31, 32 Not tested Good on Oct 19, 2026',
      'Battery 7: 12.62 V Battery 15: 14.90 V',
      'Rack 4 was locked.',
    ]) {
      expect(pages[0].text).toContain(expected);
    }
    expect(pages[1].text).toContain('28 Replace 64% 78% −14 448 / 700 13.52 V');
    expect(pages[1].text).toContain(
      '31 Not tested Last result: Good, 93% on Oct 19, 2026',
    );
  });

  test.each([
    [1, 'a4', 1],
    [4, 'letter', 1],
    [40, 'a4', 2],
    [240, 'letter', 7],
  ])(
    'lists %i batteries on %s in whole rows, with a header on each page',
    async (count, paper, pageCount) => {
      const { pages } = await print(
        visitReport(upsString(count), settingsFor('en-US', { paper })),
      );
      const row =
        /(\d+) (?:Good|Watch|Replace) \d+% \d+% −\d+ \d+ \/ 950 12\.84 V Jan 7, 2027/g;
      const rowsOn = ({ text }) =>
        [...text.matchAll(row)].map(match => Number(match[1]));

      expect(pages).toHaveLength(pageCount);
      expect(pages.flatMap(rowsOn)).toEqual(
        Array.from({ length: count }, (_, index) => index + 1),
      );
      for (const page of pages.filter(each => rowsOn(each).length > 0)) {
        expect(page.text).toContain('Server room UPS');
        expect(page.text).toContain('Battery Result Health Before Change');
        expect(page.text).toContain(
          `Page ${pages.indexOf(page) + 1} of ${pageCount}`,
        );
      }
    },
  );

  test('can follow another in one numbered file', async () => {
    const context = onPaper(settingsFor());
    const pages = [troubledString(), upsString(40)].flatMap(records =>
      visitPages(records, context),
    );
    const html = reportDocument({ title: 'Site', pages }, context);
    const printed = await print({ html, paper: 'letter' });

    expect(printed.pages).toHaveLength(4);
    expect(printed.pages[2].text).toMatch(/Server room UPS.*Page 3 of 4/);
  });
});

test('good batteries with a charging and a starting fault are not reported as good', () => {
  const report = ofTruck(
    visitOn(0, [{ chargeV: 16.4, crankV: 8.4 }, 95, 95, 95]),
  );

  for (const words of everywhereIn(report)) {
    expect(words).toContain(
      'Check the charging system, and check the starting system',
    );
    expect(words).toMatch(
      /Charging high.{1,2}16\.40 V.*Starting low.{1,2}8\.40 V/s,
    );
    expect(words).not.toMatch(/in service|by design/);
  }
});

test('a skipped battery is not tested, whatever it read 400 days before', () => {
  const report = ofTruck(
    visitOn(400, [95, 95, 95, 95]),
    visitOn(0, [95, 95, null, 95]),
  );

  expect(wordsOf(report)).toContain(
    '3 Good 0 Good, but watch 0 Retest 0 Replace 1 Not tested',
  );
  expect(report.mail.body).toContain('Good: 3\nNot tested: 1');
  expect(report.text.body).toContain(
    'Battery 3: Not tested (Good on Dec 3, 2025 · Overdue)',
  );
});

test('a skipped battery keeps its failure, marked as older', () => {
  const report = ofTruck(
    visitOn(30, [95, 50, 95, 95]),
    visitOn(0, [95, null, 95, 95]),
  );

  expect(report.mail.body).toContain(
    'Battery 2: Replace (350 of 700 CCA, 50% · Older result, from Dec 8, 2026)',
  );
  expect(report.mail.body).toContain('Battery 2: Not tested');
});

test('a replacement shows before and after, when the new battery was retested too', () => {
  const fields = {
    newBattery: true,
    batterySerial: 'SN-1',
    warrantyMonths: 24,
  };
  const report = ofTruck(
    visitOn(0.1, [95, 44, 95, 95]),
    visitOn(0.05, [null, { pct: 80, ocv: 12.2, fields }]),
    visitOn(0, [null, 100]),
  );

  expect(wordsOf(report)).toContain(
    '2 Replace, 44% Good, 100% Serial SN-1 · In warranty until Jan 7, 2029',
  );
  expect(wordsOf(report)).toContain('Keep every battery in service');
  expect(report.mail.body).toContain(
    'Battery 2: Replaced. Before: Replace, 44%. After: Good, 100%.',
  );
});

test('an old visit is reissued unchanged after later tests, from any of its own', () => {
  const then = [
    ...visitOn(300, [99, 90, 95, 95]),
    ...visitOn(200, [80, 50, null, { chargeV: 12.5 }]),
  ];
  const later = visitOn(0, [
    40,
    { fields: { newBattery: true } },
    95,
    { chargeV: 14.2 },
  ]);
  const first = historyOf(FOUR_BATTERY_TRUCK, then);
  const again = {
    ...first,
    test: then.at(-2),
    testsOfAsset: [...later, ...then],
  };
  const now = Date.parse(first.test.createdAt);

  expect(reportOf(again)).toEqual(
    visitReport(first, settingsFor('en-US', { now })),
  );
});

test('a round of samples says so on its page, in its name and in its messages', () => {
  const report = ofTruck(
    visitOn(0, [95, 95, 95, 95], { testerSerial: 'SAMPLE01' }),
  );

  expect(report.name).toMatch(/^Sample report/);
  everywhereIn(report).forEach(words =>
    expect(words).toContain('No battery was tested.'),
  );
});

test('a provisional figure is marked, and has no change', () => {
  const report = ofTruck(
    visitOn(60, [95, 95, 95, 95]),
    visitOn(0, [95, 95, 95, { pct: 35, ocv: 12.1 }]),
  );

  expect(wordsOf(report)).toContain('35% provisional 95% 245 / 700');
  expect(wordsOf(report).match(/\(?35%\)?( provisional)?/g)).toEqual([
    '(35%)',
    '35% provisional',
  ]);
});

test('a string that has lost a quarter is advised as a whole, and its advice is not repeated', () => {
  const { asset } = upsString(8);
  const report = reportOf(
    historyOf(asset, visitOn(0, [50, 60, 95, 95, 95, 95, 95, 95])),
  );

  expect(wordsOf(report)).toContain('Consider replacing the whole string');
  expect(report.mail.body.match(/Have it replaced/g)).toHaveLength(1);
  expect(report.text.body).toContain('Batteries 1, 2: Replace');
});

test('a connection’s tests say who made them', () => {
  const fields = { sharedBy: 'provider', authorId: null };
  const report = ofTruck(visitOn(0, [95, { ocv: 9.4, fields }, 95, 95]));

  everywhereIn(report).forEach(words =>
    expect(words).toMatch(/9\.40 V at rest.{1,3}Tested by Quayside Batteries/),
  );
});

test('its messages go to the customer, or by e-mail to the site', () => {
  const records = troubledString();
  const asset = {
    ...records.asset,
    customerEmail: 'owner@example.com',
    customerPhone: '555-0100',
  };

  expect(reportOf(records)).toMatchObject({
    name: 'Visit report - String A - Jan 7, 2027.pdf',
    mail: { to: 'site@example.com', subject: 'Visit report: String A' },
    text: { to: undefined },
  });
  expect(reportOf({ ...records, asset })).toMatchObject({
    mail: { to: 'owner@example.com' },
    text: { to: '555-0100' },
  });
});

test('a test of a battery that the asset no longer has gets its own report', () => {
  expect(ofTruck(visitOn(0, [null, null, null, null, 95])).name).toMatch(
    /^Battery test report/,
  );
});
