import { version } from '../../package.json';
import { world } from '../world.js';
import DatePicker from './DatePicker.jsx';
import { files, printer, sharing } from './documents.js';
import { network } from './network.js';
import { passkeys } from './passkeys.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import ReportView from './ReportView.jsx';
import { keychain, storage } from './storage.js';
import Viewfinder from './Viewfinder.jsx';

const WORKSHOP = { lat: 47.58312, lng: -122.35218 };

const lifecycle = {
  subscribe(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};

export const browserDevice = {
  camera: { Viewfinder },
  reportViewer: { ReportView },
  dates: { DatePicker },
  permissions,
  photos,
  storage,
  keychain,
  network,
  lifecycle,
  files,
  sharing,
  printer,
  passkeys,
  location: {
    locate: async () =>
      world.read().locationPermission === 'granted' ? WORKSHOP : null,
  },
  clipboard: {
    copy: text => navigator.clipboard.writeText(text).catch(console.warn),
  },
  haptics: { confirm() {} },
  crashes: {
    record: (code, error) => console.warn(`Crash report: ${code}`, error),
  },
  about: {
    version,
    locale: navigator.language,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
};
