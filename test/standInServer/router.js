import {
  checkIsAdmin,
  checkIsMember,
  signedOut,
} from '../../rules/accounts/access.js';
import { isActive } from '../../rules/accounts/roles.js';
import { Refusal } from '../../rules/support/refusal.js';
import { ACCOUNT_ROUTES } from './accounts.js';
import { CONNECTION_ROUTES } from './connections.js';
import { DIGEST_ROUTES } from './digest.js';
import { LOGO_ROUTES } from './logo.js';
import { ORGANIZATION_ROUTES } from './organizations.js';
import { refuse } from './refusal.js';
import { SYNC_ROUTES } from './sync.js';
import { TEAM_ROUTES } from './team.js';

const ROUTES = [
  ...ACCOUNT_ROUTES,
  ...ORGANIZATION_ROUTES,
  ...DIGEST_ROUTES,
  ...LOGO_ROUTES,
  ...TEAM_ROUTES,
  ...CONNECTION_ROUTES,
  ...SYNC_ROUTES,
];
const ID = /[\da-f-]{36}/;
const CHECKS = { member: checkIsMember, admin: checkIsAdmin };

function identify(data, token, access) {
  const { email, reason } = data.sessions[token] ?? {};
  if (!email) {
    throw signedOut(reason);
  }
  const member = data.members.find(
    each => each.email === email && isActive(each),
  );
  CHECKS[access]?.(member);
  return { user: data.users[email], member };
}

export const refusalAnswer = (status, code) => ({
  status,
  text: JSON.stringify({ error: { code, message: code } }),
});

// Gives {status, text}. `world` is {data, now, newId, newCode}.
export async function route(world, { method, path, query, token, text }) {
  try {
    const [, access, handle] =
      ROUTES.find(
        ([name]) => name === `${method} ${path.replace(ID, ':id')}`,
      ) ?? refuse(404, 'not_found');
    const answer = await handle({
      ...world,
      ...(access !== 'anyone' && identify(world.data, token, access)),
      id: ID.exec(path)?.[0],
      body: JSON.parse(text ?? '{}') ?? {},
      query,
      token,
    });
    return answer
      ? { status: 200, text: JSON.stringify(answer) }
      : { status: 204, text: '' };
  } catch (error) {
    if (error instanceof Refusal) {
      return refusalAnswer(error.status, error.code);
    }
    throw error;
  }
}
