export default {
  gone: {
    own: '{{name}} a été supprimé',
    shared: '{{name}} n’est plus partagé avec vous',
  },
  list: {
    search: 'Nom, VIN ou code batterie',
    all: 'Tous',
    count_one: '{{count, number}} équipement',
    count_other: '{{count, number}} équipements',
    sameVin: 'Même VIN',
    emptyTitle: 'Aucun équipement',
    emptyHint:
      'Ajoutez un véhicule, un bateau ou une alimentation de secours pour suivre ses batteries.',
    noMatchTitle: 'Aucun équipement ne correspond',
    noMatchHint: 'Essayez avec moins de lettres, ou une partie du VIN.',
    showAll: 'Voir tout le parc',
  },
  form: {
    addTitle: 'Nouvel équipement',
    editTitle: 'Modifier l’équipement',
    name: 'Nom',
    namePlaceholder: 'Par exemple, Camion 14',
    kind: 'Catégorie',
    optional: 'Détails facultatifs',
    make: 'Marque',
    model: 'Modèle',
    year: 'Année',
    choose: {
      make: 'Choisir la marque',
      model: 'Choisir le modèle',
      year: 'Choisir l’année',
    },
    searchOrType: 'Cherchez ou saisissez',
    useTyped: 'Utiliser « {{text}} »',
    batteryCount: 'Nombre de batteries',
    fewer: 'Une batterie de moins',
    more: 'Une batterie de plus',
    vinCheckDigit:
      'La clé de contrôle ne correspond pas. C’est normal hors d’Amérique du Nord, vous pouvez donc enregistrer.',
    vinTaken: '{{name}} a déjà ce VIN.',
    customerEmail: 'E-mail du client',
    customerEmailHint: 'Les rapports par e-mail lui sont adressés.',
    notes: 'Notes',
    notesHint:
      'Seule votre organisation les voit. Elles ne figurent pas sur les rapports.',
    goneTitle: 'Cet équipement a été supprimé',
    goneBody: 'L’enregistrer l’ajoute à nouveau, sans ses tests.',
    delete: 'Supprimer l’équipement',
    deleteTitle: 'Supprimer {{name}} ?',
    deleteNoTests: 'Il n’a aucun test. Cette action est définitive.',
    deleteBody_one:
      'Son test est conservé, avec la mention « Sans équipement ». Cette action est définitive.',
    deleteBody_other:
      'Ses {{count, number}} tests sont conservés, avec la mention « Sans équipement ». Cette action est définitive.',
  },
  history: {
    testOne: 'Tester',
    testBoth: 'Tester les 2',
    testAll: 'Tout tester',
    resume: 'Reprendre',
    report: 'Rapport',
    emptyTitle: 'Aucun test pour l’instant',
    emptyHint: 'Ses tests et leur évolution s’afficheront ici.',
    sharedTitle: 'Partagé par {{name}}',
    sharedBody:
      'Vous pouvez consulter ses tests et créer des rapports, mais pas le modifier.',
    sameVin: 'Un autre équipement a ce VIN',
    open: 'Ouvrir',
    notBackedUp: 'Cet équipement n’est pas sauvegardé',
  },
  chart: {
    latest: 'Santé par batterie',
    previous: 'Batterie précédente',
    next: 'Batterie suivante',
    trendOf: 'Évolution de la batterie {{position}}',
    weakest: 'La batterie {{position}} est la plus faible',
    firstTest: 'Un autre test donnera la tendance',
    provisional: 'valeur provisoire',
    barsLabel:
      'Santé actuelle de {{all}} batteries. La plus faible est la batterie {{position}}, à {{percent}}.',
    linesLabel: 'Évolution de l’état de santé.',
    point: '{{percent}} le {{date}}',
    life_one: 'Batterie {{position}} : {{last}}.',
    life_other:
      'Batterie {{position}} : {{count}} tests, de {{first}} à {{last}}.',
  },
  forecast: {
    only: {
      around: 'Pourrait atteindre {{limit}} vers {{month}}',
      byNow: 'Pourrait déjà être à {{limit}}',
    },
    named: {
      around:
        'La batterie {{position}} pourrait atteindre {{limit}} vers {{month}}',
      byNow: 'La batterie {{position}} pourrait déjà être à {{limit}}',
    },
    basis_one: 'Estimation sur {{tests}} tests : {{count}} point perdu par an',
    basis_other:
      'Estimation sur {{tests}} tests : {{count}} points perdus par an',
  },
  work: {
    title: 'Liste de travail',
    several: '{{some}} batteries sur {{all}}',
    neverTested: 'Jamais testé',
    untested: '{{some}} sur {{all}} sans test',
    testedOn: 'Testé le {{date}}',
    replace: {
      hint: 'Une batterie a échoué à son dernier test. Les plus faibles sont en tête.',
      emptyTitle: 'Rien à remplacer',
      emptyHint:
        'Un équipement apparaît ici quand une de ses batteries échoue à un test.',
    },
    retest: {
      hint: 'Une batterie était trop déchargée pour être évaluée. Chargez-la, puis retestez-la.',
      emptyTitle: 'Rien à retester',
      emptyHint:
        'Un équipement apparaît ici quand une batterie est trop déchargée pour être évaluée.',
    },
    due: {
      hint_one:
        'Sans test depuis un jour. L’intervalle se trouve dans les réglages.',
      hint_other:
        'Sans test depuis {{count}} jours. L’intervalle se trouve dans les réglages.',
      emptyTitle: 'Tout est à jour',
      emptyHint:
        'Un équipement apparaît ici quand il est temps de le retester.',
    },
  },
};
