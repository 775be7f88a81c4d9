import { timesOf } from '../../rules/overview/periods.js';
import { createTranslator, errorText } from '../../src/locales/index.js';
import { MOST_EXPORTED_SHEET_ROWS } from '../../src/spreadsheet/limits.js';
import { exportRecords } from '../../src/Store/files/exporting.js';
import { createMemoryFile } from '../../test/memoryFile.js';
import { DECEMBER, NOW, stateWith, testAt } from '../overview/fleetState.js';

test('a workbook one row too long is refused before a file is made, and a period of it is not', async () => {
  const tests = Array.from({ length: MOST_EXPORTED_SHEET_ROWS }, (_, hour) =>
    testAt(new Date(Date.UTC(2020, 0, 1, hour)).toISOString(), null, 90),
  );
  const state = stateWith({
    assets: [],
    tests: [...tests, testAt('2026-12-01', null, 80)],
  });
  const { t } = createTranslator('en');
  let made = 0;
  const files = {
    create(file) {
      made += 1;
      return createMemoryFile(file);
    },
  };
  const exportOver = range =>
    exportRecords({ subject: 'tests', format: 'xlsx', range }, t)(
      null,
      () => state,
      {
        device: { files, about: { locale: 'en-US' } },
        clock: { now: () => NOW },
      },
    );

  const refusal = await exportOver(null).catch(error => errorText(t, error));
  expect(refusal).toMatch(/50,000.*CSV/);
  expect(made).toBe(0);
  await exportOver(timesOf(DECEMBER));
  expect(made).toBe(1);
});
