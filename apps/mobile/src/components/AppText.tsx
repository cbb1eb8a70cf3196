import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { getTextDirection, type Language } from '../locales/languages';
import { useLanguage } from '../locales/useLanguage';
import { type ColorName, colors, type TextVariant, typography } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** The language of the text, when it differs from the UI language. */
  language?: Language | 'ko';
}

/** Scripts with stacked marks are clipped at the Latin line height. */
const LINE_HEIGHT_SCALES: Partial<Record<Language | 'ko', number>> = {
  ar: 1.15,
  bn: 1.2,
  fa: 1.15,
  hi: 1.2,
  th: 1.2,
  ur: 1.4,
  vi: 1.1,
};

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  language,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const uiLanguage = useLanguage();
  const textLanguage = language ?? uiLanguage;
  const lineHeightScale = LINE_HEIGHT_SCALES[textLanguage] ?? 1;

  return (
    <Text
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : 2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          lineHeight: Math.round(typography[variant].lineHeight * lineHeightScale),
          textAlign: isCentered ? 'center' : undefined,
          writingDirection: textLanguage === 'ko' ? 'ltr' : getTextDirection(textLanguage),
        },
        style,
      ]}
    />
  );
});
