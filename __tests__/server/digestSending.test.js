import { closeDatabase, connectDatabase } from '../../server/db/connect.js';
import { createMailer } from '../../server/mail/mailer.js';
import { prepareRestoredDatabase } from '../../server/services/afterRestore.js';
import { nextDueAt } from '../../server/services/digests/schedule.js';
import { startHousekeeping } from '../../server/services/housekeeping.js';
import { bodyOf, outcomeOf, times } from '../../test/apiClient.js';
import { MONDAY, serverForDigests, subscribe } from '../../test/digests.js';
import { startInbox } from '../../test/inbox.js';
import { buildAsset } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const LATER_ON_MONDAY = '2026-10-12T07:20:00.000Z';
const NEXT_MONDAY = '2026-10-19T07:00:00.000Z';

const server = serverForDigests();

const addressesAt = async (time, changes) =>
  (await server.sendAt(time, changes)).map(({ to }) => to).sort();
const digestOf = async user => (await bodyOf(user.get('/me/digest'))).digest;

// Their one asset has never been tested, so there is always something to say.
async function subscribedAdmin() {
  const admin = await server.createAdmin();
  await uploadRecords(admin, { assets: [buildAsset()] });
  await subscribe(admin);
  return admin;
}

async function sendThrough(onRcptTo) {
  const inbox = await startInbox({ onRcptTo });
  const mailer = createMailer({
    ...server.context.settings,
    smtpUrl: inbox.url,
  });
  if (!onRcptTo) {
    await inbox.stop();
  }
  await server.sendAt(MONDAY, { mailer });
  await (onRcptTo && inbox.stop());
}

const refusingWith = responseCode => (_address, _session, done) =>
  done(Object.assign(new Error('Refused'), { responseCode }));

test.each([
  ['weekly', 'UTC', '2026-10-11T23:59Z', '2026-10-12T07:00Z'],
  ['weekly', 'UTC', '2026-10-12T07:00Z', '2026-10-19T07:00Z'],
  ['weekly', 'Pacific/Auckland', '2026-10-11T12:00Z', '2026-10-18T18:00Z'],
  ['weekly', 'America/New_York', '2026-10-28T12:00Z', '2026-11-02T12:00Z'],
  ['monthly', 'America/Los_Angeles', '2026-11-01T06:00Z', '2026-11-01T15:00Z'],
  ['monthly', 'Asia/Kathmandu', '2026-12-31T12:00Z', '2027-01-01T01:15Z'],
  ['monthly', 'America/St_Johns', '2027-01-31T12:00Z', '2027-02-01T10:30Z'],
])(
  'a %s summary in %s, at %s, is next due at %s',
  (frequency, timeZone, now, due) => {
    expect(nextDueAt({ frequency, timeZone }, Date.parse(now))).toEqual(
      new Date(due),
    );
  },
);

test('it goes to the member’s own address, once a period', async () => {
  const admin = await subscribedAdmin();
  const technician = await server.addTechnician(admin);
  await server.addTechnician(admin);
  await subscribe(technician, {
    frequency: 'monthly',
    email: 'desk@example.com',
  });

  expect(await addressesAt('2026-10-12T06:59Z')).toEqual([]);
  expect(await addressesAt(MONDAY)).toEqual([admin.email]);
  await subscribe(admin);
  expect(await addressesAt(LATER_ON_MONDAY)).toEqual([]);
  expect(await addressesAt('2026-11-01T07:00Z')).toEqual(
    [admin.email, technician.email].sort(),
  );
  expect(server.inbox.lastTo(admin.email).text).toMatch(
    /October 12\s–\s25, 2026/,
  );
});

test('an unknown frequency is refused, and an unknown language or zone gets the default', async () => {
  const admin = await server.createAdmin();
  expect(
    await outcomeOf(admin.post('/me/digest', { frequency: 'daily' })),
  ).toBe('400 bad_request');
  expect(await subscribe(admin, { locale: '?', timeZone: 'Nowhere' })).toEqual({
    frequency: 'weekly',
    locale: 'en',
    timeZone: 'UTC',
    nextAt: MONDAY,
  });
});

test('three servers send each summary once between them', async () => {
  const admins = await Promise.all(times(6, subscribedAdmin));
  const { settings, log } = server.context;
  const pools = times(3, () => connectDatabase(settings.databaseUrl, log));
  const before = server.inbox.messages.length;

  await Promise.all(pools.map(db => server.sendAt(MONDAY, { db })));
  await Promise.all(pools.map(closeDatabase));

  expect(
    server.inbox.messages
      .slice(before)
      .map(({ to }) => to)
      .sort(),
  ).toEqual(admins.map(({ email }) => email).sort());
});

test('a server that stalls on SMTP holds no transaction, and repeats nothing that another took over', async () => {
  const admin = await subscribedAdmin();
  const technician = await server.addTechnician(admin);
  await subscribe(technician);
  const sent = [];
  let open;
  async function send({ to }) {
    open = await server.query(
      `select query from pg_stat_activity where datname = current_database() and state like 'idle in%'`,
    );
    sent.push(to, ...(await addressesAt(LATER_ON_MONDAY)));
  }

  await server.sendAt(MONDAY, { mailer: { send } });

  expect(open).toEqual([]);
  expect(sent.sort()).toEqual([admin.email, technician.email].sort());
});

test('housekeeping sends it, and leaves the rest to the next server when it is stopped', async () => {
  await subscribe(await server.addTechnician(await subscribedAdmin()));
  server.setTime(MONDAY);
  await new Promise(resolve => {
    const mailer = { send: () => resolve(stop()) };
    const stop = startHousekeeping({ ...server.context, mailer });
  });

  expect(await addressesAt(LATER_ON_MONDAY)).toHaveLength(1);
});

test.each([
  ['is away', undefined, 1],
  ['says “later”', refusingWith(451), 1],
  ['refuses the address', refusingWith(550), 0],
])(
  'after SMTP %s, it is tried again only if that can help',
  async (_name, answer, count) => {
    await subscribedAdmin();
    await sendThrough(answer);

    expect(await addressesAt(MONDAY)).toEqual([]);
    expect(await addressesAt(LATER_ON_MONDAY)).toHaveLength(count);
    expect(await addressesAt('2026-10-13T07:00Z')).toEqual([]);
    expect(await addressesAt(NEXT_MONDAY)).toHaveLength(1);
  },
);

test('one POST unsubscribes, and neither a GET nor another member’s link does', async () => {
  const [admin, other] = [await subscribedAdmin(), await subscribedAdmin()];
  await server.sendAt(MONDAY);
  const { headers, text, html } = server.inbox.lastTo(admin.email);
  const link = headers['list-unsubscribe'].slice(1, -1);
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect([text, html]).toEqual(times(2, () => expect.stringContaining(link)));
  const url = link.replace(server.environment.PUBLIC_URL, server.url);
  const oneClick = {
    method: 'POST',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  };

  expect(await (await fetch(url)).text()).toContain('<form method="post"');
  const altered = url.replace(admin.member.id, other.member.id);
  expect((await fetch(altered, oneClick)).status).toBe(404);
  expect(await digestOf(admin)).not.toBeNull();

  expect((await fetch(url, oneClick)).status).toBe(200);
  expect((await fetch(url, oneClick)).status).toBe(200);
  expect(await addressesAt(NEXT_MONDAY)).toEqual([other.email]);
  expect(server.logLines.join()).not.toContain(admin.member.id);
});

test.each([
  ['leaves', technician => technician.post('/org/leave')],
  [
    'is removed',
    ({ member }, admin) => admin.delete(`/org/members/${member.id}`),
  ],
  ['deletes their account', technician => technician.delete('/me')],
])('it stops when a member %s, also if they come back', async (_name, end) => {
  const admin = await subscribedAdmin();
  const technician = await server.addTechnician(admin);
  await subscribe(technician);

  await bodyOf(end(technician, admin));
  expect(await addressesAt(MONDAY)).toEqual([admin.email]);
  expect(
    await digestOf(await server.addTechnician(admin, technician.email)),
  ).toBeNull();
});

test('a restore pauses it until the member saves it again', async () => {
  const admin = await subscribedAdmin();
  await prepareRestoredDatabase(server.context, {});

  expect(await addressesAt(MONDAY)).toEqual([]);
  expect(await digestOf(admin)).toMatchObject({
    frequency: 'weekly',
    nextAt: null,
  });
  await subscribe(admin);
  expect(await addressesAt(NEXT_MONDAY)).toEqual([admin.email]);
});
