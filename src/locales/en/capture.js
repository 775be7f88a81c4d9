export default {
  title: 'New test',
  hint: 'Fit the tester’s code in the frame',
  gallery: 'Gallery',
  pickImage: 'Pick image from gallery',
  takeStill: 'Take a still photo',
  readingPhoto: 'Reading the picture',
  holdSteady: 'Hold steady',
  unreadable: 'Code unreadable – recapture',
  torch: 'Torch',
  zoom: '2× zoom',
  fixedFocus: 'This camera can’t focus up close. Hold it about 30 cm away.',
  causes: {
    not_a_tester_code: { any: 'This is not a battery tester’s code' },
    unknown_version: { any: 'Code version “{{value}}” is not supported' },
    malformed: { any: 'The tester wrote an entry with no value' },
    repeated_key: { any: 'The tester wrote “{{value}}” twice' },
    missing_field: { any: 'The tester left out a value: {{field}}' },
    bad_value: {
      any: '{{field}}: “{{value}}” is not a possible value',
      nominalV: '{{value}} V batteries are not supported',
      batteryType:
        '“{{value}}” batteries are not supported, only flooded and AGM',
      ratedCca: 'A rating of {{value}} CCA is not supported',
      testedAt: 'The tester’s date is not a real one. Set its clock',
    },
  },
  camera: {
    denied: {
      title: 'Camera access is off',
      hint: 'Voltmark uses the camera only to read codes, and keeps no pictures. Allow it in your phone’s settings.',
    },
    missing: {
      title: 'No camera is available',
      hint: 'This device has no rear camera.',
    },
    failed: {
      title: 'The camera is unavailable',
      hint: 'It stopped, or another app is using it. Close that app and try again.',
    },
    openSettings: 'Open settings',
  },
  barcode: {
    vin: {
      title: 'Scan VIN',
      hint: 'Look on the door jamb or the dash',
      wrongKind: 'That code holds no VIN',
      typeIt: 'Or type the VIN',
      placeholder: '17 letters and digits',
      use: 'Use this VIN',
    },
    battery: {
      title: 'Scan battery code',
      hint: 'Use the barcode on its label',
      wrongKind: 'That is not a battery code',
      typeIt: 'Or type the battery code',
      placeholder: '12 or 13 digits',
      use: 'Use this code',
    },
    serial: {
      title: 'Scan battery serial',
      hint: 'Use the serial’s own barcode, not the product’s',
      wrongKind: 'That code holds no serial number',
      typeIt: 'Or type the serial number',
      placeholder: 'From its label',
      use: 'Use this serial',
    },
  },
  tips: {
    title: 'Not reading?',
    glare: 'Tilt the tester away from glare.',
    distance: 'Move back, and use 2× zoom.',
    focus: 'Wipe its screen, then tap to focus.',
  },
  samples: {
    title: 'Sample codes',
    lead: 'These codes stand in for a tester. Scan one from another screen, or tap “Try it”.',
    tryIt: 'Try it',
    picture: 'QR code: {{title}}',
    notCounted:
      'Made from a sample code. It never counts toward an asset’s verdict or trend.',
    good: { title: 'Healthy battery', detail: 'All three checks pass.' },
    chargeRetest: {
      title: 'Flat battery',
      detail: 'Too low on charge to judge.',
    },
    replace: {
      title: 'Worn battery',
      detail: 'Charged, but short of cranking power.',
    },
    badCell: { title: 'Failed battery', detail: 'Its voltage has collapsed.' },
    startingLow: {
      title: 'Slow cranking',
      detail: 'The voltage sags while starting.',
    },
    chargingLow: {
      title: 'Undercharging',
      detail: 'The alternator gives too little.',
    },
    chargingHigh: {
      title: 'Overcharging',
      detail: 'The alternator gives too much.',
    },
    sixVolt: { title: '6 V battery', detail: 'Every voltage limit is halved.' },
    badChecksum: {
      title: 'Damaged code',
      detail: 'Its checksum fails, so no test is made.',
    },
  },
  review: {
    title: 'Review test',
    saved: 'Test saved',
    discardTitle: 'Discard this test?',
    discardBody:
      'It has not been saved. You would have to scan the code again.',
  },
  edit: {
    title: 'Edit test',
  },
  notes: {
    label: 'Notes',
    placeholder: 'Add notes',
    hint: 'Notes appear on the report.',
  },
  duplicate: {
    title: 'Already saved',
    body: 'This is the test that was made from that code.',
    differsTitle: 'Same tester and time, different readings',
    differsBody:
      'Below is the test saved earlier. The code that you just scanned says: {{result}}.',
    discardTitle: 'Discard the new scan?',
    saveSeparately: 'Save as a separate test',
  },
  errors: {
    serial_missing: 'Enter the serial number.',
    no_code_in_photo:
      'No tester code was found in that picture. Try a closer, sharper one.',
  },
};
