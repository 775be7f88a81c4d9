export default {
  trial: {
    start: 'Probar un ejemplo',
    scan: 'Escanear un probador',
    title: 'Resultado',
    issuer: 'El nombre de tu negocio',
    signIn: 'Inicia sesión para guardar',
  },
  kept: {
    waiting_one: 'Tu prueba está pendiente de guardar',
    waiting_other: 'Tus {{count}} pruebas están pendientes de guardar',
    ask: '¿Guardar esta prueba anterior?',
    askSample: '¿Guardar este ejemplo anterior?',
    readOn:
      'Se leyó en este teléfono el {{date}}, sin ninguna sesión iniciada.',
    alreadySaved: 'Esa prueba ya estaba guardada',
    discard: 'Descartar',
    discarded_one: 'Prueba descartada',
    discarded_other: '{{count}} pruebas descartadas',
  },
  next: {
    title: 'Próximos pasos',
    hide: 'Ocultar los próximos pasos',
    header: {
      title: 'Prepara tu encabezado',
      hint: 'Tu logotipo y contacto en cada informe',
    },
    import: {
      title: 'Importa tus equipos',
      hint: 'Desde un libro de Excel o un archivo CSV',
    },
    invite: {
      title: 'Invita a tus compañeros',
      hint: 'Todos ven las mismas pruebas',
    },
  },
};
