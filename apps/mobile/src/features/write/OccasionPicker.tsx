import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Sticker } from '../../components/stickers/Sticker';
import type { StickerId } from '../../components/stickers/stickerCatalog';
import { spacing } from '../../theme';
import { type Occasion, OCCASIONS } from '../cards/card';

interface Props {
  /** The options in display order. */
  occasions?: readonly Occasion[];
  selectedOccasion: Occasion;
  /** Called only for an occasion other than selectedOccasion. */
  onSelect(occasion: Occasion): void;
}

const OCCASION_STICKERS: Record<Occasion, StickerId> = {
  birthday: 'cake',
  comeback: 'music-note',
  concert: 'light-stick',
  thanks: 'heart',
  other: 'envelope',
};

export function OccasionPicker({
  occasions = OCCASIONS,
  selectedOccasion,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation(['write', 'cards']);

  return (
    <View role="radiogroup" aria-label={t('occasion')} style={styles.chips}>
      {occasions.map((occasion) => (
        <Chip
          key={occasion}
          label={t(`cards:occasions.${occasion}`)}
          leading={<Sticker stickerId={OCCASION_STICKERS[occasion]} size={26} />}
          isSelected={occasion === selectedOccasion}
          onPress={() => occasion !== selectedOccasion && onSelect(occasion)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
