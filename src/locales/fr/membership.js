export default {
  totals: {
    both: '{{tests}} et {{assets}}',
    tests_one: '{{count, number}} test',
    tests_other: '{{count, number}} tests',
    assets_one: '{{count, number}} équipement',
    assets_other: '{{count, number}} équipements',
    unknown: 'tous ses tests et équipements',
  },
  lastAdmin: {
    title: 'Choisissez d’abord un autre administrateur',
    body: 'Personne d’autre n’administre {{name}}. Nommez un autre administrateur avant de partir.',
    action: 'Ouvrir Équipe',
  },
  join: {
    title: 'Rejoindre une autre organisation',
    hint: 'Avec un code d’invitation',
    unavailable: 'Impossible de rejoindre une équipe pour l’instant',
    codeHint: 'Demandez-le à un administrateur de cette organisation.',
    records: 'Vos données',
    closes:
      'Vous êtes le seul membre de {{name}}. Cette organisation sera donc fermée, et ses connexions prendront fin. Elle contient {{records}}.',
    closesEmpty:
      'L’organisation {{name}} n’a ni test ni équipement, et sera fermée.',
    bring: {
      title: 'Les emporter',
      detail: 'L’équipe les verra, mais pas ses connexions.',
    },
    erase: {
      title: 'Les effacer',
      detail: 'Vous n’aurez que celles de l’équipe.',
      question: 'Effacer {{records}}\u00a0?',
      warning:
        'Cette action est définitive. Pour garder une copie, exportez d’abord depuis Parc.',
      confirm: 'Effacer et rejoindre',
    },
    action: 'Rejoindre l’organisation',
    done: 'Vous avez rejoint {{name}}',
  },
  leave: {
    action: 'Quitter l’organisation',
    hint: 'Vous gardez votre compte',
    title: 'Quitter cette organisation\u00a0?',
    access: {
      title: 'Vous quittez {{name}}',
      body: 'Ses données sont retirées de vos téléphones. Il vous faudra une invitation pour revenir.',
    },
    tests: {
      title: 'Vos tests y restent',
      body: 'Ils gardent leurs notes et votre nom.',
    },
    waiting:
      'Voltmark sauvegarde d’abord. Vous pourrez exporter les tests restés sur le téléphone.',
    confirm: 'Quitter',
    done: 'Vous avez quitté {{name}}',
  },
  kept: {
    title: 'Ce téléphone garde encore les données de {{name}}',
    body: 'Elles reviendront quand vous rejoindrez cette organisation. Si le serveur l’a perdue, recréez-la sous le même nom.',
  },
  unsent: {
    title_one: '{{count}} test n’a jamais été sauvegardé',
    title_other: '{{count}} tests n’ont jamais été sauvegardés',
    export: 'Exporter',
    sheetTitle: 'Tests non envoyés',
    lead_one:
      '{{name}} n’a pas reçu ce test. Exportez-le en tableur, ou laissez-le ici\u00a0: il partira si vous y revenez.',
    lead_other:
      '{{name}} n’a pas reçu ces {{count}} tests. Exportez-les en tableur, ou laissez-les ici\u00a0: ils partiront si vous y revenez.',
    share: 'Partager le fichier',
    save: 'Enregistrer le fichier',
    saved: 'Le fichier est enregistré',
    fileName: 'Voltmark tests non envoyés',
    discard: 'Supprimer de ce téléphone',
    discardTitle_one: 'Supprimer {{count}} test non envoyé\u00a0?',
    discardTitle_other: 'Supprimer {{count}} tests non envoyés\u00a0?',
    discardBody:
      'Cette action est définitive. Vos fichiers exportés sont conservés.',
  },
  errors: {
    records_not_chosen: 'Choisissez d’emporter vos données ou de les effacer.',
    not_last_member:
      'Votre organisation compte un autre membre, et garde donc ses données. Rien n’a été modifié.',
    member_left: 'Vous avez quitté l’organisation depuis un autre téléphone.',
    account_deleted: 'Ce compte a été supprimé.',
  },
};
