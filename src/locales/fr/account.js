import { MAX_TEST_INTERVAL_DAYS } from '../../../rules/accounts/fields.js';
import { LIMITS } from '../../../rules/limits.js';

export default {
  roles: { admin: 'Administrateur', technician: 'Technicien' },
  settings: {
    organization: 'Organisation',
    testing: 'Tests',
    account: 'Compte',
    teamHint: 'Membres, rôles et invitations',
    reportHeader: 'En-tête du rapport',
    reportHeaderHint: 'Logo, noms, coordonnées et papier',
    samplesHint: 'Essayez Voltmark sans testeur',
    passkeysHint: 'Connectez-vous sans code par e-mail',
    deletionHint: 'Effacez vos données personnelles',
    version: 'Voltmark {{version}}',
  },
  backup: {
    title: 'Dernière sauvegarde',
    never: 'Pas encore',
    now: 'Sauvegarder maintenant',
    busy: 'Sauvegarde en cours',
    waiting_one: '{{count}} modification non sauvegardée',
    waiting_other: '{{count}} modifications non sauvegardées',
  },
  interval: {
    setByAdmin: 'fixé par un administrateur',
    lead: 'Un équipement est à tester quand son dernier test dépasse ce délai. Il vaut pour toute votre équipe, sauf si l’équipement ou son groupe a son propre intervalle.',
  },
  location: {
    title: 'Enregistrer le lieu',
    hint: 'Note où chaque test a été fait. Seule votre équipe le voit.',
    refused: {
      title: 'Voltmark n’a pas accès à votre position',
      body: 'Les tests sont enregistrés sans coordonnées tant que vous ne l’autorisez pas.',
      action: 'Ouvrir les réglages',
    },
  },
  theme: { title: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    body: 'Il vous faudra du réseau pour vous reconnecter.',
    waitingStays_one:
      'Elle reste sur ce téléphone et sera envoyée quand vous vous y reconnecterez.',
    waitingStays_other:
      'Elles restent sur ce téléphone et seront envoyées quand vous vous y reconnecterez.',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00a0?',
    body: 'Cette action est définitive.',
    done: 'Votre compte a été supprimé',
    account: {
      title: 'Vos données personnelles sont effacées',
      body: 'Votre adresse e-mail, votre nom, vos clés d’accès et les lieux de vos tests. Tous vos téléphones sont déconnectés.',
    },
    organization: {
      title: '{{name}} disparaît aussi',
      body: 'Vous en êtes le dernier membre. Cela efface {{records}}, et met fin à ses connexions. Pour garder une copie, exportez d’abord depuis Parc.',
    },
    waitingGoes_one: 'Elle sera perdue.',
    waitingGoes_other: 'Elles seront perdues.',
    kept: {
      title: 'Vos tests restent',
      body: '{{name}} les garde avec leurs notes, sans votre nom.',
    },
  },
  passkeys: {
    title: 'Clés d’accès',
    lead: 'Une clé d’accès vous connecte avec votre empreinte, votre visage ou le verrouillage de l’écran. Les codes par e-mail fonctionnent toujours.',
    empty: 'Aucune clé d’accès',
    unavailable: 'Impossible de charger vos clés d’accès',
    unsupported: 'Ce téléphone ne peut pas créer de clé d’accès.',
    unnamed: 'Clé d’accès',
    addedOn: 'Ajoutée le {{date}}',
    usedOn: 'Dernière utilisation le {{date}}',
    unused: 'Pas encore utilisée',
    add: 'Ajouter une clé d’accès',
    added: 'Clé d’accès ajoutée',
    offer: { title: 'Gagnez du temps avec une clé d’accès', action: 'Créer' },
    remove: {
      action: 'Retirer {{name}}',
      title: 'Retirer cette clé d’accès\u00a0?',
      body: 'Elle ne vous connectera plus. Vous pourrez ensuite la supprimer de votre gestionnaire de mots de passe.',
      confirm: 'Retirer',
      done: 'Clé d’accès retirée',
    },
  },
  errors: {
    email_missing: 'Saisissez une adresse e-mail.',
    email_invalid: 'Saisissez une seule adresse, comme nom@example.com.',
    email_undeliverable:
      'Impossible d’écrire à cette adresse. Vérifiez son orthographe.',
    sign_in_code_length: 'Saisissez les 6 chiffres.',
    sign_in_code_wrong:
      'Ce code est incorrect. Regardez le dernier e-mail reçu.',
    sign_in_code_spent:
      'C’était le dernier essai pour ce code. Demandez-en un autre.',
    sign_in_code_expired: 'Ce code n’est plus valable. Demandez-en un autre.',
    too_many_codes:
      'Trop de codes ont été envoyés. Réessayez dans {{minutes}} min ou utilisez une clé d’accès.',
    too_many_guesses:
      'Trop de codes incorrects. Réessayez dans {{minutes}} min.',
    too_many_requests: 'Trop de demandes. Réessayez plus tard.',
    signed_out: 'Votre session a pris fin. Reconnectez-vous.',
    passkey_expired: 'Le délai est dépassé. Réessayez la clé d’accès.',
    passkey_refused: 'La clé d’accès n’a pas pu être vérifiée. Réessayez.',
    passkey_unknown:
      'Cette clé d’accès a été retirée de son compte. Connectez-vous avec un code par e-mail.',
    passkey_not_found: 'Cette clé d’accès a déjà été retirée.',
    too_many_passkeys: 'Retirez une clé d’accès avant d’en ajouter une autre.',
    organization_name_too_short: 'Saisissez un nom d’au moins 2 caractères.',
    organization_name_too_long: `Réduisez le nom à ${LIMITS.organizationName} caractères.`,
    contact_line_too_long: `Réduisez la ligne de contact à ${LIMITS.contactLine} caractères.`,
    display_name_too_long: `Réduisez le nom à ${LIMITS.displayName} caractères.`,
    test_interval_invalid: `Saisissez un nombre entier de jours, jusqu’à ${MAX_TEST_INTERVAL_DAYS}.`,
    last_member:
      'Vous êtes maintenant le dernier membre\u00a0: l’organisation serait effacée aussi. Rien n’a été supprimé.',
  },
};
