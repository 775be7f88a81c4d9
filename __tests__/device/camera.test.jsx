import { native, onAndroid } from './support/nativeModules.js';
import {
  backCamera,
  cameraState,
  emit,
  showCodes,
} from './support/nativeCamera.js';
import { act, render, screen } from '@testing-library/react-native';
import Viewfinder from '../../src/device/camera/Viewfinder.jsx';

const settle = () => act(async () => {});
let listeners;

const viewfinder = props => (
  <Viewfinder
    kind="tester"
    active
    torch={false}
    zoom={1}
    {...listeners}
    {...props}
  />
);

async function open(props) {
  render(viewfinder(props));
  await settle();
}

async function update(props) {
  screen.rerender(viewfinder(props));
  await settle();
}

beforeEach(() => {
  listeners = {
    onCodes: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
});

test.each([
  ['tester', { ios: ['qr'], android: ['qr-code'] }],
  [
    'battery',
    { ios: ['ean-13', 'upc-e'], android: ['ean-13', 'upc-a', 'upc-e'] },
  ],
  [
    'vin',
    {
      ios: ['code-39', 'code-128', 'qr', 'data-matrix', 'pdf-417'],
      android: ['code-39', 'code-128', 'qr-code', 'data-matrix', 'pdf-417'],
    },
  ],
])(
  'looks for the symbologies of a %s code, by this platform’s names',
  async (kind, formats) => {
    await open({ kind });
    expect(cameraState.formats).toEqual(
      onAndroid ? formats.android : formats.ios,
    );
  },
);

test('reports a frame’s codes by our names, without empty frames or codes that hold no text', async () => {
  const qr = onAndroid ? 'qr-code' : 'qr';
  await open({ kind: 'vin' });
  showCodes([]);
  showCodes([[qr, undefined]]);
  showCodes([
    [qr, 'first'],
    ['code-39', 'second'],
  ]);
  expect(listeners.onCodes.mock.calls).toEqual([
    [
      [
        { text: 'first', symbology: 'qr' },
        { text: 'second', symbology: 'code-39' },
      ],
    ],
  ]);
});

test('calls the newest listener without setting the camera up again', async () => {
  await open();
  const onCodes = jest.fn();
  await update({ onCodes, torch: true, zoom: 2 });
  showCodes([['code-39', 'text']]);
  expect(onCodes).toHaveBeenCalledTimes(1);
  expect(cameraState.configureCount).toBe(1);
});

test('stops while inactive, and drops a frame that was on its way', async () => {
  await open();
  expect(cameraState.running).toBe(true);
  await update({ active: false });
  showCodes([['code-39', 'late']]);
  expect(cameraState.running).toBe(false);
  expect(listeners.onCodes).not.toHaveBeenCalled();
});

test('sets torch and zoom once the camera runs, and again after a pause', async () => {
  const lit = { torch: true, zoom: 2 };
  await open(lit);
  expect(cameraState).toMatchObject({ torchMode: 'on', zoom: 2 });
  await update({ ...lit, active: false });
  expect(cameraState).toMatchObject({ torchMode: 'off', zoom: 1 });
  await update(lit);
  expect(cameraState).toMatchObject({
    torchMode: 'on',
    zoom: 2,
    refusedCount: 0,
  });
  expect(listeners.onReady).toHaveBeenLastCalledWith({
    hasTorch: true,
    canZoom: true,
    fixedFocus: false,
  });
});

test('asks nothing of a cheap camera that it cannot do', async () => {
  cameraState.device = {
    ...backCamera,
    hasTorch: false,
    maxZoom: 1,
    supportsFocusMetering: false,
  };
  await open({ torch: true, zoom: 2 });
  expect(cameraState).toMatchObject({ torchMode: 'off', zoom: 1 });
  expect(listeners.onReady).toHaveBeenCalledWith({
    hasTorch: false,
    canZoom: false,
    fixedFocus: true,
  });
});

test('is missing on a device with no back camera', async () => {
  cameraState.device = undefined;
  await open();
  expect(listeners.onUnavailable.mock.calls).toEqual([['missing']]);
});

test('has failed when the camera cannot start at the second try', async () => {
  cameraState.broken = true;
  await open();
  expect(cameraState.sessionCount).toBe(2);
  expect(listeners.onUnavailable.mock.calls).toEqual([['failed']]);
});

test('a camera that dies gets one new session, with its torch and zoom', async () => {
  // One death can be reported more than once.
  const die = () =>
    act(async () => {
      emit('Error', new Error('Fatal camera error.'));
      emit('Error', new Error('Fatal camera error.'));
    });
  await open({ torch: true, zoom: 2 });
  await die();
  showCodes([['code-39', 'text']]);
  expect(cameraState).toMatchObject({
    sessionCount: 2,
    running: true,
    torchMode: 'on',
    zoom: 2,
  });
  expect(listeners.onCodes).toHaveBeenCalledTimes(1);
  expect(listeners.onUnavailable).not.toHaveBeenCalled();

  await die();
  expect(cameraState.sessionCount).toBe(2);
  expect(listeners.onUnavailable).toHaveBeenCalledWith('failed');
});

describe('with no error to go by', () => {
  const wait = () => act(() => jest.advanceTimersByTimeAsync(10_000));
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a running or paused camera is left alone', async () => {
    await open();
    await wait();
    await update({ active: false });
    await wait();
    expect(cameraState.sessionCount).toBe(1);
  });

  test('a camera that another app took during a pause has failed', async () => {
    await open();
    await update({ active: false });
    cameraState.heldElsewhere = true;
    await update();
    await wait();
    await wait();
    expect(listeners.onUnavailable.mock.calls).toEqual([['failed']]);
  });
});

test('carries on after refused torch and zoom requests', async () => {
  await open();
  cameraState.refusesControls = true;
  await update({ torch: true, zoom: 2 });
  expect(cameraState).toMatchObject({ refusedCount: 2, sessionCount: 1 });
});

test('keeps the screen awake only while it scans', async () => {
  const { activate, deactivate } = native.ReactNativeKCKeepAwake;
  await open();
  expect(activate).toHaveBeenCalledTimes(1);
  expect(deactivate).not.toHaveBeenCalled();
  await update({ active: false });
  expect(deactivate).toHaveBeenCalledTimes(1);
});
