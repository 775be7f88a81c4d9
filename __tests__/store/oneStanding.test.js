import Papa from 'papaparse';
import { isDue, STATUSES, WORK_LISTS } from '../../rules/standing/findings.js';
import { periodAround, spanOf } from '../../rules/overview/periods.js';
import { previousTest } from '../../rules/standing.js';
import { REPORT_KINDS } from '../../src/components/reports/reportKinds.js';
import { batteriesAsFound } from '../../src/present/batteryFacts.js';
import { describeFinding } from '../../src/present/findings.js';
import { assetSummary, visitSummary } from '../../src/present/rowSummaries.js';
import { workReason } from '../../src/present/workReason.js';
import { timelineOf } from '../../src/SignedIn/Assets/history/timeline.js';
import { selectAssets } from '../../src/Store/assets.js';
import { exportRecords } from '../../src/Store/files/exporting.js';
import {
  selectStanding,
  selectVisitStanding,
  selectWorkCounts,
  selectWorkList,
} from '../../src/Store/fleet.js';
import { loadOverview, selectFleetState } from '../../src/Store/overview.js';
import { selectRecentRows } from '../../src/Store/recentRows.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { bytesOfFile, createMemoryFile } from '../../test/memoryFile.js';
import { HISTORY_MS, randomHistories } from '../../test/randomHistories.js';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { createVirtualTime } from '../../test/virtualTime.js';
import { wordsOf } from '../report/printing.js';
import { settingsFor } from '../report/subjects.js';
import {
  copiesOf,
  expectCountsIn,
  expectMessagesToList,
  expectRowToShow,
  nameOf,
  wordOf,
} from './support/standingWords.js';

// Random histories are synced to a phone. Every surface is then held against the standing on the asset's page.

const SEED = Number(process.env.SEED ?? 12);
const ASSET_COUNT = 120;
let phone, words, now, pages;

beforeAll(async () => {
  const time = createVirtualTime();
  const server = createStandInServer({ clock: time });
  const admin = await server.createAdmin();
  const authors = {
    ours: admin,
    teammate: await server.addTechnician(admin),
    theirs: await server.createAdmin('Quayside Service'),
  };
  await server.connect(admin, authors.theirs);
  await time.advance(HISTORY_MS);
  now = time.now();
  const records = randomHistories(SEED, ASSET_COUNT, now);
  for (const [whose, { email, member }] of Object.entries(authors)) {
    await uploadRecords(
      { ...(await server.signIn(email)), member },
      records[whose],
    );
  }
  const files = { clear() {}, create: createMemoryFile };
  const adapters = { files, about: { locale: 'en-US' } };
  phone = createHeadlessPhone({ server, time, adapters });
  await phone.start();
  await phone.signIn(admin.email);
  await phone.sync();
  words = settingsFor('en-US', { now });
  pages = phone.select(selectAssets).map(asset => ({
    asset,
    tests: phone.select(selectTestsOfAsset, asset.id),
    standing: phone.select(selectStanding, asset.id, now),
  }));
});

const typesOf = findings => [...new Set(findings.map(({ type }) => type))];
const faultsIn = ({ findings }) => findings.filter(each => !isDue(each));
const namesOf = assets => assets.map(({ name }) => name).sort();
const namesWhere = holds =>
  namesOf(pages.filter(page => holds(page.standing)).map(page => page.asset));

// A failure names its asset.
function forEachAsset(check) {
  for (const page of pages) {
    try {
      check(page);
    } catch (error) {
      throw new Error(`${page.asset.name}, seed ${SEED}`, { cause: error });
    }
  }
}

function reportOf(kind, value) {
  const { select, build } = REPORT_KINDS[kind];
  return build(phone.select(select, value), words);
}

test('the histories hold every kind of standing and of test', () => {
  const standings = pages.map(({ standing }) => standing);
  const findings = standings.flatMap(standing => standing.findings);
  const tests = pages.flatMap(page => page.tests);
  expect(new Set([...typesOf(findings), 'good'])).toEqual(new Set(STATUSES));
  expect(standings.some(({ status }) => status === 'good')).toBe(true);
  expect(new Set(findings.flatMap(({ reasons }) => reasons ?? [])).size).toBe(
    3,
  );
  expect(standings.some(({ archived }) => archived)).toBe(true);
  expect(findings.some(({ declined }) => declined)).toBe(true);
  for (const mark of ['scans', 'sharedBy', 'addsOnly', 'newBattery']) {
    expect(tests.some(test => test[mark])).toBe(true);
  }
});

test('an asset’s row leads with its worst finding, and names each system’s fault', () => {
  forEachAsset(({ asset, standing }) =>
    expectRowToShow(assetSummary(asset, standing, words), standing.findings),
  );
});

test.each(WORK_LISTS)(
  'the %s tile, its list and its PDF hold the assets with such a finding',
  async list => {
    const names = namesWhere(({ lists }) => lists.includes(list));
    const report = await reportOf('workList', { list, now });
    expect(phone.select(selectWorkCounts, { now })[list]).toBe(names.length);
    expect(namesOf(phone.select(selectWorkList, { list, now }))).toEqual(names);
    expect(
      wordsOf(report)
        .match(/Unit \d+/g)
        .sort(),
    ).toEqual(names);
    forEachAsset(page => {
      const { status, more } = workReason(list, page, words);
      const listed = page.standing.findings.filter(each => each.list === list);
      const shown = [status ?? 'untested', ...more.map(pill => pill.status)];
      expect(listed.length > 0 ? shown.sort() : []).toEqual(
        typesOf(listed).sort(),
      );
    });
  },
);

test('an asset’s report, e-mail and text give its findings and counts', () => {
  forEachAsset(page => {
    const { asset, standing } = page;
    const report = reportOf('assetId', asset.id);
    for (const finding of faultsIn(standing)) {
      copiesOf(report).forEach(copy =>
        expect(copy).toMatch(nameOf(finding.type)),
      );
    }
    // An only battery's report may be that of its latest test.
    if (report.mail.subject.startsWith('Battery health report')) {
      expectMessagesToList(report, standing.findings);
      expect(wordsOf(report).includes('nothing needs attention')).toBe(
        standing.status === 'good',
      );
      for (const finding of faultsIn(standing)) {
        expect(report.mail.body).toContain(
          describeFinding(finding, page, words).reading,
        );
      }
    }
    if (asset.batteryCount > 1 && standing.lastVisit) {
      expectCountsIn(report, standing);
    }
  });
});

test('a failed battery’s tile, its row in the report and the lowest health give the failing figure', () => {
  forEachAsset(({ asset, standing }) => {
    const failed = batteriesAsFound(standing).filter(
      ({ status }) => status === 'replace',
    );
    for (const { position, test } of asset.batteryCount > 1 ? failed : []) {
      expect(test.sohPct).toBeLessThan(70);
      expect(standing.lowestPct).toBeLessThanOrEqual(test.sohPct);
      expect(wordsOf(reportOf('assetId', asset.id))).toContain(
        ` ${position} Replace ${test.sohPct}% `,
      );
    }
  });
});

test('a visit’s row, summary, report, e-mail and text give the same findings and counts', () => {
  const rows = phone.select(selectRecentRows, { limit: Infinity });
  forEachAsset(({ asset, tests }) => {
    const timeline = timelineOf(asset, tests);
    for (const { id } of rows.filter(
      row => row.isVisit && row.test.assetId === asset.id,
    )) {
      const standing = phone.select(selectVisitStanding, id);
      const faults = faultsIn(standing);
      const skipped = standing.batteries
        .filter(({ inLastVisit }) => !inLastVisit)
        .map(({ position }) => ({ type: 'untested', position }));
      const report = reportOf('visitOf', id);
      expectRowToShow(visitSummary(asset, standing, words), [
        ...faults,
        ...skipped,
      ]);
      expectMessagesToList(report, [...faults, ...skipped]);
      expectCountsIn(report, standing);
      expect(standing.counts.untested).toBe(skipped.length);
      expect(
        timeline.find(row => row.tests.some(test => test.id === id)).tests,
      ).toEqual(standing.visit.tests.filter(test => !test.addsOnly));
    }
  });
});

test('the last visit’s summary has the faults of the asset’s page', () => {
  forEachAsset(({ standing }) => {
    const last = standing.visits.at(-1)?.tests[0];
    const then = last ? phone.select(selectVisitStanding, last.id) : standing;
    const [atVisit, today] = [then, standing].map(each =>
      faultsIn(each).map(({ type, position, test }) => [
        type,
        position,
        test.id,
      ]),
    );
    expect(atVisit).toEqual(today);
  });
});

test('no test’s report, e-mail or text leaves out a fault that its asset has', () => {
  forEachAsset(({ standing }) => {
    for (const test of standing.visits.at(-1)?.tests.slice(-2) ?? []) {
      for (const copy of copiesOf(reportOf('testId', test.id))) {
        typesOf(faultsIn(standing)).forEach(type =>
          expect(copy).toMatch(nameOf(type)),
        );
      }
    }
  });
});

test('a test and its battery’s tile measure a change from the same test', () => {
  forEachAsset(page => {
    for (const { test, previous } of page.standing.batteries) {
      expect(test && previousTest(test, page)).toBe(previous);
    }
  });
});

test('Overview and the fleet report sort each asset by its worst finding', async () => {
  const period = periodAround(now, 'month');
  const { assets } = await loadOverview(phone.select(selectFleetState), {
    groupId: null,
    span: spanOf(period, now),
  });
  const report = wordsOf(
    await reportOf('fleet', { period, now, contents: 'assets' }),
  );
  const withStatus = (...statuses) =>
    namesWhere(
      ({ status, archived }) => !archived && statuses.includes(status),
    );
  expect(namesOf(assets.good)).toEqual(withStatus('good'));
  expect(namesOf(assets.failed)).toEqual(withStatus('bad_cell', 'replace'));
  expect(namesOf([...assets.due, ...assets.untested])).toEqual(
    withStatus('untested', 'overdue'),
  );
  expect(namesOf(assets.late)).toEqual(
    namesWhere(({ lists }) => lists.includes('due')),
  );
  forEachAsset(({ asset, standing }) => {
    const row = new RegExp(
      `${asset.name} (Depot \\d+ )?${wordOf(standing.status)} `,
    );
    expect(row.test(report)).toBe(!standing.archived);
  });
});

test('the export gives each asset’s findings, lists and lowest health', async () => {
  const file = await phone.dispatch(
    exportRecords({ subject: 'assets', format: 'csv' }, words.t),
  );
  const { data } = Papa.parse(String(bytesOfFile(file)), { header: true });
  forEachAsset(({ asset, standing }) => {
    const row = data.find(each => each['Asset ID'] === asset.id);
    expect(row.Verdict).toBe(wordOf(standing.status));
    expect(row.Findings.replace(/ \(.*?\)/g, '')).toBe(
      standing.findings.map(({ type }) => wordOf(type)).join('; '),
    );
    expect(row['Work lists'].toLowerCase()).toBe(standing.lists.join('; '));
    expect(row['Weakest battery (%)']).toBe(String(standing.lowestPct ?? ''));
    expect(
      standing.lists.includes('due') && Date.parse(row['Next test']) > now,
    ).toBe(false);
  });
});
