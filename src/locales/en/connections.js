import { LIMITS } from '../../../rules/limits.js';

export default {
  code: {
    label: 'Your connection code',
    what: 'connection code',
    hint: 'Give it to an organization that wants to connect.',
    share: 'Share connection code',
    message:
      'To share battery tests with {{name}} on Voltmark, open Connections and enter the code {{code}}.',
  },
  needsYou: 'Waiting for you',
  sections: {
    incoming: 'Requests',
    declined: 'Declined',
    accepted: 'Connected',
    outgoing: 'Sent',
  },
  waiting: {
    incoming: {
      all: 'Wants to connect, and offers all their tests',
      groups: 'Wants to connect, and offers the tests of chosen assets',
      none: 'Wants to connect, to receive your tests',
    },
    outgoing: 'Waiting for their answer',
    admin: 'Waiting for your admin’s answer',
  },
  since: 'Connected since {{date}}',
  declined: 'Declined your request on {{date}}. Nothing was shared.',
  empty: {
    title: 'No connections yet',
    hint: 'Connect with a customer or a service provider to see each other’s new tests.',
    technicianHint:
      'An admin can connect with another organization, so that you see each other’s new tests.',
  },
  request: {
    open: 'New connection',
    label: 'Their connection code',
    hint: '10 characters, at the top of their Connections tab.',
    send: 'Send request',
    done: 'Request sent to {{name}}',
  },
  accept: {
    action: 'Accept',
    confirm: 'Connect',
    done: 'Connected with {{name}}',
  },
  change: {
    action: 'Change',
    confirm: 'Save',
    done: 'Changed what {{name}} sees',
  },
  decline: {
    action: 'Decline',
    title: 'Decline this request?',
    body: 'Nothing will be shared with {{name}}. They can ask again.',
    confirm: 'Decline',
    done: 'Request declined',
  },
  withdraw: {
    action: 'Withdraw request',
    title: 'Withdraw your request?',
    body: '{{name}} will no longer see it. Nothing has been shared.',
    confirm: 'Withdraw',
    done: 'Request withdrawn',
  },
  revoke: {
    action: 'Revoke connection',
    hint: 'Ends sharing both ways, for good',
    title: 'Revoke this connection?',
    body: 'You and {{name}} will stop seeing each other’s tests, including those already shared. Connecting again won’t bring them back.',
    leaving_one: 'Their test will leave your phones',
    leaving_other: 'Their {{count, number}} tests will leave your phones',
    ofOurs_one:
      '{{count, number}} is in the history of your own assets. What it found leaves your work lists and reports.',
    ofOurs_other:
      '{{count, number}} are in the history of your own assets. What they found leaves your work lists and reports.',
    noneOfOurs: 'Your own assets’ history stays as it is.',
    confirm: 'Revoke',
    done: 'Connection revoked',
  },
  tests: {
    heading: 'Their tests · read-only',
    empty: {
      title: 'Nothing shared yet',
      hint: 'Tests that {{name}} shares with you will appear here and on Home.',
    },
    unshared: {
      title: 'No tests from them',
      hint: '{{name}} isn’t sharing any tests with you.',
    },
  },
  ended: {
    title: 'This connection has ended',
    hint: 'You no longer see each other’s tests.',
    action: 'Back to Connections',
  },
  errors: {
    connection_code_length: 'A connection code has 10 letters and digits.',
    connection_code_is_invite_code:
      'That has 8 characters, like an invite code. A connection code has 10.',
    connection_code_not_found:
      'No organization has that code. Check it with them.',
    own_connection_code:
      'That’s your own code. Enter the other organization’s.',
    already_connected: 'You’re already connected with that organization.',
    request_already_sent: 'You already sent them a request.',
    request_already_received:
      'They already sent you a request. Accept it under Requests.',
    too_many_connections: `An organization can have ${LIMITS.connections} connections, and one of you has that many.`,
    connection_changed: 'That request was already answered or withdrawn.',
    connection_not_found: 'That organization no longer exists.',
  },
};
