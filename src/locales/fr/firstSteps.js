export default {
  trial: {
    start: 'Essayer un exemple',
    scan: 'Scanner un testeur',
    title: 'Résultat',
    issuer: 'Le nom de votre entreprise',
    signIn: 'Se connecter pour enregistrer',
  },
  kept: {
    waiting_one: 'Votre test attend d’être enregistré',
    waiting_other: 'Vos {{count}} tests attendent d’être enregistrés',
    ask: 'Enregistrer ce test antérieur ?',
    askSample: 'Enregistrer cet exemple antérieur ?',
    readOn:
      'Il a été lu sur ce téléphone le {{date}}, alors que personne n’était connecté.',
    alreadySaved: 'Ce test était déjà enregistré',
    discard: 'Abandonner',
    discarded_one: 'Test abandonné',
    discarded_other: '{{count}} tests abandonnés',
  },
  next: {
    title: 'Prochaines étapes',
    hide: 'Masquer les prochaines étapes',
    header: {
      title: 'Créez votre en-tête',
      hint: 'Logo et coordonnées sur vos rapports',
    },
    import: {
      title: 'Importez vos équipements',
      hint: 'Depuis un classeur Excel ou un fichier CSV',
    },
    invite: {
      title: 'Invitez votre équipe',
      hint: 'Tout le monde voit les mêmes tests',
    },
  },
};
