import { LIMITS } from '../../../rules/limits.js';

export default {
  sharedWith: 'Partagé avec {{names}}',
  notSharedWith: 'Fin du partage avec {{names}}',
  willSee_one:
    'Ils verront les tests de cet équipement faits depuis la connexion, avec son nom, son VIN, sa marque et son modèle.',
  willSee_other:
    'Ils verront les tests de ces équipements faits depuis la connexion, avec leurs nom, VIN, marque et modèle.',
  willSeeTheirs:
    'Chaque organisation verra les équipements des groupes que vous partagez avec elle, et leurs tests depuis la connexion.',
  willLose_one: 'Cet équipement et ses tests quitteront leurs téléphones.',
  willLose_other: 'Ces équipements et leurs tests quitteront leurs téléphones.',
  adminMoves:
    'Seul un administrateur peut déplacer des équipements vers un groupe partagé.',
  adminMovesBack_one: 'Seul un administrateur peut l’y remettre.',
  adminMovesBack_other: 'Seul un administrateur peut les y remettre.',
  adminRenames: 'Seul un administrateur peut le renommer ou le supprimer.',
  adminMerges:
    'Seul un administrateur peut fusionner ces deux équipements, car l’un est dans un groupe partagé.',
  adminRestores: 'Seul un administrateur peut le restaurer',
  groupIsSeen:
    'Ils voient les tests de ses équipements faits depuis la connexion.',
  groupWillLeave:
    'Ses équipements et leurs tests quitteront les téléphones de {{names}}.',
  move: {
    title_one: 'Déplacer cet équipement\u00a0?',
    title_other: 'Déplacer {{count, number}} équipements\u00a0?',
    confirm: 'Déplacer',
  },
  facts: {
    sharedWith: 'Partagé avec',
    testedBy: 'Aussi testé par',
    knownAs: '{{name}}, sous le nom {{asset}}',
  },
  choice: {
    title: 'Que peut voir {{name}}\u00a0?',
    titleUnnamed: 'Que peuvent-ils voir\u00a0?',
    fromNow:
      'Les nouveaux tests, en lecture seule. Vous pourrez changer ce choix.',
    since:
      'Les tests depuis le {{date}}, en lecture seule. Ce que vous retirez quitte leurs téléphones.',
    groups: {
      title: 'Certains groupes',
      detail: 'Par exemple, leurs propres véhicules',
    },
    all: {
      title: 'Tous nos tests',
      detail: 'Ceux de vos autres clients aussi',
    },
    allOfFew: 'Ceux de chaque équipement, et ceux qui n’en ont pas',
    none: { title: 'Rien', detail: 'Vous recevez seulement les leurs' },
    newChip: 'Nouveau',
    moreChip: 'Les {{total, number}}',
    count_one: 'Ils verront {{seen, number}} équipement sur {{count, number}}',
    count_other:
      'Ils verront {{seen, number}} de vos {{count, number}} équipements',
    countAll_one: 'Ils verront votre équipement',
    countAll_other: 'Ils verront vos {{count, number}} équipements',
    countNoAssets: 'Ils verront chaque équipement que vous testerez',
    countDetail: 'Les tests, avec nom, VIN, marque et modèle',
    never: 'Jamais partagé',
    neverDetail:
      'Notes, lieux, plaques, coordonnées des clients et des membres',
    listTitle: 'Équipements qu’ils verront',
    listHint: 'Chacun apparaît dès qu’il a un test fait depuis la connexion.',
    done: 'Terminé',
  },
  newGroup: {
    tickAll: 'Cocher les {{total, number}}',
    untickAll: 'Tout décocher',
    inGroup: 'Dans {{name}}',
    makeEmpty: 'Créer un groupe vide',
    make_one: 'Grouper {{count, number}} équipement',
    make_other: 'Grouper {{count, number}} équipements',
  },
  ours: {
    all: 'Vous partagez tous vos tests',
    groups: 'Vous partagez {{names}}',
    manyGroups_one: 'Vous partagez {{count, number}} groupe',
    manyGroups_other: 'Vous partagez {{count, number}} groupes',
    none: 'Vous ne partagez rien',
    change: 'Touchez pour modifier',
    unchosen: 'Votre partage est suspendu',
    unchosenDetail:
      'Le serveur a été restauré depuis une sauvegarde. Ils ne voient rien tant qu’un administrateur n’a pas refait ce choix.',
    count_one: '{{seen, number}} sur {{count, number}} équipement',
    count_other: '{{seen, number}} sur {{count, number}} équipements',
  },
  theirs: {
    all: 'Ils partagent tous leurs tests',
    groups: 'Ils partagent certains équipements',
    none: 'Ils ne partagent rien',
    unchosen: 'Leur partage est suspendu',
    joined_one: '{{count, number}} est à vous',
    joined_other: '{{count, number}} sont à vous',
  },
  link: {
    title: 'Leurs équipements',
    hint: 'Leurs tests de vos équipements comptent dans votre historique, vos listes de travail et vos rapports. Les équipements de même VIN sont associés d’office. Un administrateur associe ceux qui n’en ont pas.',
    joined: 'Comptent comme les vôtres',
    others: 'Non associés',
    byVin: 'C’est {{name}}, d’après son VIN',
    byLink: 'Associé à {{name}}',
    action: 'Associer',
    tap: 'Touchez pour associer',
    pick: 'Lequel des vôtres est {{name}}\u00a0?',
    none: 'Aucun des nôtres',
    noneHint: 'Ses tests ne comptent plus pour {{name}}',
    done: 'Leurs tests comptent désormais pour {{name}}',
    undone: 'Association supprimée',
  },
  errors: {
    shared_group_admin_only:
      'Ce groupe est partagé avec une autre organisation. Seul un administrateur peut le renommer, le supprimer, le restaurer, ou y déplacer ou fusionner des équipements.',
    merged_before_sharing:
      'Cet équipement a été fusionné avec un autre avant que votre changement n’arrive au serveur. Il n’a donc pas été partagé. Vérifiez-le, puis déplacez-le de nouveau.',
    share_group_unknown:
      'Vos groupes viennent de changer. Vérifiez ce qu’ils verront, puis confirmez de nouveau.',
    share_too_many_groups: `Choisissez au plus ${LIMITS.sharedGroups} groupes.`,
  },
};
