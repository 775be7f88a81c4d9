export default {
  findings: 'Constats',
  showAll: 'Voir les {{all}} constats',
  someBatteries: '{{some}} batteries sur {{all}}',
  by: 'Par {{name}}',
  provisional: 'provisoire',
  steps: {
    retestAndReplace: 'Ôtez la charge de surface, retestez, puis remplacez',
    notHoldingCharge:
      'Ne tient pas la charge\u00a0: un élément est sans doute en court-circuit',
    shortedCell: 'Typique d’un élément en court-circuit',
    overcharging: 'À réparer avant de poser une batterie',
    notCharging: 'Panne\u00a0: la batterie n’est pas rechargée',
    outOfRange: 'Retestez, consommateurs allumés',
    checkStarter: 'Vérifiez câbles, masses et démarreur',
    fixBatteryFirst: 'Refaites le test de démarrage avec une bonne batterie',
  },
  age: {
    new: 'Neuve',
    months_one: '{{count}} mois',
    months_other: '{{count}} mois',
    years_one: '{{count}} an',
    years_other: '{{count}} ans',
  },
  warranty: {
    holds: 'Sous garantie',
    until: 'Sous garantie jusqu’au {{date}}',
  },
};
