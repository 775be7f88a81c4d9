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
  readings: 'Lecturas',
  cca: '{{cca}} CCA',
  rating: '{{kind}}, {{cca}} CCA nominales',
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
    low: 'Baja',
    high: 'Alta',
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
      ageing:
        'Está envejeciendo: prevé su cambio antes del calor o el frío intensos.',
      topUp: 'Su carga es algo baja para una batería AGM: recárgala.',
      tooFlat:
        'Está muy descargada para evaluarla; la cifra de salud es provisional.',
      chargeRetest: 'Cárgala, repite la prueba y busca una fuga de corriente.',
      shortedCell:
        '{{volts}} es típico de una celda en cortocircuito: sustitúyela si marca lo mismo tras cargarla.',
      weak: 'Da {{measured}} de sus {{rated}} CCA nominales y puede fallar cuando haga falta.',
      confirmAndReplace:
        'Si se probó en el vehículo, confírmalo en los bornes. Después, sustitúyela.',
      confirmAndReplace_standby:
        'Si se probó dentro del banco, confírmalo en los bornes. Después, sustitúyela.',
      badCell:
        'Marca menos de {{badCellLimit}} V, lo que indica una celda dañada.',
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
      outOfRange:
        'Repite con consumos encendidos: los alternadores inteligentes van de {{smartFrom}} a {{smartTo}} V por diseño. Luego revisa correa, conexiones y regulador.',
      not_tested: 'No se midió la tensión de carga.',
    },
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
    floatCharge: {
      title: 'En carga de flotación',
      body: 'El cargador mantiene alta la tensión, que por eso no indica el estado de carga.',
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
