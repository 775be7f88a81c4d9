export default {
  title: 'Liste de travail',
  search: 'Chercher dans cette liste',
  showAll: 'Voir toute la liste',
  overdue: 'En retard',
  several: '{{some}} batteries sur {{all}}',
  untested: '{{some}} sur {{all}} sans test',
  last: 'Dernier : {{health}}, {{date}}',
  skipped_one: '{{batteries}} passée le {{date}}',
  skipped_other: '{{batteries}} passées le {{date}}',
  replace: {
    title: 'En échec, les pires d’abord',
    emptyTitle: 'Rien à remplacer',
    emptyHint:
      'Un équipement apparaît ici quand une de ses batteries échoue à un test.',
  },
  retest: {
    title: 'Évaluation impossible',
    emptyTitle: 'Rien à retester',
    emptyHint:
      'Un équipement apparaît ici quand une batterie est trop déchargée pour être évaluée, ou a été mesurée sur le mauvais réglage.',
  },
  check: {
    title: 'Défauts et batteries à surveiller',
    emptyTitle: 'Rien à vérifier',
    emptyHint:
      'Un équipement apparaît ici quand il a un défaut de démarrage ou de charge, ou une batterie à surveiller.',
  },
  due: {
    title: 'Jamais testés',
    emptyTitle: 'Tout est à jour',
    emptyHint: 'Un équipement apparaît ici quand il est temps de le retester.',
  },
};
