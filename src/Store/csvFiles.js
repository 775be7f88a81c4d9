import { mapInSlices } from '../../rules/slices.js';
import { standingOf } from '../../rules/standing.js';
import { sortByKnown } from '../spreadsheet/knownAssets.js';
import { MOST_BYTES } from '../spreadsheet/limits.js';
import { readAssetsCsv } from '../spreadsheet/readAssetsCsv.js';
import { assetsWriter } from '../spreadsheet/writeAssetsCsv.js';
import { localTime } from '../spreadsheet/writeTable.js';
import { testsWriter } from '../spreadsheet/writeTestsCsv.js';
import { chunksOf } from '../sync/chunks.js';
import { saveAssets } from './assetEdits.js';
import { selectAssets } from './assets.js';
import { mapAssets, mapDays } from './wholeFleet.js';

const ROWS_AT_ONCE = 200;

// Each resolves to the parts of a file's text.
const WRITERS = {
  async assets(state, { now, words, onProgress }) {
    const { head, rowOf, textOf } = assetsWriter(words);
    const rows = await mapAssets(
      state,
      ({ asset, tests, intervalDays }) =>
        rowOf({
          asset,
          standing: standingOf({ asset, tests, intervalDays, now }),
        }),
      { onProgress },
    );
    return [head, ...(await mapInSlices(chunksOf(rows, ROWS_AT_ONCE), textOf))];
  },
  async tests(state, { words, onProgress }) {
    const { members, connections } = state.session;
    const { head, rowOf, textOf } = testsWriter(
      { assets: selectAssets(state), members, connections },
      words,
    );
    const linesOf = tests => textOf(tests.map(rowOf));
    return [head, ...(await mapDays(state, linesOf, { onProgress }))];
  },
};

// Writes the organization's 'assets' or 'tests' to a file.
export const exportCsv =
  (what, t, onProgress) =>
  async (dispatch, getState, { device, clock }) => {
    const now = clock.now();
    const words = { t, locale: device.about.locale };
    return device.files.writeText({
      parts: await WRITERS[what](getState(), { now, words, onProgress }),
      name: t(`csv:export.${what}.fileName`, {
        date: localTime(now).split(' ')[0],
      }),
      mimeType: 'text/csv',
    });
  };

// What importing a file of the user's choice would do, or null when none is chosen.
export const previewImport =
  () =>
  async (dispatch, getState, { device }) => {
    const file = await device.files.pickCsv({ maxBytes: MOST_BYTES });
    return (
      file && {
        fileName: file.name,
        ...readAssetsCsv(file.bytes, selectAssets(getState())),
      }
    );
  };

// Rows are matched again, since a sync or a half-finished import may have added some after the preview.
export const importAssets = preview => async (dispatch, getState) => {
  const rows = [...preview.added, ...preview.known].sort(
    (first, second) => first.row - second.row,
  );
  const previewed = new Set(preview.added);
  const { added } = sortByKnown(rows, selectAssets(getState()));
  const wanted = added.filter(row => previewed.has(row));
  await dispatch(saveAssets(wanted.map(({ fields }) => fields)));
  return wanted.length;
};
