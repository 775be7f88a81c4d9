const path = require('node:path');
const dotenv = require('dotenv');

const DEV_PORT = 5173;

// The environment, then .env. Xcode and Android Studio see only the file.
function readSettings() {
  const settings = { ...process.env };
  dotenv.config({
    path: path.join(__dirname, '..', '.env'),
    processEnv: settings,
    quiet: true,
  });
  return settings;
}

// A debug build with no address talks to `npm run dev`.
function readApiUrl(settings, { release }) {
  const address = settings.VOLTMARK_API_URL?.trim();
  if (!address && !release) {
    return `http://localhost:${settings.PORT || DEV_PORT}/api`;
  }
  const url = URL.canParse(address) ? new URL(address) : null;
  const protocols = release ? ['https:'] : ['https:', 'http:'];
  if (!protocols.includes(url?.protocol)) {
    throw new Error(
      `Set VOLTMARK_API_URL, in the environment or .env, to the server's https:// address. It is ${address ? `"${address}"` : 'not set'}.`,
    );
  }
  // Xcode passes in the domain that the last `pod install` wrote down.
  const signedFor = settings.VOLTMARK_PASSKEY_DOMAIN;
  if (release && signedFor && signedFor !== url.hostname) {
    throw new Error(
      `Passkeys are set up for ${signedFor}, and VOLTMARK_API_URL is on ${url.hostname}. Run "pod install" again.`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

// Xcode cannot read .env, so the Podfile saves this as ios/Settings.xcconfig.
function xcodeSettings(settings = readSettings()) {
  const { hostname } = new URL(readApiUrl(settings, { release: false }));
  return [
    `DEVELOPMENT_TEAM = ${settings.VOLTMARK_APPLE_TEAM ?? ''}`,
    `VOLTMARK_PASSKEY_DOMAIN = ${hostname}`,
  ].join('\n');
}

module.exports = { readApiUrl, readSettings, xcodeSettings };
