import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { type DeliveryMethod, useCardDelivery } from './useCardDelivery';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useConfirmation } from '../../../components/DialogProvider';
import { getUnwrittenCharacters } from '../ink/cardInk';
import type { CardContent } from '../renderer/cardContent';

interface Props {
  cardId: string;
  content: CardContent;
}

const BUTTONS = [
  { method: 'share', icon: Share, variant: 'secondary' },
  { method: 'save', icon: Download, variant: 'primary' },
] as const;

/** In a narrower window, icons beside long labels would stack the buttons and shrink the card. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

/** Share and Save. In ink mode, both ask first if a character is still unwritten. */
export function DeliveryButtons({ cardId, content: { letter, inkCells } }: Props): ReactNode {
  const { t } = useTranslation(['cardMaker', 'common']);
  const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;
  const requestConfirmation = useConfirmation();
  const { exportView, activeMethod, deliverCard } = useCardDelivery(cardId);

  async function confirmDelivery(method: DeliveryMethod): Promise<void> {
    const unwrittenCount = inkCells ? getUnwrittenCharacters(letter, inkCells).length : 0;
    const isConfirmed =
      unwrittenCount === 0 ||
      (await requestConfirmation({
        title: t('export.unwrittenTitle'),
        message: t('export.unwritten', { count: unwrittenCount }),
        cancelLabel: t('export.keepEditing'),
        confirmLabel: t('export.useFont'),
      }));
    if (isConfirmed) await deliverCard(method);
  }

  return (
    <>
      <ButtonRow>
        {BUTTONS.map(({ method, icon, variant }) => (
          <Button
            key={method}
            variant={variant}
            icon={hasIcons ? icon : undefined}
            label={t(`common:${method}`)}
            isBusy={activeMethod === method}
            disabled={activeMethod !== null && activeMethod !== method}
            onPress={() => confirmDelivery(method)}
          />
        ))}
      </ButtonRow>
      {exportView}
    </>
  );
}
