// Stands in for each library's native half, with the results and errors in its Kotlin, Java,
// Swift or Objective-C. The library's own JavaScript runs on top. Import this before an adapter.
import { NativeModules, Platform } from 'react-native';

export const onAndroid = Platform.OS === 'android';
export const CACHE = onAndroid
  ? '/data/user/0/com.voltmark.app/cache'
  : '/var/mobile/App/Library/Caches';
export const TEMPORARY = onAndroid ? CACHE : '/var/mobile/App/tmp';

export const nativeError = (code, message = code) =>
  Object.assign(new Error(message), { code });

const methods = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));
const EMITTER = ['addListener', 'removeListeners'];

// Path to bytes.
export const disk = new Map();

function fileAt(path) {
  if (!disk.has(path)) {
    throw nativeError('ENOENT');
  }
  return disk.get(path);
}

const within = folder =>
  [...disk.keys()].filter(path => `${path}/`.startsWith(`${folder}/`));

const fileSystem = {
  async mkdir() {},
  readFile: async path => fileAt(path).toString('base64'),
  async writeFile(path, base64) {
    disk.set(path, Buffer.from(base64, 'base64'));
  },
  async appendFile(path, base64) {
    disk.set(
      path,
      Buffer.concat([fileAt(path), Buffer.from(base64, 'base64')]),
    );
  },
  async moveFile(from, to) {
    disk.set(to, fileAt(from));
    disk.delete(from);
  },
  readDir: async folder =>
    within(folder).map(path => ({ path, name: path.slice(folder.length + 1) })),
  async unlink(target) {
    if (within(target).length === 0) {
      throw nativeError('ENOENT');
    }
    within(target).forEach(path => disk.delete(path));
  },
};

export const native = {
  HtmlToPdf: methods('convert'),
  ImagePicker: methods('launchCamera', 'launchImageLibrary'),
  Passkey: methods('create', 'get'),
  ReactNativeFs: {
    ...methods(...Object.keys(fileSystem)),
    getConstants: () => ({ CachesDirectoryPath: CACHE }),
  },
  ReactNativeKCKeepAwake: methods('activate', 'deactivate'),
  RNAsyncStorage: methods('getValues', 'setValues', 'removeValues', 'getKeys'),
  RNCClipboard: methods('setString', ...EMITTER),
  RNCDatePicker: methods('open', 'dismiss'),
  RNCGeolocation: methods('setConfiguration', 'getCurrentPosition', ...EMITTER),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: methods('configure', 'getCurrentState', ...EMITTER),
  RNCTimePicker: {},
  RNCWebViewModule: methods('shouldStartLoadWithLockIdentifier'),
  RNDeviceInfo: { appVersion: '1.0.0', ...methods(...EMITTER) },
  RNDocumentPicker: methods('pick', 'saveDocument', 'writeDocuments'),
  RNKeychainManager: {
    ...methods(
      'getGenericPasswordForOptions',
      'setGenericPasswordForOptions',
      'resetGenericPasswordForOptions',
    ),
    getConstants: () => ({}),
  },
  RNPermissions: methods(
    'check',
    'checkMultiple',
    'request',
    'requestMultiple',
    'openSettings',
  ),
  RNPrint: methods('print'),
  RNShare: {
    ...methods('open', 'shareSingle', 'isBase64File'),
    getConstants: () => ({ EMAIL: 'email' }),
  },
};
Object.assign(NativeModules, native);

// iOS answers for one permission at a time, and Android for a list.
export function answerPermissions(statusOf) {
  for (const call of ['check', 'request']) {
    native.RNPermissions[call].mockImplementation(async name => statusOf(name));
    native.RNPermissions[`${call}Multiple`].mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, statusOf(name)])),
    );
  }
}

export const refusal = (code, details = {}) => ({
  name: 'AppError',
  code,
  details,
});

beforeEach(() => {
  jest.useRealTimers();
  disk.clear();
  Object.values(native)
    .flatMap(Object.values)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset());
  Object.entries(fileSystem).forEach(([name, method]) =>
    native.ReactNativeFs[name].mockImplementation(method),
  );
});
