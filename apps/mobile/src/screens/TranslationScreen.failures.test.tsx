import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../test/renderApp';
import { pressControl, renderWriteScreen } from '../../test/translationApp';

async function renderFailure(aiError, options?) {
  const context = await renderWriteScreen(options);
  context.server.aiError = aiError;
  await pressControl('Translate');
  return context;
}

it('still shows 1 left and offers Retry after a timeout (acceptance check 3)', async () => {
  await renderFailure({ code: 'engine_timeout' }, { usedCount: 4 });

  expect(screen.getByRole('heading', { name: 'That took too long' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 5 left today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it.each([
  [{ code: 'output_too_long' }, 'Message too long in Korean, shorten it.'],
  [{ code: 'engine_refused' }, 'The translator declined this message. Try other words.'],
  [{ code: 'rate_limited', retryAfterSeconds: 61 }, 'Try again in 2 minutes.'],
  [{ code: 'invalid_local_date' }, 'Check your phone’s date'],
])('explains %j and that it was not counted', async (error, expectedText) => {
  await renderFailure(error);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/this try wasn’t counted/)).toBeOnTheScreen();
});

it('sends nothing while offline', async () => {
  const { app, server } = await renderWriteScreen();
  app.services.network.setOnline(false);

  await pressControl('Translate');

  expect(screen.getByText("You're offline. Translation needs a connection.")).toBeOnTheScreen();
  expect(server.getTranslateRequests()).toHaveLength(0);
});

it('marks the plain translation offered after an AI failure', async () => {
  await renderFailure({ code: 'engine_failed' });

  await pressControl('Try a literal translation');

  expect(screen.getByText('Literal, check tone')).toBeOnTheScreen();
});

it('checks the tone of a plain translation', async () => {
  await renderFailure({ code: 'engine_failed' });

  await pressControl('Try a literal translation');

  expect(screen.getByText(/당신의 means “you”/)).toBeOnTheScreen();
});

it('returns to the current Korean from an error', async () => {
  await renderFailure({ code: 'engine_failed' }, { koreanText: '사랑해요' });

  await pressControl('Keep my current Korean');

  expect(screen.getByLabelText('사랑해요')).toBeOnTheScreen();
});

describe('when the response to the last translation of the day is lost', () => {
  async function renderLostResponse() {
    const context = await renderWriteScreen({ usedCount: 4 });
    context.server.isResponseLost = true;
    await pressControl('Translate');
    context.server.isResponseLost = false;
    return context;
  }

  it('does not claim that nothing was counted', async () => {
    await renderLostResponse();

    expect(screen.getByText(/won’t count it twice/)).toBeOnTheScreen();
  });

  it('gets the result at 0 left after a restart', async () => {
    const { app, cardId } = await renderLostResponse();
    await renderApp(await restartApp(app), 'Translation', { cardId });
    expect(screen.getByText('0 of 5 left today')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Polite fan-letter tone')).toBeOnTheScreen();
  });
});
