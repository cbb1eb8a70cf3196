import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PracticeSession } from './usePracticeSession';
import { AppText } from '../../components/AppText';
import { GuideGlyph } from '../../components/ink/GuideGlyph';
import { InkGlyph } from '../../components/ink/InkGlyph';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, ltrStyle, sizes, spacing } from '../../theme';

/** Bounds the outlines that are computed in one render. */
const MAX_GLYPH_COUNT = 30;
const MAX_LARGE_GLYPH_COUNT = 12;
const GLYPH_SIZES = { large: 50, small: 37 };
const PEN_WIDTH = 0.065;

/** The syllables of the plan in the fan's own handwriting. Those without ink show their guide. */
export function InkGallery({ session }: { session: PracticeSession }): ReactNode {
  const { t } = useTranslation('practice');
  const { plan, progressBySyllable } = session;
  const completedEntries = plan.filter(({ completed }) => completed);
  const remainingEntries = plan.filter(({ completed }) => !completed);
  const entries = [...completedEntries, ...remainingEntries].slice(0, MAX_GLYPH_COUNT);
  const glyphSize = GLYPH_SIZES[entries.length <= MAX_LARGE_GLYPH_COUNT ? 'large' : 'small'];
  const label = t('progress', { completed: completedEntries.length, total: plan.length });

  return (
    <Panel style={styles.panel}>
      <View style={styles.progress}>
        <AppText variant="captionStrong">{label}</AppText>
        <ProgressBar
          completedCount={completedEntries.length}
          totalCount={plan.length}
          label={label}
        />
      </View>
      <View
        accessible
        role="img"
        accessibilityLanguage="ko"
        aria-label={entries.map(({ syllable }) => syllable).join(' ')}
        style={[styles.glyphs, ltrStyle]}
      >
        {entries.map(({ syllable, completed }) => {
          // A card restored from a backup has completed syllables, but no practice ink.
          const ink = progressBySyllable[syllable]?.ink;
          return (
            <View key={syllable} style={[styles.cell, completed && styles.completedCell]}>
              {ink ? (
                <InkGlyph strokes={ink} size={glyphSize} penWidth={PEN_WIDTH} />
              ) : (
                <GuideGlyph
                  character={syllable}
                  size={glyphSize}
                  color={completed ? 'textMuted' : 'outlineMuted'}
                />
              )}
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md },
  progress: { gap: spacing.xs },
  glyphs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs + 2 },
  cell: {
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radiusSmall,
  },
  completedCell: {
    borderStyle: 'solid',
    borderColor: colors.progress,
    backgroundColor: colors.successSurface,
  },
});
