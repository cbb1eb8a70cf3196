import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';

interface Props {
  cardId: string;
  /** Called before navigation, so that an enclosing sheet can close. */
  onOpen?(): void;
}

/** The two rows that open copy mode and printing. */
export function PaperOptions({ cardId, onOpen }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const navigation = useNavigation();

  function openScreen(routeName: 'CopyMode' | 'Print'): void {
    onOpen?.();
    navigation.navigate(routeName, { cardId });
  }

  return (
    <ListPanel>
      <ListRow
        icon={NotebookPen}
        title={t('copy.title')}
        subtitle={t('copy.summary')}
        onPress={() => openScreen('CopyMode')}
      />
      <ListRow
        icon={Printer}
        title={t('print.title')}
        subtitle={t('print.summary')}
        onPress={() => openScreen('Print')}
      />
    </ListPanel>
  );
}
