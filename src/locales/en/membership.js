export default {
  totals: {
    both: '{{tests}} and {{assets}}',
    tests_one: '{{count, number}} test',
    tests_other: '{{count, number}} tests',
    assets_one: '{{count, number}} asset',
    assets_other: '{{count, number}} assets',
    unknown: 'all its tests and assets',
  },
  lastAdmin: {
    title: 'Choose another admin first',
    body: 'You’re the only admin of {{name}}. Make another member an admin before you go.',
    action: 'Open Team',
  },
  join: {
    title: 'Join another organization',
    hint: 'Move with an invite code',
    unavailable: 'Can’t join right now',
    codeHint: 'Ask one of the team’s admins for it.',
    records: 'Your records',
    closes:
      'You’re the only member of {{name}}, so it closes when you join, and its connections end. It holds {{records}}.',
    closesEmpty: '{{name}} has no tests or assets, and closes when you join.',
    bring: {
      title: 'Bring them along',
      detail: 'The team sees them. Its connections don’t.',
    },
    erase: {
      title: 'Erase them',
      detail: 'You start with the team’s records only.',
      question: 'Erase {{records}}?',
      warning:
        'This can’t be undone. To keep a copy, export from Assets first.',
      confirm: 'Erase and join',
    },
    action: 'Join organization',
    done: 'You joined {{name}}',
  },
  leave: {
    action: 'Leave organization',
    hint: 'You keep your account',
    title: 'Leave this organization?',
    access: {
      title: 'You leave {{name}}',
      body: 'Its records are removed from your phones. You’ll need an invite to come back.',
    },
    tests: {
      title: 'Your tests stay with it',
      body: 'They keep their notes and your name.',
    },
    waiting:
      'Voltmark backs up first. You can export any tests that it can’t send.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
  kept: {
    title: 'This phone still holds the records of {{name}}',
    body: 'They come back when you join it again. If the server has lost it, create it again under the same name.',
  },
  unsent: {
    title_one: '{{count}} test was never backed up',
    title_other: '{{count}} tests were never backed up',
    export: 'Export',
    sheetTitle: 'Unsent tests',
    lead_one:
      '{{name}} never received this test. Export it as a spreadsheet, or leave it here: it uploads if you join again.',
    lead_other:
      '{{name}} never received these {{count}} tests. Export them as a spreadsheet, or leave them here: they upload if you join again.',
    share: 'Share file',
    save: 'Save file',
    saved: 'The file was saved',
    fileName: 'Voltmark unsent tests',
    discard: 'Delete from this phone',
    discardTitle_one: 'Delete {{count}} unsent test?',
    discardTitle_other: 'Delete {{count}} unsent tests?',
    discardBody: 'This can’t be undone. Files that you exported stay.',
  },
  errors: {
    records_not_chosen: 'Choose whether to bring your records or erase them.',
    not_last_member:
      'Someone else is in your organization, so its records stay with it. Nothing was changed.',
    member_left: 'You left the organization on another phone.',
    account_deleted: 'This account was deleted.',
  },
};
