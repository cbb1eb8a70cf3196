import { screen } from '@testing-library/react-native';

import { createSignedInApp, createSyncedPhones, getSourceTexts, signIn } from '../../test/accounts';
import { createEmptyResponse, createErrorResponse } from '../../test/InMemoryBackupServer';
import { addCard, renderApp } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('backup state', () => {
  it('is ready when there is no card', async () => {
    await renderApp(await createSignedInApp(), 'Account');

    expect(screen.getByText('Every new card will be backed up automatically.')).toBeOnTheScreen();
  });

  it('counts the backed-up cards', async () => {
    const { first } = await createSyncedPhones();
    addCard(first);

    await renderApp(first, 'Account');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 cards backed up')).toBeOnTheScreen();
  });

  it('shows the progress of a transfer', async () => {
    const { server, first } = await createSyncedPhones();
    addCard(first);
    server.runDuringNextRequest('PUT /cards/:id', () => new Promise(() => {}));

    await renderApp(first, 'Account');

    expect(screen.getByText('0 of 1 card synced')).toBeOnTheScreen();
  });

  it('counts the cards that wait for a connection', async () => {
    const { first } = await createSyncedPhones();
    first.services.network.setOnline(false);
    addCard(first);

    await renderApp(first, 'Account');

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 cards backed up')).toBeOnTheScreen();
  });

  it('recovers from a server failure on Retry', async () => {
    const { server, first } = await createSyncedPhones();
    server.interceptRequests('GET /cards', async () => createErrorResponse('internal_error'));
    const { user } = await renderApp(first, 'Account');
    server.clearInterceptors();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it.each([
    ['size_limit_exceeded', /“For Haneul” doesn’t fit. The limit is 8 MB a card and 5 GB in all/],
    ['count_limit_exceeded', /Your backup is full at 5,000 cards/],
  ])('states the limit for %s', async (errorCode, expected) => {
    const { server, first } = await createSyncedPhones();
    addCard(first, { title: 'For Haneul' });
    server.interceptRequests('PUT /cards/:id', async () => createErrorResponse(errorCode));

    await renderApp(first, 'Account');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("asks before uploading another account's cards", async () => {
    const { first } = await createSyncedPhones();
    await signIn(first, 'sibling');

    await renderApp(first, 'Account');

    expect(screen.getByText('Back up 1 card from another account?')).toBeOnTheScreen();
  });

  it("uploads another account's cards on request", async () => {
    const { first } = await createSyncedPhones();
    await signIn(first, 'sibling');
    const { user } = await renderApp(first, 'Account');

    await user.press(screen.getByRole('button', { name: 'Add to my backup' }));

    expect(await screen.findByText('1 of 1 card backed up')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOut(app) {
    const { user } = await renderApp(app, 'Account');
    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('E-mail address');
  }

  it('revokes the token', async () => {
    const app = await createSignedInApp();

    await signOut(app);

    const [{ headers }] = app.services.apiTransport.getRequests('DELETE /auth/session');
    expect(headers.get('Authorization')).toBe('Bearer fan');
  });

  it('removes the token, also offline', async () => {
    const { first } = await createSyncedPhones();
    first.services.network.setOnline(false);

    await signOut(first);

    expect(first.services.secureStorage.items.size).toBe(0);
  });

  it('keeps the cards', async () => {
    const { first } = await createSyncedPhones();

    await signOut(first);

    expect(getSourceTexts(first)).toEqual(['Original']);
  });
});

describe('account deletion', () => {
  async function openConfirmation(createResponse = createEmptyResponse) {
    const { first: app } = await createSyncedPhones();
    app.services.apiTransport.setHandler('DELETE /account', createResponse);
    const { user } = await renderApp(app, 'Account');
    await user.press(screen.getByRole('button', { name: 'Delete account' }));
    return { app, user };
  }

  it('lists the kept purchase records', async () => {
    await openConfirmation();

    expect(
      screen.getByText(/Purchase records of 7-day passes and subscriptions/),
    ).toBeOnTheScreen();
  });

  it('says that a subscription must be cancelled in the store', async () => {
    await openConfirmation();

    expect(screen.getByText(/Cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  });

  it('sends no request when it is cancelled', async () => {
    const { app, user } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(app.services.apiTransport.getRequests('DELETE /account')).toEqual([]);
  });

  it('signs out and keeps the local cards', async () => {
    const { app, user } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(getSourceTexts(app)).toEqual(['Original']);
  });

  it('stays signed in when the server fails', async () => {
    const { app, user } = await openConfirmation(() => createErrorResponse('internal_error'));

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
    expect(app.sessionStore.getState().session).not.toBeNull();
  });

  it('does not present an expired session as a deletion', async () => {
    const { user } = await openConfirmation(() => createErrorResponse('invalid_session'));

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText(/Sign in again to delete your account/)).toBeOnTheScreen();
  });
});
