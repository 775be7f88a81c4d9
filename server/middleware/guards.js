import {
  checkIsAdmin,
  checkIsMember,
  signedOut,
} from '../../rules/accounts/access.js';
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

const requiring = check => context => [
  requireSignIn(context),
  ({ caller }, _response, next) => {
    check(caller.member);
    next();
  },
];

export const requireMember = requiring(checkIsMember);
export const requireAdmin = requiring(checkIsAdmin);
