export default {
  battery: {
    good: 'La batterie a réussi le test et peut rester en service.',
    ageing:
      'Elle vieillit : prévoyez son remplacement avant les fortes chaleurs ou les grands froids.',
    topUp: 'Sa charge est un peu basse : faites-la compléter.',
    tooFlat:
      'La batterie est trop déchargée pour être jugée ; sa santé est provisoire.',
    chargeRetest:
      'Faites-la charger et retester, et demandez ce qui l’a déchargée.',
    shortedCell:
      'Un élément est peut-être défectueux : si cela persiste après la charge, faites-la remplacer.',
    notHoldingCharge:
      'Elle ne tient pas la charge sur le chargeur : un élément est peut-être défectueux. Faites-la remplacer si un autre test le confirme.',
    weak: 'La batterie a perdu trop de puissance et peut lâcher au mauvais moment.',
    confirmAndReplace: 'Faites-la remplacer.',
    retestAndReplace:
      'Elle venait d’être chargée : faites-la retester au repos, puis remplacer si elle échoue encore.',
    badCell:
      'Sa tension indique un élément défectueux, qu’une charge ne réparera pas.',
    healthMisleads: 'Sa santé est provisoire.',
    doNotCharge:
      'Faites-la remplacer, et ne la chargez jamais chaude, gonflée ou gelée.',
  },
  watch: {
    falling: 'Elle faiblit vite.',
    weak: 'Elle est bien plus faible que les autres.',
    below: 'Elle ne se charge peut-être pas complètement.',
    above: 'Sa tension dépasse nettement celle des autres.',
    plan: 'Faites-la retester d’ici un mois et prévoyez son remplacement.',
    check: 'Faites-la vérifier, avec ses connexions, d’ici un mois.',
  },
  starting: {
    ok: 'La tension a tenu au lancement du moteur.',
    fixBatteryFirst:
      'Le moteur peut peiner à démarrer, sans doute à cause de la batterie. Faites refaire ce test une fois ce point réglé.',
    checkStarter:
      'Le moteur peut peiner à démarrer, bien que la batterie soit bonne. Faites vérifier le démarreur et ses câbles.',
    not_tested: 'Ce point ne faisait pas partie du test.',
  },
  charging: {
    ok: 'La tension était correcte pendant ce test.',
    overcharging:
      'La batterie subit une surcharge qui la détruira. Faites réparer sans tarder, et avant de poser une batterie neuve.',
    notCharging:
      'La batterie n’est pas rechargée et va se vider. Faites réparer le circuit de charge sans tarder.',
    outOfRange:
      'Cela peut abréger la vie de la batterie, même si c’est normal sur certains véhicules. Faites vérifier le circuit de charge.',
    outOfRange_standby:
      'Cela peut abréger la vie de la batterie. Faites vérifier le chargeur.',
    not_tested: 'Ce point ne faisait pas partie du test.',
  },
  cautions: {
    voltageSetting:
      'Le réglage 6/12 V du testeur ne semble pas correspondre à cette batterie : le résultat n’est pas fiable. Faites-la retester.',
    surfaceCharge:
      'Elle venait d’être chargée, d’où une tension élevée. Un test au repos montrerait sa charge réelle.',
    testerClock:
      'Ce rapport est daté de l’enregistrement du test. Les mesures restent valables.',
  },
  nextTest: 'Faites-la retester d’ici le {{date}}.',
  notTheBattery: 'Le défaut ne vient pas de la batterie et doit être traité.',
  notJudged: 'Ce point ne peut être jugé qu’après un nouveau test.',
  weakestInString: 'Une chaîne ne vaut que par sa batterie la plus faible.',
  test_one: 'Faites-la tester.',
  test_other: 'Faites-les tester.',
};
