import type { CardDesign, TextColorId } from './cardDesign';
import { colors, pastels } from '../../../theme/colors';
import { getContrastRatio } from '../../../theme/contrast';
import { getBackground } from '../backgrounds/backgroundCatalog';

export const cardPalette = {
  paper: colors.surface,
  photoFrame: pastels.white,
  tape: pastels.yellow,
  shadow: colors.shadow,
} as const;

const TEXT_COLORS: Record<TextColorId, { dark: string; light: string }> = {
  ink: { dark: colors.text, light: colors.surface },
  brown: { dark: '#693C1B', light: '#F8D266' },
  red: { dark: '#8C1F19', light: '#FFB4A8' },
  pink: { dark: '#8A1A4F', light: '#FAC6DA' },
  purple: { dark: '#563091', light: '#D5C2F0' },
  blue: { dark: '#1F3F8F', light: '#B4D2F7' },
  green: { dark: '#1C5236', light: '#A9DFC3' },
};

/** Returns the colour directly behind the text. */
export function getPaperColor(design: Pick<CardDesign, 'backgroundId' | 'paperId'>): string {
  return design.paperId === 'none'
    ? getBackground(design.backgroundId).baseColor
    : cardPalette.paper;
}

/** Returns the shade of textColorId that has more contrast with paperColor. */
export function getTextColor(textColorId: TextColorId, paperColor: string): string {
  const { dark, light } = TEXT_COLORS[textColorId];
  return getContrastRatio(dark, paperColor) >= getContrastRatio(light, paperColor) ? dark : light;
}
