export default {
  searchHint: 'VIN, code batterie ou nom',
  recent: 'Tests récents',
  matching: 'Tests trouvés',
  tiles: { replace: 'Remplacer', retest: 'Retester', due: 'À tester' },
  empty: {
    title: 'Aucun test pour l’instant',
    hint: 'Touchez « Nouveau test » et scannez le code de votre testeur. Pas de testeur sous la main ? Essayez un exemple.',
  },
  noMatch: {
    title: 'Aucun test ne correspond',
    hint: 'Cherchez par nom d’équipement, partie de VIN ou code batterie.',
    showAll: 'Afficher tous les tests',
  },
  offline: {
    title: 'Vous êtes hors ligne',
    waiting_one: '{{count}} test en attente de synchronisation',
    waiting_other: '{{count}} tests en attente de synchronisation',
    nothingWaiting:
      'Continuez vos tests. Tout sera synchronisé au retour du réseau.',
  },
  failed_one: '{{count}} modification n’a pas pu être sauvegardée',
  failed_other: '{{count}} modifications n’ont pas pu être sauvegardées',
  discardRefused: 'Abandonner les modifications refusées',
  discardRefusedBody:
    'Chaque modification refusée est annulée, et la version de votre équipe revient.',
  delayed: 'La synchronisation est retardée',
  downloading: 'Téléchargement de vos tests',
};
