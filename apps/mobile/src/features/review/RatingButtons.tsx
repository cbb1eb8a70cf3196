import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { computeSchedule, type Rating, RATINGS, type ReviewItem } from './reviewItem';
import { AppText } from '../../components/AppText';
import { colors, pressedStyle, sizes, spacing, type Tone, tones } from '../../theme';

interface Props {
  item: ReviewItem;
  onRate(rating: Rating): void;
}

const RATING_TONES: Record<Rating, Tone> = {
  again: 'error',
  hard: 'warning',
  good: 'success',
  easy: 'info',
};

const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

/** The four manual ratings, each with the interval that it would give item. */
export function RatingButtons({ item, onRate }: Props): ReactNode {
  const { t } = useTranslation('review');

  return (
    <View style={styles.row}>
      {RATINGS.map((rating) => {
        const { text, surface } = tones[RATING_TONES[rating]];
        const name = t(`ratings.${rating}`);
        const interval = t('interval', { count: computeSchedule(item, rating).intervalDays });
        return (
          <Pressable
            key={rating}
            role="button"
            aria-label={t('labelWithValue', { label: name, value: interval })}
            onPress={() => onRate(rating)}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: colors[surface] },
              pressed && pressedStyle,
            ]}
          >
            <AppText variant="captionStrong" color={text} {...LABEL_PROPS}>
              {name}
            </AppText>
            <AppText variant="label" {...LABEL_PROPS}>
              {interval}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  button: {
    flex: 1,
    minHeight: sizes.buttonHeight + 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outlineWidth,
    borderBottomWidth: sizes.outlineWidth + 3,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
});
