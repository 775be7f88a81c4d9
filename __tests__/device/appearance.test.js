import { Appearance } from 'react-native';
import { followThemeChoice } from '../../src/device/appearance.js';
import { setPreference } from '../../src/Store/preferences.js';
import { createAppStore } from '../../src/Store/store.js';
import { createStandInDevice } from '../../test/standInDevice.jsx';

test('the system is told each change of theme, and nothing else', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const store = createAppStore({
    device: createStandInDevice(),
    server: { url: 'https://api.example.com' },
  });
  followThemeChoice(store);

  await store.dispatch(setPreference('theme', 'dark'));
  await store.dispatch(setPreference('paper', 'a4'));
  await store.dispatch(setPreference('theme', 'system'));

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
