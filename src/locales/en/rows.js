export default {
  by: 'By {{name}}',
  lowest: 'lowest {{percent}}',
  lesser: '{{word}}: {{figure}}',
  partTested: '{{some}} of {{all}} tested',
  declined: '{{label}} (declined)',
  openElsewhere: 'Still open from other tests',
  stillOpen: 'Still open · {{label}}',
  newBatteries_one: 'New battery',
  newBatteries_other: '{{count}} new batteries',
  battery: {
    good: 'Battery good, {{health}}',
    watch: 'Watch battery, {{health}}',
  },
  and: {
    charging_high: 'and charging high',
    charging_low: 'and charging low',
    starting_low: 'and starting low',
  },
};
