import { createOrganization } from '../../src/Store/account/membership.js';
import { setStampLocation } from '../../src/Store/preferences.js';
import {
  selectMembers,
  selectSignOutReason,
  selectStage,
  signOut,
  updateDisplayName,
} from '../../src/Store/account/session.js';
import { bodyOf, newAddress, outcomeOf } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode } from '../../test/records.js';
import { settle } from '../../test/virtualTime.js';

let time, server, admin, phone, phoneOf, onServer;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf, onServer } =
    await createHeadlessTeam());
});

// Three tests that reach the server, and one that waits.
async function work(onPhone) {
  for (const measuredCca of [501, 502, 503]) {
    await onPhone.save({ rawCode: buildCode({ measuredCca }) });
  }
  await onPhone.sync();
  await onPhone.setOnline(false);
  await onPhone.save({ rawCode: buildCode({ measuredCca: 504 }) });
  await settle();
}

async function comeBack(onPhone, email) {
  await onPhone.signIn(email);
  await onPhone.sync();
  await onPhone.sync();
}

const authorsOf = ({ tests }) => tests.map(({ authorId }) => authorId);
const fourBy = ({ member }) => Array(4).fill(member.id);

describe('after a restore, the tests come back from a phone that', () => {
  test('signed in after the backup', async () => {
    const backup = server.backUp();
    const late = await phoneOf(admin);
    await work(late);
    server.restore(backup);
    await late.setOnline(true);
    await late.start();
    expect(late.select(selectSignOutReason)).toBe('signed_out');
    expect(late.tests()).toEqual([]);

    await comeBack(late, admin.email);
    expect(authorsOf(await onServer())).toEqual(fourBy(admin));
  });

  test('joined after the backup, and so has new ids', async () => {
    const backup = server.backUp();
    const { email, member } = await server.addTechnician(admin);
    const bay = await phoneOf({ email });
    await work(bay);
    server.restore(backup);
    await bay.setOnline(true);
    // Waiting for an invite, they sign in and out again.
    await bay.signIn(email);
    await bay.dispatch(signOut());

    const rejoined = await server.addTechnician(admin, email);
    await comeBack(bay, email);
    expect(authorsOf(await onServer())).toEqual(fourBy(rejoined));
    expect(bay.keys(member.id)).toEqual([]);
  });

  test('keeps its token, but joined after the backup', async () => {
    const email = newAddress();
    const bay = await phoneOf({ email });
    const backup = server.backUp();
    await server.addTechnician(admin, email);
    await bay.start();
    await settle();
    await work(bay);
    server.restore(backup);
    await bay.setOnline(true);
    await time.advance(5000);
    expect(bay.select(selectStage)).toBe('noOrganization');

    const rejoined = await server.addTechnician(admin, email);
    await bay.start();
    await time.advance(20_000);
    expect(authorsOf(await onServer())).toEqual(fourBy(rejoined));
  });

  test('made its organization after the backup, and makes it again', async () => {
    const backup = server.backUp();
    const { email } = await server.createAdmin('Quayside Motors');
    const owner = await phoneOf({ email });
    await work(owner);
    server.restore(backup);
    await owner.setOnline(true);

    const again = await server.createAdmin('quayside motors', email);
    await comeBack(owner, email);
    expect(authorsOf(await bodyOf(again.get('/sync')))).toEqual(fourBy(again));
  });

  test('belongs to a team that was lost whole, whose admin’s phone returns first', async () => {
    const backup = server.backUp();
    const owner = await server.createAdmin('Quayside Motors');
    const { email } = await server.addTechnician(owner);
    const bay = await phoneOf({ email });
    await work(bay);
    const desk = await phoneOf(owner);
    await desk.sync();
    server.restore(backup);
    await Promise.all([desk.sync(), bay.setOnline(true)]);

    await desk.signIn(owner.email);
    await desk.dispatch(createOrganization('Quayside Motors'));
    await desk.sync();
    const rejoined = await server.addTechnician(
      await server.signIn(owner.email),
      email,
    );
    await comeBack(bay, email);
    expect(authorsOf(await bodyOf(rejoined.get('/sync')))).toEqual(
      fourBy(rejoined),
    );
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'loses power at write %i of signing in again',
    async cutAt => {
      const backup = server.backUp();
      const { email } = await server.addTechnician(admin);
      const bay = await phoneOf({ email });
      await work(bay);
      server.restore(backup);
      await bay.setOnline(true);
      const rejoined = await server.addTechnician(admin, email);

      let writes = 0;
      bay.fault = call =>
        /set|remove|write/.test(call) && writes++ === cutAt ? 'after' : null;
      bay.signIn(email);
      await time.advance(1000);
      bay.fault = null;
      await bay.start();
      await time.advance(1000);
      if (bay.select(selectStage) === 'signedOut') {
        await comeBack(bay, email);
      }
      expect(authorsOf(await onServer())).toEqual(fourBy(rejoined));
    },
  );
});

test('kept records never go to another organization of the same name', async () => {
  const technician = await server.addTechnician(admin);
  const bay = await phoneOf(technician);
  await work(bay);
  server.fail(401, { times: 1 });
  await bay.setOnline(true);
  await admin.delete(`/org/members/${technician.member.id}`);

  const own = await server.createAdmin(
    admin.organization.name,
    technician.email,
  );
  await comeBack(bay, technician.email);
  expect(bay.tests()).toEqual([]);
  expect((await bodyOf(own.get('/sync'))).tests).toEqual([]);
});

test.each([
  ['member_removed', ({ member }) => admin.delete(`/org/members/${member.id}`)],
  ['member_left', technician => technician.post('/org/leave')],
  ['account_deleted', technician => technician.delete('/me')],
])(
  'a 401 that says %s erases the cache and keeps the outbox',
  async (reason, end) => {
    const technician = await server.addTechnician(admin);
    const bay = await phoneOf(technician);
    await work(bay);
    await end(technician);
    await bay.setOnline(true);
    await bay.start();

    expect(bay.select(selectSignOutReason)).toBe(reason);
    expect(bay.keys('/cache/')).toEqual([]);
    expect(bay.keys('/outbox/')).toHaveLength(1);
    expect([...bay.stored].join()).not.toContain(technician.email);
  },
);

describe('an admin’s phone repeats what a restore undid:', () => {
  const pathOf = ({ member }) => `/org/members/${member.id}`;

  async function restore(backup) {
    await phone.sync();
    server.restore(backup);
    await time.advance(31_000);
  }

  test('a removal and a demotion', async () => {
    const removed = await server.addTechnician(admin);
    const demoted = await server.addTechnician(admin);
    await admin.patch(pathOf(demoted), { role: 'admin' });
    const backup = server.backUp();
    await time.advance(1000);
    await admin.delete(pathOf(removed));
    await admin.patch(pathOf(demoted), { role: 'technician' });
    await restore(backup);

    expect(await outcomeOf(removed.get('/sync'))).toBe('401 member_removed');
    expect(await outcomeOf(demoted.get('/org/members'))).toBe('403 admin_only');
  });

  test('the erasing of a deleted account’s name and coordinates', async () => {
    const technician = await server.addTechnician(admin);
    const bay = await phoneOf(technician);
    bay.locate = async () => ({ lat: 47.123456, lng: -3.654321 });
    await bay.dispatch(setStampLocation(true));
    await bay.dispatch(updateDisplayName('Night shift'));
    await bay.save();
    await time.advance(15_000);
    const backup = server.backUp();
    await technician.delete('/me');
    await restore(backup);

    const page = await onServer();
    expect(page.tests).toHaveLength(1);
    expect(JSON.stringify(page)).not.toMatch(/Night shift|47\.123456/);
    expect([...phone.stored].join()).not.toMatch(/Night shift|47\.123456/);
  });

  test('but not the removal of someone who has joined again', async () => {
    const technician = await server.addTechnician(admin);
    await time.advance(1000);
    await admin.delete(pathOf(technician));
    await phone.sync();
    await phone.setOnline(false);
    await time.advance(1000);
    await server.addTechnician(admin, technician.email);
    server.restore(server.backUp());
    await phone.setOnline(true);
    await time.advance(31_000);

    expect(phone.select(selectMembers).map(({ status }) => status)).toEqual([
      'active',
      'active',
    ]);
  });
});
