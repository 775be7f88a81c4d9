export default {
  title: 'Detalle de la prueba',
  spokenVerdicts:
    'Batería: {{battery}}, {{percent}} de salud. Arranque: {{starting}}. Carga: {{charging}}.',
  notTested: {
    both: 'No se probaron el arranque ni la carga.',
    starting: 'No se probó el arranque.',
    charging: 'No se probó la carga.',
  },
  inDoubt: 'No actúes hasta comprobar el ajuste.',
  watched: 'Por sí sola, esta prueba es correcta.',
  history: 'Historial del equipo',
  attachHint: 'Asocia uno para crear su historial',
  report: 'Informe',
  previewReport: 'Vista previa del PDF · N.º {{number}}',
  testedBy: {
    named: 'Probada por {{name}}',
    you: 'Probada por ti',
    member: 'Probada por alguien del personal',
  },
  scannedBy: {
    named: 'También la escaneó {{name}}',
    you: 'También la escaneaste tú',
    member: 'También la escaneó alguien del personal',
  },
  you: 'Tú',
  member: 'Alguien del personal',
  addName: 'Añade tu nombre para los informes y el personal',
  jobNumber: 'N.º de orden',
  location: 'Ubicación',
  sharedBy: 'Compartida por {{name}}',
  readOnly: 'Esta prueba es de solo lectura.',
  notBackedUp: 'No se pudo respaldar esta prueba',
  notDeleted: 'No se pudo eliminar esta prueba',
  backup: {
    synced: 'respaldada',
    local: 'pendiente de sincronizar',
    failed: 'solo en este teléfono',
  },
  delete: {
    test: {
      title: '¿Eliminar esta prueba?',
      body: 'Desaparece para toda tu organización. Durante 30 días podrás restaurarla en Ajustes.',
      done: 'Prueba eliminada',
    },
    scan: {
      title: '¿Eliminar tu escaneo?',
      body: 'Tus notas se eliminan con él. La prueba se conserva, porque otra persona también la escaneó.',
      done: 'Escaneo eliminado',
    },
  },
  goneTitle: 'Esta prueba ya no está',
  goneHint: 'Se eliminó o ya no se comparte contigo.',
};
