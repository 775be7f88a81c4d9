export default {
  by: 'Par {{name}}',
  lowest: 'minimum {{percent}}',
  lesser: '{{word}} : {{figure}}',
  partTested: 'Testées : {{some}} sur {{all}}',
  declined: '{{label}} (refusé)',
  openElsewhere: 'D’autres tests ont laissé des points à traiter',
  stillOpen: 'En suspens · {{label}}',
  newBatteries_one: 'Batterie neuve',
  newBatteries_other: '{{count}} batteries neuves',
  battery: {
    good: 'Batterie bonne, {{health}}',
    watch: 'Batterie à surveiller, {{health}}',
  },
  and: {
    charging_high: 'et charge élevée',
    charging_low: 'et charge faible',
    starting_low: 'et démarrage faible',
  },
};
