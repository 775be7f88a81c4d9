export default {
  title: 'Détail du test',
  spokenVerdicts:
    'Batterie\u00a0: {{battery}}, santé {{percent}}. Démarrage\u00a0: {{starting}}. Charge\u00a0: {{charging}}.',
  notTested: {
    both: 'Le démarrage et la charge n’ont pas été testés.',
    starting: 'Le démarrage n’a pas été testé.',
    charging: 'La charge n’a pas été testée.',
  },
  inDoubt: 'Vérifiez le réglage avant d’agir.',
  watched: 'Pris seul, ce test est réussi.',
  history: 'Historique de l’équipement',
  attachHint: 'Associez-en un pour suivre son historique',
  report: 'Rapport',
  previewReport: 'Aperçu du PDF · N° {{number}}',
  testedBy: {
    named: 'Testé par {{name}}',
    you: 'Testé par vous',
    member: 'Testé par un membre de l’équipe',
  },
  scannedBy: {
    named: 'Aussi scanné par {{name}}',
    you: 'Aussi scanné par vous',
    member: 'Aussi scanné par un membre de l’équipe',
  },
  you: 'Vous',
  member: 'Un membre de l’équipe',
  addName: 'Ajoutez votre nom pour les rapports et l’équipe',
  jobNumber: 'N° d’intervention',
  location: 'Lieu',
  sharedBy: 'Partagé par {{name}}',
  readOnly: 'Ce test est en lecture seule.',
  notBackedUp: 'Ce test n’a pas pu être sauvegardé',
  notDeleted: 'Ce test n’a pas pu être supprimé',
  backup: {
    synced: 'sauvegardé',
    local: 'en attente de synchronisation',
    failed: 'sur ce téléphone seulement',
  },
  delete: {
    test: {
      title: 'Supprimer ce test\u00a0?',
      body: 'Il disparaît pour toute votre organisation. Vous pourrez le restaurer dans les Réglages pendant 30 jours.',
      done: 'Test supprimé',
    },
    scan: {
      title: 'Supprimer votre scan\u00a0?',
      body: 'Vos notes disparaissent avec lui. Le test reste, car une autre personne l’a aussi scanné.',
      done: 'Votre scan est supprimé',
    },
  },
  goneTitle: 'Ce test n’est plus là',
  goneHint: 'Il a été supprimé, ou n’est plus partagé avec vous.',
};
