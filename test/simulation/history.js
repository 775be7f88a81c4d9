import { AppError } from '../../rules/appError.js';
import { selectStage } from '../../src/Store/session.js';
import { createHeadlessTeam } from '../headlessTeam.js';
import { createBuilders, seededRandom } from '../records.js';
import { checkConverged, checkOutcome } from './checks.js';
import { MISHAPS, unreliableLink } from './mishaps.js';
import { createLedger, WORK } from './work.js';

const STEPS = 60;
const PAUSES_MS = [1, 1, 50, 800, 3000, 12_000];
// Longer than any request is delayed.
const CALM_MS = 61_000;
const ACTS = [...WORK, ...MISHAPS].flatMap(([weight, act]) =>
  new Array(weight).fill(act),
);

function createDice(seed) {
  const random = seededRandom(seed);
  const below = limit => Math.floor(random() * limit);
  let labels = 0;
  return {
    below,
    chance: share => random() < share,
    pick: list => list[below(list.length)],
    label: () => `Label ${(labels += 1)}`,
  };
}

// What a user has to do before the phone is of any use, or null.
function remedyFor(phone) {
  const stage = phone.select(selectStage);
  if (!phone.isOn() || stage === 'storageFailed') {
    return () => phone.start();
  }
  return stage === 'signedIn'
    ? null
    : () => phone.setOnline(true).then(() => phone.signIn(phone.email));
}

async function calmDown(phones, time) {
  for (const phone of phones) {
    Object.assign(phone, { fault: null, link: send => send() });
  }
  await time.advance(CALM_MS);
  for (const phone of phones) {
    // A phone may learn only once it is online that its token has ended.
    do {
      await remedyFor(phone)?.();
      await phone.setOnline(true);
      await phone.setForeground(true);
    } while (remedyFor(phone));
  }
  await time.advance(16_000);
}

// Three phones of one organization work through a random run of bad luck, and then things calm
// down. Throws unless they all end up with the same records, none lost, doubled or revived.
export async function runHistory(seed) {
  const {
    time,
    server,
    admin,
    phone: adminPhone,
    phoneOf,
    onServer,
  } = await createHeadlessTeam();
  const dice = createDice(seed);
  const world = {
    time,
    dice,
    ledger: createLedger(),
    builders: createBuilders(seed),
  };
  const technician = await server.addTechnician(admin);
  // The third phone is a second one of either member, or a third member's.
  const third = dice.pick([
    admin,
    technician,
    await server.addTechnician(admin),
  ]);
  const phones = [adminPhone, await phoneOf(technician), await phoneOf(third)];
  [admin, technician, third].forEach(({ email }, index) =>
    Object.assign(phones[index], { email, link: unreliableLink(world) }),
  );

  const errors = [];
  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    const act = remedyFor(phone) ?? dice.pick(ACTS);
    // Not awaited: the next act may begin before this one ends, and a power cut ends it never.
    Promise.resolve(act(phone, world)).catch(error => errors.push(error));
    await time.advance(dice.pick(PAUSES_MS));
  }
  await calmDown(phones, time);

  errors.push(
    ...phones.flatMap(({ crashes }) => crashes.map(({ error }) => error)),
  );
  const bug = errors.find(error => !(error instanceof AppError));
  if (bug) {
    throw bug;
  }
  const outcome = await onServer();
  checkOutcome(world.ledger, outcome);
  for (const phone of phones) {
    checkConverged(phone, outcome);
    await phone.setOnline(false);
    await phone.start();
    checkConverged(phone, outcome);
  }
  return {
    saved: world.ledger.saves.length,
    edited: world.ledger.versions.length,
    deleted: world.ledger.deleted.length,
    merged: outcome.tests.filter(({ mergedInto }) => mergedInto).length,
  };
}
