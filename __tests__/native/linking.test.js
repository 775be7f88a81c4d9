import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEPENDENCIES, pathOf, ROOT } from './projectFiles.js';

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};
const NATIVE_PACKAGES = Object.keys(DEPENDENCIES).filter(name =>
  existsSync(pathOf('node_modules', name, 'android')),
);

const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    [pathOf('node_modules/react-native/cli.js'), ...args],
    { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' },
  );

let config;
let output;
beforeAll(() => {
  config = reactNative('config');
  output = mkdtempSync(path.join(tmpdir(), 'voltmark-codegen-'));
});
afterAll(() => rmSync(output, { recursive: true }));

test.each(['android', 'ios'])(
  'autolinking finds every package that %s needs',
  platform => {
    const hasFirebase = existsSync(pathOf(FIREBASE_FILES[platform]));
    const needed = NATIVE_PACKAGES.filter(
      name =>
        (hasFirebase || !name.includes('firebase')) &&
        (platform === 'android' || !name.endsWith('barcode-scanner')),
    );
    const linked = Object.values(JSON.parse(config).dependencies).filter(
      ({ platforms }) => platforms[platform],
    );
    expect(needed).toContain('react-native-vision-camera');
    expect(linked.map(({ name }) => name).sort()).toEqual(needed.sort());
  },
);

test('codegen reads every linked package’s specification', () => {
  // Where CocoaPods leaves the list of linked packages for codegen.
  const linking = path.join(output, 'build/generated/autolinking');
  mkdirSync(linking, { recursive: true });
  writeFileSync(path.join(linking, 'autolinking.json'), config);

  reactNative('codegen', '--platform=all', `--outputPath=${output}`);

  const files = readdirSync(output, { recursive: true });
  expect(files.map(file => path.basename(file))).toEqual(
    expect.arrayContaining([
      'HtmlToPdfSpec.h',
      'NativeHtmlToPdfSpec.java',
      'RNShareSpec.h',
      'NativeRNShareSpec.java',
    ]),
  );
  const components = files.find(file =>
    file.endsWith('RCTThirdPartyComponentsProvider.mm'),
  );
  expect(readFileSync(path.join(output, components), 'utf8')).toMatch(
    /RNCWebView/,
  );
}, 180_000);
