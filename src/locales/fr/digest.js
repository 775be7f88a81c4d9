export default {
  title: 'Résumé par e-mail',
  hint: 'Les échecs, le travail en attente et les tests à faire',
  next: '{{choice}} · prochain le {{date}}',
  lead: 'Les échecs, le travail en attente et les tests à faire, envoyés à {{email}}.',
  choices: {
    weekly: 'Chaque semaine',
    monthly: 'Chaque mois',
    off: 'Désactivé',
  },
  when: { weekly: 'Le lundi matin', monthly: 'Le 1er du mois, le matin' },
  note: 'Rien n’est envoyé s’il n’y a rien à signaler. À l’enregistrement, il prend la langue et le fuseau horaire de ce téléphone.',
  paused: 'En pause depuis la restauration du serveur',
  pausedHint: 'Enregistrez pour le recevoir de nouveau.',
};
