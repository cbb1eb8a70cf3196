import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardStatusBadge } from './CardStatusBadge';
import { AppText } from '../../components/AppText';
import { formatDate, getLocalDate } from '../../locales/dates';
import { useLanguage } from '../../locales/useLanguage';
import { useNow } from '../../services/useNow';
import { sizes, spacing } from '../../theme';
import { CardThumbnail } from '../card-maker/CardThumbnail';
import { useCard, useCardTitle } from '../cards/cardHooks';

const WORD_JOINER = '\u2060';

/** Keeps a Korean name on one line. Android breaks a line between any two Hangul syllables. */
function joinHangulSyllables(text: string): string {
  return text.replace(/[가-힣](?=[가-힣])/g, (syllable) => syllable + WORD_JOINER);
}

/** A card's thumbnail, title, occasion, date and status. */
export function CardSummary({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation(['home', 'cards']);
  const language = useLanguage();
  const card = useCard(cardId);
  const title = useCardTitle(card);
  const now = useNow();
  const updatedAt = new Date(card.updatedAt);
  const isToday = getLocalDate(updatedAt) === getLocalDate(now);

  return (
    <View style={styles.summary}>
      <CardThumbnail cardId={cardId} width={70} height={88} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} aria-label={title}>
          {joinHangulSyllables(title)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          {t(`cards:occasions.${card.occasion}`)} ·{' '}
          {isToday ? t('today') : formatDate(updatedAt, now, language)}
        </AppText>
        <CardStatusBadge card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + 2,
    // Leaves room for the row's options button.
    paddingEnd: sizes.touchTarget,
  },
  text: { flex: 1, gap: 2 },
});
