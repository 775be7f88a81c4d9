import { sortByKnown } from '../spreadsheet/knownAssets.js';
import { MOST_BYTES } from '../spreadsheet/limits.js';
import { readAssetsCsv } from '../spreadsheet/readAssetsCsv.js';
import { writeAssetsCsv } from '../spreadsheet/writeAssetsCsv.js';
import { localTime } from '../spreadsheet/writeTable.js';
import { writeTestsCsv } from '../spreadsheet/writeTestsCsv.js';
import { saveAssets } from './assetEdits.js';
import { selectAssets } from './assets.js';
import { selectAssetStandings } from './fleet.js';
import { selectMembers } from './session.js';
import { selectOwnTests } from './tests.js';

const WRITERS = {
  assets: (state, options) =>
    writeAssetsCsv(
      { assets: selectAssets(state), standings: selectAssetStandings(state) },
      options,
    ),
  tests: (state, options) =>
    writeTestsCsv(
      {
        tests: selectOwnTests(state),
        assets: selectAssets(state),
        members: selectMembers(state),
      },
      options,
    ),
};

// Writes the organization's own 'assets' or 'tests' to a file.
export const exportCsv =
  (what, t) =>
  (dispatch, getState, { device }) =>
    device.files.writeText({
      text: WRITERS[what](getState(), { t, locale: device.about.locale }),
      name: t(`csv:export.${what}.fileName`, {
        date: localTime(Date.now()).split(' ')[0],
      }),
      mimeType: 'text/csv',
    });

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
