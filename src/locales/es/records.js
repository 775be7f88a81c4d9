import { LIMITS } from '../../../rules/limits.js';

export default {
  errors: {
    asset_name_missing: 'Escribe un nombre.',
    asset_name_too_long: `Acorta el nombre a ${LIMITS.assetName} caracteres.`,
    asset_kind_unknown: 'Elige uno de los tipos de la lista.',
    make_too_long: `Acorta la marca a ${LIMITS.make} caracteres.`,
    model_too_long: `Acorta el modelo a ${LIMITS.model} caracteres.`,
    year_invalid: `Escribe un año entre ${LIMITS.firstYear} y ${LIMITS.lastYear}.`,
    notes_too_long: `Acorta las notas a ${LIMITS.notes} caracteres.`,
    battery_count_invalid: `Escribe un número de baterías entre 1 y ${LIMITS.batteryCount}.`,
    position_invalid: `Elige una posición de batería entre 1 y ${LIMITS.batteryCount}.`,
    group_name_missing: 'Escribe un nombre.',
    group_name_too_long: `Acorta el nombre a ${LIMITS.groupName} caracteres.`,
    group_name_taken: 'Ya hay otro grupo con este nombre.',
    plate_too_long: `Acorta la matrícula a ${LIMITS.plate} caracteres.`,
    serial_too_long: `Acorta el número de serie a ${LIMITS.serial} caracteres.`,
    customer_name_too_long: `Acorta el nombre a ${LIMITS.customerName} caracteres.`,
    phone_invalid: `Escribe un número de teléfono de hasta ${LIMITS.phone} caracteres.`,
    battery_label_too_long: `Acorta el nombre de la batería a ${LIMITS.batteryLabel} caracteres.`,
    job_number_too_long: `Acorta el número de orden a ${LIMITS.jobNumber} caracteres.`,
    fitted_on_invalid: 'Escribe una fecha que exista.',
    warranty_months_invalid: `Escribe un número de meses entre 1 y ${LIMITS.warrantyMonths}.`,
    restore_expired: `Se eliminó hace más de ${LIMITS.restoreDays} días, así que ya no se puede restaurar.`,
    group_deleted: 'Este grupo se ha eliminado.',
    test_code_invalid:
      'El código del probador no es válido. Vuelve a capturarlo.',
    record_time_invalid:
      'La fecha no es válida. Revisa el reloj del teléfono y vuelve a guardar.',
    record_malformed:
      'Parte de este registro está dañada. Edítalo y vuelve a guardarlo.',
    record_of_another_organization:
      'Este registro es de otra organización, así que no puedes cambiarlo.',
    test_of_another_member:
      'Solo quien guardó esta prueba o un administrador puede cambiarla.',
    push_of_another_member:
      'Estos cambios se guardaron con otra sesión. Cierra la sesión y vuelve a iniciarla.',
    push_too_large: `El servidor acepta como máximo ${LIMITS.pushBatch} registros a la vez. Actualiza la app.`,
  },
};
