export default {
  title: 'Nueva prueba',
  hint: 'Encuadra el código del probador',
  gallery: 'Galería',
  pickImage: 'Elegir imagen de la galería',
  takeStill: 'Tomar una foto',
  readingPhoto: 'Leyendo la imagen',
  holdSteady: 'No te muevas',
  unreadable: 'Código ilegible – vuelve a capturarlo',
  torch: 'Linterna',
  zoom: 'Zoom 2×',
  fixedFocus: 'Esta cámara no enfoca de cerca. Sostenla a unos 30 cm.',
  causes: {
    not_a_tester_code: { any: 'No es el código de un probador de baterías' },
    unknown_version: {
      any: 'La versión de código «{{value}}» no es compatible',
    },
    malformed: { any: 'El probador escribió una entrada sin valor' },
    repeated_key: { any: 'El probador escribió «{{value}}» dos veces' },
    missing_field: { any: 'El probador omitió un valor: {{field}}' },
    bad_value: {
      any: '{{field}}: «{{value}}» no es un valor posible',
      nominalV: 'Las baterías de {{value}} V no son compatibles',
      batteryType:
        'Las baterías «{{value}}» no son compatibles, solo húmedas y AGM',
      ratedCca: 'Un valor nominal de {{value}} CCA no es compatible',
      testedAt: 'La fecha del probador no existe. Ajusta su reloj',
    },
  },
  camera: {
    denied: {
      title: 'El acceso a la cámara está desactivado',
      hint: 'Voltmark solo usa la cámara para leer códigos y no guarda imágenes. Permítelo en los ajustes del teléfono.',
    },
    missing: {
      title: 'No hay cámara disponible',
      hint: 'Este dispositivo no tiene cámara trasera.',
    },
    failed: {
      title: 'La cámara no está disponible',
      hint: 'Se detuvo, u otra app la está usando. Cierra esa app y vuelve a intentarlo.',
    },
    openSettings: 'Abrir ajustes',
  },
  barcode: {
    vin: {
      title: 'Escanear VIN',
      hint: 'Busca en el marco de la puerta o el tablero',
      wrongKind: 'Ese código no contiene un VIN',
      typeIt: 'O escribe el VIN',
      placeholder: '17 letras y dígitos',
      use: 'Usar este VIN',
    },
    battery: {
      title: 'Escanear batería',
      hint: 'Usa el código de barras de su etiqueta',
      wrongKind: 'Ese no es un código de batería',
      typeIt: 'O escribe el código de batería',
      placeholder: '12 o 13 dígitos',
      use: 'Usar este código',
    },
    serial: {
      title: 'Escanear n.º de serie',
      hint: 'Usa el código del n.º de serie, no el del producto',
      wrongKind: 'Ese código no contiene un número de serie',
      typeIt: 'O escribe el número de serie',
      placeholder: 'De su etiqueta',
      use: 'Usar este número',
    },
  },
  tips: {
    title: '¿No lo lee?',
    glare: 'Inclina el probador para evitar reflejos.',
    distance: 'Aléjate y usa el zoom 2×.',
    focus: 'Limpia su pantalla y toca para enfocar.',
  },
  samples: {
    title: 'Códigos de ejemplo',
    lead: 'Estos códigos sustituyen a un probador. Escanea uno desde otra pantalla o toca «Probar».',
    tryIt: 'Probar',
    picture: 'Código QR: {{title}}',
    notCounted:
      'Procede de un código de ejemplo. No cuenta para el resultado ni la tendencia de un equipo.',
    good: { title: 'Batería sana', detail: 'Supera las tres comprobaciones.' },
    chargeRetest: {
      title: 'Batería descargada',
      detail: 'Con muy poca carga para evaluarla.',
    },
    replace: {
      title: 'Batería gastada',
      detail: 'Cargada, pero sin fuerza de arranque.',
    },
    badCell: {
      title: 'Batería averiada',
      detail: 'Su tensión se ha desplomado.',
    },
    startingLow: {
      title: 'Arranque lento',
      detail: 'La tensión cae al arrancar.',
    },
    chargingLow: {
      title: 'Carga insuficiente',
      detail: 'El alternador da muy poco.',
    },
    chargingHigh: {
      title: 'Sobrecarga',
      detail: 'El alternador da demasiado.',
    },
    sixVolt: {
      title: 'Batería de 6 V',
      detail: 'Cada límite de tensión se reduce a la mitad.',
    },
    badChecksum: {
      title: 'Código dañado',
      detail: 'Su suma de control falla y no se crea ninguna prueba.',
    },
  },
  review: {
    title: 'Revisar prueba',
    saved: 'Prueba guardada',
    discardTitle: '¿Descartar esta prueba?',
    discardBody: 'No se ha guardado. Tendrías que volver a escanear el código.',
  },
  edit: {
    title: 'Editar prueba',
  },
  notes: {
    label: 'Notas',
    placeholder: 'Añadir notas',
    hint: 'Las notas aparecen en el informe.',
  },
  duplicate: {
    title: 'Ya está guardada',
    body: 'Esta es la prueba que se creó con ese código.',
    differsTitle: 'Mismo probador y hora, lecturas distintas',
    differsBody:
      'Abajo está la prueba guardada antes. El código que acabas de escanear indica: {{result}}.',
    discardTitle: '¿Descartar el nuevo escaneo?',
    saveSeparately: 'Guardar como prueba aparte',
  },
  errors: {
    serial_missing: 'Escribe el número de serie.',
    no_code_in_photo:
      'No se encontró un código de probador en esa imagen. Usa una más cercana y nítida.',
  },
};
