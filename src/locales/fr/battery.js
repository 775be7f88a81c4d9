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
  onFloat: 'En charge d’entretien, normal en secours',
  readings: 'Mesures',
  cca: '{{cca, number}} CCA',
  rating: '{{kind}}, {{cca, number}} CCA nominaux',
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
    low: 'Tension basse',
    high: 'Tension haute',
    not_tested: 'Sans test',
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
      watch:
        'Elle a réussi le test, mais reste à surveiller. Vérifiez ses connexions et retestez-la plus tôt que d’habitude.',
      ageing:
        'Elle vieillit : prévoyez son remplacement avant les fortes chaleurs ou les grands froids.',
      topUp: 'Sa charge est un peu basse pour une batterie AGM : complétez-la.',
      tooFlat:
        'Elle est trop déchargée pour être jugée ; l’état de santé est provisoire.',
      chargeRetest:
        'Chargez-la, refaites le test et cherchez une fuite de courant.',
      shortedCell:
        '{{volts}} est typique d’un élément en court-circuit : remplacez-la si cela persiste après la charge.',
      notHoldingCharge:
        'Elle ne tient pas la charge sur le chargeur, signe d’un élément en court-circuit. Remplacez-la si un nouveau test le confirme.',
      weak: 'Elle fournit {{measured, number}} de ses {{rated, number}} CCA nominaux et peut lâcher au mauvais moment.',
      confirmAndReplace:
        'Si elle a été testée sur le véhicule, confirmez aux bornes. Puis remplacez-la.',
      confirmAndReplace_standby:
        'Si elle a été testée dans la chaîne, confirmez aux bornes. Puis remplacez-la.',
      retestAndReplace:
        'Elle a une charge de surface : allumez les phares 15 s et attendez cinq minutes. Retestez ensuite aux bornes, et remplacez-la si elle échoue encore.',
      badCell:
        'Elle affiche moins de {{badCellLimit}} V, signe d’un élément défectueux.',
      healthMisleads:
        'L’état de santé est provisoire : avec un élément défectueux, la batterie est hors service quel que soit ce chiffre.',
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
      overcharging:
        'C’est une panne, et la surcharge détruit une batterie. Vérifiez le régulateur et son câblage, et réparez avant de poser une batterie.',
      notCharging:
        'C’est une panne : la batterie n’est pas rechargée. Vérifiez courroie, connexions, fusible et alternateur.',
      outOfRange:
        'Retestez, consommateurs allumés : un alternateur piloté varie normalement de {{smartFrom}} à {{smartTo}} V. Puis vérifiez courroie, connexions et régulateur.',
      not_tested: 'La tension de charge n’a pas été mesurée.',
    },
    wholeString:
      'Au moins un quart de cette chaîne est hors service. Envisagez de la remplacer en entier.',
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
