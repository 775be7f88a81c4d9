import { Appearance } from 'react-native';
import { selectPreferences } from '../Store/preferences.js';

// The keyboard, header buttons and system sheets take the theme chosen in Settings too.
export function followThemeChoice(store) {
  let applied = 'system';
  store.subscribe(() => {
    const { theme } = selectPreferences(store.getState());
    if (theme !== applied) {
      applied = theme;
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  });
}
