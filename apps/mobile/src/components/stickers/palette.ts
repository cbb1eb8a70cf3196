import { colors, pastels } from '../../theme/colors';

/** The colours of stickers and card patterns: the theme's pastels, their tints and their shades. */
export const palette = {
  ...pastels,
  ink: colors.outline,
  paper: colors.surface,
  palePink: '#FDE4E9',
  paleBlue: '#DCEBFA',
  paleMint: '#DDF1E6',
  paleLavender: '#EEE6FA',
  paleYellow: '#FCE9A9',
  peach: '#FCD5B8',
  tan: '#E5BA8F',
  rose: '#EE8FA6',
  red: '#E0605C',
  green: '#6FB38C',
  violet: '#B19BE0',
  silver: '#E3E1EA',
} as const;
