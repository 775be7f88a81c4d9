export default {
  title: 'Étiquettes',
  code: 'Étiquette de {{name}}',
  sheet: {
    letter: 'Pour des planches Lettre de 10 étiquettes de 4 × 2 po.',
    a4: 'Pour des planches A4 de 14 étiquettes de 99,1 × 38,1 mm.',
  },
  actualSize: 'Imprimez en taille réelle (100 %), sans « ajuster à la page ».',
  attached_one: 'L’étiquette est jointe.',
  attached_other: '{{count}} étiquettes sont jointes.',
  scan: {
    nowTheTester: 'Scannez maintenant le code du testeur',
    several: 'Montrez une seule étiquette',
    ofAnother: 'C’est l’étiquette d’un autre équipement',
    testing: 'Cette tournée concerne {{name}}',
    deleted: {
      title: 'L’équipement de cette étiquette a été supprimé',
      detail: 'Pendant 30 jours, vous pouvez le restaurer dans les Réglages',
    },
    signedOut: {
      title: 'C’est l’étiquette d’un équipement',
      detail: 'Connectez-vous pour ouvrir l’équipement',
    },
    foreign: {
      title: 'Cette étiquette est à une autre organisation',
      detail:
        'Si un collègue vient de la créer, synchronisez d’abord les deux téléphones',
    },
    shared: {
      title: 'Cette étiquette est à une autre organisation',
      detail:
        'Elle partage l’équipement avec vous, mais elle seule peut y ajouter des tests',
    },
  },
  errors: {
    too_many_labels:
      'Un fichier contient jusqu’à {{limit}} étiquettes. Choisissez moins d’équipements, par exemple un groupe à la fois.',
  },
};
