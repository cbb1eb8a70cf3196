import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { finishCard } from './finishCard';
import { useCardExport } from './useCardExport';
import { useConfirmation } from '../../../components/DialogProvider';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/services';
import { useTrackEvent } from '../../analytics/analyticsStore';
import { useCardRepository } from '../../cards/cardHooks';

export type DeliveryMethod = 'save' | 'share';

interface CardDelivery {
  /** Mount this outside any scroll view. */
  exportView: ReactNode;
  activeMethod: DeliveryMethod | null;
  /** Exports the card, hands it over and marks it finished. A failure offers a retry. */
  deliverCard(method: DeliveryMethod): Promise<void>;
}

export function useCardDelivery(cardId: string): CardDelivery {
  const { t } = useTranslation(['cardMaker', 'common']);
  const { photoLibrary, sharing, haptics } = useServices();
  const cards = useCardRepository();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const trackEvent = useTrackEvent();
  const { exportView, exportPng } = useCardExport(cardId);
  const [activeMethod, setActiveMethod] = useState<DeliveryMethod | null>(null);

  async function sharePng(uri: string): Promise<void> {
    await sharing.shareFile(uri, 'image/png');
    await finishCard(cards, cardId);
    trackEvent('card_shared');
  }

  async function savePng(uri: string): Promise<void> {
    if ((await photoLibrary.saveImage(uri)) === 'denied') {
      showToast(t('export.saveDenied'));
      return sharePng(uri);
    }
    await finishCard(cards, cardId);
    trackEvent('card_saved');
    haptics.playFeedback('success');
    if (navigation.isFocused()) navigation.navigate('CardSaved', { cardId });
  }

  async function deliverCard(method: DeliveryMethod): Promise<void> {
    setActiveMethod(method);
    try {
      const { uri } = await exportPng();
      await (method === 'save' ? savePng(uri) : sharePng(uri));
      setActiveMethod(null);
    } catch {
      setActiveMethod(null);
      const shouldRetry = await requestConfirmation({
        title: t('export.failedTitle'),
        message: t('export.failed'),
        confirmLabel: t('common:retry'),
      });
      if (shouldRetry) await deliverCard(method);
    }
  }

  return { exportView, activeMethod, deliverCard };
}
