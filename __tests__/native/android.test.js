import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { WORDS } from '../../src/locales/index.js';
import { COLORS, FONTS } from '../../src/look/tokens.js';
import { DEPENDENCIES, pathOf, readText, VERSION } from './projectFiles.js';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});
const readXml = (...parts) => parser.parse(readText(...parts));

const { manifest } = readXml(MAIN, 'AndroidManifest.xml');
const gradle = readText('android/app/build.gradle');
const files = readdirSync(pathOf(MAIN), { recursive: true });
const xmlFiles = files.filter(file => file.endsWith('.xml'));

test.each(xmlFiles)('%s is well-formed', file => {
  expect(XMLValidator.validate(readText(MAIN, file))).toBe(true);
});

test('every resource that is named exists', () => {
  const xml = xmlFiles.map(file => readText(MAIN, file)).join('');
  const defined = [
    ...files
      .map(path.parse)
      .map(({ dir, name }) => `@${path.basename(dir).split('-')[0]}/${name}`),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];
  // AppCompat supplies the abc_ ones.
  const named = xml.match(/@\w+\/(?!abc_)\w+/g);
  expect(named).toContain('@drawable/ic_launcher_monochrome');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('with the packages’ manifests merged in, it asks only for what the adapters use', () => {
  const entries = Object.keys(DEPENDENCIES)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(pathOf(file)))
    .map(file => readXml(file).manifest)
    .concat(manifest)
    .flatMap(each => each['uses-permission'] ?? []);
  const asked = new Set(entries.map(({ name }) => name));
  entries
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => asked.delete(name));

  expect([...asked].map(name => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('app data stays on the phone, and only debug builds allow clear text', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});

test('it declares the app’s languages and version', () => {
  const { locale } = readXml(MAIN, 'res/xml/locales_config.xml')[
    'locale-config'
  ];
  expect(locale.map(({ name }) => name)).toEqual(Object.keys(WORDS));
  expect(gradle).toContain(`versionName "${VERSION}"`);
});

test.each(Object.values(FONTS))('%s is among the assets', font => {
  const [, assets] = gradle.match(/assets\.srcDir "(.+)"/);
  expect(
    existsSync(pathOf('android/app', assets, 'fonts', `${font}.ttf`)),
  ).toBe(true);
});

test.each([
  ['values', COLORS.light],
  ['values-night', COLORS.dark],
])('the colours in %s are the app’s', (folder, colors) => {
  const { color } = readXml(MAIN, 'res', folder, 'colors.xml').resources;
  expect(
    Object.fromEntries(color.map(each => [each.name, each['#text']])),
  ).toEqual({
    page: colors.page,
    link: colors.link,
    launch_page: colors['brand-page'],
  });
});
