import { saveLogo } from '../../src/Store/account/logo.js';
import {
  leaveOrganization,
  moveToTeam,
} from '../../src/Store/account/membership.js';
import { selectIssuer } from '../../src/Store/files/reportRecords.js';
import { signOut } from '../../src/Store/account/session.js';
import { bodyOf } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { addressOf, pngOf, uploadLogo } from '../../test/logos.js';
import { settle } from '../../test/virtualTime.js';

const WIDE = pngOf(600, 120);
const TALL = pngOf(80, 240);

const logoOn = phone => phone.select(selectIssuer).logo;

async function sync(phone) {
  await phone.sync();
  await settle();
}

async function technicianWithLogo() {
  const team = await createHeadlessTeam();
  await uploadLogo(team.admin, WIDE);
  const technician = await team.server.addTechnician(team.admin);
  const phone = await team.phoneOf(technician);
  await sync(phone);
  expect(logoOn(phone)).toBe(addressOf(WIDE));
  return { ...team, technician, phone };
}

test('a phone fetches each logo once, and has it offline after a restart', async () => {
  const { phone, admin, countOf } = await technicianWithLogo();
  await phone.setOnline(false);
  await phone.start();
  expect(logoOn(phone)).toBe(addressOf(WIDE));

  await phone.setOnline(true);
  await sync(phone);
  expect(countOf('GET /org/logo')).toBe(1);

  await uploadLogo(admin, TALL);
  await sync(phone);
  expect(logoOn(phone)).toBe(addressOf(TALL));

  await admin.delete('/org/logo');
  await sync(phone);
  expect(logoOn(phone)).toBeNull();
  expect(phone.keys('logo')).toEqual([]);
  expect(countOf('GET /org/logo')).toBe(2);
});

test('the phone that sent a logo doesn’t fetch it', async () => {
  const { phone, countOf } = await createHeadlessTeam();
  await phone.dispatch(
    saveLogo({ mediaType: 'image/png', base64: WIDE.toString('base64') }),
  );
  await sync(phone);
  expect(logoOn(phone)).toBe(addressOf(WIDE));
  expect(countOf('GET /org/logo')).toBe(0);
});

test('a failed fetch fails no sync, and the next one mends it', async () => {
  const { phone, admin, server } = await technicianWithLogo();
  await uploadLogo(admin, TALL);
  server.fail('portal', { only: '/org/logo' });
  await sync(phone);
  expect(phone.status().failure).toBeNull();
  expect(logoOn(phone)).toBe(addressOf(WIDE));

  server.recover();
  await sync(phone);
  expect(logoOn(phone)).toBe(addressOf(TALL));
});

test('a damaged copy is fetched again', async () => {
  const { phone } = await technicianWithLogo();
  phone.stored.set('logo', phone.stored.get('logo').slice(0, 100));
  await phone.start();
  await sync(phone);
  expect(logoOn(phone)).toBe(addressOf(WIDE));
});

test('a connection’s report has neither logo', async () => {
  const { phone, admin, server } = await technicianWithLogo();
  const other = await server.createAdmin('Quayside Batteries');
  await uploadLogo(other, TALL);
  const { id } = await server.connect(admin, other);
  await sync(phone);

  const issuer = phone.select(selectIssuer, id);
  expect(issuer.name).toBe('Quayside Batteries');
  expect(issuer.logo).toBeUndefined();
});

test.each([
  ['signs out', ({ phone }) => phone.dispatch(signOut())],
  ['leaves', ({ phone }) => phone.dispatch(leaveOrganization())],
  [
    'is removed',
    ({ admin, technician }) =>
      admin.delete(`/org/members/${technician.member.id}`),
  ],
  [
    'moves to another team',
    async ({ phone, server }) => {
      const other = await server.createAdmin();
      const { code } = await bodyOf(other.post('/org/invites'));
      await phone.dispatch(moveToTeam(code, 'leave'));
      expect(logoOn(phone)).toBeNull();
    },
  ],
])('the logo goes from the phone of a member who %s', async (_name, act) => {
  const team = await technicianWithLogo();
  await act(team);
  await sync(team.phone);
  expect([...team.phone.stored.values()].join()).not.toContain(
    WIDE.toString('base64'),
  );
});
