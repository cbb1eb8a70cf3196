import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAILY_LIMITS } from './quota';
import { useQuota } from './useQuota';
import { MascotIntroduction } from '../../components/MascotIntroduction';

const POSES = { free: 'standing', active: 'cheering', exhausted: 'sleeping' } as const;

export function PremiumHero(): ReactNode {
  const { t } = useTranslation('premium');
  const { entitlement, remainingCount } = useQuota();
  const premiumVariant = remainingCount === 0 ? 'exhausted' : 'active';
  const variant = entitlement.tier === 'free' ? 'free' : premiumVariant;

  return (
    <MascotIntroduction
      pose={POSES[variant]}
      stickerIds={['envelope', 'heart']}
      title={t(`hero.${variant}.title`)}
      message={t(`hero.${variant}.message`, {
        premiumLimit: DAILY_LIMITS.premium,
        freeLimit: DAILY_LIMITS.free,
      })}
    />
  );
}
