import { isAdmin, mayChangeTest } from '../../rules/accounts/roles.js';
import { scanFor, scansOf } from '../../rules/standing/scans.js';
import {
  deleteAsset,
  mergeAssets,
  restoreAsset,
  saveAsset,
} from '../../src/Store/edits/assetEdits.js';
import { recentlyDeleted } from '../../src/Store/deleted.js';
import {
  deleteGroup,
  restoreGroup,
  saveGroup,
} from '../../src/Store/edits/groupEdits.js';
import { selectMember } from '../../src/Store/account/session.js';
import { retryFailed } from '../../src/Store/syncStatus.js';
import {
  deleteTest,
  editTest,
  restoreTest,
} from '../../src/Store/edits/testEdits.js';
import { SELECT_ALL, someValues } from './values.js';

const SAVE = { groups: saveGroup, assets: saveAsset };
const DELETE = { groups: deleteGroup, assets: deleteAsset, tests: deleteTest };
const RESTORE = {
  groups: restoreGroup,
  assets: restoreAsset,
  tests: restoreTest,
};

// The records behind a row that this phone's member may change.
const recordsOf = (phone, kind, row) =>
  kind === 'tests'
    ? scansOf(row).filter(each =>
        mayChangeTest(phone.select(selectMember), each),
      )
    : [row];

// From few, so that phones often work on the same record.
function pickRow(phone, dice, kind) {
  const rows =
    kind === 'tests' ? phone.tests().slice(-4) : phone.select(SELECT_ALL[kind]);
  return dice.pick(rows.filter(row => recordsOf(phone, kind, row).length > 0));
}

function scan(phone, { dice, ledger, builders }, givenCode) {
  const id = builders.buildId();
  const values = {
    ...someValues(phone, dice, 'tests', { share: 0.3, writers: ['author'] }),
    rawCode: givenCode ?? builders.buildCode(),
    authorId: phone.select(selectMember).id,
  };
  return ledger.confirm(
    ledger.enter(phone, 'tests', id, values),
    phone.save({ ...values, id }),
  );
}

function scanAgain(phone, world) {
  const codes = world.ledger.entries.filter(({ field }) => field === 'rawCode');
  return scan(phone, world, world.dice.pick(codes.slice(-3))?.value);
}

async function changeTest(phone, { dice, ledger }) {
  const test = pickRow(phone, dice, 'tests');
  if (test) {
    const member = phone.select(selectMember);
    const own = scanFor(member, test);
    const writers = own.authorId === member.id ? ['author'] : [];
    const values = someValues(phone, dice, 'tests', { share: 0.3, writers });
    const { notes, lat, lng, ...common } = values;
    const made = recordsOf(phone, 'tests', test).flatMap(each =>
      ledger.enter(
        phone,
        'tests',
        each.id,
        each === own ? values : common,
        each,
      ),
    );
    await ledger.confirm(made, phone.dispatch(editTest(test.id, values)));
  }
}

const save =
  kind =>
  (phone, { dice, ledger, builders }) => {
    const shown = dice.chance(0.7) ? pickRow(phone, dice, kind) : undefined;
    const id = shown?.id ?? builders.buildId();
    const writers = isAdmin(phone.select(selectMember)) ? ['admin'] : [];
    const values = someValues(phone, dice, kind, {
      share: 0.35,
      writers,
      isNew: !shown,
    });
    return ledger.confirm(
      ledger.enter(phone, kind, id, values, shown),
      phone.dispatch(SAVE[kind]({ ...values, id })),
    );
  };

function setDeleted(phone, { ledger }, kind, row, deleted) {
  const made = recordsOf(phone, kind, row).flatMap(({ id }) =>
    ledger.enter(phone, kind, id, { deleted }, { deleted: !deleted }),
  );
  return ledger.confirm(
    made,
    phone.dispatch((deleted ? DELETE : RESTORE)[kind](row.id)),
  );
}

const remove = kind => async (phone, world) => {
  const row = pickRow(phone, world.dice, kind);
  if (row) {
    await setDeleted(phone, world, kind, row, true);
    if (row.rawCode && world.dice.chance(0.3)) {
      await scan(phone, world, row.rawCode);
    }
  }
};

async function restore(phone, world) {
  const deleted = Object.entries(await phone.dispatch(recentlyDeleted()));
  const chosen = world.dice.pick(
    deleted.flatMap(([kind, rows]) => rows.map(row => [kind, row])),
  );
  if (chosen) {
    await setDeleted(phone, world, ...chosen, false);
  }
}

async function merge(phone, { dice, ledger }) {
  const ids = [0, 1].map(() => pickRow(phone, dice, 'assets')?.id);
  if (ids[0] !== ids[1]) {
    ledger.ties.push(ids);
    await phone.dispatch(mergeAssets(...ids));
  }
}

// Records that every phone starts with.
export const FIRST_WORK = [save('groups'), save('assets'), scan];

// What a user does, as [weight, act].
export const WORK = [
  [6, scan],
  [6, scanAgain],
  [12, changeTest],
  [14, save('assets')],
  [5, save('groups')],
  [4, remove('tests')],
  [2, remove('assets')],
  [1, remove('groups')],
  [4, merge],
  [6, restore],
  [3, phone => phone.sync()],
  [1, phone => phone.dispatch(retryFailed())],
];
