export default {
  show: 'Afficher',
  all: 'Tous',
  archived: 'Archivés',
  count_one: '{{count, number}} équipement',
  count_other: '{{count, number}} équipements',
  sameVin: 'Même VIN',
  empty: {
    title: 'Aucun équipement',
    hint: 'Ajoutez un véhicule, un bateau ou une alimentation de secours pour suivre ses batteries.',
  },
  emptyGroup: {
    title: 'Aucun équipement dans ce groupe',
    hint: 'Ajoutez-en un, ou choisissez « Tous les groupes » puis « Sélectionner » pour en déplacer ici.',
  },
  allArchived: {
    title: 'Ici, tout est archivé',
    hint: 'Touchez « Archivés » pour le voir. Un équipement revient dès qu’il est testé.',
  },
  noMatchTitle: 'Aucun équipement ne correspond',
  noMatchHint:
    'Essayez avec moins de lettres, une plaque, un client ou une partie du VIN.',
  showAll: 'Voir tout le parc',
};
