export default {
  intro: {
    title: 'Importa tu lista',
    hint: 'Un archivo de Excel (.xlsx) de hasta {{sheet, number}} filas, o un CSV de hasta {{csv, number}}.',
    columns: 'Úsala tal como está',
    columnsHint: 'Cada fila solo necesita un nombre, una matrícula o un VIN',
    again: 'Importa de nuevo para actualizar',
    againHint: 'Verás cada cambio antes de guardarlo',
    undo: 'Deshazlo con un toque',
    undoHint: 'Se conservan los equipos probados o editados después',
  },
  choose: 'Elegir archivo',
  chooseAnother: 'Elegir otro archivo',
  reading: 'Leyendo el archivo',
  saving: 'Importando',
  row: 'Fila {{row}}',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  match: {
    title: 'Asignar columnas',
    column: 'Columna {{letter}}',
    empty: 'Vacía',
    unused: 'Omitir',
    taken: 'En lugar de «{{heading}}»',
    moreMatched_one: '{{count, number}} asignada más',
    moreMatched_other: '{{count, number}} asignadas más',
    moreUnused_one: '{{count, number}} columna omitida',
    moreUnused_other: '{{count, number}} columnas omitidas',
    namelessTitle: '¿Qué columna da nombre a tus equipos?',
    namelessBody: 'Asigna una a Nombre, Matrícula o VIN.',
    answerFirst_one: 'Responde {{count, number}} pregunta',
    answerFirst_other: 'Responde {{count, number}} preguntas',
    preview_one: 'Revisar {{count, number}} equipo',
    preview_other: 'Revisar {{count, number}} equipos',
  },
  fields: {
    vin: 'VIN o serie',
    status: 'Activo o vendido',
    assetId: 'ID de equipo de Voltmark',
  },
  source: {
    title: 'Archivo',
    sheet: 'Hoja',
    headings: 'Encabezados',
    noHeadings: 'Ninguno',
    noHeadingsHint: 'La lista empieza en la primera fila',
  },
  questions: {
    title_one: '{{count, number}} pregunta',
    title_other: '{{count, number}} preguntas',
    word: '¿Qué es «{{word}}»?',
    noWord_one: '¿Qué es la fila sin tipo?',
    noWord_other: '¿Qué son las filas sin tipo?',
    fromRows: 'Sugerido por el VIN o el modelo',
    fromWord: 'Sugerido por el texto',
    notSaid: 'El archivo no lo dice',
    rowByRow: 'Según VIN o modelo',
    leaveOut: 'Omitir',
    count: '{{kind}}: ¿cuántas baterías?',
    same: '¿Es tu equipo {{name}}?',
    differs: '{{field}}: {{before}} aquí, y {{after}} en el archivo',
    answers: {
      same: 'Sí, actualizarlo',
      same_vin: 'Sí, corregir su VIN',
      another: 'Otro equipo',
      another_vin: 'Otro vehículo',
    },
    choose: 'Elegir',
    other: 'Otro',
  },
  lists: {
    added: 'Nuevos',
    changed: 'Con cambios',
    withProblems: 'Por revisar',
    leftOut: 'Omitidos',
    unchanged: 'Sin cambios',
  },
  listHints: {
    added: 'Se añadirán estos equipos.',
    changed: 'Solo cambian estos valores. Las celdas vacías no cambian nada.',
    withProblems:
      'Estas celdas no se pueden usar tal cual. El resto de cada fila se importa.',
    leftOut: 'Estas filas no se importarán.',
    unchanged: 'Ya tienes estos equipos, con los mismos valores.',
  },
  preview: {
    title: 'Vista previa',
    show: 'Filas que mostrar',
    nothingNew: 'Nada nuevo que importar',
    change: '{{before}} → {{after}}',
    none: 'Vacío',
    no: 'No',
    cell: '{{heading}} «{{value}}»',
    keep: 'Importar de todos modos',
    zeroRestored: '0 inicial del código restaurado',
    vinCheckDigit: 'El dígito de control del VIN no coincide',
  },
  confirm_one: 'Importar {{count, number}} equipo',
  confirm_other: 'Importar {{count, number}} equipos',
  last: {
    title: 'Se importó {{fileName}}',
    added_one: '{{count, number}} equipo nuevo',
    added_other: '{{count, number}} equipos nuevos',
    changed_one: '{{count, number}} equipo modificado',
    changed_other: '{{count, number}} equipos modificados',
  },
  undone: 'Importación deshecha',
  spared_one:
    '{{count, number}} equipo se probó o editó después y se queda como está.',
  spared_other:
    '{{count, number}} equipos se probaron o editaron después y se quedan como están.',
  errors: {
    csv_not_utf8:
      'Este archivo no se puede leer tal cual. Elige el propio libro (.xlsx) o guárdalo como «CSV UTF-8».',
    csv_stray_quote:
      'La fila {{row}} tiene unas comillas sueltas ("). Quítalas y elige el archivo de nuevo.',
    csv_too_many_rows:
      'Este archivo tiene más de {{most, number}} filas. Divídelo e importa cada parte.',
    csv_extra_cells:
      'Esta fila tiene más celdas que encabezados. Pon entre comillas el texto que contenga el separador.',
    csv_space_before_quote: 'Quita el espacio que hay antes de las comillas.',
    workbook_unreadable:
      'Este archivo está dañado o no es un libro de Excel. Ábrelo en tu hoja de cálculo y guárdalo como .xlsx.',
    workbook_old_or_locked:
      'Este libro es un .xls antiguo o tiene contraseña. Guárdalo como .xlsx sin contraseña.',
    workbook_too_large:
      'Este libro contiene más de {{megabytes}} MB de datos. Copia tu lista a un libro nuevo o guárdala como «CSV UTF-8».',
    sheet_too_many_rows:
      'Una hoja de este libro tiene más de {{most, number}} filas. Copia tu lista a un libro más pequeño o guárdala como «CSV UTF-8».',
    import_too_many_columns:
      'Esta lista tiene más de {{most}} columnas. Quita las que no necesites.',
    import_no_rows:
      'Este archivo no tiene equipos. Pon uno en cada fila, bajo los encabezados.',
    import_holds_tests:
      'Este archivo contiene pruebas. Elige uno que contenga equipos.',
    import_no_name: 'No tiene nombre, matrícula, VIN ni número de serie.',
    import_no_details:
      'A diferencia de las demás filas, no describe ningún equipo.',
    import_label: 'Parece un título o un pie de página.',
    import_total: 'Parece un total.',
    import_headings: 'Son encabezados.',
    import_other_table: 'Está en una tabla que no contiene equipos.',
    import_repeated_vin: 'La fila {{row}} tiene el mismo VIN.',
    import_repeated_name:
      'La fila {{row}} tiene el mismo nombre, y no las distingue ningún VIN, matrícula, serie ni grupo.',
    import_by_choice: 'Elegiste omitir este tipo.',
    import_kept_as_serial:
      'No es un VIN, así que se guarda como número de serie.',
    import_vin_taken: 'Otro de tus equipos tiene este VIN.',
    import_shared_group:
      'Ese grupo se comparte con una conexión, así que solo un administrador puede mover un equipo a él.',
    import_rounded:
      'La hoja de cálculo redondeó este número. Da formato de texto a su columna y escríbelo de nuevo.',
    import_lost_letter:
      'Se perdió una letra al guardar el archivo. Escríbela de nuevo.',
  },
};
