export default {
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
      hint: 'This device has no rear camera, or another app is using it.',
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
  },
};
