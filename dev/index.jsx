import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { Provider } from 'react-redux';
import App from '../App.jsx';
import { beginSession, startApp } from '../src/Store/account/session.js';
import { createAppStore } from '../src/Store/store.js';
import { browserDevice } from './device/index.js';
import { sendOverRadio } from './device/network.js';
import { keepAppInFrame } from './phone/frame.js';
import SystemLayer from './phone/SystemLayer.jsx';
import { followTextSize } from './phone/textSize.js';
import Workbench from './workbench/Workbench.jsx';
import { world } from './world.js';

const server = { url: `${location.origin}/api`, adapter: sendOverRadio };
const store = createAppStore({ device: browserDevice, server });

async function signIn(token) {
  await store.dispatch(startApp());
  await store.dispatch(beginSession(token));
}

const part = id => document.getElementById(id);

// On by default on phones. It takes hidden tabs out of the page.
enableScreens();
followTextSize();
keepAppInFrame(part('phone'), [part('system'), part('workbench')]);
createRoot(part('phone')).render(
  <App device={browserDevice} server={server} store={store} />,
);
createRoot(part('system')).render(<SystemLayer />);
createRoot(part('workbench')).render(
  <Provider store={store}>
    <Workbench onToken={signIn} />
  </Provider>,
);

// Browser tests and screenshot scripts work the bench through this.
window.voltmarkBench = { signIn, change: world.change };
