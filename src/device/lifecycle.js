import { AppState } from 'react-native';

export const lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" under a system prompt, with the app still in view.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
