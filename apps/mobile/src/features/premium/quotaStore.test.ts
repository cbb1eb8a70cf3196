import { createTestApp } from '../../../test/renderApp';
import { createTranslationApp } from '../../../test/translationApp';

const SESSION = { token: 'token', user: { id: 'user-1', email: 'fan@example.com' } };
const DAY_MS = 24 * 60 * 60 * 1000;

const getKnownQuota = (app) => app.quotaStore.getState().knownQuota;
const synchronizeQuota = (app) => app.quotaStore.getState().synchronizeQuota();
const countReceipts = (app) => app.services.apiTransport.getRequests('POST /entitlement').length;

async function reloadApp(app) {
  await app.persistence.flushWrites();
  return createTestApp(app.services);
}

/** Starts a refresh, and returns the function that answers it with the quota of its start. */
async function startSlowRefresh(app, server) {
  const response = Response.json(server.getQuota());
  let refresh;
  const resolveResponse = await new Promise((onRequest) => {
    app.services.apiTransport.setHandler('GET /quota', () => new Promise(onRequest));
    refresh = app.quotaStore.getState().refreshQuota();
  });
  return () => {
    resolveResponse(response);
    return refresh;
  };
}

async function createSubscribedApp(receiptErrorCode = null) {
  const context = await createTranslationApp();
  context.server.receiptErrorCode = receiptErrorCode;
  await context.app.services.billing.purchase('monthly');
  await synchronizeQuota(context.app);
  context.server.receiptErrorCode = null;
  return context;
}

describe('the known quota', () => {
  it('survives a restart', async () => {
    const { app } = await createTranslationApp({ usedCount: 2 });

    expect(getKnownQuota(await reloadApp(app)).used).toBe(2);
  });

  it('stays when a refresh fails', async () => {
    const { app } = await createTranslationApp({ usedCount: 2 });
    app.services.apiTransport.removeHandler('GET /quota');

    await app.quotaStore.getState().refreshQuota();

    expect(getKnownQuota(app).used).toBe(2);
  });

  it('is dropped when the subject changes', async () => {
    const { app } = await createTranslationApp({ usedCount: 2 });

    await app.sessionStore.getState().setSession(SESSION);

    expect(getKnownQuota(app)).toBeNull();
  });

  it('ignores a late response for the previous subject', async () => {
    const { app, server } = await createTranslationApp({ usedCount: 2 });
    const finishRefresh = await startSlowRefresh(app, server);

    await app.sessionStore.getState().setSession(SESSION);
    await finishRefresh();

    expect(getKnownQuota(app)).toBeNull();
  });

  it('ignores a late response that predates a translation', async () => {
    const { app, server, cardId } = await createTranslationApp({ usedCount: 2 });
    const finishRefresh = await startSlowRefresh(app, server);

    await app.translationStore.getState().requestTranslation(cardId, { mode: 'ai' });
    await finishRefresh();

    expect(getKnownQuota(app).used).toBe(3);
  });
});

describe('a receipt', () => {
  it('that could not be sent is sent after a restart', async () => {
    const { app } = await createSubscribedApp('service_unavailable');
    const restartedApp = await reloadApp(app);

    await synchronizeQuota(restartedApp);

    expect(getKnownQuota(restartedApp).limit).toBe(30);
  });

  it.each([
    ['accepted', null],
    ['refused', 'invalid_receipt'],
  ])('that was %s is not sent again', async (_name, receiptErrorCode) => {
    const { app } = await createSubscribedApp(receiptErrorCode);

    await synchronizeQuota(await reloadApp(app));

    expect(countReceipts(app)).toBe(1);
  });

  it('is sent again when the store reports a lapse', async () => {
    const { app } = await createSubscribedApp();

    app.services.billing.setLapsed(true);
    await synchronizeQuota(app);

    expect(getKnownQuota(app).limit).toBe(5);
  });

  it('is not sent for a renewal', async () => {
    const { app } = await createSubscribedApp();

    app.services.clock.advanceTime(31 * DAY_MS);
    await synchronizeQuota(app);

    expect(countReceipts(app)).toBe(1);
  });
});
