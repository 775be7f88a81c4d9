export default {
  show: 'Mostrar',
  all: 'Todos',
  archived: 'Archivados',
  count_one: '{{count, number}} equipo',
  count_other: '{{count, number}} equipos',
  sameVin: 'Mismo VIN',
  empty: {
    title: 'Aún no hay equipos',
    hint: 'Añade un vehículo, una embarcación o un sistema de respaldo para seguir sus baterías.',
  },
  emptyGroup: {
    title: 'No hay equipos en este grupo',
    hint: 'Añade uno, o elige «Todos los grupos» y usa «Seleccionar» para traer algunos.',
  },
  allArchived: {
    title: 'Aquí todo está archivado',
    hint: 'Toca «Archivados» para verlo. Un equipo vuelve cuando se prueba.',
  },
  noMatchTitle: 'Ningún equipo coincide',
  noMatchHint:
    'Prueba con menos letras, una matrícula, un cliente o parte del VIN.',
  showAll: 'Ver todos los equipos',
};
