import { useIsFocused } from '@react-navigation/native';
import { useInForeground } from './useInForeground.js';

const STEP_MS = 15 * 60 * 1000;

// The time, renewed when the screen or the app comes back into view. It moves in steps, so that it can be a selector's argument.
export function useNow() {
  useIsFocused();
  useInForeground();
  return Math.floor(Date.now() / STEP_MS) * STEP_MS;
}
