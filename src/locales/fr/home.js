export default {
  searchHint: 'Nom, plaque, VIN ou client',
  empty: {
    title: 'Aucun test pour l’instant',
    hint: 'Touchez « Nouveau test » et scannez le code de votre testeur. Pas de testeur sous la main ? Essayez un exemple.',
  },
  emptyGroup: {
    title: 'Aucun test dans ce groupe',
    hint: 'Les tests de ses équipements s’afficheront ici. Vous pouvez choisir un autre groupe en haut.',
  },
  noMatch: {
    title: 'Aucun test ne correspond',
    hint: 'Essayez un nom, une plaque, un téléphone, une partie de VIN ou un numéro d’intervention ou de rapport.',
    showAssets_one: 'Voir l’équipement trouvé',
    showAssets_other: 'Voir les {{count, number}} équipements trouvés',
    showAll: 'Afficher tous les tests',
  },
  failed_one: '{{count}} modification n’a pas pu être sauvegardée',
  failed_other: '{{count}} modifications n’ont pas pu être sauvegardées',
  discardRefused: 'Abandonner les modifications refusées',
  discardRefusedBody:
    'Chaque modification refusée est annulée, et la version de votre équipe revient.',
  delayed: 'La synchronisation est retardée',
  downloading: 'Téléchargement de vos tests',
};
