export default {
  battery: {
    good: 'La batería superó la prueba y puede seguir en servicio.',
    ageing:
      'Está envejeciendo: conviene prever su cambio antes del calor o el frío intensos.',
    topUp: 'Su carga es algo baja: conviene recargarla.',
    tooFlat:
      'La batería está demasiado descargada para evaluarla; su salud es provisional.',
    chargeRetest:
      'Hay que cargarla, repetir la prueba y averiguar por qué se descargó.',
    shortedCell:
      'Puede tener una celda dañada: si marca lo mismo tras cargarla, hay que sustituirla.',
    notHoldingCharge:
      'No retiene la carga del cargador y puede tener una celda dañada. Si otra prueba lo confirma, hay que sustituirla.',
    weak: 'La batería ha perdido demasiada fuerza y puede fallar cuando haga falta.',
    confirmAndReplace: 'Hay que sustituirla.',
    retestAndReplace:
      'Estaba recién cargada: hay que repetir la prueba en reposo y sustituirla si vuelve a fallar.',
    badCell:
      'Su tensión indica una celda dañada, que no se arregla al cargarla.',
    healthMisleads: 'Su salud es provisional.',
    doNotCharge:
      'Hay que sustituirla, y no cargarla si está caliente, hinchada o congelada.',
  },
  watch: {
    falling: 'Pierde fuerza con rapidez.',
    weak: 'Está mucho más débil que las demás.',
    below: 'Puede que no se esté cargando del todo.',
    above: 'Su tensión supera con mucho la de las demás.',
    plan: 'Conviene repetir la prueba antes de un mes y prever su cambio.',
    check: 'Conviene revisarla, con sus conexiones, antes de un mes.',
  },
  starting: {
    ok: 'La tensión se mantuvo al arrancar el motor.',
    fixBatteryFirst:
      'Al motor puede costarle arrancar, probablemente por la batería. Conviene repetir la prueba una vez resuelto eso.',
    checkStarter:
      'Al motor puede costarle arrancar, aunque la batería está bien. Hay que revisar el motor de arranque y sus cables.',
    not_tested: 'No formó parte de la prueba.',
  },
  charging: {
    ok: 'La tensión fue correcta durante esta prueba.',
    overcharging:
      'La batería recibe una sobrecarga que la arruinará. Hay que repararlo pronto, y antes de instalar otra batería.',
    notCharging:
      'La batería no recibe carga y se agotará. Hay que reparar pronto el sistema de carga.',
    outOfRange:
      'Puede acortar la vida de la batería, aunque en algunos vehículos es normal. Conviene revisar el sistema de carga.',
    outOfRange_standby:
      'Puede acortar la vida de la batería. Conviene revisar el cargador.',
    not_tested: 'No formó parte de la prueba.',
  },
  cautions: {
    voltageSetting:
      'El ajuste de 6/12 V del probador no parece el de esta batería, así que el resultado no es fiable. Hay que repetir la prueba.',
    surfaceCharge:
      'Estaba recién cargada y por eso marca una tensión alta. Una prueba en reposo mostraría su carga real.',
    testerClock:
      'Este informe lleva la fecha en que se guardó la prueba. No afecta a las lecturas.',
  },
  nextTest: 'Conviene repetir la prueba antes del {{date}}.',
  notTheBattery: 'El fallo es ajeno a la batería y requiere atención.',
  notJudged: 'No se puede evaluar hasta repetir la prueba.',
  weakestInString: 'Un banco es tan fuerte como su batería más débil.',
  test_one: 'Hay que probarla.',
  test_other: 'Hay que probarlas.',
};
