import Papa from 'papaparse';
import { DAY_MS } from '../../rules/standing/history.js';
import { createTranslator } from '../../src/locales/index.js';
import { exportRecords } from '../../src/Store/files/exporting.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { bytesOfFile, createMemoryFile } from '../../test/memoryFile.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const { t } = createTranslator('en-US');
const north = buildGroup({ name: 'North/East' });
const van = buildAsset({ name: 'Van', groupId: north.id });
const tug = buildAsset({ name: 'Tug' });
const files = { clear() {} };
let phone;
let daysAgo;

beforeEach(async () => {
  files.create = createMemoryFile;
  const team = await createHeadlessTeam({ files, about: { locale: 'en-US' } });
  ({ phone } = team);
  const now = team.time.now();
  daysAgo = days => now - days * DAY_MS;
  const testOf = ({ id }, days, measuredCca) =>
    buildTest({
      assetId: id,
      reading: {
        testedAt: new Date(daysAgo(days)).toISOString(),
        ratedCca: 1000,
        measuredCca,
      },
    });
  await uploadRecords(team.admin, {
    groups: [north],
    assets: [van, tug],
    tests: [
      testOf(van, 60, 990),
      testOf(van, 20, 800),
      testOf(van, 2, 790),
      testOf(tug, 20, 500),
    ],
  });
  await phone.sync();
});

const exported = request =>
  phone.dispatch(
    exportRecords({ subject: 'tests', format: 'csv', ...request }, t),
  );
const rowsOf = file =>
  Papa.parse(String(bytesOfFile(file)), { header: true, skipEmptyLines: true })
    .data;

test('a group and a period narrow the tests, and a Watch still looks back beyond it', async () => {
  const file = await exported({
    groupId: north.id,
    range: { from: daysAgo(30), to: daysAgo(10) },
  });
  expect(rowsOf(file)).toMatchObject([
    {
      Asset: 'Van',
      'Battery verdict': 'Good',
      Findings: 'Watch',
      Group: north.name,
    },
  ]);
  expect(file.name).toMatch(
    /^Voltmark tests [\d-]+ – [\d-]+ - North East\.csv$/,
  );
});

test('a group narrows the assets', async () => {
  const file = await exported({ subject: 'assets', groupId: north.id });
  expect(rowsOf(file)).toMatchObject([{ Name: 'Van' }]);
});

test('an empty period gives a message, not a file', () =>
  expect(exported({ range: { from: 0, to: 1 } })).rejects.toThrow(
    'export_empty',
  ));

test('a write that fails part-way fails the export', async () => {
  files.create = () => ({
    append: () => Promise.reject(new Error('Disk full')),
  });
  await expect(exported({ format: 'xlsx' })).rejects.toThrow('Disk full');
});
