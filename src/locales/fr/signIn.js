export default {
  tagline: 'Scannez le testeur. Connaissez la batterie.',
  address: {
    title: 'Se connecter',
    lead: 'Recevez un code à 6 chiffres par e-mail. Sans mot de passe.',
    label: 'Adresse e-mail',
    placeholder: 'vous@example.com',
    send: 'Envoyer le code',
    passkey: 'Utiliser une clé d’accès',
  },
  code: {
    title: 'Consultez votre messagerie',
    lead: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    verify: 'Se connecter',
    resend: 'Renvoyer le code',
    resent: 'Un nouveau code est en route',
    changeAddress: 'Changer d’adresse',
  },
  signedOut: {
    signed_out: {
      title: 'Votre session a pris fin',
      body: 'Reconnectez-vous. Rien n’a été effacé de ce téléphone.',
    },
    member_removed: {
      title: 'Vous ne faites plus partie de votre organisation',
      body: 'Elle conserve vos tests sauvegardés. Connectez-vous pour créer ou rejoindre une organisation.',
    },
    member_left: {
      title: 'Vous avez quitté votre organisation depuis un autre téléphone',
      body: 'Reconnectez-vous pour continuer ici.',
    },
    account_deleted: {
      title: 'Votre compte a été supprimé',
      body: 'Vous connecter avec la même adresse en créera un nouveau.',
    },
  },
  organization: {
    title: 'Créer ou rejoindre une organisation',
    lead: 'Elle regroupe vos tests et équipements. Une personne suffit.',
    name: 'Nom de l’organisation',
    yourName: 'Votre nom',
    yourNamePlaceholder: 'Pour tests et rapports',
    namePlaceholder: 'Votre atelier, flotte ou nom',
    create: 'Créer l’organisation',
    invite: 'Code d’invitation',
    invitePlaceholder: '8 caractères',
    join: 'Rejoindre l’organisation',
    signedInAs: 'Compte : {{email}}',
  },
};
