export default {
  recipientCopied:
    'Destinataire copié : {{recipient}}. Collez-le dans l’application de votre choix.',
  errors: {
    camera_unavailable:
      'Ce téléphone n’a pas d’appareil photo utilisable par Voltmark.',
    photo_permission_denied:
      'Voltmark n’a pas accès à l’appareil photo. Autorisez-le dans les réglages du téléphone ou choisissez une image dans la galerie.',
    photo_pick_failed:
      'Impossible d’ouvrir cette photo. Choisissez-en une autre.',
    storage_failed:
      'Voltmark n’a pas pu utiliser le stockage du téléphone. Libérez de l’espace et réessayez.',
    keychain_failed:
      'Voltmark n’a pas pu accéder à votre session sur ce téléphone. Déverrouillez-le et réessayez.',
    pdf_failed: 'Impossible de créer le PDF. Réessayez.',
    file_write_failed:
      'Impossible de créer le fichier. Libérez de l’espace et réessayez.',
    file_save_failed:
      'Impossible d’enregistrer le fichier à cet endroit. Choisissez un autre dossier.',
    file_read_failed:
      'Impossible d’ouvrir ce fichier. S’il est stocké en ligne, téléchargez-le d’abord.',
    file_too_large:
      'Ce fichier dépasse {{megabytes}} Mo. Divisez-le en fichiers plus petits.',
    share_failed: 'Impossible de lancer le partage. Réessayez.',
    mail_failed:
      'Impossible d’ouvrir l’e-mail. Réessayez ou utilisez Partager.',
    print_failed:
      'Impossible de lancer l’impression. Réessayez ou enregistrez le PDF.',
    passkey_none:
      'Ce téléphone n’a pas de clé d’accès pour Voltmark. Connectez-vous avec un code reçu par e-mail.',
    passkey_exists: 'Ce téléphone a déjà une clé d’accès pour votre compte.',
    passkey_unsupported:
      'Ce téléphone ne peut pas encore garder de clés d’accès. Il lui faut un verrouillage d’écran et un gestionnaire de mots de passe.',
    passkey_failed:
      'La clé d’accès n’a pas fonctionné. Réessayez ou utilisez un code reçu par e-mail.',
  },
};
