import { z } from 'zod';

import type { ApiSchemas } from '../../api/types';
import { getLocalDate } from '../../locales/dates';

export type Quota = ApiSchemas['Quota'];
export type Entitlement = ApiSchemas['Entitlement'];

export const DAILY_LIMITS: Record<Entitlement['tier'], number> = { free: 5, premium: 30 };
export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', source: null, expiresAt: null };

export const offerIdSchema = z.enum(['pass7', 'monthly']);

export const quotaSchema: z.ZodType<Quota> = z.object({
  day: z.iso.date(),
  used: z.int(),
  limit: z.int(),
  entitlement: z.object({
    tier: z.enum(['free', 'premium']),
    source: offerIdSchema.nullable(),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
  }),
});

/** A subscription never expires by the clock: it is active until the server reports otherwise. */
function isExpiredPass({ source, expiresAt }: Entitlement, now: Date): boolean {
  return source === 'pass7' && expiresAt !== null && Date.parse(expiresAt) <= now.getTime();
}

export function applyEntitlement(quota: Quota, entitlement: Entitlement): Quota {
  return { ...quota, entitlement, limit: DAILY_LIMITS[entitlement.tier] };
}

/**
 * Returns the quota at now, from the last one that the server reported. Usage resets on another
 * local date, and an expired pass gives the free limit. A null knownQuota counts as free and unused.
 */
export function getCurrentQuota(knownQuota: Quota | null, now: Date): Quota {
  const day = getLocalDate(now);
  if (!knownQuota) return { day, used: 0, limit: DAILY_LIMITS.free, entitlement: FREE_ENTITLEMENT };
  const quota = knownQuota.day === day ? knownQuota : { ...knownQuota, day, used: 0 };
  return isExpiredPass(quota.entitlement, now) ? applyEntitlement(quota, FREE_ENTITLEMENT) : quota;
}

/** used can exceed limit on the day that Premium ends. */
export function getRemainingCount({ used, limit }: Quota): number {
  return Math.max(0, limit - used);
}
