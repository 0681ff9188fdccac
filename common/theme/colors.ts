export const lightColors = {
  page: '#F6F7FE',
  card: '#FFFFFF',
  tint: '#ECEEFB',
  aboveTint: '#FFFFFF',
  divider: '#E3E5F2',
  outline: '#7A8099',
  text: '#101A33',
  secondaryText: '#535A73',
  primary: '#4145CF',
  primaryContainer: '#E3E4FF',
  onPrimary: '#FFFFFF',
  accent: '#6636C9',
  accentContainer: '#EEE5FF',
  success: '#0B6B43',
  successContainer: '#D9F4E5',
  warning: '#874900',
  warningContainer: '#FFEAC9',
  error: '#B3261E',
  errorContainer: '#FDE3E0',
  info: '#075E8C',
  infoContainer: '#DAEFFC',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#E9EAFF',
  onBrandTint: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(12, 17, 32, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0C1120',
  card: '#171D31',
  tint: '#222944',
  aboveTint: '#39416A',
  divider: '#2A3150',
  outline: '#7F87A6',
  text: '#E9ECF9',
  secondaryText: '#A9B0C9',
  primary: '#B4B7FF',
  primaryContainer: '#2B2F7C',
  onPrimary: '#14167A',
  accent: '#D2BBFF',
  accentContainer: '#3A2473',
  success: '#7FDDAC',
  successContainer: '#10392A',
  warning: '#FFC46B',
  warningContainer: '#45300C',
  error: '#FFB4AB',
  errorContainer: '#55201C',
  info: '#8FD0FF',
  infoContainer: '#0F3550',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const brandGradient = ['#2A2C8F', '#4145CF', '#6A55E0'] as const;

/** A tone pairs a text colour with the container that it is legible on. */
export const tones = {
  neutral: { foreground: 'secondaryText', background: 'tint' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;
