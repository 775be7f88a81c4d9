import { meansGone } from '../../../rules/accounts/access.js';
import { testColumns } from '../../spreadsheet/export/testColumns.js';
import { writeTable } from '../../spreadsheet/export/writeTable.js';
import {
  addressTag,
  eraseKeysUnder,
  findLeftBy,
  readUnsent,
} from '../../sync/storage/leftBehind.js';
import { toRow } from '../../sync/rows.js';

// A member who was just removed is signed out, but may still export their unsent tests.
function addressOf({ account, signIn }) {
  if (account) {
    return addressTag(account.email);
  }
  return meansGone(signIn.reason) ? signIn.address : null;
}

// What this phone still holds from the user's earlier organizations.
export const loadLeftBehind = () => async (dispatch, getState, services) => {
  const { session } = getState();
  const found = [];
  for (const left of await findLeftBy(services, addressOf(session))) {
    const { label, keys, memberId } = left;
    const { tests } = await readUnsent(services, keys);
    if (memberId !== session.member?.id && (label.team || tests.length > 0)) {
      found.push({
        prefix: keys.outboxPrefix,
        organizationName: label.organization.name,
        holdsRecords: Boolean(label.team),
        assets: label.assets ?? [],
        tests,
      });
    }
  }
  return found;
};

export const exportUnsent =
  ({ tests, assets }, t) =>
  (dispatch, getState, { device }) =>
    writeTable(
      {
        name: t('membership:unsent.fileName'),
        format: 'csv',
        columns: testColumns({ assets }, t),
        fill: add => add(tests.map(test => toRow('tests', test, 'local'))),
      },
      { files: device.files, t, locale: device.about.locale },
    );

export const discardUnsent =
  ({ prefix }) =>
  (dispatch, getState, { disk }) =>
    eraseKeysUnder(disk, prefix);
