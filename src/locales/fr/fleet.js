export default {
  gone: {
    own: '{{name}} a été supprimé',
    shared: '{{name}} n’est plus partagé avec vous',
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
};
