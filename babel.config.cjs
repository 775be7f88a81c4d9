const { readApiUrl, readSettings } = require('./scripts/phoneSettings.cjs');

module.exports = api => {
  // Gradle and Xcode both bundle through here, so a release without an address fails on either.
  const apiUrl = readApiUrl(readSettings(), { release: api.env('production') });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-define', { 'process.env.VOLTMARK_API_URL': apiUrl }]],
  };
};
