export default {
  title: 'Informe de baterías de la flota',
  contents: {
    label: 'Contenido del informe',
    summary: 'Resumen',
    assets: 'Con equipos',
    visits: 'Con visitas',
  },
  headline: {
    failed_one:
      '{{count, number}} de {{total, number}} equipos necesita batería',
    failed_other:
      '{{count, number}} de {{total, number}} equipos necesitan batería',
    check_one:
      '{{count, number}} de {{total, number}} equipos necesita revisión',
    check_other:
      '{{count, number}} de {{total, number}} equipos necesitan revisión',
    due_one: 'Toca probar {{count, number}} de {{total, number}} equipos',
    due_other: 'Toca probar {{count, number}} de {{total, number}} equipos',
    untested_one:
      '{{count, number}} de {{total, number}} equipos tiene baterías sin probar',
    untested_other:
      '{{count, number}} de {{total, number}} equipos tienen baterías sin probar',
    good: 'Los {{total, number}} equipos están en buen estado',
    none: 'Ningún equipo en este periodo',
  },
  only: {
    failed: 'El equipo necesita batería',
    check: 'El equipo necesita revisión',
    due: 'Toca probar el equipo',
    untested: 'El equipo tiene baterías sin probar',
    good: 'El equipo está en buen estado',
  },
  also: {
    check_one: 'Otro necesita revisión.',
    check_other: 'Otros {{count, number}} necesitan revisión.',
    due_one: 'Toca probar uno más.',
    due_other: 'Toca probar {{count, number}} más.',
    untested_one: 'Otro tiene baterías sin probar.',
    untested_other: 'Otros {{count, number}} tienen baterías sin probar.',
  },
  asOf: 'Situación a {{date}}.',
  figures: {
    tests_one: 'prueba',
    tests_other: 'pruebas',
    failed_one: 'batería con fallo',
    failed_other: 'baterías con fallo',
    replaced_one: 'sustituida',
    replaced_other: 'sustituidas',
    life_one: 'mes de vida mediana',
    life_other: 'meses de vida mediana',
  },
  trend: {
    onTime: 'Probados a tiempo',
    failed: 'Baterías con fallo',
  },
  openWork: 'Trabajo pendiente',
  everyAsset: 'Todos los equipos',
  worstFirst: 'De peor a mejor',
  estimate:
    'La cifra a seis meses se estima según la tendencia de cada batería',
  about_one: 'aprox. {{count, number}}',
  about_other: 'aprox. {{count, number}}',
  more_one: 'y {{count, number}} más',
  more_other: 'y {{count, number}} más',
  columns: {
    asset: 'Equipo',
    since: 'Desde',
    note: 'Nota',
    detail: 'Detalles',
    standing: 'Estado',
    batteries: 'Baterías',
    lowest: 'Salud mínima',
    tested: 'Última prueba',
    due: 'Próxima prueba',
    code: 'Código',
    now: 'Ahora',
    soon: 'Más en 6 meses',
  },
  footnotes: {
    visits:
      'Tras la lista de equipos va el informe de cada visita del periodo.',
    onTime:
      'Un equipo va a tiempo si cada batería se probó dentro de su intervalo.',
    life_one:
      'La vida mediana es la de la única batería sustituida con fecha de instalación conocida.',
    life_other:
      'La vida mediana es la de las {{count, number}} baterías sustituidas con fecha de instalación conocida.',
  },
  mail: {
    attached: 'Se adjunta el informe de baterías ({{period}}).',
    withVisits:
      'Se adjunta el informe de baterías ({{period}}), con el de cada visita.',
  },
  workList: {
    share: 'Compartir esta lista',
    count_one: '{{count, number}} equipo',
    count_other: '{{count, number}} equipos',
    searched: 'Solo figuran los equipos que coinciden con «{{query}}».',
    attached: 'Se adjunta la lista de trabajo.',
  },
  errors: {
    fleet_report_too_long:
      'Un archivo admite hasta {{limit}} páginas. Elige arriba una versión más breve, o vuelve y elige un grupo o menos días.',
    work_list_too_long:
      'Un archivo admite hasta {{limit}} páginas. Vuelve y limita la lista a un grupo o a una búsqueda, o exporta los equipos a una hoja de cálculo.',
    work_list_not_ready:
      'Se están contando los registros nuevos. La lista aparecerá aquí en un momento.',
  },
};
