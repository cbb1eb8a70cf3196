import { unavailableBilling } from './billing';

it.each(['getOffers', 'purchase', 'restore'] as const)(
  '%s rejects as unavailable',
  async (method) => {
    await expect(unavailableBilling[method]('pass7')).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

it('has no entitlement', async () => {
  expect(await unavailableBilling.getEntitlement()).toBeNull();
});
