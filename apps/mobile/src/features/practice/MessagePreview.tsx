import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type MarkedCharacter, markMessage } from './messageMarks';
import type { PracticeSession } from './usePracticeSession';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { colors, ltrStyle, spacing } from '../../theme';

/** An unmarked character stays a plain string, so that an emoji sequence is not split. */
function renderCharacter({ character, mark }: MarkedCharacter, index: number): ReactNode {
  if (mark === null) return character;
  return (
    <Text key={index} style={styles[mark]}>
      {character}
    </Text>
  );
}

/** The whole message, with the syllables to practise and the practised ones highlighted. */
export function MessagePreview({ session }: { session: PracticeSession }): ReactNode {
  const { practice, text } = session;

  return (
    <Panel accessible accessibilityLanguage="ko" aria-label={text} style={[styles.panel, ltrStyle]}>
      {markMessage(practice, text).map((words, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {words.map((word, wordIndex) => (
            <AppText
              key={wordIndex}
              language="ko"
              variant="korean"
              color="textMuted"
              style={styles.word}
            >
              {word.map(renderCharacter)}
            </AppText>
          ))}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs + 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs + 2 },
  word: { maxWidth: '100%' },
  planned: { color: colors.text, fontWeight: '700', backgroundColor: colors.warningSurface },
  practised: {
    color: colors.success,
    textDecorationLine: 'underline',
    backgroundColor: colors.successSurface,
  },
});
