export default {
  trial: {
    start: 'Try a sample',
    scan: 'Scan a tester’s code',
    title: 'Result',
    issuer: 'Your business name',
    signIn: 'Sign in to save',
  },
  kept: {
    waiting_one: 'Your test is waiting to be saved',
    waiting_other: 'Your {{count}} tests are waiting to be saved',
    ask: 'Save this earlier test?',
    askSample: 'Save this earlier sample?',
    readOn:
      'It was read on this phone on {{date}}, while nobody was signed in.',
    alreadySaved: 'That test was already saved',
    discard: 'Discard',
    discarded_one: 'Test discarded',
    discarded_other: '{{count}} tests discarded',
  },
  next: {
    title: 'Next steps',
    hide: 'Hide next steps',
    header: {
      title: 'Set up your report header',
      hint: 'Your logo and contact details',
    },
    import: {
      title: 'Import your assets',
      hint: 'From an Excel workbook or a CSV file',
    },
    invite: {
      title: 'Invite your team',
      hint: 'Everyone sees the same tests',
    },
  },
};
