export default {
  battery: 'Battery',
  batteries: 'Batteries',
  count_one: '{{count}}\u00a0battery',
  count_other: '{{count}}\u00a0batteries',
  starting: 'Starting',
  charging: 'Charging',
  startingSystem: 'Starting system',
  chargingSystem: 'Charging system',
  stateOfHealth: 'State of health',
  stateOfCharge: 'State of charge',
  health: 'health',
  healthFigure: '{{percent}} health',
  about: 'about {{percent}}',
  onFloat: 'On float charge, as is normal on standby',
  readings: 'Readings',
  cca: '{{cca, number}} CCA',
  rating: '{{kind}}, rated {{cca, number}} CCA',
  position: 'Battery {{position}}',
  positions_one: 'Battery {{positions}}',
  positions_other: 'Batteries {{positions}}',
  newBattery: 'New battery',
  noAsset: 'No asset',
  sample: 'Sample',
  vin: 'VIN',
  batteryCode: 'Battery code',
  types: { flooded: 'flooded', agm: 'AGM' },
  kinds: {
    car: 'Car',
    heavy_duty: 'Heavy duty',
    marine: 'Marine',
    rv: 'RV',
    equipment: 'Equipment',
    ev: 'EV',
    ups: 'UPS',
    telecom: 'Telecom',
  },
  verdicts: {
    good: 'Good',
    charge_retest: 'Charge and retest',
    replace: 'Replace',
    bad_cell: 'Bad cell',
    ok: 'OK',
    low: 'Low',
    high: 'High',
    not_tested: 'Not tested',
  },
  fields: {
    testerSerial: 'Tester',
    testedAt: 'Test time',
    nominalV: 'Nominal voltage',
    batteryType: 'Battery type',
    ratedCca: 'Rated',
    measuredCca: 'Measured',
    ocv: 'Open circuit',
    crankV: 'Cranking',
    chargeV: 'Charging',
  },
  limits: {
    ofRated: 'needs {{percent}} of rated',
    atLeast: '{{volts}} V or more',
    between: '{{from}} to {{to}} V',
  },
  interval: {
    days_one: 'in {{count}} day',
    days_other: 'in {{count}} days',
    months_one: 'in about {{count}} month',
    months_other: 'in about {{count}} months',
    unknown: 'at the next service',
  },
  advice: {
    battery: {
      good: 'Keep it in service. Test again {{interval}}.',
      watch:
        'It passed, but needs watching. Check its connections, and test it again sooner than usual.',
      ageing:
        'It is ageing, so plan a replacement before very hot or cold weather.',
      topUp: 'Its charge is a little low for an AGM battery, so top it up.',
      tooFlat: 'It is too flat to judge, so the health figure is provisional.',
      chargeRetest: 'Charge it, test again and look for a drain.',
      shortedCell:
        '{{volts}} is typical of a shorted cell: replace it if it still reads so after charging.',
      notHoldingCharge:
        'It is not holding charge on the charger, which points to a shorted cell. Replace it if a retest reads the same.',
      weak: 'It gives {{measured, number}} of its rated {{rated, number}} CCA and may fail when it is needed.',
      confirmAndReplace:
        'If it was tested in the vehicle, confirm at its posts. Then replace it.',
      confirmAndReplace_standby:
        'If it was tested in the string, confirm at its posts. Then replace it.',
      retestAndReplace:
        'It has a surface charge, so turn the headlamps on for 15 s and wait five minutes. Then retest at its posts, and replace it if it fails again.',
      badCell:
        'It reads under {{badCellLimit}} V, which points to a failed cell.',
      healthMisleads:
        'Its health figure is provisional: a battery with a bad cell fails whatever that reads.',
      doNotCharge:
        'Replace it. Do not charge a hot, swollen or frozen battery.',
    },
    starting: {
      ok: 'The voltage held up while cranking.',
      fixBatteryFirst:
        'A weak or flat battery causes this too. Fix the battery first, then repeat the starting test.',
      checkStarter:
        'The battery is good, so check the cables, grounds and starter draw. Allow for cold weather.',
      not_tested: 'No cranking voltage was measured.',
    },
    charging: {
      ok: 'The charging voltage is in range.',
      overcharging:
        'This is a fault, and overcharging ruins a battery. Check the regulator and its wiring, and fix it before fitting a battery.',
      notCharging:
        'This is a fault: the battery is not being charged. Check the belt, connections, fuse and alternator.',
      outOfRange:
        'Retest with electrical loads on: smart alternators run from {{smartFrom}} to {{smartTo}} V by design. Then check the belt, connections and regulator.',
      not_tested: 'No charging voltage was measured.',
    },
    wholeString:
      'A quarter or more of this string has failed. Consider replacing the whole string.',
  },
  cautions: {
    voltageSetting: {
      title: 'Check the tester’s 6/12 V setting',
      body: '{{volts}} does not fit a {{nominal}} V battery. With the wrong setting, these verdicts are wrong too.',
    },
    surfaceCharge: {
      title: 'Surface charge',
      body: 'Recent charging has raised the voltage. Turn the headlamps on for 15 s, wait five minutes and test again.',
    },
    testerClock: {
      title: 'The tester’s clock may be wrong',
      body: 'History and due dates use the time that the test was saved.',
    },
  },
  errors: {
    vin_length: 'A VIN has 17 characters.',
    vin_characters: 'A VIN has only letters and digits.',
    vin_look_alike: 'A VIN never has I, O or Q. Try 1 for I, and 0 for O or Q.',
    vin_not_found: 'That barcode holds no VIN.',
    battery_code_length: 'A battery code has 12 or 13 digits.',
    battery_code_characters: 'A battery code has only digits.',
    battery_code_check_digit:
      'The check digit doesn’t match. Compare each digit with the label.',
    battery_code_rounded:
      'A spreadsheet has rounded this code. Enter all of its digits, as text.',
  },
};
