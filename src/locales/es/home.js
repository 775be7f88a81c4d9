export default {
  searchHint: 'VIN, código o nombre',
  recent: 'Pruebas recientes',
  matching: 'Pruebas encontradas',
  tiles: { replace: 'Sustituir', retest: 'Repetir', due: 'Vencidos' },
  empty: {
    title: 'Aún no hay pruebas',
    hint: 'Toca «Nueva prueba» y escanea el código de tu probador. ¿No lo tienes a mano? Usa un ejemplo.',
  },
  noMatch: {
    title: 'Ninguna prueba coincide',
    hint: 'Busca por el nombre de un equipo, parte de un VIN o un código de batería.',
    showAll: 'Ver todas las pruebas',
  },
  offline: {
    title: 'Sin conexión',
    waiting_one: '{{count}} prueba pendiente de sincronizar',
    waiting_other: '{{count}} pruebas pendientes de sincronizar',
    nothingWaiting:
      'Sigue probando. Todo se sincronizará al volver la conexión.',
  },
  failed_one: 'No se pudo respaldar {{count}} cambio',
  failed_other: 'No se pudieron respaldar {{count}} cambios',
  discardRefused: 'Descartar los cambios rechazados',
  discardRefusedBody:
    'Se deshace cada cambio rechazado y vuelve la versión de tu organización.',
  delayed: 'La sincronización va con retraso',
  downloading: 'Descargando tus pruebas',
};
