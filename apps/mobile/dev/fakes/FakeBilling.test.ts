import { createFakeServices } from './createFakeServices';

const HOUR_MS = 60 * 60 * 1000;

it('issues the receipt format that the dev server verifies', async () => {
  const { billing, clock } = createFakeServices();
  clock.setNow('2026-03-09T10:00:00Z');

  const { receipt } = await billing.purchase('pass7');

  expect(JSON.parse(receipt)).toEqual({
    store: 'fake',
    purchaseId: expect.stringMatching(/^[0-9a-f-]{36}$/),
    offerId: 'pass7',
    purchasedAt: '2026-03-09T10:00:00.000Z',
    lapsed: false,
  });
});

it('ends a pass 168 hours after its purchase', async () => {
  const { billing, clock } = createFakeServices();
  await billing.purchase('pass7');

  clock.advanceTime(168 * HOUR_MS);

  expect(await billing.getEntitlement()).toMatchObject({ isActive: false });
});

it('renews a subscription at the end of its period', async () => {
  const { billing, clock } = createFakeServices();
  await billing.purchase('monthly');

  clock.advanceTime(45 * 24 * HOUR_MS);

  expect(await billing.getEntitlement()).toMatchObject({ isActive: true });
});

it('reports the same purchase as inactive after a lapse', async () => {
  const { billing } = createFakeServices();
  const { receipt } = await billing.purchase('monthly');

  billing.setLapsed(true);

  expect(await billing.getEntitlement()).toMatchObject({
    isActive: false,
    receipt: JSON.stringify({ ...JSON.parse(receipt), lapsed: true }),
  });
});
