export default {
  gone: {
    own: 'Se eliminó {{name}}',
    shared: '{{name}} ya no se comparte contigo',
  },
  form: {
    addTitle: 'Añadir equipo',
    editTitle: 'Editar equipo',
    name: 'Nombre',
    namePlaceholder: 'Por ejemplo, Camión 14',
    kind: 'Tipo',
    optional: 'Datos opcionales',
    make: 'Marca',
    model: 'Modelo',
    year: 'Año',
    choose: {
      make: 'Elegir marca',
      model: 'Elegir modelo',
      year: 'Elegir año',
    },
    searchOrType: 'Busca o escribe',
    useTyped: 'Usar “{{text}}”',
    batteryCount: 'Número de baterías',
    fewer: 'Una batería menos',
    more: 'Una batería más',
    vinCheckDigit:
      'El dígito de control no coincide. Es normal fuera de Norteamérica, así que puedes guardar.',
    vinTaken: '{{name}} ya tiene este VIN.',
    customerEmail: 'Correo del cliente',
    customerEmailHint: 'Los informes por correo van a esta dirección.',
    notes: 'Notas',
    notesHint: 'Solo las ve tu organización. No salen en los informes.',
    goneTitle: 'Este equipo se ha eliminado',
    goneBody: 'Al guardar se añade de nuevo, sin sus pruebas.',
    delete: 'Eliminar equipo',
    deleteTitle: '¿Eliminar {{name}}?',
    deleteNoTests: 'No tiene pruebas. No se puede deshacer.',
    deleteBody_one:
      'Su prueba se conserva como “Sin equipo”. No se puede deshacer.',
    deleteBody_other:
      'Sus {{count, number}} pruebas se conservan como “Sin equipo”. No se puede deshacer.',
  },
};
