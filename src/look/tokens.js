const FIXED = {
  white: '#FFFFFF',
  black: '#000000',
  accent: '#2563EB',
  danger: '#B91C1C',
  brand: '#0F766E',
  'brand-deep': '#075D56',
  'brand-mist': '#CCFBF1',
  'brand-alert': '#FEE2E2',
  terminal: '#DC2626',
  frame: '#60A5FA',
  scrim: 'rgba(0, 0, 0, 0.55)',
  smoke: 'rgba(0, 0, 0, 0.66)',
  glass: 'rgba(255, 255, 255, 0.2)',
  slate: '#374151',
};

export const COLORS = {
  light: {
    ...FIXED,
    page: '#F9FAFB',
    card: '#FFFFFF',
    line: '#E5E7EB',
    edge: '#D1D5DB',
    well: '#F3F4F6',
    ink: '#111827',
    muted: '#6B7280',
    link: '#2563EB',
    wash: '#EFF6FF',
    alert: '#B91C1C',
    'alert-wash': '#FEF2F2',
    'brand-ink': '#075D56',
    'brand-page': '#ECFDF5',
  },
  dark: {
    ...FIXED,
    page: '#111827',
    card: '#1F2937',
    line: '#374151',
    edge: '#4B5563',
    well: '#374151',
    ink: '#F9FAFB',
    muted: '#9CA3AF',
    link: '#93C5FD',
    wash: '#1E3A8A',
    alert: '#FCA5A5',
    'alert-wash': '#2F1A20',
    'brand-ink': '#5EEAD4',
    'brand-page': '#111827',
  },
};

// Text on its pale ground, for pills, notices and icon squares.
export const TONES = {
  light: {
    good: { ink: '#15803D', ground: '#DCFCE7' },
    warn: { ink: '#A16207', ground: '#FEF9C3' },
    bad: { ink: '#B91C1C', ground: '#FEE2E2' },
    info: { ink: '#1D4ED8', ground: '#DBEAFE' },
    neutral: { ink: '#374151', ground: '#F3F4F6' },
  },
  dark: {
    good: { ink: '#86EFAC', ground: '#14532D' },
    warn: { ink: '#FDE047', ground: '#713F12' },
    bad: { ink: '#FCA5A5', ground: '#7F1D1D' },
    info: { ink: '#BFDBFE', ground: '#1E3A8A' },
    neutral: { ink: '#D1D5DB', ground: '#374151' },
  },
};

// White text keeps a contrast of 4.5 on every stop.
export const GRADIENTS = {
  good: ['#15803D', '#065F46'],
  warn: ['#A16207', '#854D0E'],
  bad: ['#DC2626', '#991B1B'],
  info: ['#2563EB', '#3730A3'],
  neutral: ['#4B5563', '#374151'],
  brand: [FIXED['brand-deep'], FIXED.brand],
};

export const GAUGE_ZONES = { good: '#86EFAC', warn: '#FDE047', bad: '#FCA5A5' };

// The parts of a bar that shares out a fleet.
export const SHARE_FILLS = {
  good: '#16A34A',
  warn: '#EAB308',
  bad: '#DC2626',
  info: '#3B82F6',
  neutral: '#9CA3AF',
};

// One colour for each battery's line on a report. Red is kept for the 70% limit.
export const SERIES = [
  '#2563EB',
  '#9333EA',
  '#0F766E',
  '#C2410C',
  '#BE185D',
  '#4D7C0F',
];

// Android finds a weight only by its file's name, so each is its own family.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

// Font size and line height.
export const TYPE_SIZES = {
  xs: [12, 16],
  sm: [14, 20],
  md: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  verdict: [26, 32],
};

export const VERDICT_TONES = {
  good: 'good',
  ok: 'good',
  charge_retest: 'warn',
  low: 'warn',
  high: 'warn',
  replace: 'bad',
  bad_cell: 'bad',
  not_tested: 'neutral',
};

// For a finding's type, or 'good'.
export const STATUS_TONES = {
  good: 'good',
  bad_cell: 'bad',
  replace: 'bad',
  check_setting: 'warn',
  charge_retest: 'warn',
  charging_high: 'warn',
  charging_low: 'warn',
  starting_low: 'warn',
  watch: 'warn',
  untested: 'neutral',
  overdue: 'info',
};

export const LIST_TONES = {
  replace: 'bad',
  retest: 'warn',
  check: 'warn',
  due: 'info',
};

export const GUTTER = 16;

// A field's own border shows focus, so its text needs no outline.
export const INPUT_FACE = {
  fontFamily: FONTS.regular,
  fontSize: TYPE_SIZES.md[0],
  outlineStyle: 'solid',
  outlineWidth: 0,
};
