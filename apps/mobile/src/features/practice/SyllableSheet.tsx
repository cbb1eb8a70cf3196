import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessagePreview } from './MessagePreview';
import { SyllableTile } from './SyllableTile';
import type { PracticeSession } from './usePracticeSession';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ltrStyle, spacing } from '../../theme';

interface Props {
  session: PracticeSession;
  currentSyllable: string;
  onSelect(syllable: string): void;
  onChangeMode(): void;
  onClose(): void;
}

export function SyllableSheet({
  session,
  currentSyllable,
  onSelect,
  onChangeMode,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('practice');

  return (
    <Sheet
      title={t('syllableList')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('changeMode')} onPress={onChangeMode} />}
    >
      <View style={[styles.tiles, ltrStyle]}>
        {session.plan.map((entry) => (
          <View key={entry.syllable} style={styles.cell}>
            <SyllableTile
              entry={entry}
              isCurrent={entry.syllable === currentSyllable}
              onSelect={onSelect}
            />
          </View>
        ))}
      </View>
      <MessagePreview session={session} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '20%', paddingHorizontal: spacing.xs },
});
