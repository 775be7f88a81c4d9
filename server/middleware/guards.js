import { isAdmin } from '../../rules/accounts/roles.js';
import { adminOnly, Refusal, signedOut } from '../refusal.js';
import { identifyCaller } from '../services/sessions.js';

// Sets request.caller to {tokenHash, user, member}. The member is null without an organization.
export const requireSignIn = context => async (request, _response, next) => {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw signedOut();
  }
  request.caller = await identifyCaller(context, token);
  next();
};

export const requireMember = context => [
  requireSignIn(context),
  ({ caller }, _response, next) => {
    if (!caller.member) {
      const message = 'Create or join an organization first.';
      throw new Refusal(403, 'no_organization', message);
    }
    next();
  },
];

export const requireAdmin = context => [
  ...requireMember(context),
  ({ caller }, _response, next) => {
    if (!isAdmin(caller.member)) {
      throw adminOnly();
    }
    next();
  },
];
