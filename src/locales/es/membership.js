export default {
  totals: {
    both: '{{tests}} y {{assets}}',
    tests_one: '{{count, number}} prueba',
    tests_other: '{{count, number}} pruebas',
    assets_one: '{{count, number}} equipo',
    assets_other: '{{count, number}} equipos',
    unknown: 'todas sus pruebas y equipos',
  },
  lastAdmin: {
    title: 'Elige antes otro administrador',
    body: 'Solo tú administras {{name}}. Haz administrador a otro miembro antes de irte.',
    action: 'Abrir Personal',
  },
  join: {
    title: 'Unirme a otra organización',
    hint: 'Cámbiate con un código de invitación',
    unavailable: 'Ahora no puedes unirte',
    codeHint: 'Pídeselo a un administrador de esa organización.',
    records: 'Tus registros',
    closes:
      'Eres el único miembro de {{name}}, así que se cerrará al unirte y terminarán sus conexiones. Tiene {{records}}.',
    closesEmpty:
      '{{name}} no tiene pruebas ni equipos, y se cerrará al unirte.',
    bring: {
      title: 'Llevármelos',
      detail: 'Los verá la organización, pero no sus conexiones.',
    },
    erase: {
      title: 'Borrarlos',
      detail: 'Empiezas solo con los de la organización.',
      question: '¿Borrar {{records}}?',
      warning:
        'No se puede deshacer. Para guardar una copia, exporta antes desde Equipos.',
      confirm: 'Borrar y unirme',
    },
    action: 'Unirme',
    done: 'Te uniste a {{name}}',
  },
  leave: {
    action: 'Salir de la organización',
    hint: 'Conservas tu cuenta',
    title: '¿Salir de esta organización?',
    access: {
      title: 'Sales de {{name}}',
      body: 'Sus registros se quitan de tus teléfonos. Necesitarás una invitación para volver.',
    },
    tests: {
      title: 'Tus pruebas se quedan en ella',
      body: 'Conservan sus notas y tu nombre.',
    },
    waiting:
      'Voltmark hace antes la copia. Podrás exportar las pruebas que no logre enviar.',
    confirm: 'Salir',
    done: 'Saliste de {{name}}',
  },
  kept: {
    title: 'Este teléfono aún guarda los registros de {{name}}',
    body: 'Volverán cuando te unas de nuevo. Si el servidor la perdió, créala otra vez con el mismo nombre.',
  },
  unsent: {
    title_one: '{{count}} prueba quedó sin enviar',
    title_other: '{{count}} pruebas quedaron sin enviar',
    export: 'Exportar',
    sheetTitle: 'Pruebas sin enviar',
    lead_one:
      '{{name}} no recibió esta prueba. Expórtala como hoja de cálculo o déjala aquí: se subirá si vuelves a unirte.',
    lead_other:
      '{{name}} no recibió estas {{count}} pruebas. Expórtalas como hoja de cálculo o déjalas aquí: se subirán si vuelves a unirte.',
    share: 'Compartir archivo',
    save: 'Guardar archivo',
    saved: 'Se guardó el archivo',
    fileName: 'Voltmark pruebas sin enviar',
    discard: 'Eliminar de este teléfono',
    discardTitle_one: '¿Eliminar {{count}} prueba sin enviar?',
    discardTitle_other: '¿Eliminar {{count}} pruebas sin enviar?',
    discardBody:
      'No se puede deshacer. Los archivos que exportaste se conservan.',
  },
  errors: {
    records_not_chosen: 'Elige si te llevas tus registros o los borras.',
    not_last_member:
      'Hay alguien más en tu organización, así que sus registros se quedan en ella. No se cambió nada.',
    member_left: 'Saliste de la organización desde otro teléfono.',
    account_deleted: 'Esta cuenta se eliminó.',
  },
};
