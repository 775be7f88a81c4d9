import { AppError } from '../../../rules/support/appError.js';
import { dayOf } from '../../../rules/support/dates.js';
import { effectiveTime } from '../../../rules/standing/history.js';
import { partOf } from '../../../rules/support/slices.js';
import { standingOf } from '../../../rules/standing.js';
import { watchedTestIds } from '../../../rules/standing/watchedTests.js';
import { fileStem } from '../../report/naming.js';
import { assetColumns } from '../../spreadsheet/export/assetColumns.js';
import { testColumns } from '../../spreadsheet/export/testColumns.js';
import { writeTable } from '../../spreadsheet/export/writeTable.js';
import { MOST_EXPORTED_SHEET_ROWS } from '../../spreadsheet/limits.js';
import { selectAssets } from '../assets.js';
import { selectGroupById, selectGroups } from '../groups.js';
import {
  mapAssets,
  mapTestBatches,
  selectTestCount,
  testedSince,
} from '../wholeFleet.js';

const namesOf = (state, groupId) => ({
  assets: selectAssets(state, groupId),
  groups: selectGroups(state),
  members: state.session.members,
  connections: state.session.connections,
});

function refuseLongWorkbook(format, rowCount) {
  if (format === 'xlsx' && rowCount > MOST_EXPORTED_SHEET_ROWS) {
    throw new AppError('export_too_many_rows', {
      most: MOST_EXPORTED_SHEET_ROWS,
    });
  }
}

function assetsTable(state, { groupId, format, now, t }, slicing) {
  const names = namesOf(state, groupId);
  refuseLongWorkbook(format, names.assets.length);
  const recordOf = history => ({
    asset: history.asset,
    standing: standingOf({ ...history, now }),
  });
  return {
    columns: assetColumns(names, t),
    fill: add =>
      mapAssets(state, history => add([recordOf(history)]), {
        groupId,
        ...slicing,
      }),
  };
}

async function testsTable(state, { groupId, range, format, t }, slicing) {
  const names = namesOf(state, groupId);
  const assetIds = new Set(groupId ? names.assets.map(({ id }) => id) : []);
  const isInRange = time => time >= range.from && time < range.to;
  const isWanted = test =>
    (!groupId || assetIds.has(test.assetId)) &&
    (!range || isInRange(effectiveTime(test)));
  const walk = (work, options) =>
    mapTestBatches(state, tests => work(tests.filter(isWanted)), {
      savedFrom: range?.from,
      ...options,
    });

  if (format === 'xlsx' && selectTestCount(state) > MOST_EXPORTED_SHEET_ROWS) {
    let count = 0;
    const tally = tests => refuseLongWorkbook(format, (count += tests.length));
    await walk(tally, partOf(slicing, 0, 0.05));
  }
  const watchedIds = new Set();
  await mapAssets(
    state,
    history => watchedTestIds(history).forEach(id => watchedIds.add(id)),
    {
      assets: testedSince(state, names.assets, range?.from ?? 0),
      ...partOf(slicing, 0.05, 0.35),
    },
  );
  return {
    columns: testColumns({ ...names, watchedIds }, t),
    fill: add => walk(add, partOf(slicing, 0.35, 1)),
  };
}

const TABLES = { assets: assetsTable, tests: testsTable };

export const EXPORT_SUBJECTS = Object.keys(TABLES);

// Writes the 'assets' or 'tests' of the organization, or of one group, to an 'xlsx' or 'csv' file.
// `range` is {from, to} in ms, and narrows the tests. `slicing` is mapInSlices' `onProgress` and `signal`.
export const exportRecords =
  ({ subject, format, groupId = null, range = null }, t, slicing = {}) =>
  async (dispatch, getState, { device, clock }) => {
    const state = getState();
    const now = clock.now();
    const request = { groupId, range, format, now, t };
    const days =
      range && subject === 'tests' ? [range.from, range.to - 1] : [now];
    const date = days.map(time => dayOf(new Date(time))).join(' – ');
    return writeTable(
      {
        name: fileStem([
          t(`csv:export.${subject}.fileName`, { date }),
          selectGroupById(state, groupId)?.name,
        ]),
        sheetName: t(`csv:export.${subject}.name`),
        format,
        ...(await TABLES[subject](state, request, slicing)),
      },
      { files: device.files, t, locale: device.about.locale },
    );
  };
