import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceText } from './SourceText';
import { getLatestKoreanText, type Translation } from './translation';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { KoreanText } from '../../components/KoreanText';
import { spacing } from '../../theme';

interface Props {
  translation: Translation;
  /** 1 for the oldest translation of the card. */
  position: number;
}

export function VersionSummary({ translation, position }: Props): ReactNode {
  const { t } = useTranslation('translation');
  const { engine, toneAdjustment, gloss, sourceLang } = translation;
  const isEdited = translation.editedKoreanText !== null;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('versions.name', { position })}</AppText>
        {engine === 'plain' && <Badge tone="warning" label={t('tone.literal')} />}
        {(engine === 'phrases' || engine === 'manual') && (
          <Badge tone="info" label={t(`versions.${engine}`)} />
        )}
        {toneAdjustment && (
          <Badge tone="info" label={t(`retry.adjustments.${toneAdjustment}.name`)} />
        )}
        {isEdited && <Badge tone="info" label={t('versions.edited')} />}
      </View>
      <KoreanText text={getLatestKoreanText(translation)} variant="body" />
      {gloss !== '' && !isEdited && (
        <SourceText language={sourceLang} variant="caption">
          {gloss}
        </SourceText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
