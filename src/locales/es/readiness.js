export default {
  reading: 'Abriendo las pruebas anteriores…',
  summing: 'Calculando qué necesita cada equipo…',
};
