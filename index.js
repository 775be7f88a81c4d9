// First, because uuid needs it and React Native has no crypto.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App.jsx';
import app from './app.json';
import { followThemeChoice } from './src/device/appearance.js';
import { createDevice } from './src/device/createDevice.js';
import LastBoundary from './src/device/LastBoundary.js';
import { createAppStore } from './src/Store/store.js';

// babel.config.cjs writes the address in when the bundle is built.
const server = { url: process.env.VOLTMARK_API_URL };
const device = createDevice(server.url);

// Made here, because Android mounts App again in the same process and two stores would both sync.
const store = createAppStore({ device, server });
followThemeChoice(store);

// Reports and exports from the last run have been handed over by now.
device.files.clear();

const PhoneApp = () =>
  createElement(
    LastBoundary,
    null,
    createElement(App, { device, server, store }),
  );
AppRegistry.registerComponent(app.name, () => PhoneApp);
