import { mayChangeTest } from '../../rules/accounts/roles.js';
import { deleteAsset, saveAsset } from '../../src/Store/assetEdits.js';
import { selectAssets } from '../../src/Store/assets.js';
import { selectMember } from '../../src/Store/session.js';
import { retryFailed } from '../../src/Store/syncStatus.js';
import {
  deleteTest,
  editTest,
  restoreTest,
} from '../../src/Store/testEdits.js';

// What users did and were told, against which the outcome is checked.
export const createLedger = () => ({
  // One for each tap on Save, whether or not it was confirmed.
  scans: [],
  // Confirmed saves, each with the ids that its phone had deleted for good by then.
  saves: [],
  // Confirmed versions of tests and assets, each with the version that it was made on.
  versions: [],
  editTried: new Set(),
  deleteTried: [],
  deleted: [],
});

function pickTest(phone, dice) {
  const member = phone.select(selectMember);
  return dice.pick(
    phone.tests({ limit: 5 }).filter(test => mayChangeTest(member, test)),
  );
}

async function scan(phone, { dice, ledger, builders }, givenCode) {
  const rawCode = givenCode ?? builders.buildCode();
  const deletedBefore = ledger.deleted
    .filter(each => each.phone === phone)
    .map(({ id }) => id);
  ledger.scans.push(rawCode);
  const test = await phone.save({
    rawCode,
    notes: dice.chance(0.4) ? dice.label() : null,
    assetId: dice.chance(0.3)
      ? dice.pick(phone.select(selectAssets))?.id
      : null,
    newAsset: dice.chance(0.15) ? { name: dice.label(), kind: 'car' } : null,
  });
  ledger.saves.push({ test, deletedBefore });
}

const scanAgain = (phone, world) =>
  scan(phone, world, world.dice.pick(world.ledger.scans.slice(-3)));

async function editNotes(phone, { dice, ledger }) {
  const before = pickTest(phone, dice);
  if (before) {
    ledger.editTried.add(before.id);
    const after = await phone.dispatch(
      editTest(before.id, { notes: dice.label() }),
    );
    ledger.versions.push({ before, after });
  }
}

async function removeTest(phone, world) {
  const { dice, ledger, time } = world;
  const test = pickTest(phone, dice);
  if (!test) {
    return;
  }
  const { store } = phone;
  const deletion = { id: test.id, phone };
  ledger.deleteTried.push(deletion);
  await store.dispatch(deleteTest(test.id));
  if (dice.chance(0.3)) {
    await time.sleep(dice.below(9000));
    await store.dispatch(restoreTest(test.id));
    deletion.undone = true;
    return;
  }
  ledger.deleted.push(deletion);
  if (dice.chance(0.4)) {
    await scan(phone, world, test.rawCode);
  }
}

async function editAsset(phone, { dice, ledger }) {
  const before = dice.chance(0.7)
    ? dice.pick(phone.select(selectAssets))
    : undefined;
  const fields = {
    id: before?.id,
    name: before?.name ?? dice.label(),
    kind: 'car',
    notes: dice.label(),
  };
  ledger.versions.push({
    before,
    after: await phone.dispatch(saveAsset(fields)),
  });
}

async function removeAsset(phone, { dice, ledger }) {
  const id = dice.pick(phone.select(selectAssets))?.id;
  if (id) {
    ledger.deleteTried.push({ id });
    await phone.dispatch(deleteAsset(id));
    ledger.deleted.push({ id });
  }
}

// What a user does, as [weight, act].
export const WORK = [
  [10, (phone, world) => scan(phone, world)],
  [8, scanAgain],
  [12, editNotes],
  [5, removeTest],
  [5, editAsset],
  [1, removeAsset],
  [3, phone => phone.sync()],
  [1, phone => phone.dispatch(retryFailed())],
];
