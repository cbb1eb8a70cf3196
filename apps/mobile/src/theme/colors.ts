export const colors = {
  background: '#FAF5EA',
  surface: '#FFFDF8',
  surfaceMuted: '#F1E9D8',
  text: '#382D26',
  textMuted: '#6F6357',
  outline: '#382D26',
  outlineMuted: '#D3C6AE',
  divider: '#E9E0CE',
  primary: '#B9492F',
  onPrimary: '#FFFFFF',
  selected: '#F9DDD3',
  success: '#3E6B45',
  successSurface: '#E2EEDB',
  warning: '#7A5200',
  warningSurface: '#FBEBC0',
  error: '#A8322A',
  errorSurface: '#FBE3DC',
  info: '#6A4C86',
  infoSurface: '#E9DFF3',
  progress: '#7FAE7C',
  guide: '#E9E0CE',
  guideActive: '#F4C4B3',
  airmailRed: '#D9776C',
  airmailBlue: '#7F9CCF',
  shadow: 'rgba(56, 45, 38, 0.15)',
  scrim: 'rgba(56, 45, 38, 0.5)',
} as const;

export type ColorName = keyof typeof colors;

/** Fill colours for illustrations. They are too light for text. */
export const pastels = {
  pink: '#F6B3C0',
  coral: '#F28B82',
  yellow: '#F8D266',
  mint: '#9FD3B8',
  blue: '#A9C7EE',
  lavender: '#D5C2F0',
  cream: '#FFF3D6',
  white: '#FFFFFF',
} as const;

export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

/** The text and surface colour of each status. */
export const tones: Record<Tone, { text: ColorName; surface: ColorName }> = {
  neutral: { text: 'text', surface: 'surfaceMuted' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  error: { text: 'error', surface: 'errorSurface' },
  info: { text: 'info', surface: 'infoSurface' },
};
