import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { CardOptionsSheet } from './CardOptionsSheet';
import { CardSummary } from './CardSummary';
import { useConfirmation } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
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

  function deleteCard(): void {
    cards.deleteCard(cardId);
    trackEvent('card_deleted');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage', { title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCard();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void confirmDeletion();
    if (nativeEvent.actionName === 'options') setIsOptionsSheetOpen(true);
  }

  return (
    <>
      <SwipeToDelete onDelete={confirmDeletion}>
        {(isSwiped) => (
          <View>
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
            <View style={styles.optionsButton}>
              <IconButton
                icon={EllipsisVertical}
                color="textMuted"
                label={t('options')}
                disabled={isSwiped}
                onPress={() => setIsOptionsSheetOpen(true)}
              />
            </View>
          </View>
        )}
      </SwipeToDelete>
      {isOptionsSheetOpen && (
        <CardOptionsSheet
          card={card}
          onDelete={deleteCard}
          onClose={() => setIsOptionsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  optionsButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pressed: { backgroundColor: colors.surfaceMuted },
});
