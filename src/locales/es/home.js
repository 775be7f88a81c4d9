export default {
  searchHint: 'Nombre, matrícula, VIN, cliente',
  empty: {
    title: 'Aún no hay pruebas',
    hint: 'Toca «Nueva prueba» y escanea el código de tu probador. ¿No lo tienes a mano? Usa un ejemplo.',
  },
  emptyGroup: {
    title: 'No hay pruebas en este grupo',
    hint: 'Las pruebas de sus equipos aparecerán aquí. Puedes elegir otro grupo arriba.',
  },
  noMatch: {
    title: 'Ninguna prueba coincide',
    hint: 'Prueba con un nombre, una matrícula, un teléfono, parte de un VIN o un número de orden o de informe.',
    showAssets_one: 'Ver el equipo que coincide',
    showAssets_other: 'Ver los {{count, number}} equipos que coinciden',
    showAll: 'Ver todas las pruebas',
  },
  failed_one: 'No se pudo respaldar {{count}} cambio',
  failed_other: 'No se pudieron respaldar {{count}} cambios',
  discardRefused: 'Descartar los cambios rechazados',
  discardRefusedBody:
    'Se deshace cada cambio rechazado y vuelve la versión de tu organización.',
  delayed: 'La sincronización va con retraso',
  downloading: 'Descargando tus pruebas',
};
