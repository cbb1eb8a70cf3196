import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { KoreanText } from '../../components/KoreanText';
import { getTextDirection, type Language } from '../../locales/languages';
import { pressedStyle, spacing } from '../../theme';
import type { LocalizedPhrase } from '../phrases/phraseText';

interface Props {
  phrase: LocalizedPhrase;
  language: Language;
  onPress(): void;
}

export function PhraseRow({ phrase, language, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={phrase.sourceText}
      accessibilityLanguage={language}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <View style={[styles.texts, { direction: getTextDirection(language) }]}>
        <AppText language={language} maxFontSizeMultiplier={1.75}>
          {phrase.sourceText}
        </AppText>
        <KoreanText text={phrase.korean} variant="caption" color="textMuted" />
      </View>
      <Icon icon={CirclePlus} color="primary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
