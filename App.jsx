import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './src/components/ui/ErrorBoundary.jsx';
import DeviceProvider from './src/context/DeviceContext.jsx';
import LocaleProvider from './src/context/LocaleContext.jsx';
import LookProvider, { useLook } from './src/context/LookContext.jsx';
import TapShieldProvider from './src/context/TapShieldContext.jsx';
import ToastProvider from './src/context/ToastContext.jsx';
import RootStack from './src/RootStack.jsx';
import { startApp } from './src/Store/account/session.js';
import { createAppStore } from './src/Store/store.js';

function Navigation() {
  const { dark, navigationTheme } = useLook();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <TapShieldProvider>
        <RootStack />
      </TapShieldProvider>
    </NavigationContainer>
  );
}

// An entry point that needs the store itself makes it and hands it in.
export default function App({ device, server, store: givenStore }) {
  const [store] = useState(
    () => givenStore ?? createAppStore({ device, server }),
  );
  useEffect(() => {
    store.dispatch(startApp());
  }, [store]);

  return (
    <Provider store={store}>
      <DeviceProvider device={device}>
        <LocaleProvider>
          <LookProvider>
            <SafeAreaProvider>
              <ErrorBoundary crashes={device.crashes}>
                <ToastProvider>
                  <Navigation />
                </ToastProvider>
              </ErrorBoundary>
            </SafeAreaProvider>
          </LookProvider>
        </LocaleProvider>
      </DeviceProvider>
    </Provider>
  );
}
