// An answer that the caller can act on. The app picks its own sentence by the code.
export class Refusal extends Error {
  constructor(status, code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again.');

export const memberRemoved = () =>
  new Refusal(401, 'member_removed', 'An admin removed you from the team.');

export const adminOnly = () =>
  new Refusal(403, 'admin_only', 'Only an admin can do this.');
