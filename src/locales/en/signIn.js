export default {
  tagline: 'Scan the tester. Know the battery.',
  address: {
    title: 'Sign in',
    lead: 'We’ll e-mail you a 6-digit code. No password.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    send: 'Send code',
    passkey: 'Use a passkey',
  },
  code: {
    title: 'Check your e-mail',
    lead: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    verify: 'Sign in',
    resend: 'Resend code',
    resent: 'A new code is on its way',
    changeAddress: 'Change address',
  },
  signedOut: {
    signed_out: {
      title: 'You were signed out',
      body: 'Sign in again. Tests that were waiting to sync are still on this phone.',
    },
    member_removed: {
      title: 'You were removed from your organization',
      body: 'It keeps your backed-up tests. Any others upload from this phone if you rejoin. Sign in to create or join an organization.',
    },
  },
  organization: {
    title: 'Create or join an organization',
    lead: 'It holds your tests and assets. One person is enough.',
    name: 'Organization name',
    namePlaceholder: 'Your shop, fleet or own name',
    create: 'Create organization',
    invite: 'Invite code',
    invitePlaceholder: 'From your admin',
    join: 'Join organization',
    signedInAs: 'Signed in as {{email}}',
  },
};
