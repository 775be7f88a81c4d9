export default {
  title: 'Test detail',
  spokenVerdicts:
    'Battery: {{battery}}, {{percent}} health. Starting: {{starting}}. Charging: {{charging}}.',
  notTested: {
    both: 'Starting and charging were not tested.',
    starting: 'Starting was not tested.',
    charging: 'Charging was not tested.',
  },
  inDoubt: 'Don’t act on this until the setting is checked.',
  watched: 'By itself, this test is a pass.',
  history: 'Asset history',
  attachHint: 'Attach one to build its history',
  report: 'Report',
  previewReport: 'Preview the PDF · No. {{number}}',
  testedBy: {
    named: 'Tested by {{name}}',
    you: 'Tested by you',
    member: 'Tested by a team member',
  },
  scannedBy: {
    named: 'Also scanned by {{name}}',
    you: 'Also scanned by you',
    member: 'Also scanned by a team member',
  },
  you: 'You',
  member: 'A team member',
  addName: 'Add your name for reports and your team',
  jobNumber: 'Job number',
  location: 'Location',
  sharedBy: 'Shared by {{name}}',
  readOnly: 'This test is read-only.',
  notBackedUp: 'This test could not be backed up',
  notDeleted: 'This test could not be deleted',
  backup: {
    synced: 'backed up',
    local: 'waiting to sync',
    failed: 'only on this phone',
  },
  delete: {
    test: {
      title: 'Delete this test?',
      body: 'It will be deleted for everyone in your organization. For 30 days, you can restore it in Settings.',
      done: 'Test deleted',
    },
    scan: {
      title: 'Delete your scan?',
      body: 'Your notes go with it. The test stays, because someone else scanned it too.',
      done: 'Your scan was deleted',
    },
  },
  goneTitle: 'This test is no longer here',
  goneHint: 'It was deleted, or it is no longer shared with you.',
};
