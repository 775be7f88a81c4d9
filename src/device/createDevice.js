import { readAbout } from './about.js';
import Viewfinder from './camera/Viewfinder.jsx';
import { clipboard } from './clipboard.js';
import { startCrashReports } from './crashes.js';
import DatePicker from './dates/DatePicker';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { keychain } from './keychain.js';
import { lifecycle } from './lifecycle.js';
import { createLocation } from './location.js';
import { createNetwork } from './network.js';
import { passkeys } from './passkeys.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import { printer } from './printer.js';
import ReportView from './ReportView.jsx';
import { sharing } from './sharing.js';
import { storage } from './storage.js';

export function createDevice(apiUrl) {
  return {
    // First, so that a failure in the rest is reported.
    crashes: startCrashReports(),
    about: readAbout(),
    camera: { Viewfinder },
    clipboard,
    dates: { DatePicker },
    files,
    haptics,
    keychain,
    lifecycle,
    location: createLocation(),
    network: createNetwork(apiUrl),
    passkeys,
    permissions,
    photos,
    printer,
    reportViewer: { ReportView },
    sharing,
    storage,
  };
}
