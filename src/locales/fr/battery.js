export default {
  battery: 'Batterie',
  batteries: 'Batteries',
  count_one: '{{count}}\u00a0batterie',
  count_other: '{{count}}\u00a0batteries',
  starting: 'Démarrage',
  charging: 'Charge',
  startingSystem: 'Circuit de démarrage',
  chargingSystem: 'Circuit de charge',
  stateOfHealth: 'État de santé',
  stateOfCharge: 'État de charge',
  health: 'santé',
  healthFigure: 'Santé {{percent}}',
  about: 'environ {{percent}}',
  readings: 'Mesures',
  cca: '{{cca}} CCA',
  rating: '{{kind}}, {{cca}} CCA nominaux',
  position: 'Batterie {{position}}',
  positions_one: 'Batterie {{positions}}',
  positions_other: 'Batteries {{positions}}',
  newBattery: 'Batterie neuve',
  noAsset: 'Sans équipement',
  sample: 'Exemple',
  vin: 'VIN',
  batteryCode: 'Code batterie',
  types: { flooded: 'ouverte', agm: 'AGM' },
  kinds: {
    car: 'Voiture',
    heavy_duty: 'Poids lourd',
    marine: 'Bateau',
    rv: 'Camping-car',
    equipment: 'Engin',
    ev: 'Électrique',
    ups: 'Onduleur',
    telecom: 'Télécom',
  },
  verdicts: {
    good: 'Bonne',
    charge_retest: 'Charger et retester',
    replace: 'Remplacer',
    bad_cell: 'Élément HS',
    ok: 'OK',
    low: 'Basse',
    high: 'Haute',
    not_tested: 'Non testé',
  },
  fields: {
    testerSerial: 'Testeur',
    testedAt: 'Heure du test',
    nominalV: 'Tension nominale',
    batteryType: 'Type de batterie',
    ratedCca: 'Nominal',
    measuredCca: 'Mesuré',
    ocv: 'À vide',
    crankV: 'Démarrage',
    chargeV: 'Charge',
  },
  limits: {
    ofRated: '{{percent}} du nominal requis',
    atLeast: '{{volts}} V ou plus',
    between: 'de {{from}} à {{to}} V',
  },
  interval: {
    days_one: 'dans {{count}} jour',
    days_other: 'dans {{count}} jours',
    months_one: 'dans environ {{count}} mois',
    months_other: 'dans environ {{count}} mois',
    unknown: 'au prochain entretien',
  },
  advice: {
    battery: {
      good: 'Gardez-la en service. Refaites un test {{interval}}.',
      ageing:
        'Elle vieillit : prévoyez son remplacement avant les fortes chaleurs ou les grands froids.',
      topUp: 'Sa charge est un peu basse pour une batterie AGM : complétez-la.',
      tooFlat:
        'Elle est trop déchargée pour être jugée ; l’état de santé est provisoire.',
      chargeRetest:
        'Chargez-la, refaites le test et cherchez une fuite de courant.',
      shortedCell:
        '{{volts}} est typique d’un élément en court-circuit : remplacez-la si cela persiste après la charge.',
      weak: 'Elle fournit {{measured}} de ses {{rated}} CCA nominaux et peut lâcher au mauvais moment.',
      confirmAndReplace:
        'Si elle a été testée sur le véhicule, confirmez aux bornes. Puis remplacez-la.',
      confirmAndReplace_standby:
        'Si elle a été testée dans la chaîne, confirmez aux bornes. Puis remplacez-la.',
      badCell:
        'Elle affiche moins de {{badCellLimit}} V, signe d’un élément défectueux.',
      doNotCharge:
        'Remplacez-la. Ne chargez pas une batterie chaude, gonflée ou gelée.',
    },
    starting: {
      ok: 'La tension a tenu pendant le démarrage.',
      fixBatteryFirst:
        'Une batterie faible ou déchargée peut en être la cause. Traitez-la d’abord, puis refaites le test de démarrage.',
      checkStarter:
        'La batterie est bonne : vérifiez câbles, masses et intensité du démarreur. Tenez compte du froid.',
      not_tested: 'La tension de démarrage n’a pas été mesurée.',
    },
    charging: {
      ok: 'La tension de charge est dans la plage.',
      outOfRange:
        'Retestez, consommateurs allumés : un alternateur piloté varie normalement de {{smartFrom}} à {{smartTo}} V. Puis vérifiez courroie, connexions et régulateur.',
      not_tested: 'La tension de charge n’a pas été mesurée.',
    },
  },
  cautions: {
    voltageSetting: {
      title: 'Vérifiez le réglage 6/12 V du testeur',
      body: '{{volts}} ne correspond pas à une batterie de {{nominal}} V. Avec un mauvais réglage, ces verdicts sont faux.',
    },
    surfaceCharge: {
      title: 'Charge de surface',
      body: 'Une charge récente a élevé la tension. Allumez les phares 15 s, attendez cinq minutes et refaites le test.',
    },
    floatCharge: {
      title: 'En charge d’entretien',
      body: 'Le chargeur maintient la tension, qui n’indique donc pas l’état de charge.',
    },
    testerClock: {
      title: 'L’horloge du testeur est peut-être déréglée',
      body: 'L’historique et les échéances utilisent l’heure d’enregistrement du test.',
    },
  },
  errors: {
    vin_length: 'Un VIN compte 17 caractères.',
    vin_characters: 'Un VIN ne contient que des lettres et des chiffres.',
    vin_look_alike:
      'Un VIN ne contient jamais I, O ni Q. Essayez 1 pour I, et 0 pour O ou Q.',
    vin_not_found: 'Ce code-barres ne contient pas de VIN.',
    battery_code_length: 'Un code batterie compte 12 ou 13 chiffres.',
    battery_code_characters: 'Un code batterie ne contient que des chiffres.',
    battery_code_check_digit:
      'La clé de contrôle ne correspond pas. Comparez chaque chiffre à l’étiquette.',
    battery_code_rounded:
      'Un tableur a arrondi ce code. Saisissez tous ses chiffres, au format texte.',
  },
};
