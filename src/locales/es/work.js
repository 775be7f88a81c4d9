export default {
  title: 'Lista de trabajo',
  search: 'Buscar en esta lista',
  showAll: 'Ver toda la lista',
  overdue: 'Con retraso',
  several: '{{some}} de {{all}} baterías',
  untested: '{{some}} de {{all}} sin probar',
  last: 'Última: {{health}}, {{date}}',
  skipped_one: '{{batteries}} omitida el {{date}}',
  skipped_other: '{{batteries}} omitidas el {{date}}',
  replace: {
    title: 'Con fallo, de peor a mejor',
    emptyTitle: 'Nada que sustituir',
    emptyHint:
      'Un equipo aparece aquí cuando una de sus baterías falla una prueba.',
  },
  retest: {
    title: 'No se pudieron evaluar',
    emptyTitle: 'Nada que repetir',
    emptyHint:
      'Un equipo aparece aquí cuando una batería está demasiado descargada para evaluarla o se midió con el ajuste equivocado.',
  },
  check: {
    title: 'Averías y baterías que vigilar',
    emptyTitle: 'Nada que revisar',
    emptyHint:
      'Un equipo aparece aquí cuando tiene un fallo de arranque o de carga, o una batería que vigilar.',
  },
  due: {
    title: 'Nunca probados',
    emptyTitle: 'Todo al día',
    emptyHint: 'Un equipo aparece aquí cuando toca probarlo de nuevo.',
  },
};
