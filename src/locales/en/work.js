export default {
  title: 'Work list',
  search: 'Search this list',
  showAll: 'Show the whole list',
  overdue: 'Overdue',
  several: '{{some}} of {{all}} batteries',
  untested: '{{some}} of {{all}} never tested',
  last: 'Last: {{health}}, {{date}}',
  skipped_one: '{{batteries}} skipped on {{date}}',
  skipped_other: '{{batteries}} skipped on {{date}}',
  replace: {
    title: 'Failed, worst first',
    emptyTitle: 'Nothing to replace',
    emptyHint: 'An asset shows here when one of its batteries fails a test.',
  },
  retest: {
    title: 'Could not be judged',
    emptyTitle: 'Nothing to retest',
    emptyHint:
      'An asset shows here when a battery is too flat to judge, or was read on the wrong setting.',
  },
  check: {
    title: 'Faults and batteries to watch',
    emptyTitle: 'Nothing to check',
    emptyHint:
      'An asset shows here when it has a starting or charging fault, or a battery to watch.',
  },
  due: {
    title: 'Never tested',
    emptyTitle: 'Nothing is due',
    emptyHint: 'An asset shows here when it is time to test it again.',
  },
};
