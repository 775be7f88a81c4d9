export default {
  intro: {
    title: 'Importez votre liste',
    hint: 'Un fichier Excel (.xlsx) jusqu’à {{sheet, number}} lignes, ou un CSV jusqu’à {{csv, number}}.',
    columns: 'Utilisez-la telle quelle',
    columnsHint: 'Un nom, une plaque ou un VIN suffit par ligne',
    again: 'Réimportez pour mettre à jour',
    againHint: 'Vous voyez chaque changement avant de l’enregistrer',
    undo: 'Annulez d’un geste',
    undoHint: 'Les équipements testés ou modifiés depuis sont conservés',
  },
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  reading: 'Lecture du fichier',
  saving: 'Import en cours',
  row: 'Ligne {{row}}',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  match: {
    title: 'Associer les colonnes',
    column: 'Colonne {{letter}}',
    empty: 'Vide',
    unused: 'Ignorer',
    taken: 'À la place de « {{heading}} »',
    moreMatched_one: '{{count, number}} autre associée',
    moreMatched_other: '{{count, number}} autres associées',
    moreUnused_one: '{{count, number}} colonne ignorée',
    moreUnused_other: '{{count, number}} colonnes ignorées',
    namelessTitle: 'Quelle colonne désigne vos équipements ?',
    namelessBody: 'Associez-en une à Nom, Plaque ou VIN.',
    answerFirst_one: 'Répondez à {{count, number}} question',
    answerFirst_other: 'Répondez à {{count, number}} questions',
    preview_one: 'Vérifier {{count, number}} équipement',
    preview_other: 'Vérifier {{count, number}} équipements',
  },
  fields: {
    vin: 'VIN ou série',
    status: 'Actif ou vendu',
    assetId: 'ID d’équipement Voltmark',
  },
  source: {
    title: 'Fichier',
    sheet: 'Feuille',
    headings: 'En-têtes',
    noHeadings: 'Aucun',
    noHeadingsHint: 'La liste commence à la première ligne',
  },
  questions: {
    title_one: '{{count, number}} question',
    title_other: '{{count, number}} questions',
    word: 'Que désigne « {{word}} » ?',
    noWord_one: 'Que désigne la ligne sans catégorie ?',
    noWord_other: 'Que désignent les lignes sans catégorie ?',
    fromRows: 'Suggéré par le VIN ou le modèle',
    fromWord: 'Suggéré par le libellé',
    notSaid: 'Le fichier ne le dit pas',
    rowByRow: 'Selon VIN ou modèle',
    leaveOut: 'Ignorer',
    count: '{{kind}} : combien de batteries ?',
    same: 'Est-ce votre équipement {{name}} ?',
    differs: '{{field}} : {{before}} ici, et {{after}} dans le fichier',
    answers: {
      same: 'Oui, le mettre à jour',
      same_vin: 'Oui, corriger son VIN',
      another: 'Un autre équipement',
      another_vin: 'Un autre véhicule',
    },
    choose: 'Choisir',
    other: 'Autre',
  },
  lists: {
    added: 'Nouveaux',
    changed: 'Modifiés',
    withProblems: 'À vérifier',
    leftOut: 'Ignorés',
    unchanged: 'Inchangés',
  },
  listHints: {
    added: 'Ces équipements seront ajoutés.',
    changed:
      'Seules ces valeurs changent. Les cellules vides ne changent rien.',
    withProblems:
      'Ces cellules sont inutilisables en l’état. Le reste de chaque ligne est importé.',
    leftOut: 'Ces lignes ne seront pas importées.',
    unchanged: 'Vous avez déjà ces équipements, avec les mêmes valeurs.',
  },
  preview: {
    title: 'Aperçu',
    show: 'Lignes à afficher',
    nothingNew: 'Rien de nouveau à importer',
    change: '{{before}} → {{after}}',
    none: 'Vide',
    no: 'Non',
    cell: '{{heading}} « {{value}} »',
    keep: 'Importer quand même',
    zeroRestored: '0 initial du code rétabli',
    vinCheckDigit: 'Clé de contrôle du VIN incorrecte',
  },
  confirm_one: 'Importer {{count, number}} équipement',
  confirm_other: 'Importer {{count, number}} équipements',
  last: {
    title: '{{fileName}} importé',
    added_one: '{{count, number}} nouvel équipement',
    added_other: '{{count, number}} nouveaux équipements',
    changed_one: '{{count, number}} équipement modifié',
    changed_other: '{{count, number}} équipements modifiés',
  },
  undone: 'Import annulé',
  spared_one:
    '{{count, number}} équipement a été testé ou modifié depuis et reste tel quel.',
  spared_other:
    '{{count, number}} équipements ont été testés ou modifiés depuis et restent tels quels.',
  errors: {
    csv_not_utf8:
      'Ce fichier est illisible en l’état. Choisissez le classeur lui-même (.xlsx), ou enregistrez-le en « CSV UTF-8 ».',
    csv_stray_quote:
      'La ligne {{row}} contient un guillemet isolé ("). Retirez-le, puis choisissez à nouveau le fichier.',
    csv_too_many_rows:
      'Ce fichier dépasse {{most, number}} lignes. Scindez-le et importez chaque partie.',
    csv_extra_cells:
      'Cette ligne a plus de cellules que d’en-têtes. Mettez entre guillemets le texte qui contient le séparateur.',
    csv_space_before_quote: 'Retirez l’espace avant le guillemet.',
    workbook_unreadable:
      'Ce fichier est endommagé ou n’est pas un classeur Excel. Ouvrez-le dans votre tableur et enregistrez-le en .xlsx.',
    workbook_old_or_locked:
      'Ce classeur est un ancien .xls ou a un mot de passe. Enregistrez-le en .xlsx sans mot de passe.',
    workbook_too_large:
      'Ce classeur contient plus de {{megabytes}} Mo de données. Copiez votre liste dans un nouveau classeur, ou enregistrez-la en « CSV UTF-8 ».',
    sheet_too_many_rows:
      'Une feuille de ce classeur dépasse {{most, number}} lignes. Copiez votre liste dans un classeur plus petit, ou enregistrez-la en « CSV UTF-8 ».',
    import_too_many_columns:
      'Cette liste dépasse {{most}} colonnes. Supprimez celles qui sont inutiles.',
    import_no_rows:
      'Ce fichier ne contient aucun équipement. Mettez-en un par ligne, sous les en-têtes.',
    import_holds_tests:
      'Ce fichier contient des tests. Choisissez-en un qui contient des équipements.',
    import_no_name: 'Elle n’a ni nom, ni plaque, ni VIN, ni numéro de série.',
    import_no_details:
      'Contrairement aux autres lignes, elle ne décrit aucun équipement.',
    import_label: 'Cela ressemble à un titre ou à un pied de page.',
    import_total: 'Cela ressemble à un total.',
    import_headings: 'Ce sont des en-têtes.',
    import_other_table: 'Elle fait partie d’un tableau sans équipements.',
    import_repeated_vin: 'La ligne {{row}} a le même VIN.',
    import_repeated_name:
      'La ligne {{row}} a le même nom, et ni VIN, ni plaque, ni série, ni groupe ne les distingue.',
    import_by_choice: 'Vous avez choisi d’ignorer cette catégorie.',
    import_kept_as_serial:
      'Ce n’est pas un VIN : il est gardé comme numéro de série.',
    import_vin_taken: 'Un autre de vos équipements a ce VIN.',
    import_shared_group:
      'Ce groupe est partagé avec une connexion. Seul un administrateur peut y déplacer un équipement.',
    import_rounded:
      'Le tableur a arrondi ce nombre. Mettez sa colonne au format texte et saisissez-le à nouveau.',
    import_lost_letter:
      'Une lettre a été perdue à l’enregistrement du fichier. Saisissez-la à nouveau.',
  },
};
