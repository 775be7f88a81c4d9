const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its file, so it is left out where that is missing.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_FILES)
      .filter(([, file]) => !existsSync(path.join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // iOS scans with the system's own reader, and ML Kit does not build for the simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
