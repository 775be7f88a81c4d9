import { Vibration } from 'react-native';

// Long enough to feel through a glove. iOS picks its own length.
const CONFIRM_MS = 60;

export const haptics = { confirm: () => Vibration.vibrate(CONFIRM_MS) };
