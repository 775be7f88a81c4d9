import { pngOf } from '../../test/logos.js';
import { buildAsset } from '../../test/records.js';
import {
  clippedText,
  pagesPlanned,
  setUpPrinter,
  wordsOf,
} from '../report/printing.js';
import { depot, longestDepot } from './depot.js';
import {
  DECEMBER,
  localSettings,
  NOW as now,
  reportIn,
  stateWith,
  testAt,
} from './fleetState.js';

const print = setUpPrinter();

const logoOf = (...size) => ({
  mediaType: 'image/png',
  base64: pngOf(...size).toString('base64'),
});

const fleetReport = (records, contents = 'assets', settings) =>
  reportIn(
    stateWith(records),
    'fleet',
    { groupId: records.groups?.[0].id, period: DECEMBER, now, contents },
    settings,
  );
const workList = (records, filter, settings) =>
  reportIn(
    stateWith(records),
    'workList',
    { groupId: records.groups?.[0].id, now, ...filter },
    settings,
  );

test('the PDF has the figures, open work, trend, orders, technicians and every asset, worst first', async () => {
  const report = await fleetReport(depot());
  const { text } = await print(report);

  expect(report.name).toBe(
    'Fleet battery report - North depot - December 2026.pdf',
  );
  for (const words of [
    'North depot · December 2026',
    '2 of 6 assets need a battery Another needs a check. A further 2 are due a test. As of December 31, 2026.',
    '67% tested on time 6 tests 3 batteries failed 1 replaced 31 months, median life',
    'Truck 14 Battery 2 Replace 580 of 1,000 CCA, 58% Sep 20, 2026 In warranty until Nov 3, 2027',
    'Pool car 2 Replace 660 of 1,000 CCA, 66% Dec 3, 2026 Declined',
    'Service van 3 Charging high 16.10 V while charging Nov 2, 2026',
    'Jul 17% Aug 33% Sep 33% Oct 33% Nov 33% Dec 67%',
    'Jul 0 Aug 0 Sep 1 Oct 0 Nov 0 Dec 3',
    '12 V AGM, 1,000 CCA 614141900312 1 about 1',
    'Bay 2 5 3 3 1 Team member 1 1 0 0',
  ]) {
    expect(text).toContain(words);
  }
  expect(text.split('Worst first')[1]).toMatch(
    /Truck 14 Replace.*Pool car 2 Replace.*Service van 3 Charging high.*Site pickup Not tested.*Box truck 5 Overdue.*Parts van Good/,
  );
});

test('a group’s report holds no other customer, and no member’s address', async () => {
  const report = await fleetReport(depot(), 'visits');
  expect(JSON.stringify(report)).not.toMatch(/Bakery|night-shift/);
});

test('its e-mail goes to the group, and both messages say what needs doing', async () => {
  const { mail, text } = await fleetReport(depot(), 'summary');
  expect(mail).toMatchObject({
    to: 'depot@example.com',
    subject: 'Fleet battery report: North depot, December 2026',
  });
  expect(mail.body).toContain(
    'Replace:\n- Pool car 2 (Declined)\n- Truck 14 · Battery 2\n\nCharging high:\n- Service van 3',
  );
  expect(mail.body).toContain('Batteries to order:\n- 1 × 12 V AGM, 1,000 CCA');
  expect(text.body).toContain(
    'Replace: Pool car 2 (Declined); Truck 14 · Battery 2\nCharging high: Service van 3\nNot tested: Site pickup\nOverdue: Box truck 5',
  );
});

test('the period’s visits follow it, in one run of pages with one copy of the logo', async () => {
  const logo = logoOf(600, 120);
  const report = await fleetReport({ ...depot(), logo }, 'visits');
  const { pages } = await print(report);
  const visits = pages.filter(({ text }) => text.includes('Visit report'));

  expect(visits.map(({ text }) => /December \d+/.exec(text)[0])).toEqual(
    [10, 3, 21, 29].map(day => `December ${day}`),
  );
  expect(pages.at(-1).text).toContain(
    `Page ${pages.length} of ${pages.length}`,
  );
  expect(report.html.split(logo.base64)).toHaveLength(2);
});

test('it is reissued unchanged after later tests, a visit that runs on, and new and archived assets', async () => {
  const records = depot();
  const [truck, car, van, ...others] = records.assets;
  records.tests.push(testAt('2026-12-31T23:50', truck, 73, { position: 1 }));
  const since = '2027-01-05T12:00:00.000Z';
  const later = {
    ...records,
    assets: [
      truck,
      car,
      { ...van, archivedAt: since },
      ...others,
      buildAsset({ groupId: truck.groupId, updatedAt: since }),
    ],
    tests: [
      ...records.tests,
      testAt('2027-01-01T00:10', truck, 100, { position: 2, newBattery: true }),
      ...others.map((asset, index) => testAt('2027-01-04', asset, 30 + index)),
    ],
  };
  expect(await fleetReport(later, 'visits')).toEqual(
    await fleetReport(records, 'visits'),
  );
});

describe('past 100 pages', () => {
  const vans = count => Array.from({ length: count }, () => buildAsset());
  const refusal = code => ({ code, details: { limit: 100 } });

  test('a report refuses, and its shorter form is made', async () => {
    const assets = vans(99);
    const records = {
      assets,
      tests: assets.map(van => testAt('2026-12-05', van, 90)),
    };
    await expect(fleetReport(records, 'visits')).rejects.toMatchObject(
      refusal('fleet_report_too_long'),
    );
    expect(wordsOf(await fleetReport(records))).toContain(
      'All 99 assets are good',
    );
  });

  test('a list of assets refuses, and the summary still fits a page', async () => {
    const records = { assets: vans(6000), tests: [] };
    await expect(fleetReport(records)).rejects.toMatchObject(
      refusal('fleet_report_too_long'),
    );
    await expect(workList(records, { list: 'due' })).rejects.toMatchObject(
      refusal('work_list_too_long'),
    );
    expect(pagesPlanned(await fleetReport(records, 'summary'))).toBe(1);
  });
});

test('a work list prints what is on it, with the batteries to take along', async () => {
  const report = await workList(depot(), { list: 'replace' });
  const { text } = await print(report);
  expect(text).toContain(
    'Truck 14 Replace Battery 2: 580 of 1,000 CCA, 58% 1 × 12 V AGM, 1,000 CCA',
  );
  expect(text).not.toMatch(/Pool car|Bakery/);
  expect(report.text.body).toContain('Replace: Truck 14 · Battery 2');
});

test('a work list keeps the screen’s order, and says when a search narrowed it', async () => {
  expect(wordsOf(await workList(depot(), { list: 'due' }))).toMatch(
    /Box truck 5 4\d days late .* Site pickup Not tested/,
  );
  const searched = wordsOf(
    await workList(depot(), { list: 'due', query: 'pickup' }),
  );
  expect(searched).toContain('Only the assets that match “pickup”');
  expect(searched).not.toContain('Box truck');
});

test.each([
  ['W', 'letter', 'fr-CA', [600, 120]],
  ['Maintenance <b> ', 'a4', 'es-ES', [100, 400]],
  ['电池', 'a4', 'en-GB', [300, 300]],
])(
  'the longest text (%j, %s, %s) prints on the pages that are numbered',
  async (pattern, paper, locale, logoSize) => {
    const records = { ...longestDepot(pattern), logo: logoOf(...logoSize) };
    const settings = localSettings(locale, paper);
    for (const report of [
      await fleetReport(records, 'assets', settings),
      await workList(records, { list: 'replace' }, settings),
    ]) {
      const { pages } = await print(report);
      expect(pages).toHaveLength(pagesPlanned(report));
      expect(pages.flatMap(clippedText)).toEqual([]);
    }
  },
);
