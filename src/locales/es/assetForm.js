export default {
  hiding: {
    title_one: '¿Ocultar un hallazgo?',
    title_other: '¿Ocultar {{count, number}} hallazgos?',
    body: 'Las pruebas se conservan, pero las baterías que superen el nuevo número salen de las listas de trabajo y de los informes.',
    confirm: 'Reducir igualmente',
  },
};
