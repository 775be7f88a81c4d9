export default {
  findings: 'Findings',
  showAll: 'Show all {{all}} findings',
  someBatteries: '{{some}} of {{all}} batteries',
  by: 'By {{name}}',
  provisional: 'provisional',
  steps: {
    retestAndReplace: 'Remove the surface charge, retest, then replace',
    notHoldingCharge: 'Not holding charge, which points to a shorted cell',
    shortedCell: 'Typical of a shorted cell',
    overcharging: 'Fix this before fitting a battery',
    notCharging: 'A fault: the battery is not being charged',
    outOfRange: 'Retest with electrical loads on',
    checkStarter: 'Check the cables, grounds and starter',
    fixBatteryFirst: 'Repeat the starting test with a good battery',
  },
  age: {
    new: 'New',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
  },
  warranty: {
    holds: 'In warranty',
    until: 'In warranty until {{date}}',
  },
};
