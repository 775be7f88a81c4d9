export default {
  battery: 'Batería',
  batteries: 'Baterías',
  count_one: '{{count}}\u00a0batería',
  count_other: '{{count}}\u00a0baterías',
  starting: 'Arranque',
  charging: 'Carga',
  startingSystem: 'Sistema de arranque',
  chargingSystem: 'Sistema de carga',
  stateOfHealth: 'Estado de salud',
  stateOfCharge: 'Estado de carga',
  health: 'salud',
  healthFigure: '{{percent}} de salud',
  about: 'aprox. {{percent}}',
  onFloat: 'En flotación, lo normal en reserva',
  readings: 'Lecturas',
  cca: '{{cca, number}} CCA',
  rating: '{{kind}}, {{cca, number}} CCA nominales',
  position: 'Batería {{position}}',
  positions_one: 'Batería {{positions}}',
  positions_other: 'Baterías {{positions}}',
  newBattery: 'Batería nueva',
  noAsset: 'Sin equipo',
  sample: 'Ejemplo',
  vin: 'VIN',
  batteryCode: 'Código de batería',
  types: { flooded: 'húmeda', agm: 'AGM' },
  kinds: {
    car: 'Automóvil',
    heavy_duty: 'Vehículo pesado',
    marine: 'Embarcación',
    rv: 'Autocaravana',
    equipment: 'Maquinaria',
    ev: 'Eléctrico',
    ups: 'SAI',
    telecom: 'Telecom',
  },
  verdicts: {
    good: 'Buena',
    charge_retest: 'Cargar y repetir',
    replace: 'Sustituir',
    bad_cell: 'Celda dañada',
    ok: 'OK',
    low: 'Tensión baja',
    high: 'Tensión alta',
    not_tested: 'Sin probar',
  },
  fields: {
    testerSerial: 'Probador',
    testedAt: 'Hora de la prueba',
    nominalV: 'Tensión nominal',
    batteryType: 'Tipo de batería',
    ratedCca: 'Nominal',
    measuredCca: 'Medido',
    ocv: 'En reposo',
    crankV: 'Arranque',
    chargeV: 'Carga',
  },
  limits: {
    ofRated: 'mínimo {{percent}} del nominal',
    atLeast: '{{volts}} V o más',
    between: 'de {{from}} a {{to}} V',
  },
  interval: {
    days_one: 'en {{count}} día',
    days_other: 'en {{count}} días',
    months_one: 'en {{count}} mes',
    months_other: 'en unos {{count}} meses',
    unknown: 'en la próxima revisión',
  },
  advice: {
    battery: {
      good: 'Puede seguir en servicio. Repite la prueba {{interval}}.',
      watch:
        'Pasó la prueba, pero hay que vigilarla. Revisa sus conexiones y repite la prueba antes de lo habitual.',
      ageing:
        'Está envejeciendo: prevé su cambio antes del calor o el frío intensos.',
      topUp: 'Su carga es algo baja para una batería AGM: recárgala.',
      tooFlat:
        'Está muy descargada para evaluarla; la cifra de salud es provisional.',
      chargeRetest: 'Cárgala, repite la prueba y busca una fuga de corriente.',
      shortedCell:
        '{{volts}} es típico de una celda en cortocircuito: sustitúyela si marca lo mismo tras cargarla.',
      notHoldingCharge:
        'No retiene la carga conectada al cargador, lo que indica una celda en cortocircuito. Sustitúyela si vuelve a marcar lo mismo.',
      weak: 'Da {{measured, number}} de sus {{rated, number}} CCA nominales y puede fallar cuando haga falta.',
      confirmAndReplace:
        'Si se probó en el vehículo, confírmalo en los bornes. Después, sustitúyela.',
      confirmAndReplace_standby:
        'Si se probó dentro del banco, confírmalo en los bornes. Después, sustitúyela.',
      retestAndReplace:
        'Tiene carga superficial: enciende los faros 15 s y espera cinco minutos. Luego repite la prueba en los bornes y sustitúyela si vuelve a fallar.',
      badCell:
        'Marca menos de {{badCellLimit}} V, lo que indica una celda dañada.',
      healthMisleads:
        'La cifra de salud es provisional: con una celda dañada, la batería falla marque lo que marque.',
      doNotCharge:
        'Sustitúyela. No cargues una batería caliente, hinchada o congelada.',
    },
    starting: {
      ok: 'La tensión se mantuvo durante el arranque.',
      fixBatteryFirst:
        'Una batería débil o descargada también lo causa. Resuelve primero la batería y repite la prueba de arranque.',
      checkStarter:
        'La batería está bien: revisa cables, masas y consumo del motor de arranque. Ten en cuenta el frío.',
      not_tested: 'No se midió la tensión de arranque.',
    },
    charging: {
      ok: 'La tensión de carga está dentro del rango.',
      overcharging:
        'Es una avería, y la sobrecarga arruina la batería. Revisa el regulador y su cableado, y repárala antes de instalar una batería.',
      notCharging:
        'Es una avería: la batería no recibe carga. Revisa correa, conexiones, fusible y alternador.',
      outOfRange:
        'Repite con consumos encendidos: los alternadores inteligentes van de {{smartFrom}} a {{smartTo}} V por diseño. Luego revisa correa, conexiones y regulador.',
      not_tested: 'No se midió la tensión de carga.',
    },
    wholeString:
      'Ha fallado al menos una cuarta parte de este banco. Conviene plantearse sustituirlo entero.',
  },
  cautions: {
    voltageSetting: {
      title: 'Revisa el ajuste de 6/12 V del probador',
      body: '{{volts}} no corresponde a una batería de {{nominal}} V. Con un ajuste erróneo, los resultados también lo son.',
    },
    surfaceCharge: {
      title: 'Carga superficial',
      body: 'Una carga reciente elevó la tensión. Enciende los faros 15 s, espera cinco minutos y repite la prueba.',
    },
    testerClock: {
      title: 'El reloj del probador puede estar mal',
      body: 'El historial y los vencimientos usan la hora en que se guardó la prueba.',
    },
  },
  errors: {
    vin_length: 'Un VIN tiene 17 caracteres.',
    vin_characters: 'Un VIN solo tiene letras y dígitos.',
    vin_look_alike:
      'Un VIN nunca lleva I, O ni Q. Prueba con 1 en vez de I, y 0 en vez de O o Q.',
    vin_not_found: 'Ese código de barras no contiene un VIN.',
    battery_code_length: 'Un código de batería tiene 12 o 13 dígitos.',
    battery_code_characters: 'Un código de batería solo tiene dígitos.',
    battery_code_check_digit:
      'El dígito de control no coincide. Compara cada dígito con la etiqueta.',
    battery_code_rounded:
      'Una hoja de cálculo redondeó este código. Escribe todos sus dígitos, como texto.',
  },
};
