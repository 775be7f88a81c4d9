import {
  readEmail,
  readSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
} from '../../rules/accounts/fields.js';
import { endsWithout } from '../../rules/accounts/team.js';
import { eraseOrganization } from './organizations.js';
import { refuse, valueOf } from './refusal.js';
import { endMembership, endSessions, erasePersonalData } from './team.js';
import { membershipView, organizationOf, teamOf } from './views.js';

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
  phoneKey: `known-to.${user.id}`,
  ...membershipView(data, member),
});

const membershipsOf = ({ data, user }) =>
  data.members.filter(({ email }) => email === user.email);

const lookUp = ({ data, id }) => ({
  exists: Boolean(organizationOf(data, id)),
});

function deleteAccount(call) {
  const { data, user, member, query } = call;
  if (member) {
    const mustStay = query.keepOrganization === 'true';
    const ends = endsWithout(member, teamOf(data, member.orgId), { mustStay });
    (ends ? eraseOrganization : endMembership)(call);
  }
  membershipsOf(call).forEach(each => erasePersonalData(call, each));
  endSessions(call, user.email, 'account_deleted');
  delete data.users[user.email];
}

export const ACCOUNT_ROUTES = [
  ['HEAD /ping', 'anyone', () => {}],
  ['POST /auth/code', 'anyone', sendCode],
  ['POST /auth/verify', 'anyone', verifyCode],
  ['POST /auth/signout', 'user', signOut],
  ['GET /me', 'user', describeCaller],
  ['GET /organizations/:id', 'user', lookUp],
  ['DELETE /me', 'user', deleteAccount],
];
