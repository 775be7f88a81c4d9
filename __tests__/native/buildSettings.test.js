import { spawnSync } from 'node:child_process';
import { findBundleFaults } from '../../scripts/findBundleFaults.js';
import phoneSettings from '../../scripts/phoneSettings.cjs';
import { ROOT } from './projectFiles.js';

const { readApiUrl, xcodeSettings } = phoneSettings;
const forRelease = (address, others) =>
  readApiUrl({ VOLTMARK_API_URL: address, ...others }, { release: true });

describe('the API’s address', () => {
  test('is the dev API in a debug build that sets none', () => {
    expect(readApiUrl({}, { release: false })).toBe(
      'http://localhost:5173/api',
    );
    expect(readApiUrl({ PORT: '6000' }, { release: false })).toBe(
      'http://localhost:6000/api',
    );
  });

  test.each([
    [' https://API.example.com/ ', 'https://api.example.com'],
    ['https://example.com:8443/voltmark/', 'https://example.com:8443/voltmark'],
  ])('reads "%s" as %s', (typed, address) => {
    expect(forRelease(typed)).toBe(address);
  });

  test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
    'cannot be %j in a release',
    address => {
      expect(() => forRelease(address)).toThrow('Set VOLTMARK_API_URL');
    },
  );

  test('gives Xcode its passkey domain, and a release refuses a stale one', () => {
    expect(
      xcodeSettings({
        VOLTMARK_API_URL: 'https://api.example.com/v',
        VOLTMARK_APPLE_TEAM: 'ABCDE12345',
      }),
    ).toBe(
      'DEVELOPMENT_TEAM = ABCDE12345\nVOLTMARK_PASSKEY_DOMAIN = api.example.com',
    );
    expect(() =>
      forRelease('https://api.example.com', {
        VOLTMARK_PASSKEY_DOMAIN: 'localhost',
      }),
    ).toThrow('pod install');
  });
});

describe('compiling index.js for a release', () => {
  const compile = address =>
    spawnSync(
      process.execPath,
      ['-p', "require('@babel/core').transformFileSync('index.js').code"],
      {
        cwd: ROOT,
        encoding: 'utf8',
        env: {
          ...process.env,
          BABEL_ENV: 'production',
          VOLTMARK_API_URL: address,
        },
      },
    );

  test('writes the address in', () => {
    expect(compile('https://api.example.com').stdout).toContain(
      'url:"https://api.example.com"',
    );
  });

  test('fails without one', () => {
    expect(compile('')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Set VOLTMARK_API_URL'),
    });
  });
});

describe('the bundle check', () => {
  const files = ['index.js', 'src/device/files.js', 'node_modules/a/test/b.js'];

  test('passes the app’s own files under 6 MB', () => {
    expect(findBundleFaults({ files, byteCount: 5_999_999 })).toEqual([]);
  });

  test('names what must not ship, and a bundle of 6 MB', () => {
    expect(
      findBundleFaults({
        files: [...files, 'dev/logins.js', 'test/records.js'],
        byteCount: 6_000_000,
      }),
    ).toEqual([
      'dev/logins.js must not ship',
      'test/records.js must not ship',
      'the bytecode must stay under 6 MB',
    ]);
  });
});
