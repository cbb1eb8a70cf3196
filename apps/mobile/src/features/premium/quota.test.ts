import { FREE_ENTITLEMENT, getCurrentQuota, getRemainingCount } from './quota';

const EXPIRY = new Date(2026, 2, 16, 10);

function createPremiumQuota(source) {
  const entitlement = { tier: 'premium', source, expiresAt: EXPIRY.toISOString() };
  return { day: '2026-03-16', used: 8, limit: 30, entitlement };
}

it('assumes the unused free allowance before the first response', () => {
  expect(getCurrentQuota(null, EXPIRY)).toMatchObject({ used: 0, limit: 5 });
});

it.each([
  [new Date(2026, 2, 9, 23, 59, 59), 3],
  [new Date(2026, 2, 10, 0, 0, 0), 0],
])('resets usage at local midnight: %s', (now, expectedUsed) => {
  const quota = { day: '2026-03-09', used: 3, limit: 5, entitlement: FREE_ENTITLEMENT };

  expect(getCurrentQuota(quota, now).used).toBe(expectedUsed);
});

it('ends a pass at its expiry', () => {
  expect(getCurrentQuota(createPremiumQuota('pass7'), EXPIRY)).toMatchObject({
    limit: 5,
    entitlement: FREE_ENTITLEMENT,
  });
});

it('keeps a subscription past the end of its period', () => {
  expect(getCurrentQuota(createPremiumQuota('monthly'), new Date(2026, 3, 1)).limit).toBe(30);
});

it('has 0 left when usage exceeds the limit after Premium ends', () => {
  expect(getRemainingCount(getCurrentQuota(createPremiumQuota('pass7'), EXPIRY))).toBe(0);
});
