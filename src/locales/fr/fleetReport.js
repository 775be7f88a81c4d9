export default {
  title: 'Rapport des batteries du parc',
  contents: {
    label: 'Contenu du rapport',
    summary: 'Synthèse',
    assets: 'Équipements',
    visits: 'Avec visites',
  },
  headline: {
    failed_one:
      '{{count, number}} équipement sur {{total, number}} a une batterie à remplacer',
    failed_other:
      '{{count, number}} équipements sur {{total, number}} ont une batterie à remplacer',
    check_one:
      '{{count, number}} équipement sur {{total, number}} est à vérifier',
    check_other:
      '{{count, number}} équipements sur {{total, number}} sont à vérifier',
    due_one: '{{count, number}} équipement sur {{total, number}} est à tester',
    due_other:
      '{{count, number}} équipements sur {{total, number}} sont à tester',
    untested_one:
      '{{count, number}} équipement sur {{total, number}} a une batterie non testée',
    untested_other:
      '{{count, number}} équipements sur {{total, number}} ont une batterie non testée',
    good: 'Les {{total, number}} équipements sont en bon état',
    none: 'Aucun équipement sur cette période',
  },
  only: {
    failed: 'L’équipement a une batterie à remplacer',
    check: 'L’équipement est à vérifier',
    due: 'L’équipement est à tester',
    untested: 'L’équipement a une batterie non testée',
    good: 'L’équipement est en bon état',
  },
  also: {
    check_one: 'Un autre est à vérifier.',
    check_other: '{{count, number}} autres sont à vérifier.',
    due_one: 'Un autre est à tester.',
    due_other: '{{count, number}} autres sont à tester.',
    untested_one: 'Un autre a une batterie non testée.',
    untested_other: '{{count, number}} autres ont une batterie non testée.',
  },
  asOf: 'Situation au {{date}}.',
  figures: {
    tests_one: 'test',
    tests_other: 'tests',
    failed_one: 'batterie en échec',
    failed_other: 'batteries en échec',
    replaced_one: 'remplacée',
    replaced_other: 'remplacées',
    life_one: 'mois de vie médiane',
    life_other: 'mois de vie médiane',
  },
  trend: {
    onTime: 'Testés à temps',
    failed: 'Batteries en échec',
  },
  openWork: 'Travaux à faire',
  everyAsset: 'Tous les équipements',
  worstFirst: 'Les plus urgents d’abord',
  estimate:
    'Le chiffre à six mois est estimé d’après la tendance de chaque batterie',
  about_one: 'environ {{count, number}}',
  about_other: 'environ {{count, number}}',
  more_one: 'et {{count, number}} autre',
  more_other: 'et {{count, number}} autres',
  columns: {
    asset: 'Équipement',
    since: 'Depuis',
    note: 'Remarque',
    detail: 'Détails',
    standing: 'État',
    batteries: 'Batteries',
    lowest: 'Santé minimale',
    tested: 'Dernier test',
    due: 'Prochain test',
    code: 'Code',
    now: 'Maintenant',
    soon: 'En plus sous 6 mois',
  },
  footnotes: {
    visits:
      'Le rapport de chaque visite de la période suit la liste des équipements.',
    onTime:
      'Un équipement est testé à temps si chaque batterie l’a été dans son intervalle.',
    life_one:
      'La vie médiane est celle de la seule batterie remplacée dont la date de pose est connue.',
    life_other:
      'La vie médiane est celle des {{count, number}} batteries remplacées dont la date de pose est connue.',
  },
  mail: {
    attached: 'Le rapport des batteries ({{period}}) est en pièce jointe.',
    withVisits:
      'Le rapport des batteries ({{period}}) est en pièce jointe, avec celui de chaque visite.',
  },
  workList: {
    share: 'Partager cette liste',
    count_one: '{{count, number}} équipement',
    count_other: '{{count, number}} équipements',
    searched:
      'Seuls les équipements correspondant à «\u00a0{{query}}\u00a0» sont listés.',
    attached: 'La liste de travail est en pièce jointe.',
  },
  errors: {
    fleet_report_too_long:
      'Un fichier compte au plus {{limit}} pages. Choisissez ci-dessus une version plus courte, ou revenez choisir un groupe ou moins de jours.',
    work_list_too_long:
      'Un fichier compte au plus {{limit}} pages. Revenez limiter la liste à un groupe ou à une recherche, ou exportez vos équipements vers un tableur.',
    work_list_not_ready:
      'De nouvelles données sont en cours de calcul. La liste s’affichera ici dans un instant.',
  },
};
