import { LIMITS } from '../../../rules/limits.js';

export default {
  code: {
    label: 'Code de connexion',
    what: 'le code de connexion',
    hint: 'À donner à l’organisation qui veut se connecter.',
    share: 'Partager le code de connexion',
    message:
      'Pour partager des tests de batteries avec {{name}} sur Voltmark, ouvrez Connexions et saisissez le code {{code}}.',
  },
  needsYou: 'En attente',
  sections: {
    incoming: 'Demandes',
    declined: 'Refusées',
    accepted: 'Connectées',
    outgoing: 'Envoyées',
  },
  waiting: {
    incoming: {
      all: 'Souhaite se connecter et propose tous ses tests',
      groups:
        'Souhaite se connecter et propose les tests de certains équipements',
      none: 'Souhaite se connecter pour recevoir vos tests',
    },
    outgoing: 'En attente de leur réponse',
    admin: 'En attente de votre administrateur',
  },
  since: 'Connexion depuis le {{date}}',
  declined: 'A refusé votre demande le {{date}}. Rien n’a été partagé.',
  empty: {
    title: 'Aucune connexion',
    hint: 'Connectez-vous à un client ou à un prestataire pour partager vos nouveaux tests.',
    technicianHint:
      'Un administrateur peut vous connecter à une autre organisation pour partager vos nouveaux tests.',
  },
  request: {
    open: 'Nouvelle connexion',
    label: 'Leur code de connexion',
    hint: '10 caractères, en haut de leur onglet Connexions.',
    send: 'Envoyer la demande',
    done: 'Demande envoyée à {{name}}',
  },
  accept: {
    action: 'Accepter',
    confirm: 'Connecter',
    done: 'Connexion établie avec {{name}}',
  },
  change: {
    action: 'Modifier',
    confirm: 'Enregistrer',
    done: 'Ce que voit {{name}} a été modifié',
  },
  decline: {
    action: 'Refuser',
    title: 'Refuser cette demande\u00a0?',
    body: 'Rien ne sera partagé avec {{name}}, qui pourra refaire une demande.',
    confirm: 'Refuser',
    done: 'Demande refusée',
  },
  withdraw: {
    action: 'Retirer la demande',
    title: 'Retirer votre demande\u00a0?',
    body: '{{name}} ne la verra plus. Rien n’a été partagé.',
    confirm: 'Retirer',
    done: 'Demande retirée',
  },
  revoke: {
    action: 'Révoquer la connexion',
    hint: 'Met fin au partage dans les deux sens, définitivement',
    title: 'Révoquer cette connexion\u00a0?',
    body: '{{name}} ne verra plus vos tests, ni vous les siens, même ceux déjà partagés. Une nouvelle connexion ne les rétablira pas.',
    leaving_one: 'Leur test quittera vos téléphones',
    leaving_other: 'Leurs {{count, number}} tests quitteront vos téléphones',
    ofOurs_one:
      '{{count, number}} figure dans l’historique de vos équipements. Ses constats quitteront vos listes de travail et vos rapports.',
    ofOurs_other:
      '{{count, number}} figurent dans l’historique de vos équipements. Leurs constats quitteront vos listes de travail et vos rapports.',
    noneOfOurs: 'L’historique de vos équipements ne change pas.',
    confirm: 'Révoquer',
    done: 'Connexion révoquée',
  },
  tests: {
    heading: 'Leurs tests · lecture seule',
    empty: {
      title: 'Aucun test partagé',
      hint: 'Les tests que {{name}} partage avec vous apparaîtront ici et sur l’accueil.',
    },
    unshared: {
      title: 'Aucun test de leur part',
      hint: '{{name}} ne partage aucun test avec vous.',
    },
  },
  ended: {
    title: 'Cette connexion a pris fin',
    hint: 'Vos tests ne sont plus partagés.',
    action: 'Retour aux connexions',
  },
  errors: {
    connection_code_length:
      'Un code de connexion compte 10 lettres et chiffres.',
    connection_code_is_invite_code:
      'Ce code a 8 caractères, comme une invitation. Un code de connexion en a 10.',
    connection_code_not_found:
      'Aucune organisation n’a ce code. Faites-le vérifier.',
    own_connection_code:
      'C’est votre propre code. Saisissez celui de l’autre organisation.',
    already_connected: 'Vous avez déjà une connexion avec cette organisation.',
    request_already_sent: 'Vous lui avez déjà envoyé une demande.',
    request_already_received:
      'Elle vous a déjà envoyé une demande. Acceptez-la sous Demandes.',
    too_many_connections: `Une organisation peut avoir ${LIMITS.connections} connexions, et l’une des deux les a déjà.`,
    connection_changed:
      'Cette demande a déjà reçu une réponse ou a été retirée.',
    connection_not_found: 'Cette organisation n’existe plus.',
  },
};
