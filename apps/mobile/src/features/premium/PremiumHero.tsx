import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAILY_LIMITS } from './quota';
import { useQuota } from './useQuota';
import { AppText } from '../../components/AppText';
import { Mascot } from '../../components/pixel/Mascot';
import { Sticker } from '../../components/stickers/Sticker';
import { ltrStyle, spacing } from '../../theme';

const POSES = { free: 'standing', active: 'cheering', exhausted: 'sleeping' } as const;

/** On a shorter window, the full artwork would push the offers out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 640;

export function PremiumHero(): ReactNode {
  const { t } = useTranslation('premium');
  const { height } = useWindowDimensions();
  const { entitlement, remainingCount } = useQuota();
  const premiumVariant = remainingCount === 0 ? 'exhausted' : 'active';
  const variant = entitlement.tier === 'free' ? 'free' : premiumVariant;

  return (
    <View style={styles.hero}>
      {height < MIN_ARTWORK_WINDOW_HEIGHT ? (
        <View style={styles.smallMascot}>
          <Mascot pose={POSES[variant]} width={78} />
        </View>
      ) : (
        <View style={[styles.artwork, ltrStyle]}>
          <View style={styles.envelope}>
            <Sticker stickerId="envelope" size={56} />
          </View>
          <Mascot pose={POSES[variant]} width={156} />
          <View>
            <Sticker stickerId="sparkle" size={36} />
            <View style={styles.heart}>
              <Sticker stickerId="heart" size={44} />
            </View>
          </View>
        </View>
      )}
      <AppText role="heading" variant="display" isCentered>
        {t(`hero.${variant}.title`)}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t(`hero.${variant}.message`, {
          premiumLimit: DAILY_LIMITS.premium,
          freeLimit: DAILY_LIMITS.free,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingVertical: spacing.xs },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  smallMascot: { alignSelf: 'center' },
  envelope: { marginBottom: spacing.xl, transform: [{ rotate: '-12deg' }] },
  heart: { marginTop: spacing.xl, marginLeft: spacing.md, transform: [{ rotate: '12deg' }] },
});
