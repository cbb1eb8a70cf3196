import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PracticeSession } from './usePracticeSession';
import { Badge } from '../../components/Badge';
import { GuideGlyph } from '../../components/ink/GuideGlyph';
import { InkGlyph } from '../../components/ink/InkGlyph';
import { Panel } from '../../components/Panel';
import { colors, ltrStyle, sizes, spacing } from '../../theme';

/** Bounds the outlines that are computed in one render. */
const MAX_GLYPH_COUNT = 30;
const MAX_LARGE_GLYPH_COUNT = 12;
const GLYPH_SIZES = { large: 58, small: 44 };
const PEN_WIDTH = 0.065;

/** The completed syllables in the fan's own handwriting. */
export function InkGallery({ session }: { session: PracticeSession }): ReactNode {
  const { t } = useTranslation('practice');
  const { plan, progressBySyllable } = session;
  const syllables = plan.filter(({ completed }) => completed).map(({ syllable }) => syllable);
  if (syllables.length === 0) return null;
  const glyphSize = GLYPH_SIZES[syllables.length <= MAX_LARGE_GLYPH_COUNT ? 'large' : 'small'];

  return (
    <Panel style={styles.panel}>
      <Badge
        tone="success"
        icon={Check}
        label={t('progress', { completed: syllables.length, total: plan.length })}
      />
      <View
        accessible
        role="img"
        accessibilityLanguage="ko"
        aria-label={syllables.join(' ')}
        style={[styles.glyphs, ltrStyle]}
      >
        {syllables.slice(0, MAX_GLYPH_COUNT).map((syllable) => {
          // A card restored from a backup has its records, but no practice ink.
          const ink = progressBySyllable[syllable]?.ink;
          return (
            <View key={syllable} style={styles.cell}>
              {ink ? (
                <InkGlyph strokes={ink} size={glyphSize} penWidth={PEN_WIDTH} />
              ) : (
                <GuideGlyph character={syllable} size={glyphSize} color="textMuted" />
              )}
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the StateView around it.
  panel: { padding: spacing.md, marginTop: spacing.sm, marginHorizontal: -spacing.lg },
  glyphs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs + 2 },
  cell: { borderWidth: 1, borderColor: colors.divider, borderRadius: sizes.radiusSmall },
});
