export default {
  by: 'Por {{name}}',
  lowest: 'mínimo {{percent}}',
  lesser: '{{word}}: {{figure}}',
  partTested: 'Probadas: {{some}} de {{all}}',
  declined: '{{label}} (rechazado)',
  openElsewhere: 'Otras pruebas dejaron fallos pendientes',
  stillOpen: 'Pendiente · {{label}}',
  newBatteries_one: 'Batería nueva',
  newBatteries_other: '{{count}} baterías nuevas',
  battery: {
    good: 'Batería buena, {{health}}',
    watch: 'Vigilar la batería, {{health}}',
  },
  and: {
    charging_high: 'y carga alta',
    charging_low: 'y carga baja',
    starting_low: 'y arranque bajo',
  },
};
