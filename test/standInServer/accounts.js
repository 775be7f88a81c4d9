import {
  readDisplayName,
  readEmail,
  readSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
} from '../../rules/accounts/fields.js';
import { accountDeletionOutcome } from '../../rules/accounts/roles.js';
import { refuse, valueOf } from './refusal.js';
import { store } from './sync.js';
import { cancelInvitesKnownTo } from './team.js';
import { connectionsOf, membershipView, memberView, teamOf } from './views.js';

const TRIES = 5;

function sendCode({ data, body, now, newId, newCode }) {
  const request = {
    id: newId(),
    email: valueOf(readEmail(body.email)),
    code: newCode('0123456789', SIGN_IN_CODE_LENGTH),
    triesLeft: TRIES,
    expiresMs: now.getTime() + SIGN_IN_CODE_MINUTES * 60_000,
  };
  data.signInCodes.push(request);
  return { requestId: request.id };
}

function verifyCode({ data, body, now, newId }) {
  const code = valueOf(readSignInCode(body.code));
  const request = data.signInCodes.find(({ id }) => id === body.requestId);
  if (!request?.triesLeft || request.expiresMs <= now) {
    refuse(400, 'sign_in_code_expired');
  }
  if (code !== request.code) {
    request.triesLeft -= 1;
    refuse(400, `sign_in_code_${request.triesLeft ? 'wrong' : 'spent'}`);
  }
  request.triesLeft = 0;
  const { email } = request;
  data.users[email] ??= { id: newId(), email };
  const token = newId();
  data.sessions[token] = { email };
  return { token };
}

function signOut({ data, token }) {
  delete data.sessions[token];
}

const describeCaller = ({ data, user, member }) => ({
  account: user,
  ...(member
    ? membershipView(data, member)
    : { member: null, organization: null }),
});

function rename({ member, body }) {
  member.displayName = valueOf(readDisplayName(body.displayName));
  return { member: memberView(member) };
}

function deleteAccount({ data, user, member, query }) {
  const outcome = accountDeletionOutcome(member, teamOf(data, member?.orgId));
  if (outcome === 'blocked') {
    refuse(409, 'last_admin');
  }
  if (outcome === 'endsOrganization') {
    if (query.keepOrganization === 'true') {
      refuse(409, 'last_member');
    }
    for (const connection of connectionsOf(data, member.orgId)) {
      connection.status = 'revoked';
    }
  }
  cancelInvitesKnownTo(data, member);
  for (const own of data.members.filter(({ email }) => email === user.email)) {
    Object.assign(own, { status: 'removed', displayName: null, email: null });
    Object.values(data.tests)
      .filter(test => test.authorId === own.id && (test.lat ?? null) !== null)
      .forEach(test => store(data, 'tests', { ...test, lat: null, lng: null }));
  }
  for (const [token, { email }] of Object.entries(data.sessions)) {
    if (email === user.email) {
      signOut({ data, token });
    }
  }
  delete data.users[user.email];
}

export const ACCOUNT_ROUTES = [
  ['HEAD /ping', 'anyone', () => {}],
  ['POST /auth/code', 'anyone', sendCode],
  ['POST /auth/verify', 'anyone', verifyCode],
  ['POST /auth/signout', 'user', signOut],
  ['GET /me', 'user', describeCaller],
  ['PATCH /me', 'member', rename],
  ['DELETE /me', 'user', deleteAccount],
];
