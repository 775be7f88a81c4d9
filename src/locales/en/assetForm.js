export default {
  hiding: {
    title_one: 'Hide a finding?',
    title_other: 'Hide {{count, number}} findings?',
    body: 'The tests stay saved, but batteries beyond the new number leave the work lists and reports.',
    confirm: 'Lower it anyway',
  },
};
