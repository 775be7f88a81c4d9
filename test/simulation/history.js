import { AppError } from '../../rules/support/appError.js';
import { KINDS } from '../../rules/records/kinds.js';
import { selectStage } from '../../src/Store/account/session.js';
import { createHeadlessTeam } from '../headlessTeam.js';
import { createBuilders, seededRandom } from '../records.js';
import { checkConverged, checkOutcome } from './checks.js';
import { createLedger } from './ledger.js';
import { MISHAPS, TROUBLES, unreliableLink } from './mishaps.js';
import { FIRST_WORK, WORK } from './work.js';

const STEPS = 60;
const PAUSES_MS = [1, 1, 50, 800, 3000, 12_000];
// Longer than any request is delayed.
const CALM_MS = 61_000;

const actsWith = trouble =>
  [...WORK, ...MISHAPS, ...TROUBLES[trouble]].flatMap(([weight, act]) =>
    new Array(weight).fill(act),
  );

function createDice(seed) {
  const random = seededRandom(seed);
  const below = limit => Math.floor(random() * limit);
  let count = 0;
  return {
    below,
    chance: share => random() < share,
    pick: list => list[below(list.length)],
    next: () => (count += 1),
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
  // Two rounds of syncs: one phone may need what another has yet to bring.
  await time.advance(31_000);
}

function eventsOf(ledger, outcome, phone) {
  const kindsWith = part =>
    KINDS.filter(kind => outcome[kind].some(record => record[part]));
  return [
    ...ledger.entries
      .filter(entry => entry.isEdit && entry.confirmed)
      .map(({ kind, field }) => `${kind} ${field.split('.')[0]}`),
    ...kindsWith('mergedInto').map(kind => `${kind} merged`),
    ...kindsWith('restoredAt').map(kind => `${kind} restored`),
    ...(phone.tests().some(test => test.scans) ? ['scanned twice'] : []),
  ];
}

// Three phones of one organization work through a random run of bad luck, and then things calm
// down. Throws unless they all end up with the same records, each field holding its last entry.
// Resolves to the names of what happened.
export async function runHistory(seed, trouble) {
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
    server,
    ledger: createLedger(time),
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
  for (const phone of phones) {
    await FIRST_WORK[phones.indexOf(phone)](phone, world);
    await time.advance(16_000);
  }
  world.backup = server.backUp();
  [admin, technician, third].forEach((user, index) =>
    Object.assign(phones[index], {
      email: user.email,
      isAdmin: user === admin,
      link: unreliableLink(world),
    }),
  );

  const acts = actsWith(trouble);
  const errors = [];
  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    const act = remedyFor(phone) ?? dice.pick(acts);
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
  return eventsOf(world.ledger, outcome, adminPhone);
}
