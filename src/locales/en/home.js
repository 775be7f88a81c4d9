export default {
  searchHint: 'VIN, battery code or name',
  recent: 'Recent tests',
  matching: 'Matching tests',
  tiles: { replace: 'Replace', retest: 'Retest', due: 'Due' },
  empty: {
    title: 'No tests yet',
    hint: 'Tap “New test” and scan the code on your tester. No tester at hand? Try a sample.',
  },
  noMatch: {
    title: 'No matching tests',
    hint: 'Search by an asset’s name, part of a VIN or a battery code.',
    showAll: 'Show all tests',
  },
  offline: {
    title: 'You’re offline',
    waiting_one: '{{count}} test is waiting to sync',
    waiting_other: '{{count}} tests are waiting to sync',
    nothingWaiting:
      'Keep testing. Your work will sync when you’re back online.',
  },
  failed_one: '{{count}} change could not be backed up',
  failed_other: '{{count}} changes could not be backed up',
  discardRefused: 'Discard refused changes',
  discardRefusedBody:
    'Each refused change is undone, and your team’s version comes back.',
  delayed: 'Sync is delayed',
  downloading: 'Downloading your tests',
};
