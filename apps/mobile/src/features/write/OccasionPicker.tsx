import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Sticker } from '../../components/stickers/Sticker';
import type { StickerId } from '../../components/stickers/stickerCatalog';
import { useIsWindowShort } from '../../components/useIsWindowShort';
import { spacing } from '../../theme';
import { type Occasion, OCCASIONS } from '../cards/card';

interface Props {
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

/** In a short window, the options are one scrolling row that starts with the initial selection. */
export const OccasionPicker = memo(function OccasionPicker({
  selectedOccasion,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation(['write', 'cards']);
  const isSingleRow = useIsWindowShort();
  const [initialOccasion] = useState(selectedOccasion);
  const occasions = isSingleRow ? [...new Set([initialOccasion, ...OCCASIONS])] : OCCASIONS;

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('occasion')}
      style={[styles.chips, !isSingleRow && styles.wrapped]}
    >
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

  if (!isSingleRow) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { paddingHorizontal: spacing.lg },
});
