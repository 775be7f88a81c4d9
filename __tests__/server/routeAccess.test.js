import { unsubscribeUrl } from '../../server/services/digests/subscriptions.js';
import { bodyOf, newAddress, outcomeOf } from '../../test/apiClient.js';
import { pngOf } from '../../test/logos.js';
import { startRealServer } from '../../test/realServer.js';
import {
  addPasskey,
  softwareAuthenticator,
} from '../../test/softwareAuthenticator.js';
import { PRIVATE_NOTE, createCallers } from './callers.js';

let server;
let sharedCallers;
beforeAll(async () => {
  server = await startRealServer();
  sharedCallers = await createCallers(server);
});
afterAll(() => server.stop());

const ANYONE = {
  stranger: 'ok',
  noOrganization: 'ok',
  removed: 'ok',
  unconnected: 'ok',
  connected: 'ok',
  technician: 'ok',
  admin: 'ok',
};
const SIGNED_IN = {
  ...ANYONE,
  stranger: '401 signed_out',
  removed: '401 member_removed',
};
const MEMBERS = { ...SIGNED_IN, noOrganization: '403 no_organization' };
// The other organizations' admins pass, and act on their own organization.
const ADMINS = { ...MEMBERS, technician: '403 admin_only' };
const ourAdminElse = refusal => ({
  ...ADMINS,
  unconnected: refusal,
  connected: refusal,
});
const signedInButOnly = (caller, refusal) => ({
  ...SIGNED_IN,
  noOrganization: refusal,
  unconnected: refusal,
  connected: refusal,
  technician: refusal,
  admin: refusal,
  [caller]: 'ok',
});
const NEWCOMERS = signedInButOnly(
  'noOrganization',
  '409 already_in_organization',
);

const newPasskey = () =>
  softwareAuthenticator({ origin: server.environment.PUBLIC_URL });

// Each gives the id of something that belongs to the admin or their organization.
const ourTechnician = ({ technician }) => technician.member.id;
const ourInvite = async ({ admin }) =>
  (await bodyOf(admin.post('/org/invites'))).id;
const ourPasskey = async ({ admin }) =>
  (await bodyOf(addPasskey(admin, newPasskey()))).passkey.id;
const ourUnsubscribeToken = ({ admin }) =>
  unsubscribeUrl(server.context.settings, admin.member.id).split('/').at(-1);
const requestToUs = async ({ admin }) =>
  (await server.requestConnection(await server.createAdmin(), admin)).id;
const ourConnection = async ({ admin }) =>
  (await server.connect(await server.createAdmin(), admin)).id;
async function ourDeclinedRequest({ admin }) {
  const other = await server.createAdmin();
  const { id } = await server.requestConnection(admin, other);
  await bodyOf(other.post(`/connections/${id}/decline`));
  return id;
}

// Each gives a valid body, so that only the caller's rights can be the cause of a refusal.
async function mailedCode() {
  const email = newAddress();
  const { requestId } = await bodyOf(
    server.stranger.post('/auth/code', { email }),
  );
  return { requestId, code: server.inbox.lastTo(email).code };
}

async function passkeySignature(_caller, { admin }) {
  const passkey = newPasskey();
  await bodyOf(addPasskey(admin, passkey));
  const { challengeId, options } = await bodyOf(
    admin.post('/auth/passkey/options'),
  );
  return { challengeId, response: passkey.get(options) };
}

async function passkeyToAdd(caller, { stranger, removed, admin }) {
  const asker = [stranger, removed].includes(caller) ? admin : caller;
  const { challengeId, options } = await bodyOf(
    asker.post('/me/passkeys/options'),
  );
  return { challengeId, response: newPasskey().create(options) };
}

const inviteCode = (_caller, { admin }) => bodyOf(admin.post('/org/invites'));
const connectionCode = async () => ({
  code: (await server.createAdmin()).organization.connectionCode,
});
const emptyPush = (caller, { admin }) => ({
  memberId: (caller.member ?? admin.member).id,
  assets: [],
  tests: [],
});

const ROUTES = {
  'GET /ping': { may: ANYONE },
  'GET /health': { may: ANYONE },
  'GET /.well-known/apple-app-site-association': { may: ANYONE },
  'GET /.well-known/assetlinks.json': { may: ANYONE },
  'POST /auth/code': { may: ANYONE, body: () => ({ email: newAddress() }) },
  'POST /auth/verify': { may: ANYONE, body: mailedCode },
  'POST /auth/passkey/options': { may: ANYONE },
  'POST /auth/passkey': { may: ANYONE, body: passkeySignature },
  'POST /auth/signout': { may: SIGNED_IN, changesCallers: true },
  'GET /me': { may: SIGNED_IN },
  'PATCH /me': { may: MEMBERS, body: () => ({ displayName: 'Bay 2' }) },
  'DELETE /me': { may: SIGNED_IN, changesCallers: true },
  'GET /organizations/:id': {
    may: SIGNED_IN,
    id: ({ admin }) => admin.organization.id,
  },
  'GET /me/digest': { may: MEMBERS },
  'POST /me/digest': { may: MEMBERS, body: () => ({ frequency: 'weekly' }) },
  'DELETE /me/digest': { may: MEMBERS },
  'GET /digest/unsubscribe/:token': { may: ANYONE, id: ourUnsubscribeToken },
  'POST /digest/unsubscribe/:token': { may: ANYONE, id: ourUnsubscribeToken },
  'GET /me/passkeys': { may: SIGNED_IN },
  'POST /me/passkeys/options': { may: SIGNED_IN },
  'POST /me/passkeys': { may: SIGNED_IN, body: passkeyToAdd },
  'DELETE /me/passkeys/:id': {
    may: signedInButOnly('admin', '404 passkey_not_found'),
    id: ourPasskey,
  },
  'POST /org': {
    may: NEWCOMERS,
    changesCallers: true,
    body: () => ({ name: 'Valley Haulage' }),
  },
  'POST /org/leave': {
    may: {
      ...MEMBERS,
      unconnected: '409 last_admin',
      connected: '409 last_admin',
      admin: '409 last_admin',
    },
    changesCallers: true,
  },
  'GET /org/totals': { may: MEMBERS },
  'POST /org/join': { may: NEWCOMERS, changesCallers: true, body: inviteCode },
  'PATCH /org': { may: ADMINS, body: () => ({ testIntervalDays: 30 }) },
  'GET /org/logo': { may: MEMBERS },
  'POST /org/logo': {
    may: ADMINS,
    body: () => ({ base64: pngOf(60, 24).toString('base64') }),
  },
  'DELETE /org/logo': { may: ADMINS },
  'GET /org/members': { may: ADMINS },
  'PATCH /org/members/:id': {
    may: ourAdminElse('404 member_not_found'),
    changesCallers: true,
    id: ourTechnician,
    body: () => ({ role: 'admin' }),
  },
  'DELETE /org/members/:id': {
    may: ourAdminElse('404 member_not_found'),
    changesCallers: true,
    id: ourTechnician,
  },
  'POST /org/members/:id/repeat': {
    may: ourAdminElse('404 member_not_found'),
    id: ({ technician }) => technician.member.id,
    body: () => ({
      role: 'technician',
      status: 'active',
      accountDeleted: false,
      changedAt: '2020-01-01T00:00:00.000Z',
    }),
  },
  'GET /org/invites': { may: ADMINS },
  'POST /org/invites': { may: ADMINS },
  'DELETE /org/invites/:id': {
    may: ourAdminElse('404 invite_not_found'),
    id: ourInvite,
  },
  'POST /connections': { may: ADMINS, body: connectionCode },
  'POST /connections/:id/accept': {
    may: ourAdminElse('404 connection_not_found'),
    id: requestToUs,
  },
  'POST /connections/:id/decline': {
    may: ourAdminElse('404 connection_not_found'),
    id: requestToUs,
  },
  'POST /connections/:id/revoke': {
    may: ourAdminElse('404 connection_not_found'),
    id: requestToUs,
  },
  'POST /connections/:id/dismiss': {
    may: ourAdminElse('404 connection_not_found'),
    id: ourDeclinedRequest,
  },
  'PATCH /connections/:id': {
    may: ourAdminElse('404 connection_not_found'),
    id: ourConnection,
    body: () => ({ share: 'none' }),
  },
  'GET /sync': { may: MEMBERS },
  'POST /sync': { may: MEMBERS, body: emptyPush },
};

const routesOf = router =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? routesOf(handle) : [];
  });

// What no answer to this caller may hold.
function secretsFrom(who, { admin, technician }) {
  const ofTheTeam = [admin.email, technician.email, PRIVATE_NOTE];
  const ofTheOrganization = [
    ...ofTheTeam,
    admin.organization.connectionCode,
    technician.member.id,
  ];
  const secrets = {
    admin: [],
    technician: [admin.email],
    noOrganization: ofTheTeam,
  };
  return secrets[who] ?? ofTheOrganization;
}

test('every route has a row in the table', () => {
  expect(routesOf(server.app.router).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

test.each(Object.entries(ROUTES))('%s', async (route, row) => {
  const { may, id, body, changesCallers } = row;
  const [method, pattern] = route.split(' ');
  const callers = changesCallers ? await createCallers(server) : sharedCallers;
  const path = pattern.replace(/:\w+/, await id?.(callers));
  const outcomes = {};
  for (const [who, caller] of Object.entries(callers)) {
    const answer = await caller[method.toLowerCase()](
      path,
      await body?.(caller, callers),
    );
    const text = JSON.stringify(answer.body ?? '');
    const leaked = secretsFrom(who, callers).find(secret =>
      text.includes(secret),
    );
    outcomes[who] = leaked ? `leaked ${leaked}` : await outcomeOf(answer);
  }
  expect(outcomes).toEqual(may);
});
