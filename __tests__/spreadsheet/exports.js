import Papa from 'papaparse';
import { withReadings } from '../../rules/codes/acceptedCode.js';
import { standingOf } from '../../rules/standing.js';
import { assetColumns } from '../../src/spreadsheet/export/assetColumns.js';
import { testColumns } from '../../src/spreadsheet/export/testColumns.js';
import { writeTable } from '../../src/spreadsheet/export/writeTable.js';
import { createTranslator } from '../../src/locales/index.js';
import { bytesOfFile, createMemoryFile } from '../../test/memoryFile.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';

export const LOCALES = ['en-US', 'es-MX', 'fr-FR', 'de-DE'];
export const depot = buildGroup({ name: 'North depot' });

export const rowsOf = (bytes, delimiter = ',') =>
  Papa.parse(String(bytes), { delimiter, header: true, skipEmptyLines: true })
    .data;

async function write(
  columnsOf,
  records,
  { locale = 'en-US', format = 'csv', ...others } = {},
) {
  const { t } = createTranslator(locale);
  const names = {
    assets: [truck],
    groups: [depot],
    members: [{ id: 'bay-2', displayName: 'Bay 2' }],
    connections: [{ id: 'quay', organizationName: 'Quayside Batteries' }],
    ...others,
  };
  const table = {
    name: 'Export',
    sheetName: 'List',
    format,
    columns: columnsOf(names, t),
    fill: add => add(records),
  };
  const files = { create: createMemoryFile };
  return bytesOfFile(await writeTable(table, { files, t, locale }));
}

export const exportTests = (tests, options) =>
  write(testColumns, tests, options);
export const exportAssets = (assets, { tests = [], ...options } = {}) =>
  write(
    assetColumns,
    assets.map(asset => ({
      asset,
      standing: standingOf({
        asset,
        tests: tests.filter(({ assetId }) => assetId === asset.id),
      }),
    })),
    options,
  );

export const judged = fields => withReadings(buildTest(fields));

export const truck = buildAsset({
  name: 'Truck 7',
  kind: 'heavy_duty',
  vin: '1XPBD49X3LD900505',
  batteryCount: 2,
});
export const worn = judged({
  assetId: truck.id,
  position: 2,
  newBattery: true,
  authorId: 'bay-2',
  batteryCode: '036000291452',
  notes: 'Loose "clamp",\nnow tight',
  lat: -33.86,
  lng: 151.2,
  reading: {
    testedAt: new Date(2026, 2, 2, 9, 5).toISOString(),
    measuredCca: 385,
    chargeV: null,
  },
});
