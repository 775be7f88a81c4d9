export default {
  gone: {
    own: '{{name}} a été supprimé',
    shared: '{{name}} n’est plus partagé avec vous',
  },
  form: {
    addTitle: 'Nouvel équipement',
    editTitle: 'Modifier l’équipement',
    name: 'Nom',
    namePlaceholder: 'Par exemple, Camion 14',
    kind: 'Catégorie',
    optional: 'Détails facultatifs',
    make: 'Marque',
    model: 'Modèle',
    year: 'Année',
    choose: {
      make: 'Choisir la marque',
      model: 'Choisir le modèle',
      year: 'Choisir l’année',
    },
    searchOrType: 'Cherchez ou saisissez',
    useTyped: 'Utiliser « {{text}} »',
    batteryCount: 'Nombre de batteries',
    fewer: 'Une batterie de moins',
    more: 'Une batterie de plus',
    vinCheckDigit:
      'La clé de contrôle ne correspond pas. C’est normal hors d’Amérique du Nord, vous pouvez donc enregistrer.',
    vinTaken: '{{name}} a déjà ce VIN.',
    customerEmail: 'E-mail du client',
    customerEmailHint: 'Les rapports par e-mail lui sont adressés.',
    notes: 'Notes',
    notesHint:
      'Seule votre organisation les voit. Elles ne figurent pas sur les rapports.',
    goneTitle: 'Cet équipement a été supprimé',
    goneBody: 'L’enregistrer l’ajoute à nouveau, sans ses tests.',
    delete: 'Supprimer l’équipement',
    deleteTitle: 'Supprimer {{name}} ?',
    deleteNoTests: 'Il n’a aucun test. Cette action est définitive.',
    deleteBody_one:
      'Son test est conservé, avec la mention « Sans équipement ». Cette action est définitive.',
    deleteBody_other:
      'Ses {{count, number}} tests sont conservés, avec la mention « Sans équipement ». Cette action est définitive.',
  },
};
