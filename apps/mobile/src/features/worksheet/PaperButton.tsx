import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperOptions } from './PaperOptions';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';

interface Props {
  cardId: string;
  variant?: 'icon' | 'button';
}

/** Opens a sheet that offers copy mode and printing. */
export function PaperButton({ cardId, variant = 'button' }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const buttonProps = {
    icon: NotebookPen,
    label: t('onPaper'),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="secondary" {...buttonProps} />
      )}
      {isSheetOpen && (
        <Sheet title={t('onPaper')} onClose={closeSheet}>
          <PaperOptions cardId={cardId} onOpen={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
