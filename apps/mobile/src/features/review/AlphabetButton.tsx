import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

/** Opens the alphabet chart. */
export function AlphabetButton({ variant }: { variant: 'button' | 'icon' }): ReactNode {
  const { t } = useTranslation('review');
  const { navigate } = useNavigation();
  const props = {
    icon: LayoutGrid,
    label: t('alphabet.open'),
    onPress: () => navigate('Alphabet'),
  };

  return variant === 'icon' ? <IconButton {...props} /> : <Button {...props} />;
}
