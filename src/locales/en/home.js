export default {
  searchHint: 'Name, plate, VIN or customer',
  empty: {
    title: 'No tests yet',
    hint: 'Tap “New test” and scan the code on your tester. No tester at hand? Try a sample.',
  },
  emptyGroup: {
    title: 'No tests in this group',
    hint: 'Its assets’ tests will show here. You can choose another group at the top.',
  },
  noMatch: {
    title: 'No matching tests',
    hint: 'Try a name, plate, phone, part of a VIN, or a job or report number.',
    showAssets_one: 'Show the matching asset',
    showAssets_other: 'Show {{count, number}} matching assets',
    showAll: 'Show all tests',
  },
  failed_one: '{{count}} change could not be backed up',
  failed_other: '{{count}} changes could not be backed up',
  discardRefused: 'Discard refused changes',
  discardRefusedBody:
    'Each refused change is undone, and your team’s version comes back.',
  delayed: 'Sync is delayed',
  downloading: 'Downloading your tests',
};
