export default {
  title: 'Nouveau test',
  hint: 'Cadrez le code du testeur',
  gallery: 'Galerie',
  pickImage: 'Choisir dans la galerie',
  takeStill: 'Prendre une photo',
  readingPhoto: 'Lecture de l’image',
  holdSteady: 'Ne bougez pas',
  unreadable: 'Code illisible – recommencez',
  torch: 'Lampe',
  zoom: 'Zoom 2×',
  fixedFocus:
    'Cet appareil ne fait pas le point de près. Tenez-le à environ 30 cm.',
  causes: {
    not_a_tester_code: { any: 'Ce n’est pas le code d’un testeur de batterie' },
    unknown_version: {
      any: 'La version de code « {{value}} » n’est pas prise en charge',
    },
    malformed: { any: 'Le testeur a écrit une entrée sans valeur' },
    repeated_key: { any: 'Le testeur a écrit « {{value}} » deux fois' },
    missing_field: { any: 'Le testeur a omis une valeur : {{field}}' },
    bad_value: {
      any: '{{field}} : « {{value}} » n’est pas une valeur possible',
      nominalV: 'Les batteries de {{value}} V ne sont pas prises en charge',
      batteryType:
        'Les batteries « {{value}} » ne sont pas prises en charge, seulement les ouvertes et les AGM',
      ratedCca:
        'Une valeur nominale de {{value}} CCA n’est pas prise en charge',
      testedAt: 'La date du testeur n’existe pas. Réglez son horloge',
    },
  },
  camera: {
    denied: {
      title: 'L’accès à la caméra est désactivé',
      hint: 'Voltmark n’utilise la caméra que pour lire des codes et ne garde aucune image. Autorisez-la dans les réglages du téléphone.',
    },
    missing: {
      title: 'Aucune caméra disponible',
      hint: 'Cet appareil n’a pas de caméra arrière.',
    },
    failed: {
      title: 'La caméra est indisponible',
      hint: 'Elle s’est arrêtée, ou une autre app l’utilise. Fermez cette app et réessayez.',
    },
    openSettings: 'Ouvrir les réglages',
  },
  barcode: {
    vin: {
      title: 'Scanner le VIN',
      hint: 'Sur le montant de porte ou le tableau de bord',
      wrongKind: 'Ce code ne contient pas de VIN',
      typeIt: 'Ou saisissez le VIN',
      placeholder: '17 lettres et chiffres',
      use: 'Utiliser ce VIN',
    },
    battery: {
      title: 'Scanner la batterie',
      hint: 'Utilisez le code-barres de son étiquette',
      wrongKind: 'Ce n’est pas un code batterie',
      typeIt: 'Ou saisissez le code batterie',
      placeholder: '12 ou 13 chiffres',
      use: 'Utiliser ce code',
    },
    serial: {
      title: 'Scanner le n° de série',
      hint: 'Visez le code du n° de série, pas celui du produit',
      wrongKind: 'Ce code ne contient pas de numéro de série',
      typeIt: 'Ou saisissez le numéro de série',
      placeholder: 'Sur son étiquette',
      use: 'Utiliser ce numéro',
    },
  },
  tips: {
    title: 'Rien ne se lit ?',
    glare: 'Inclinez le testeur pour éviter les reflets.',
    distance: 'Reculez et utilisez le zoom 2×.',
    focus: 'Essuyez son écran, puis touchez pour faire le point.',
  },
  samples: {
    title: 'Codes d’exemple',
    lead: 'Ces codes remplacent un testeur. Scannez-en un depuis un autre écran, ou touchez « Essayer ».',
    tryIt: 'Essayer',
    picture: 'Code QR : {{title}}',
    notCounted:
      'Issu d’un code d’exemple. Il ne compte jamais dans le verdict ni la tendance d’un équipement.',
    good: {
      title: 'Batterie saine',
      detail: 'Les trois contrôles sont réussis.',
    },
    chargeRetest: {
      title: 'Batterie déchargée',
      detail: 'Trop peu chargée pour être jugée.',
    },
    replace: {
      title: 'Batterie usée',
      detail: 'Chargée, mais trop faible au démarrage.',
    },
    badCell: {
      title: 'Batterie en panne',
      detail: 'Sa tension s’est effondrée.',
    },
    startingLow: {
      title: 'Démarrage lent',
      detail: 'La tension chute au démarrage.',
    },
    chargingLow: {
      title: 'Sous-charge',
      detail: 'L’alternateur fournit trop peu.',
    },
    chargingHigh: { title: 'Surcharge', detail: 'L’alternateur fournit trop.' },
    sixVolt: {
      title: 'Batterie de 6 V',
      detail: 'Chaque seuil de tension est divisé par deux.',
    },
    badChecksum: {
      title: 'Code abîmé',
      detail: 'Sa somme de contrôle est fausse : aucun test n’est créé.',
    },
  },
  review: {
    title: 'Vérifier le test',
    saved: 'Test enregistré',
    discardTitle: 'Abandonner ce test ?',
    discardBody:
      'Il n’a pas été enregistré. Il faudrait scanner le code à nouveau.',
  },
  edit: {
    title: 'Modifier le test',
  },
  notes: {
    label: 'Notes',
    placeholder: 'Ajouter des notes',
    hint: 'Les notes figurent sur le rapport.',
  },
  duplicate: {
    title: 'Déjà enregistré',
    body: 'Voici le test créé à partir de ce code.',
    differsTitle: 'Même testeur, même heure, mesures différentes',
    differsBody:
      'Ci-dessous, le test déjà enregistré. Le code que vous venez de scanner indique : {{result}}.',
    discardTitle: 'Abandonner le nouveau scan ?',
    saveSeparately: 'Enregistrer comme test distinct',
  },
  errors: {
    serial_missing: 'Saisissez le numéro de série.',
    no_code_in_photo:
      'Aucun code de testeur dans cette image. Essayez-en une plus proche et plus nette.',
  },
};
