import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { type Language, NATIVE_LANGUAGE_NAMES } from '../../locales/languages';
import { pressedStyle, sizes, spacing } from '../../theme';

interface Props {
  language: Language;
  isSelected: boolean;
  onSelect(language: Language): void;
}

export function LanguageRow({ language, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation('languages');

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={NATIVE_LANGUAGE_NAMES[language]}
      accessibilityLanguage={language}
      onPress={() => onSelect(language)}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <AppText variant="bodyStrong" language={language} style={styles.name}>
        {NATIVE_LANGUAGE_NAMES[language]}
      </AppText>
      {isSelected ? (
        <Icon icon={CircleCheck} color="primary" />
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.name}>
          {t(language)}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flexShrink: 1 },
});
