import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JamoGlyph } from './JamoGlyph';
import { useReviewStore } from './reviewStore';
import { useDueItems } from './useDueItems';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Tile } from '../../components/Tile';
import { colors, ltrStyle, sizes, spacing } from '../../theme';

const MAX_PREVIEW_COUNT = 7;
const CELL_SIZE = 32;
const GLYPH_SIZE = 22;
const SAMPLE_JAMO = 'ㅎ';

/** Home's entry to Review, with the count of due letters and the first of them. */
export function ReviewTile(): ReactNode {
  const { t } = useTranslation('review');
  const { navigate } = useNavigation();
  const isQueueEmpty = useReviewStore((state) => Object.keys(state.items).length === 0);
  const dueItems = useDueItems();
  const hasDueItems = dueItems.length > 0;
  const idleStatus = t(isQueueEmpty ? 'tile.empty' : 'tile.nothingDue');
  const status = hasDueItems ? t('tile.dueCount', { count: dueItems.length }) : idleStatus;

  return (
    <Tile
      title={t('title')}
      tone="success"
      accessory={hasDueItems && <Badge tone="success" isSolid label={status} />}
      accessibilityLabel={t('labelWithValue', { label: t('title'), value: status })}
      onPress={() => navigate('Review')}
    >
      {hasDueItems ? (
        <View style={[styles.preview, ltrStyle]}>
          {dueItems.slice(0, MAX_PREVIEW_COUNT).map(({ jamo }) => (
            <View key={jamo} style={styles.cell}>
              <JamoGlyph jamo={jamo} size={GLYPH_SIZE} />
            </View>
          ))}
        </View>
      ) : (
        <View style={styles.idleRow}>
          <View style={styles.cell}>
            {isQueueEmpty ? (
              <JamoGlyph jamo={SAMPLE_JAMO} size={GLYPH_SIZE} />
            ) : (
              <Icon icon={CircleCheck} color="success" size={20} />
            )}
          </View>
          <AppText
            variant="labelStrong"
            color="success"
            maxFontSizeMultiplier={1.4}
            style={styles.status}
          >
            {status}
          </AppText>
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  // The cells that do not fit wrap out of view.
  preview: {
    height: CELL_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radiusSmall,
    backgroundColor: colors.surface,
  },
  idleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
