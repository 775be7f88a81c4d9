import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { createMemoryFile } from './memoryFile.js';

const DatePicker = props => <View testID="date-picker" {...props} />;

function createSignal() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createCamera(lens) {
  const frames = createSignal();

  function Viewfinder(props) {
    const latest = useRef(props);
    useEffect(() => {
      latest.current = props;
    });
    useEffect(() => {
      if (lens === 'none') {
        latest.current.onUnavailable?.('missing');
        return undefined;
      }
      const fixedFocus = lens === 'fixed';
      latest.current.onReady?.({ hasTorch: true, canZoom: true, fixedFocus });
      return frames.subscribe(
        codes => latest.current.active && latest.current.onCodes(codes),
      );
    }, []);
    return <View testID="viewfinder" {...props} />;
  }

  return { Viewfinder, emitFrame: frames.emit };
}

function ReportView(props) {
  return <View testID="report-view" {...props} />;
}

// Every method is a jest.fn, so a test can check its calls or make it fail.
const spied = methods =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, jest.fn(method)]),
  );

// Every device adapter, in memory. `world` is what happens to the phone from outside.
export function createStandInDevice({
  lens = 'autofocus',
  permissions = {},
  online = true,
  about = {},
} = {}) {
  const { Viewfinder, emitFrame } = createCamera(lens);
  const network = createSignal();
  const lifecycle = createSignal();
  const disk = new Map();
  const done = async () => {};
  const cancelled = async () => null;

  const world = {
    disk,
    token: null,
    online,
    permissions: { camera: 'granted', location: 'denied', ...permissions },
    answerToPrompts: 'granted',
    emitFrame,
    setInForeground: lifecycle.emit,
    setOnline(value) {
      world.online = value;
      network.emit(value);
    },
  };

  return {
    world,
    camera: { Viewfinder },
    reportViewer: { ReportView },
    dates: { DatePicker },
    permissions: spied({
      check: async name => world.permissions[name],
      async request(name) {
        if (world.permissions[name] === 'denied') {
          world.permissions[name] = world.answerToPrompts;
        }
        return world.permissions[name];
      },
      openSettings: done,
    }),
    photos: spied({ pickFromGallery: cancelled, takeStill: cancelled }),
    storage: spied({
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
      setMany: async entries =>
        Object.entries(entries).forEach(entry => disk.set(...entry)),
      removeMany: async keys => keys.forEach(key => disk.delete(key)),
      getAllKeys: async () => [...disk.keys()],
    }),
    keychain: spied({
      read: async () => world.token,
      async write(token) {
        world.token = token;
      },
      async clear() {
        world.token = null;
      },
    }),
    network: {
      subscribe(listener) {
        listener(world.online);
        return network.subscribe(listener);
      },
    },
    lifecycle: { subscribe: lifecycle.subscribe },
    location: spied({
      locate: async () =>
        world.permissions.location === 'granted'
          ? { lat: 47.58312, lng: -122.35218 }
          : null,
    }),
    files: spied({
      makePdf: async page => ({
        ...page,
        mimeType: 'application/pdf',
        path: `/files/${page.name}`,
      }),
      create: createMemoryFile,
      save: async () => true,
      pickSpreadsheet: cancelled,
      clear: done,
    }),
    sharing: spied({
      shareFile: done,
      shareText: done,
      composeMail: done,
      composeText: done,
    }),
    printer: spied({ print: done }),
    passkeys: spied({
      isSupported: () => true,
      create: cancelled,
      get: cancelled,
    }),
    clipboard: spied({ copy() {} }),
    haptics: spied({ confirm() {} }),
    crashes: spied({ record() {} }),
    about: { version: '1.0.0', locale: 'en-US', timeZone: 'UTC', ...about },
  };
}
