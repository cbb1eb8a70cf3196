import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CharacterCount } from './CharacterCount';
import { DiscardPrompt } from './DiscardPrompt';
import { normalizeKoreanText } from './koreanText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { isSyllable } from '../../hangul';
import { countCharacters } from '../../locales/text';
import { spacing, typography } from '../../theme';
import { MAX_KOREAN_TEXT_LENGTH } from '../cards/card';

interface Props {
  title: string;
  initialText: string;
  /** The text before any edit, which the user can go back to. */
  originalText?: string;
  /** Called with valid, normalized text that differs from initialText. */
  onSave(koreanText: string): void;
  onClose(): void;
}

/** The share of the window's height at which the input and Save both fit above the keyboard. */
const INPUT_HEIGHT_RATIO = 0.2;

export function KoreanEditorSheet({
  title,
  initialText,
  originalText,
  onSave,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['translation', 'common']);
  const inputHeight = useWindowDimensions().height * INPUT_HEIGHT_RATIO;
  // The input is uncontrolled, so that composition is never interrupted. A new key resets it.
  const [input, setInput] = useState({ key: 0, defaultValue: initialText });
  const [typedText, setTypedText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const koreanText = normalizeKoreanText(typedText);
  const length = countCharacters(koreanText);
  const excessLength = length - MAX_KOREAN_TEXT_LENGTH;
  const hasHangul = [...koreanText].some(isSyllable);
  const isChanged = koreanText !== normalizeKoreanText(initialText);

  function getErrorMessage(): string | undefined {
    if (excessLength > 0) return t('common:tooLong', { count: excessLength });
    return hasSubmitted && !hasHangul ? t('editor.noHangul') : undefined;
  }

  function resetText(text: string): void {
    setInput({ key: input.key + 1, defaultValue: text });
    setTypedText(text);
  }

  function saveText(): void {
    setHasSubmitted(true);
    if (!hasHangul) return;
    onClose();
    if (isChanged) onSave(koreanText);
  }

  const footer = isConfirmingDiscard ? (
    <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
  ) : (
    <Button label={t('common:save')} disabled={excessLength > 0} onPress={saveText} />
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <TextField
        key={input.key}
        label={t('editor.label')}
        isLabelHidden
        placeholder={t('editor.placeholder')}
        accessibilityLanguage="ko"
        defaultValue={input.defaultValue}
        errorMessage={getErrorMessage()}
        multiline
        autoFocus
        onChangeText={setTypedText}
        style={[styles.input, { height: inputHeight }]}
      />
      <View style={styles.hintRow}>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('editor.hint')}
        </AppText>
        <CharacterCount length={length} limit={MAX_KOREAN_TEXT_LENGTH} />
      </View>
      {originalText !== undefined && koreanText !== normalizeKoreanText(originalText) && (
        <TextButton
          icon={Undo}
          label={t('editor.undoEdits')}
          onPress={() => resetText(originalText)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: spacing.md,
    fontSize: typography.korean.fontSize,
    textAlign: 'left',
    textAlignVertical: 'top',
    writingDirection: 'ltr',
  },
  hintRow: { flexDirection: 'row', gap: spacing.md },
  hint: { flex: 1 },
});
