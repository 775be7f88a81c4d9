export default {
  findings: 'Hallazgos',
  showAll: 'Ver los {{all}} hallazgos',
  someBatteries: '{{some}} de {{all}} baterías',
  by: 'Por {{name}}',
  provisional: 'provisional',
  steps: {
    retestAndReplace:
      'Elimina la carga superficial, repite la prueba y sustitúyela',
    notHoldingCharge: 'No retiene la carga: posible celda en cortocircuito',
    shortedCell: 'Típico de una celda en cortocircuito',
    overcharging: 'Repáralo antes de instalar una batería',
    notCharging: 'Avería: la batería no recibe carga',
    outOfRange: 'Repite la prueba con consumos encendidos',
    checkStarter: 'Revisa cables, masas y motor de arranque',
    fixBatteryFirst: 'Repite la prueba de arranque con una batería buena',
  },
  age: {
    new: 'Nueva',
    months_one: '{{count}} mes',
    months_other: '{{count}} meses',
    years_one: '{{count}} año',
    years_other: '{{count}} años',
  },
  warranty: {
    holds: 'En garantía',
    until: 'En garantía hasta el {{date}}',
  },
};
