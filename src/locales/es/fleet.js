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
  history: {
    testOne: 'Probar batería',
    testBoth: 'Probar ambas',
    testAll: 'Probar todas',
    resume: 'Seguir ronda',
    report: 'Informe',
    emptyTitle: 'Aún no hay pruebas',
    emptyHint: 'Aquí verás sus pruebas y su evolución.',
    sharedTitle: 'Compartido por {{name}}',
    sharedBody: 'Puedes ver sus pruebas y crear informes, pero no modificarlo.',
    sameVin: 'Otro equipo tiene este VIN',
    open: 'Abrir',
    notBackedUp: 'Este equipo no tiene copia de seguridad',
  },
  chart: {
    latest: 'Salud por batería',
    previous: 'Batería anterior',
    next: 'Batería siguiente',
    trendOf: 'Evolución de la batería {{position}}',
    weakest: 'La batería {{position}} es la más débil',
    firstTest: 'Otra prueba dará la tendencia',
    provisional: 'cifra provisional',
    barsLabel:
      'Salud actual de {{all}} baterías. La más débil es la batería {{position}}, con {{percent}}.',
    linesLabel: 'Evolución del estado de salud.',
    point: '{{percent}} el {{date}}',
    life_one: 'Batería {{position}}: {{last}}.',
    life_other:
      'Batería {{position}}: {{count}} pruebas, de {{first}} a {{last}}.',
  },
  forecast: {
    only: {
      around: 'Puede llegar al {{limit}} hacia {{month}}',
      byNow: 'Puede haber bajado ya al {{limit}}',
    },
    named: {
      around:
        'La batería {{position}} puede llegar al {{limit}} hacia {{month}}',
      byNow: 'La batería {{position}} puede haber bajado ya al {{limit}}',
    },
    basis_one:
      'Estimación con {{tests}} pruebas: pierde {{count}} punto al año',
    basis_other:
      'Estimación con {{tests}} pruebas: pierde {{count}} puntos al año',
  },
};
