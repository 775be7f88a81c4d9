export default {
  show: 'Show',
  all: 'All',
  archived: 'Archived',
  count_one: '{{count, number}} asset',
  count_other: '{{count, number}} assets',
  sameVin: 'Same VIN',
  empty: {
    title: 'No assets yet',
    hint: 'Add a vehicle, boat or standby system to follow its batteries over time.',
  },
  emptyGroup: {
    title: 'No assets in this group',
    hint: 'Add one, or choose “All groups” and use “Select” to move some here.',
  },
  allArchived: {
    title: 'Everything here is archived',
    hint: 'Tap “Archived” to see it. An asset comes back when it is tested.',
  },
  noMatchTitle: 'No asset matches',
  noMatchHint: 'Try fewer letters, a plate, a customer or part of the VIN.',
  showAll: 'Show all assets',
};
