// Starts Metro, builds the debug app and opens it on a phone, emulator or simulator.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import phoneSettings from './phoneSettings.cjs';
import { startReactNative } from './reactNativeCli.js';

const [platform, ...options] = process.argv.slice(2);
const apiUrl = phoneSettings.readApiUrl(phoneSettings.readSettings(), {
  release: false,
});
const { hostname, port } = new URL(apiUrl);

function adb(...args) {
  const sdk = process.env.ANDROID_HOME;
  const program = sdk ? path.join(sdk, 'platform-tools', 'adb') : 'adb';
  return execFileSync(program, args, { encoding: 'utf8' });
}

// The dev API listens only on this computer's loopback, which the iOS simulator shares and Android does not.
function forwardApiToAndroid() {
  for (const [, serial] of adb('devices').matchAll(/^(.+)\tdevice\r?$/gm)) {
    adb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
}

// Metro's cache may hold another address.
const metro = startReactNative(['start', '--reset-cache']);
const build = startReactNative([
  `run-${platform}`,
  '--no-packager',
  ...options,
]);
const [exitCode] = await once(build, 'exit');

if (exitCode !== 0) {
  metro.kill();
  process.exitCode = 1;
} else if (hostname === 'localhost') {
  if (platform === 'android') {
    forwardApiToAndroid();
  }
  console.log(`The app talks to ${apiUrl}. Keep "npm run dev" running.`);
}
