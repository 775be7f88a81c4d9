// Stands in for the camera's native objects. Its hooks and <Camera> run on top.
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {},
  callback: f => ({ f }),
  getHostComponent: name => name,
}));

export const backCamera = {
  id: '0',
  hasTorch: true,
  minZoom: 1,
  maxZoom: 8,
  supportsFocusMetering: true,
};

export const cameraState = {};
const sessionListeners = new Map();
export const emit = (event, value) => sessionListeners.get(event)?.(value);
export const showCodes = codes => cameraState.deliver(codes);

const listenTo = event => listener => {
  sessionListeners.set(event, listener);
  return { remove: () => sessionListeners.delete(event) };
};

const control = name => async value => {
  if (!cameraState.running || cameraState.refusesControls) {
    cameraState.refusedCount += 1;
    throw new Error('Camera is not active.');
  }
  cameraState[name] = value;
};

const session = {
  addOnStartedListener: listenTo('Started'),
  addOnStoppedListener: listenTo('Stopped'),
  addOnErrorListener: listenTo('Error'),
  async configure() {
    cameraState.configureCount += 1;
    return [
      {
        device: cameraState.device,
        configure: async () => {},
        setTorchMode: control('torchMode'),
        setZoom: control('zoom'),
      },
    ];
  },
  async start() {
    await Promise.resolve();
    if (cameraState.broken) {
      emit('Error', new Error('The camera is disabled by device policy.'));
      return;
    }
    if (!cameraState.heldElsewhere) {
      cameraState.running = true;
      emit('Started');
    }
  },
  async stop() {
    if (cameraState.running) {
      Object.assign(cameraState, { running: false, torchMode: 'off', zoom: 1 });
      emit('Stopped');
    }
  },
};

const HYBRID_OBJECTS = {
  FrameConverter: {},
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener() {},
      getDefaultCamera: () => cameraState.device,
    }),
    createCameraSession: async () => {
      cameraState.sessionCount += 1;
      return session;
    },
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  },
};

if (Platform.OS === 'ios') {
  HYBRID_OBJECTS.CameraFactory.createObjectOutput = options => {
    cameraState.formats = options.enabledObjectTypes;
    return {
      setOnObjectsScannedCallback(onScanned) {
        cameraState.deliver = codes =>
          onScanned(codes.map(([type, value]) => ({ type, value })));
      },
    };
  };
} else {
  HYBRID_OBJECTS.BarcodeScannerFactory = {
    createBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned }) {
      cameraState.formats = barcodeFormats;
      cameraState.deliver = codes =>
        onBarcodeScanned(
          codes.map(([format, rawValue]) => ({ format, rawValue })),
        );
      return {};
    },
  };
}

NitroModules.createHybridObject = name => {
  if (!HYBRID_OBJECTS[name]) {
    throw new Error(`${name} is not linked on ${Platform.OS}`);
  }
  return HYBRID_OBJECTS[name];
};

beforeEach(() => {
  Object.assign(cameraState, {
    device: backCamera,
    broken: false,
    heldElsewhere: false,
    refusesControls: false,
    sessionCount: 0,
    running: false,
    torchMode: 'off',
    zoom: 1,
    configureCount: 0,
    refusedCount: 0,
  });
});
