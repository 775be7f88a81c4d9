import { render } from '@testing-library/react-native';
import fc from 'fast-check';
import { NativeModules } from 'react-native';
import { AppError } from '../../rules/support/appError.js';
import { startCrashReports } from '../../src/device/crashes.js';
import LastBoundary from '../../src/device/LastBoundary.js';
import { scrubError } from '../../src/device/scrubError.js';

const PERSONAL = 'desk@example.com';
const FRAMES = [
  '    at saveTest (address at index.android.bundle:1:4821)',
  '    at apply (native)',
  '    at ?anon_0_ (address at /var/containers/6F1C-INSTALL/Voltmark.app/main.jsbundle:1:97)',
];
const KEPT_FRAMES = [
  '    at saveTest (index.android.bundle:1:4821)',
  '    at ?anon_0_ (main.jsbundle:1:97)',
];

function hermesError(message) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...FRAMES].join('\n');
  return error;
}

describe('scrubError', () => {
  test('gives the same report whatever the message says, even one that looks like a frame', () => {
    const line = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constant('    at Bay2 (main.jsbundle:555:0100)'),
    );
    fc.assert(
      fc.property(fc.array(line), lines => {
        const { message, stack } = scrubError(
          'save_failed',
          hermesError(lines.join('\n')),
        );
        expect(message).toBe('save_failed TypeError');
        expect(stack.split('\n')).toEqual([
          `Error: ${message}`,
          ...KEPT_FRAMES,
        ]);
      }),
      { seed: 8 },
    );
  });

  test('keeps our code and the library’s, and drops details and causes', () => {
    const error = new AppError('pdf_failed', { name: PERSONAL });
    error.cause = { code: 'PDF_WRITE_FAILED', message: PERSONAL };
    const scrubbed = scrubError('action_failed', error);
    expect(scrubbed.message).toBe(
      'action_failed AppError pdf_failed PDF_WRITE_FAILED',
    );
    expect(Object.getOwnPropertyNames(scrubbed).sort()).toEqual([
      'message',
      'stack',
    ]);
  });

  test.each([
    PERSONAL,
    null,
    undefined,
    { name: PERSONAL, code: PERSONAL, stack: PERSONAL },
    { message: Object.create(null), stack: Object.create(null) },
  ])('keeps nothing of a thrown %j', thrown => {
    expect(scrubError('uncaught', thrown).stack).toBe('Error: uncaught');
  });
});

test('without Firebase, nothing is recorded and React Native keeps its handler', () => {
  const handler = ErrorUtils.getGlobalHandler();
  startCrashReports().record('save_failed', hermesError(PERSONAL));
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});

describe('with Firebase', () => {
  const reactNativeHandler = jest.fn();
  let uploaded;
  let crashes;
  const nextUpload = () => new Promise(resolve => (uploaded = resolve));

  beforeAll(() => {
    NativeModules.NativeRNFBTurboApp = {
      getConstants: () => ({
        NATIVE_FIREBASE_APPS: [
          { appConfig: { name: '[DEFAULT]' }, options: {} },
        ],
        FIREBASE_RAW_JSON: '{}',
      }),
      addListener() {},
      removeListeners() {},
    };
    NativeModules.NativeRNFBTurboCrashlytics = {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      }),
      setAttribute: async () => {},
      logPromise: async text => uploaded(text),
      recordErrorPromise: async report => uploaded(report),
    };
    ErrorUtils.setGlobalHandler(reactNativeHandler);
    crashes = startCrashReports();
  });

  test('a non-fatal error reaches Crashlytics with its frames and no personal data', async () => {
    const upload = nextUpload();
    crashes.record('save_failed', hermesError(PERSONAL));
    const report = await upload;
    expect(report).toMatchObject({
      message: 'save_failed TypeError',
      frames: [
        { fn: 'saveTest', col: 4821 },
        { fn: '?anon_0_', col: 97 },
      ],
    });
    expect(JSON.stringify(report)).not.toMatch(/example|INSTALL/);
  });

  test('a render error above the app’s own boundary is a scrubbed crash', async () => {
    function Provider() {
      throw hermesError(PERSONAL);
    }
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const upload = nextUpload();
    const crash = new Promise(resolve =>
      reactNativeHandler.mockImplementationOnce((...given) => resolve(given)),
    );
    render(
      <LastBoundary>
        <Provider />
      </LastBoundary>,
    );
    logged.mockRestore();

    expect((await upload).message).toBe('uncaught TypeError');
    expect(await crash).toEqual([new Error('uncaught TypeError'), true]);
  });

  test.each([hermesError(PERSONAL), PERSONAL])(
    'a crash is scrubbed for Crashlytics and for the native crash that follows (%#)',
    async thrown => {
      const upload = nextUpload();
      await ErrorUtils.getGlobalHandler()(thrown, true);
      expect(JSON.stringify(await upload)).not.toContain(PERSONAL);
      const [error, isFatal] = reactNativeHandler.mock.lastCall;
      expect(error.stack).toMatch(/^Error: uncaught/);
      expect(error.stack).not.toContain(PERSONAL);
      expect(isFatal).toBe(true);
    },
  );
});
