import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { TranslationOptions } from './translationRequest';
import { useTranslationStore } from './translationStore';
import { useOpenStep } from '../cards/useOpenStep';

/** Returns the function that requests a translation and shows it, or opens Premium at the limit. */
export function useStartTranslation(
  cardId: string,
): (options?: TranslationOptions) => Promise<void> {
  const navigation = useNavigation();
  const openStep = useOpenStep(cardId);
  const canRequestTranslation = useTranslationStore((state) => state.canRequestTranslation);
  const requestTranslation = useTranslationStore((state) => state.requestTranslation);

  return async (options = { mode: 'ai' }) => {
    Keyboard.dismiss();
    if (!canRequestTranslation(cardId)) return navigation.navigate('Premium');

    const pendingErrorCode = requestTranslation(cardId, options);
    openStep('translate');
    const isExhausted = (await pendingErrorCode) === 'quota_exhausted';
    const isStillOpen = navigation.getState()?.routes.at(-1)?.name === 'Translation';
    if (isExhausted && isStillOpen) navigation.navigate('Premium');
  };
}
