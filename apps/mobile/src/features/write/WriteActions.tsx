import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhraseTranslation } from './usePhraseTranslation';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { countCharacters } from '../../locales/text';
import { type Card, MAX_KOREAN_TEXT_LENGTH } from '../cards/card';
import { useOpenStep } from '../cards/useOpenStep';
import { QuotaCaption } from '../premium/QuotaCaption';
import { KoreanEditorSheet } from '../translation/KoreanEditorSheet';
import { hasValidNames, isTranslatable } from '../translation/sourceMessage';
import type { TranslationContent } from '../translation/translation';
import { useTranslationStore } from '../translation/translationStore';
import { useStartTranslation } from '../translation/useStartTranslation';

interface Props {
  card: Card;
  /** True when the card's Korean is a translation of its current message. */
  isTranslated: boolean;
}

/** Translate and the two free alternatives. With the keyboard open, only the main button shows. */
export function WriteActions({ card, isTranslated }: Props): ReactNode {
  const { t } = useTranslation(['write', 'translation']);
  const showToast = useToast();
  const openStep = useOpenStep(card.id);
  const startTranslation = useStartTranslation(card.id);
  const applyLocalTranslation = useTranslationStore((state) => state.applyLocalTranslation);
  const phraseTranslation = usePhraseTranslation(card);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  async function continueWithKorean(content: TranslationContent): Promise<void> {
    if (countCharacters(content.koreanText) > MAX_KOREAN_TEXT_LENGTH)
      return showToast(t('translation:failures.tooLong.message'));
    await applyLocalTranslation(card.id, content);
    openStep('translate');
  }

  return (
    <>
      {!isKeyboardVisible && (
        <QuotaCaption
          action={{
            label: t('ownKorean'),
            disabled: !hasValidNames(card),
            onPress: () => setIsEditorOpen(true),
          }}
        />
      )}
      {!isKeyboardVisible && !isTranslated && phraseTranslation && (
        <Button
          variant="secondary"
          icon={Lightbulb}
          label={t('usePhraseKorean')}
          onPress={() => continueWithKorean(phraseTranslation)}
        />
      )}
      <Button
        icon={isTranslated ? undefined : Sparkles}
        label={isTranslated ? t('showKorean') : t('translation:translate')}
        disabled={!isTranslatable(card)}
        onPress={isTranslated ? () => openStep('translate') : startTranslation}
      />
      {isEditorOpen && (
        <KoreanEditorSheet
          title={t('ownKorean')}
          initialText=""
          onSave={(koreanText) => continueWithKorean({ koreanText, gloss: '', engine: 'manual' })}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
