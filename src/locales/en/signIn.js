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
      body: 'Sign in again. Nothing on this phone was erased.',
    },
    member_removed: {
      title: 'You were removed from your organization',
      body: 'It keeps your backed-up tests. Sign in to create or join an organization.',
    },
    member_left: {
      title: 'You left your organization on another phone',
      body: 'Sign in again to carry on here.',
    },
    account_deleted: {
      title: 'Your account was deleted',
      body: 'Signing in with the same address starts a new one.',
    },
  },
  organization: {
    title: 'Create or join an organization',
    lead: 'It holds your tests and assets. One person is enough.',
    name: 'Organization name',
    yourName: 'Your name',
    yourNamePlaceholder: 'For tests and reports',
    namePlaceholder: 'Your shop, fleet or own name',
    create: 'Create organization',
    invite: 'Invite code',
    invitePlaceholder: 'From your admin',
    join: 'Join organization',
    signedInAs: 'Signed in as {{email}}',
  },
};
