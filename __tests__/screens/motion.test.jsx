import { configureStore } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { Provider } from 'react-redux';
import LookProvider from '../../src/context/LookContext.jsx';
import Flourish from '../../src/SignedIn/Rounds/summary/Flourish.jsx';
import { preferencesSlice } from '../../src/Store/preferences.js';

const SCREEN_ENTRANCE_MS = 500;

test('a round’s flourish outlasts the entrance of its screen', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  const reducer = { preferences: preferencesSlice.reducer };
  await render(
    <Provider store={configureStore({ reducer })}>
      <LookProvider>
        <Flourish />
      </LookProvider>
    </Provider>,
  );
  const [, { duration }] = timing.mock.lastCall;
  expect(duration).toBeGreaterThan(SCREEN_ENTRANCE_MS);
});
