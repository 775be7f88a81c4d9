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
    ended: 'Expirée le {{date}}',
  },
  testOne: 'Tester',
  testBoth: 'Tester les 2',
  testAll: 'Tout tester',
  resume: 'Reprendre',
  report: 'Rapport',
  declined: {
    meaning: 'Ce qui est refusé ne figure sur aucune liste de travail.',
    undo: 'Annuler le refus',
  },
  nextTest: 'Prochain test\u00a0: {{date}}',
  dueNow: 'Test à faire',
  visits: 'Visites',
  tests: 'Tests',
  tested: '{{all}} sur {{all}}',
  job: 'Intervention {{job}}',
  emptyTitle: 'Aucun test pour l’instant',
  emptyHint: 'Ses tests et leur évolution s’afficheront ici.',
  notices: {
    sharedTitle: 'Partagé par {{name}}',
    sharedBody:
      'Vous pouvez consulter ses tests et créer des rapports, mais pas le modifier.',
    sameVin: 'Un autre équipement a ce VIN',
    notBackedUp: 'Cet équipement n’est pas sauvegardé',
    notDeleted: 'Cet équipement n’a pas pu être supprimé',
    archivedTitle: 'Archivé',
    archivedBody: 'Il ne figure sur aucune liste. Un test le fait revenir.',
    countsDiffer_one:
      '{{name}} compte {{count}} batterie ici, et vous {{ours}}',
    countsDiffer_other:
      '{{name}} compte {{count}} batteries ici, et vous {{ours}}',
    countsDifferBody:
      'Tant que ces nombres diffèrent, leurs tests ajoutent des constats sans en lever aucun.',
    edit: 'Modifier',
  },
  menu: {
    open: 'Autres actions',
    edit: {
      title: 'Modifier l’équipement',
      hint: 'Changer ses informations ou le supprimer',
    },
    fitNew: {
      title: 'Poser une neuve',
      hint: 'Enregistrer un remplacement et sa garantie',
    },
    label: {
      title: 'Imprimer l’étiquette',
      hint: 'Un code QR qui lance son prochain test',
    },
    merge: {
      title: 'Fusionner avec…',
      hint: 'Pour un équipement ajouté deux fois',
    },
    archive: {
      title: 'Archiver',
      hint: 'Garder son historique et le retirer des listes',
    },
    bringBack: {
      title: 'Désarchiver',
      hint: 'Le remettre dans vos listes',
    },
  },
  details: {
    plate: 'Plaque',
    serial: 'N° de série ou de coque',
    group: 'Groupe',
    customerName: 'Client',
    customerPhone: 'Téléphone',
    customerEmail: 'E-mail',
    notes: 'Notes',
  },
  battery: {
    earlier_one: '{{count}} test précédent',
    earlier_other: '{{count}} tests précédents',
    change: 'Évolution',
    fitted: 'Posée',
    warranty: 'Garantie',
    serial: 'N° de série de la batterie',
    details: 'Fiche de la batterie',
    detailsHint: 'Date de pose, garantie et n° de série',
    locked:
      'Ces données sont liées au test d’une autre personne. Testez cette batterie pour pouvoir les saisir.',
    test: 'La tester',
  },
  form: {
    fittedOn: 'Date de pose',
    dateHint:
      'Elle ne peut pas être postérieure au dernier test. Pour une batterie neuve, utilisez Poser une neuve.',
    warrantyMonths: 'Garantie en mois',
    warrantyHint: 'Elle court à partir de la date de pose.',
    someLocked: 'Vous ne pouvez pas modifier les autres données',
    saved: 'Fiche de la batterie enregistrée',
  },
  chart: {
    latest: 'Santé par batterie',
    previous: 'Batterie précédente',
    next: 'Batterie suivante',
    trendOf: '{{battery}}\u00a0: évolution',
    weakest: '{{battery}}, la plus faible',
    firstTest: 'Un autre test donnera la tendance',
    hollowDot: 'Un point creux est provisoire',
    barsLabel: 'Santé actuelle de {{all}} batteries.',
    weakestLabel: 'La plus faible est la batterie {{position}}, à {{percent}}.',
    linesLabel: 'Évolution de l’état de santé.',
    point: '{{percent}} le {{date}}',
    life_one: '{{battery}}\u00a0: {{last}}.',
    life_other: '{{battery}}\u00a0: {{count}} tests, de {{first}} à {{last}}.',
  },
  forecast: {
    only: {
      around: 'Pourrait atteindre {{limit}} vers {{month}}',
      byNow: 'Pourrait déjà être à {{limit}}',
    },
    named: {
      around: '{{battery}}\u00a0: pourrait atteindre {{limit}} vers {{month}}',
      byNow: '{{battery}}\u00a0: pourrait déjà être à {{limit}}',
    },
    basis_one:
      'Estimation sur {{tests}} tests\u00a0: {{count}} point perdu par an',
    basis_other:
      'Estimation sur {{tests}} tests\u00a0: {{count}} points perdus par an',
  },
};
