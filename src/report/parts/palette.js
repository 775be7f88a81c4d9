import { COLORS, SERIES, TONES } from '../../look/tokens.js';

// Paper is white whatever the app's theme.
export const colors = COLORS.light;
export const tones = TONES.light;
export const seriesColors = SERIES;
