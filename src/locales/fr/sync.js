export default {
  cutOff: {
    offline: 'Vous êtes hors ligne',
    unreachable: 'Le serveur est injoignable',
    resumes: 'Continuez vos tests. Tout se synchronisera automatiquement.',
  },
  notDownloaded: {
    title: 'Rien n’est encore téléchargé',
    hint: 'Les données de votre organisation apparaîtront après la première synchronisation. Vous pouvez tester en attendant.',
  },
  errors: {
    offline: 'Vous êtes hors ligne. Vérifiez la connexion et réessayez.',
    offline_connected:
      'Le serveur Voltmark est injoignable. Réessayez dans un instant.',
    timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
    bad_answer:
      'Ce réseau ne permet pas de joindre Voltmark. Identifiez-vous sur le Wi-Fi ou utilisez les données mobiles, puis réessayez.',
    server_error:
      'Le serveur a rencontré un problème. Réessayez dans un instant.',
    test_deleted: 'Ce test a été supprimé.',
    asset_deleted:
      'Cet équipement a été supprimé. Restaurez-le depuis Supprimés récemment, dans Réglages.',
  },
};
