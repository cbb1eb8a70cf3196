import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
} from '../../../test/InMemoryBackupServer';
import { createTestApp, flushPromises, renderApp, restartApp } from '../../../test/renderApp';

const SESSION = { token: 'secret-token', user: { id: 'fan', email: 'fan@example.com' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderEmailStep() {
  const app = await createTestApp();
  const { apiTransport } = app.services;
  apiTransport.setHandler('POST /auth/code', createEmptyResponse);
  apiTransport.setHandler('POST /auth/verify', async (request) =>
    (await request.json()).code === '123456'
      ? createJsonResponse(SESSION)
      : createErrorResponse('invalid_code'),
  );
  return { app, apiTransport, ...(await renderApp(app, 'Account')) };
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await flushPromises();
}

async function submitEmail(user, email = 'fan@example.com') {
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await pressButton(user, 'Send code');
}

// userEvent would blur the field afterwards, and a successful sign-in has unmounted it by then.
async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await flushPromises();
}

async function renderCodeStep() {
  const rendered = await renderEmailStep();
  await submitEmail(rendered.user);
  return rendered;
}

async function advanceTime(app, durationMs) {
  app.services.clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('e-mail step', () => {
  it('requests a code for the normalized address, in the UI language', async () => {
    const { user, apiTransport } = await renderEmailStep();

    await submitEmail(user, ' Fan@Example.com ');

    const [{ body }] = apiTransport.getRequests('POST /auth/code');
    expect(body).toEqual({ email: 'fan@example.com', uiLang: 'en' });
  });

  it('refuses an incomplete address without a request', async () => {
    const { user, apiTransport } = await renderEmailStep();

    await submitEmail(user, 'fan@example');

    expect(screen.getByText(/Enter a full e-mail address/)).toBeOnTheScreen();
    expect(apiTransport.getRequests('POST /auth/code')).toEqual([]);
  });

  it('says that the phone is offline', async () => {
    const { app, user } = await renderEmailStep();
    await act(async () => app.services.network.setOnline(false));

    await submitEmail(user);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('continues to the code step when a code was sent within the last minute', async () => {
    const { user, apiTransport } = await renderEmailStep();
    apiTransport.setHandler('POST /auth/code', () => createErrorResponse('rate_limited', 42));

    await submitEmail(user);

    expect(screen.getByRole('button', { name: 'Resend in 42 s' })).toBeDisabled();
  });

  it('names the time at which the daily limit of codes ends', async () => {
    const { user, apiTransport } = await renderEmailStep();
    apiTransport.setHandler('POST /auth/code', () => createErrorResponse('rate_limited', 5400));

    await submitEmail(user);

    expect(screen.getByText(/Try again after Mar 9, 2026.*11:30/)).toBeOnTheScreen();
  });

  it('does not report a sent code when a request over the daily limit is repeated', async () => {
    const { user, apiTransport } = await renderEmailStep();
    apiTransport.setHandler('POST /auth/code', () => createErrorResponse('rate_limited', 5400));
    await submitEmail(user);
    apiTransport.setHandler('POST /auth/code', () => createErrorResponse('rate_limited', 55));

    await pressButton(user, 'Send code');

    expect(screen.getByText(/Too many codes were requested/)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('signs in once the sixth digit is typed', async () => {
    const { user } = await renderCodeStep();

    await user.type(screen.getByLabelText('Six-digit code'), '١٢٣ ٤٥');
    await enterCode('12345٦');

    expect(await screen.findByText('Signed in as')).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    const { app } = await renderCodeStep();
    await enterCode('123456');

    await renderApp(await restartApp(app), 'Account');

    expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
  });

  it('keeps the token in secure storage only', async () => {
    const { app } = await renderCodeStep();

    await enterCode('123456');

    expect([...app.services.secureStorage.items].join()).toContain(SESSION.token);
    expect([...app.services.keyValueStorage.items].join()).not.toContain(SESSION.token);
  });

  it('shows "Code not valid" and empties the field for a refused code', async () => {
    await renderCodeStep();

    await enterCode('000000');

    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('shows a retry message and stays a guest when the server is slow', async () => {
    const { app, apiTransport } = await renderCodeStep();
    apiTransport.setHandler('POST /auth/verify', () => new Promise(() => {}));

    await enterCode('123456');
    await advanceTime(app, 30_000);

    expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
    expect(app.sessionStore.getState().session).toBeNull();
  });

  it('retries with the same code after a network failure', async () => {
    const { user, apiTransport } = await renderCodeStep();
    apiTransport.removeHandler('POST /auth/verify');
    await enterCode('123456');
    apiTransport.setHandler('POST /auth/verify', () => createJsonResponse(SESSION));

    await pressButton(user, 'Sign in');

    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  it('sends another code after the countdown', async () => {
    const { app, user, apiTransport } = await renderCodeStep();
    await advanceTime(app, 60_000);

    await pressButton(user, 'Resend code');

    expect(apiTransport.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Resend in 60 s' })).toBeDisabled();
  });

  it('returns to the address for a correction', async () => {
    const { user } = await renderCodeStep();

    await pressButton(user, 'Change e-mail');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('fan@example.com');
  });
});
