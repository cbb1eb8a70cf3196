import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { CardSummary } from './CardSummary';
import { useDeleteCard } from './useDeleteCard';
import { useConfirmation } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { colors, panelStyle } from '../../theme';
import { useCardRepository } from '../cards/cardHooks';
import { getCardTitle } from '../cards/cardTitle';
import { useOpenStep } from '../cards/useOpenStep';

interface Props {
  cardId: string;
  onOpenOptions(cardId: string): void;
}

/** A card on Home: a tap opens it, a long press opens its options, and a swipe deletes it. */
export const CardRow = memo(function CardRow({ cardId, onOpenOptions }: Props): ReactNode {
  const { t, i18n } = useTranslation(['home', 'common']);
  const cards = useCardRepository();
  const openStep = useOpenStep(cardId);
  const requestConfirmation = useConfirmation();
  const deleteCard = useDeleteCard(cardId);
  const openOptions = (): void => onOpenOptions(cardId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage', {
        title: getCardTitle(cards.getCard(cardId), i18n.getFixedT(null, 'cards')),
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCard();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void confirmDeletion();
    if (nativeEvent.actionName === 'options') openOptions();
  }

  return (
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
            onPress={() => openStep(cards.getCard(cardId).reachedStep)}
            onLongPress={openOptions}
            style={({ pressed }) => [panelStyle, pressed && styles.pressed]}
          >
            <CardSummary cardId={cardId} />
          </Pressable>
          <View style={styles.optionsButton}>
            <IconButton
              icon={EllipsisVertical}
              color="textMuted"
              label={t('options')}
              disabled={isSwiped}
              onPress={openOptions}
            />
          </View>
        </View>
      )}
    </SwipeToDelete>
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
