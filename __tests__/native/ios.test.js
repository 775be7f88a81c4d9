import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import { WORDS } from '../../src/locales/index.js';
import { FONTS } from '../../src/look/tokens.js';
import { pathOf, readText, VERSION } from './projectFiles.js';

const APP = 'ios/Voltmark';
const ASSETS = `${APP}/Images.xcassets`;
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  // Never asked for, but the App Store finds the call in the geolocation library.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = parse(readText(APP, 'Info.plist'));
const { objects, rootObject } = parse(
  readText(`${APP}.xcodeproj/project.pbxproj`),
);
const project = objects[rootObject];
const target = objects[project.targets[0]];

function filesUnder(id, folder) {
  const { children, path: own = '', sourceTree } = objects[id];
  const place = path.join(folder, own);
  if (sourceTree !== '<group>' || own === 'Pods') {
    return [];
  }
  return children?.flatMap(child => filesUnder(child, place)) ?? [place];
}

const namesInPhase = isa =>
  target.buildPhases
    .map(id => objects[id])
    .find(phase => phase.isa === isa)
    .files.map(id => objects[objects[id].fileRef].name);

const usageTexts = language =>
  parse(`{${readText(APP, `${language}.lproj/InfoPlist.strings`)}}`);

test('every file that the project lists exists', () => {
  const files = filesUnder(project.mainGroup, pathOf('ios'));
  expect(files).toContain(pathOf('src/assets/fonts/Inter-Bold.ttf'));
  expect(files.filter(file => !existsSync(file))).toEqual([]);
});

test('every Swift file is compiled, the scene delegate among them', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const compiled = namesInPhase('PBXSourcesBuildPhase');
  expect(compiled).toEqual(
    readdirSync(pathOf(APP)).filter(file => file.endsWith('.swift')),
  );
  expect(compiled).toContain(
    `${scene.UISceneDelegateClassName.split('.')[1]}.swift`,
  );
});

test('the fonts, usage texts and privacy manifest are bundled', () => {
  const fonts = Object.values(FONTS).map(font => `${font}.ttf`);
  expect(info.UIAppFonts).toEqual(fonts.sort());
  expect(namesInPhase('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...fonts,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('it explains the permissions that the adapters use, and no others', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(USAGE_KEYS);
  expect(info).toMatchObject(usageTexts('en'));
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['Camera', 'LocationWhenInUse'])",
  );
});

test.each(Object.keys(WORDS))(
  '"%s" is declared, with its usage texts',
  language => {
    expect(info.CFBundleLocalizations).toContain(language);
    expect(project.knownRegions).toContain(language);
    expect(Object.entries(usageTexts(language))).toEqual(
      USAGE_KEYS.map(key => [key, expect.stringMatching(/^Voltmark .+\.$/)]),
    );
  },
);

test('both configurations have the app’s version and the passkey domain', () => {
  for (const id of objects[target.buildConfigurationList].buildConfigurations) {
    const settings = objects[id].buildSettings;
    expect(settings.MARKETING_VERSION).toBe(VERSION);
    expect(parse(readText('ios', settings.CODE_SIGN_ENTITLEMENTS))).toEqual({
      'com.apple.developer.associated-domains': [
        'webcredentials:$(VOLTMARK_PASSKEY_DOMAIN)',
      ],
    });
  }
});

test('the pods’ deployment targets are raised after React Native has set them', () => {
  expect(readText('ios/Podfile')).toMatch(
    /react_native_post_install\(.*\)\s+raise_deployment_targets\(installer\)/,
  );
});

test('it tracks nobody and allows no clear text to the internet', () => {
  const privacy = parse(readText(APP, 'PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the icon and launch screen have their assets', () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const contents = set => JSON.parse(readText(ASSETS, set, 'Contents.json'));
  expect(contents(`${UIColorName}.colorset`).colors).toHaveLength(2);
  for (const set of ['AppIcon.appiconset', `${UIImageName}.imageset`]) {
    const listed = contents(set).images.map(({ filename }) => filename);
    expect(readdirSync(pathOf(ASSETS, set)).sort()).toEqual(
      ['Contents.json', ...listed].sort(),
    );
  }
});

test('the store icon is 1024 wide with no alpha channel', () => {
  const png = readFileSync(pathOf(ASSETS, 'AppIcon.appiconset/light.png'));
  const RGB = 2;
  expect({ width: png.readUInt32BE(16), colorType: png[25] }).toEqual({
    width: 1024,
    colorType: RGB,
  });
});
