export { signedOut } from '../rules/accounts/access.js';
export { Refusal } from '../rules/refusal.js';
