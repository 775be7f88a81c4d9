import { LIMITS } from '../../../rules/limits.js';

export default {
  errors: {
    asset_name_missing: 'Saisissez un nom.',
    asset_name_too_long: `Limitez le nom à ${LIMITS.assetName} caractères.`,
    asset_kind_unknown: 'Choisissez l’une des catégories proposées.',
    make_too_long: `Limitez la marque à ${LIMITS.make} caractères.`,
    model_too_long: `Limitez le modèle à ${LIMITS.model} caractères.`,
    year_invalid: `Saisissez une année de ${LIMITS.firstYear} à ${LIMITS.lastYear}.`,
    notes_too_long: `Limitez les notes à ${LIMITS.notes} caractères.`,
    battery_count_invalid: `Saisissez un nombre de batteries de 1 à ${LIMITS.batteryCount}.`,
    position_invalid: `Choisissez une position de batterie de 1 à ${LIMITS.batteryCount}.`,
    group_name_missing: 'Saisissez un nom.',
    group_name_too_long: `Limitez le nom à ${LIMITS.groupName} caractères.`,
    group_name_taken: 'Un autre groupe porte déjà ce nom.',
    plate_too_long: `Limitez la plaque à ${LIMITS.plate} caractères.`,
    serial_too_long: `Limitez le numéro de série à ${LIMITS.serial} caractères.`,
    customer_name_too_long: `Limitez le nom à ${LIMITS.customerName} caractères.`,
    phone_invalid: `Saisissez un numéro de téléphone de ${LIMITS.phone} caractères au plus.`,
    battery_label_too_long: `Limitez le nom de la batterie à ${LIMITS.batteryLabel} caractères.`,
    job_number_too_long: `Limitez le numéro d’intervention à ${LIMITS.jobNumber} caractères.`,
    fitted_on_invalid: 'Saisissez une date qui existe.',
    warranty_months_invalid: `Saisissez un nombre de mois de 1 à ${LIMITS.warrantyMonths}.`,
    restore_expired: `La suppression date de plus de ${LIMITS.restoreDays} jours. La restauration n’est plus possible.`,
    group_deleted: 'Ce groupe a été supprimé.',
    test_code_invalid:
      'Le code du testeur n’est pas valide. Capturez-le de nouveau.',
    record_time_invalid:
      'La date n’est pas valide. Vérifiez l’horloge du téléphone, puis enregistrez de nouveau.',
    record_malformed:
      'Une partie de cette fiche est endommagée. Modifiez-la et enregistrez-la de nouveau.',
    record_of_another_organization:
      'Cette fiche appartient à une autre organisation. Vous ne pouvez pas la modifier.',
    test_of_another_member:
      'Seule la personne qui a enregistré ce test, ou un administrateur, peut le modifier.',
    push_of_another_member:
      'Ces modifications ont été enregistrées sous un autre compte. Déconnectez-vous, puis reconnectez-vous.',
    push_too_large: `Le serveur accepte au plus ${LIMITS.pushBatch} fiches à la fois. Mettez l’application à jour.`,
  },
};
