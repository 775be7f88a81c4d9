import { MAX_TEST_INTERVAL_DAYS } from '../../../rules/accounts/fields.js';
import { LIMITS } from '../../../rules/limits.js';

export default {
  roles: { admin: 'Admin', technician: 'Technician' },
  settings: {
    organization: 'Organization',
    testing: 'Testing',
    account: 'Account',
    teamHint: 'Members, roles and invites',
    reportHeader: 'Report header',
    reportHeaderHint: 'Logo, names, contact line and paper size',
    samplesHint: 'Try Voltmark without a tester',
    passkeysHint: 'Sign in without an e-mailed code',
    deletionHint: 'Erase your personal data',
    version: 'Voltmark {{version}}',
  },
  backup: {
    title: 'Last backed up',
    never: 'Not yet',
    now: 'Back up now',
    busy: 'Backing up',
    waiting_one: '{{count}} change is not backed up',
    waiting_other: '{{count}} changes are not backed up',
  },
  interval: {
    setByAdmin: 'set by an admin',
    lead: 'An asset is listed as Due once its last test is older than this. It applies to your whole team, unless an asset or its group has its own interval.',
  },
  location: {
    title: 'Location stamping',
    hint: 'Save where each test was made. Only your team sees it.',
    refused: {
      title: 'Voltmark can’t use your location',
      body: 'Tests are saved without coordinates until you allow it.',
      action: 'Open settings',
    },
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'You’ll need a network connection to sign in again.',
    waitingStays_one:
      'It stays on this phone, and uploads when you sign in here again.',
    waitingStays_other:
      'They stay on this phone, and upload when you sign in here again.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    body: 'This can’t be undone.',
    done: 'Your account was deleted',
    account: {
      title: 'Your personal data is erased',
      body: 'Your e-mail address, name and passkeys, and the locations on your tests. Every phone is signed out.',
    },
    organization: {
      title: '{{name}} is erased too',
      body: 'You’re its last member. That erases {{records}}, and ends its connections. To keep a copy, export from Assets first.',
    },
    waitingGoes_one: 'It will be lost.',
    waitingGoes_other: 'They will be lost.',
    kept: {
      title: 'Your tests stay',
      body: '{{name}} keeps them with their notes, without your name.',
    },
  },
  passkeys: {
    title: 'Passkeys',
    lead: 'A passkey signs you in with your fingerprint, face or screen lock. E-mailed codes keep working too.',
    empty: 'No passkeys yet',
    unavailable: 'Can’t load your passkeys',
    unsupported: 'This phone can’t make passkeys.',
    unnamed: 'Passkey',
    addedOn: 'Added {{date}}',
    usedOn: 'Last used {{date}}',
    unused: 'Not used yet',
    add: 'Add a passkey',
    added: 'Passkey added',
    offer: { title: 'Sign in faster with a passkey', action: 'Set up' },
    remove: {
      action: 'Remove {{name}}',
      title: 'Remove this passkey?',
      body: 'It will no longer sign you in. You can then delete it from your password manager.',
      confirm: 'Remove',
      done: 'Passkey removed',
    },
  },
  errors: {
    email_missing: 'Enter an e-mail address.',
    email_invalid: 'Enter one e-mail address, like name@example.com.',
    email_undeliverable:
      'No mail can be sent to that address. Check its spelling.',
    sign_in_code_length: 'Enter all 6 digits.',
    sign_in_code_wrong: 'That code is wrong. Check the newest e-mail.',
    sign_in_code_spent:
      'That was the last try for this code. Ask for a new one.',
    sign_in_code_expired: 'That code no longer works. Ask for a new one.',
    too_many_codes:
      'Too many codes were sent. Try again in {{minutes}} min, or use a passkey.',
    too_many_guesses: 'Too many wrong codes. Try again in {{minutes}} min.',
    too_many_requests: 'Too many requests. Try again later.',
    signed_out: 'You were signed out. Sign in again.',
    passkey_expired: 'That took too long. Try the passkey again.',
    passkey_refused: 'The passkey could not be verified. Try again.',
    passkey_unknown:
      'That passkey was removed from its account. Sign in with an e-mailed code.',
    passkey_not_found: 'That passkey was already removed.',
    too_many_passkeys: 'Remove a passkey before you add another.',
    organization_name_too_short: 'Enter a name of at least 2 characters.',
    organization_name_too_long: `Shorten the name to ${LIMITS.organizationName} characters.`,
    contact_line_too_long: `Shorten the contact line to ${LIMITS.contactLine} characters.`,
    display_name_too_long: `Shorten the name to ${LIMITS.displayName} characters.`,
    test_interval_invalid: `Enter a whole number of days up to ${MAX_TEST_INTERVAL_DAYS}.`,
    last_member:
      'You’re now the last member, so the organization would be erased too. Nothing was deleted.',
  },
};
