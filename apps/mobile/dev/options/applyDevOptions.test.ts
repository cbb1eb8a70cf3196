import { createStore } from 'zustand';

import { applyDevOptions } from './applyDevOptions';
import { DEFAULT_DEV_OPTIONS, type DevOptions } from './devOptions';
import { createFakeServices } from '../fakes/createFakeServices';

function createServices(options: Partial<DevOptions>) {
  const fakes = createFakeServices();
  const store = createStore(() => DEFAULT_DEV_OPTIONS);
  const services = applyDevOptions(fakes, store);
  store.setState(options);
  return { fakes, services, store };
}

it('configures the fake translator before a translation', async () => {
  const { fakes, services } = createServices({ translatorFailure: 'timeout' });
  fakes.apiTransport.setHandler('PUT /dev/translator', () => new Response(null, { status: 204 }));
  fakes.apiTransport.setHandler('POST /translate', () => Response.json({}));

  await services.apiTransport.fetch(
    new Request(`${services.apiTransport.baseUrl}/translate`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    }),
  );

  expect(fakes.apiTransport.requests).toMatchObject([
    { path: '/dev/translator', body: { failure: 'timeout', delayMs: 0 } },
    { path: '/translate' },
  ]);
});

it('shifts the clock', () => {
  const { fakes, services } = createServices({ clockOffsetHours: 24 });
  fakes.clock.setNow('2026-03-09T10:00:00Z');

  expect(services.clock.getNow()).toEqual(new Date('2026-03-10T10:00:00Z'));
});

it('rejects writes while storage is full', async () => {
  const { services } = createServices({ isStorageFull: true });

  await expect(services.keyValueStorage.setItem('key', '')).rejects.toThrow('isStorageFull');
  await expect(services.fileStorage.writeText('path', '')).rejects.toThrow('isStorageFull');
});

it('rejects a purchase with the selected failure', async () => {
  const { services } = createServices({ billingFailure: 'refused' });

  await expect(services.billing.purchase('pass7')).rejects.toMatchObject({ code: 'refused' });
});

it('ends a lapse with the next purchase', async () => {
  const { services, store } = createServices({ isPurchaseLapsed: true });

  await services.billing.purchase('monthly');

  expect(store.getState().isPurchaseLapsed).toBe(false);
});

it('reports a changed photo permission as a return to the foreground', () => {
  const { services, store } = createServices({ photoPermission: 'denied' });
  const listener = jest.fn();
  services.system.subscribeToForeground(listener);

  store.setState({ photoPermission: 'granted' });

  expect(listener).toHaveBeenCalledWith(true);
});
