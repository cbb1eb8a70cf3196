import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { PhraseSheet } from './PhraseSheet';
import { RuledTextInput } from './RuledTextInput';
import { SourceLanguageButton } from './SourceLanguageButton';
import { useCardTextField } from './useCardTextField';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, sizes, spacing } from '../../theme';
import { useTrackEvent } from '../analytics/analyticsStore';
import { type Card, MAX_SOURCE_TEXT_LENGTH } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { insertPhrase } from '../phrases/phraseText';
import { CharacterCount } from '../translation/CharacterCount';
import { getFieldLength } from '../translation/sourceMessage';

interface Props {
  card: Card;
  inputRef: Ref<TextInput>;
}

/** The message with its language, phrase ideas and character count. */
export function MessageField({ card, inputRef }: Props): ReactNode {
  const { t } = useTranslation('write');
  const cards = useCardRepository();
  const trackEvent = useTrackEvent();
  const { inputKey, errorMessage, ...inputProps } = useCardTextField(card, 'sourceText');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Null until the input reports a cursor. A controlled selection would jump during typing.
  const cursorIndexRef = useRef<number | null>(null);
  useAnnouncement(errorMessage);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function addPhrase(phraseText: string): void {
    const cursorIndex = cursorIndexRef.current ?? card.sourceText.length;
    const result = insertPhrase(card.sourceText, cursorIndex, phraseText, card.sourceLang);
    cursorIndexRef.current = result.cursorIndex;
    cards.updateCard(card.id, { sourceText: result.text });
    trackEvent('phrase_inserted');
    setIsSheetOpen(false);
  }

  return (
    <>
      <View style={styles.row}>
        <AppText variant="captionStrong">{t('message')}</AppText>
        <SourceLanguageButton card={card} />
      </View>
      <Panel style={[styles.panel, errorMessage !== undefined && styles.invalidPanel]}>
        <RuledTextInput
          key={inputKey}
          ref={inputRef}
          {...inputProps}
          aria-label={t('message')}
          placeholder={t('messagePlaceholder')}
          language={card.sourceLang}
          onSelectionChange={({ nativeEvent }) => {
            cursorIndexRef.current = nativeEvent.selection.end;
          }}
        />
        {errorMessage !== undefined && (
          <AppText variant="caption" color="error">
            {errorMessage}
          </AppText>
        )}
        <View style={styles.row}>
          <TextButton
            icon={Lightbulb}
            label={t('phraseIdeas')}
            variant="captionStrong"
            color="text"
            onPress={openSheet}
            style={styles.phraseButton}
          />
          <CharacterCount
            length={getFieldLength(card, 'sourceText')}
            limit={MAX_SOURCE_TEXT_LENGTH}
          />
        </View>
      </Panel>
      {isSheetOpen && (
        <PhraseSheet
          initialOccasion={card.occasion}
          language={card.sourceLang}
          onSelect={addPhrase}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  panel: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  invalidPanel: { borderColor: colors.error },
  phraseButton: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.warningSurface,
  },
});
