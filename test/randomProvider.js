import { byKind, KINDS } from '../rules/records/kinds.js';
import { createBuilders, seededRandom } from './records.js';
import { pullAll, push } from './syncCalls.js';

// Few, so that twins are common.
const GROUP_NAMES = ['North', 'South', 'Marina', 'Quay'];
const VINS = [
  '1HGCM82633A004352',
  '1XPBD49X3LD900505',
  '1HTMMMML8JH900264',
  null,
];

// An organization whose admin and technician change its records at random. Like phones that were
// offline, they also name records that have been deleted or merged.
export async function createRandomProvider(server, seed) {
  const random = seededRandom(seed);
  const pick = items => items[Math.floor(random() * items.length)];
  const { buildId, buildCode } = createBuilders(seed + 1000);
  const admin = await server.createAdmin('Quayside Batteries');
  const technician = await server.addTechnician(admin);
  const byId = byKind(() => new Map());
  let cursor;
  let lastMs = 0;
  let count = 0;

  const now = () =>
    new Date((lastMs = Math.max(lastMs + 1, Date.now()))).toJSON();
  const all = kind => [...byId[kind].values()];
  const live = kind => all(kind).filter(record => !record.deletedAt);
  const anyId = kind =>
    pick(random() < 0.8 ? live(kind) : all(kind))?.id ?? buildId();
  const idOrNone = kind => (random() < 0.15 ? null : anyId(kind));
  const changeOf = (kind, fields) => () => [
    kind,
    { id: anyId(kind), ...fields() },
  ];
  const newOf = (kind, fields) => () => [kind, { id: buildId(), ...fields() }];
  const describedAsset = () => ({
    name: `Unit ${(count += 1)}`,
    make: `Make ${count}`,
    plate: 'PRIVATE',
    customerName: 'PRIVATE',
  });

  // These may set off an automatic merge, and do nothing else to a scope.
  const twinning = [
    newOf('groups', () => ({ name: pick(GROUP_NAMES) })),
    changeOf('groups', () => ({ name: pick(GROUP_NAMES) })),
    ...Array(3).fill(
      newOf('assets', () => ({
        ...describedAsset(),
        kind: 'car',
        vin: pick(VINS),
        groupId: idOrNone('groups'),
      })),
    ),
    changeOf('assets', () => ({ vin: pick(VINS) })),
  ];
  const others = [
    ...Array(7).fill(
      newOf('tests', () => ({
        rawCode: buildCode(),
        createdAt: now(),
        assetId: idOrNone('assets'),
        notes: 'PRIVATE',
      })),
    ),
    ...Array(2).fill(
      changeOf('assets', () => ({ groupId: idOrNone('groups') })),
    ),
    changeOf('assets', describedAsset),
    changeOf('tests', () => ({
      assetId: idOrNone('assets'),
      position: pick([1, 2, 3]),
    })),
    ...['groups', 'assets'].map(kind =>
      changeOf(kind, () => ({ deletedAt: now(), mergedInto: anyId(kind) })),
    ),
    ...KINDS.flatMap(kind => [
      changeOf(kind, () => ({ deletedAt: now() })),
      changeOf(kind, () => ({
        id: pick(all(kind).filter(record => record.was))?.id ?? buildId(),
        restoredAt: now(),
      })),
    ]),
  ];

  async function send(makers) {
    const body = byKind(() => []);
    for (const [kind, change] of makers.map(make => make())) {
      body[kind].push({ ...change, updatedAt: now() });
    }
    await push(pick([admin, admin, technician]), body);
    const answer = await pullAll(admin, cursor);
    ({ cursor } = answer);
    KINDS.forEach(kind =>
      answer[kind].forEach(record => byId[kind].set(record.id, record)),
    );
  }

  function randomShare() {
    const groupIds = live('groups')
      .filter(() => random() < 0.6)
      .map(({ id }) => id);
    return pick(['all', 'none', ...Array(5).fill({ groupIds })]);
  }

  const some = makers =>
    Array.from({ length: pick([1, 2, 4]) }, () => pick(makers));

  return {
    admin,
    random,
    pick,
    randomShare,
    records: () => byKind(all),
    pushTwins: () => send(some(twinning)),
    pushAnything: () => send(some([...twinning, ...others])),
  };
}
