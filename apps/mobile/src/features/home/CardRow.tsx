import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';

import { CardOptionsSheet } from './CardOptionsSheet';
import { CardSummary } from './CardSummary';
import { useConfirmation } from '../../components/DialogProvider';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { colors, panelStyle } from '../../theme';
import { useTrackEvent } from '../analytics/analyticsStore';
import { useCard, useCardRepository, useCardTitle } from '../cards/cardHooks';
import { useOpenStep } from '../cards/useOpenStep';

/** A card on Home: a tap opens it, a long press opens its options, and a swipe deletes it. */
export const CardRow = memo(function CardRow({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const cards = useCardRepository();
  const card = useCard(cardId);
  const title = useCardTitle(card);
  const openStep = useOpenStep(cardId);
  const requestConfirmation = useConfirmation();
  const trackEvent = useTrackEvent();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage', { title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cards.deleteCard(cardId);
    trackEvent('card_deleted');
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void confirmDeletion();
    if (nativeEvent.actionName === 'options') setIsOptionsSheetOpen(true);
  }

  return (
    <>
      <SwipeToDelete onDelete={confirmDeletion}>
        {(isSwiped) => (
          <Pressable
            disabled={isSwiped}
            role="button"
            accessibilityActions={[
              { name: 'options', label: t('options') },
              { name: 'delete', label: t('common:delete') },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => openStep(card.reachedStep)}
            onLongPress={() => setIsOptionsSheetOpen(true)}
            style={({ pressed }) => [panelStyle, pressed && styles.pressed]}
          >
            <CardSummary card={card} />
          </Pressable>
        )}
      </SwipeToDelete>
      {isOptionsSheetOpen && (
        <CardOptionsSheet card={card} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.surfaceMuted },
});
