// On the real server, this is what holds the ledger's SQL to recordsInScope.
import axios from 'axios';
import { recordsInScope, SHARED_KINDS } from '../../rules/sync/sharing.js';
import { selectSharedAssets } from '../../src/Store/assets.js';
import { stopApp } from '../../src/Store/account/session.js';
import { bodyOf, times } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { networkError } from '../../test/network.js';
import { createRandomProvider } from '../../test/randomProvider.js';
import { idsOf } from '../../test/syncCalls.js';

const SEEDS = times(Number(process.env.SCOPE_SEEDS ?? 3), index => index + 1);
const STEPS = 70;
const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const ALLOWED = {
  assets:
    'id updatedAt name kind vin make model year batteryCode batteryCount batteryLabels'.split(
      ' ',
    ),
  tests:
    'id updatedAt rawCode createdAt datedBy assetId position newBattery batteryCode'.split(
      ' ',
    ),
};

const allowedPart = (kind, record) =>
  Object.fromEntries(
    ALLOWED[kind]
      .filter(name => record[name])
      .map(name => [name, record[name]]),
  );

const factsOf = record =>
  Object.entries(record).map(entry => JSON.stringify([record.id, entry]));

const listed = (kind, records) =>
  records.map(record => JSON.stringify(allowedPart(kind, record))).sort();

// An organization that the provider shares with, and its phone, which syncs only when told to.
async function createCustomer(server, provider) {
  const admin = await server.createAdmin('Valley Haulage');
  const earlierIds = idsOf(provider.records().tests);
  let share = provider.randomShare();
  const { id, acceptedAt } = await server.connect(provider.admin, admin, share);
  const knownIds = new Set([id, admin.member.id, admin.organization.id]);
  const knownFacts = new Set();
  const answers = [];
  let pagesLeft = Infinity;

  const phone = createHeadlessPhone({
    server: { adapter: axios.getAdapter('fetch'), ...server },
    time: { now: Date.now, after: () => () => {} },
  });
  phone.link = async (send, config) => {
    if (!config.url.startsWith('/sync?')) {
      return send();
    }
    if ((pagesLeft -= 1) < 0) {
      throw networkError();
    }
    config.url += '&limit=6';
    const response = await send();
    answers.push(response.data);
    return response;
  };
  await phone.start();
  await phone.signIn(admin.email);
  await phone.sync();

  function scope() {
    const records = provider.records();
    const tests = records.tests.map(test => ({
      ...test,
      firstVersion: earlierIds.includes(test.id) ? 0 : 1,
    }));
    return recordsInScope(
      { ...records, tests },
      { share, acceptedAt, acceptedVersion: 0 },
    );
  }

  function noteScope() {
    for (const [kind, records] of Object.entries(scope())) {
      for (const record of records) {
        knownIds.add(record.id);
        factsOf(allowedPart(kind, record)).forEach(fact =>
          knownFacts.add(fact),
        );
      }
    }
  }

  function checkAnswer(text) {
    const { cursor, ahead, ...page } = JSON.parse(text);
    const facts = [...page.assets, ...page.tests].flatMap(
      ({ sharedBy, deletedAt, ...record }) =>
        factsOf(record).filter(
          fact => !deletedAt || !fact.includes('updatedAt'),
        ),
    );
    expect(
      JSON.stringify(page)
        .match(UUIDS)
        .filter(each => !knownIds.has(each)),
    ).toEqual([]);
    expect(facts.filter(fact => !knownFacts.has(fact))).toEqual([]);
    expect(text).not.toContain('PRIVATE');
  }

  function checkStorage() {
    const inScope = scope();
    const providerIds = idsOf(Object.values(provider.records()).flat());
    const storedText = [...phone.stored.values()].join();
    const shown = {
      assets: phone.select(selectSharedAssets),
      tests: phone.tests(),
    };
    expect(
      providerIds.filter(each => storedText.includes(each)).sort(),
    ).toEqual(idsOf(Object.values(inScope).flat()).sort());
    for (const kind of SHARED_KINDS) {
      expect(listed(kind, shown[kind])).toEqual(listed(kind, inScope[kind]));
    }
  }

  return {
    phone,
    scope,
    noteScope,
    knownIds,
    async changeShare() {
      share = provider.randomShare();
      await bodyOf(provider.admin.patch(`/connections/${id}`, { share }));
    },
    // With a number of pages, the link drops after those.
    async sync(pages = Infinity) {
      pagesLeft = pages;
      await phone.sync();
      answers.splice(0).forEach(checkAnswer);
      if (pages === Infinity) {
        checkStorage();
      }
    },
  };
}

describeBothServers(server => {
  test.each(SEEDS)(
    'the other side gets only what is in its scope, and keeps exactly that: seed %i',
    async seed => {
      const provider = await createRandomProvider(server, seed);
      const { random, pick } = provider;
      for (let step = 0; step < 4; step += 1) {
        await provider.pushTwins();
        await provider.pushAnything();
      }
      const customers = [
        await createCustomer(server, provider),
        await createCustomer(server, provider),
      ];
      const sharedTestIds = () =>
        customers.map(({ scope }) => idsOf(scope().tests));

      for (let step = 0; step < STEPS; step += 1) {
        const roll = random();
        if (roll < 0.2) {
          await pick(customers).changeShare();
        } else if (roll < 0.35) {
          const before = sharedTestIds();
          await provider.pushTwins();
          expect(sharedTestIds()).toEqual(before);
        } else {
          await provider.pushAnything();
        }
        customers.forEach(customer => customer.noteScope());
        if (random() < 0.5) {
          await pick(customers).sync(pick([1, 2, Infinity, Infinity]));
        }
      }

      for (const { phone, sync } of customers) {
        await phone.start();
        await sync();
        await phone.dispatch(stopApp());
        expect(phone.crashes).toEqual([]);
      }
      expect(
        Math.max(...customers.map(({ knownIds }) => knownIds.size)),
      ).toBeGreaterThan(5);
    },
  );
});
