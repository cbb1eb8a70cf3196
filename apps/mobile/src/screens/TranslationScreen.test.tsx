import { fireEvent, screen } from '@testing-library/react-native';

import { POLITE_OUTPUT } from '../../test/FakeTranslationApi';
import { renderApp, restartApp } from '../../test/renderApp';
import { pressControl, renderWriteScreen, runAndSettle } from '../../test/translationApp';

const FIRST_LINE = '생일 진심으로 축하드려요!';

async function renderTranslatedCard(options?) {
  const context = await renderWriteScreen(options);
  await pressControl('Translate');
  return context;
}

async function enterKorean(text) {
  await pressControl('Edit Korean');
  fireEvent.changeText(screen.getByLabelText('Korean text'), text);
}

async function retryShorter() {
  await pressControl('Retry');
  await pressControl('Shorter', 'radio');
  await pressControl('Translate again');
}

it('shows polite Korean and its gloss (acceptance check 5)', async () => {
  await renderTranslatedCard();

  expect(screen.getByLabelText(FIRST_LINE)).toBeOnTheScreen();
  expect(screen.getByText('Polite fan-letter tone')).toBeOnTheScreen();
  expect(screen.getByText('Happy birthday, from my heart!')).toBeOnTheScreen();
});

it('romanizes each line', async () => {
  await renderTranslatedCard();

  expect(screen.getByText(/^saengil jinsimeuro/)).toBeOnTheScreen();
});

it('speaks a line', async () => {
  const { app } = await renderTranslatedCard();

  await pressControl(`Listen to ${FIRST_LINE}`);

  expect(app.services.speech.spokenTexts).toEqual([FIRST_LINE]);
});

it('copies the salutation, the body and the sign-off', async () => {
  const { app } = await renderTranslatedCard({ recipient: '하늘', senderName: 'Mia' });

  await pressControl('Copy the Korean');

  expect(app.services.clipboard.copiedText).toBe(`하늘 님께\n${POLITE_OUTPUT.korean}\nMia 드림`);
});

it('replaces the recipient with the accepted Hangul spelling', async () => {
  await renderTranslatedCard({ recipient: 'Haneul' });

  await pressControl('Use it');

  expect(screen.getByText('Dear 하늘,')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('하늘');
});

it('does not change a card that is only opened', async () => {
  const { app, cardId } = await renderTranslatedCard();
  const expectedCard = app.cards.getCard(cardId);
  const restartedApp = await restartApp(app);

  await renderApp(restartedApp, 'Translation', { cardId });
  await pressControl('Write', 'tab');

  expect(restartedApp.cards.getCard(cardId)).toEqual(expectedCard);
});

it('keeps a result that arrives after the screen was left', async () => {
  const { server } = await renderWriteScreen();
  const resumeEngine = server.pauseEngine();
  await pressControl('Translate');
  expect(screen.getByText('Translating…')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Back');
  await runAndSettle(resumeEngine);
  await pressControl('Translated');

  expect(screen.getByLabelText(FIRST_LINE)).toBeOnTheScreen();
});

it('keeps the Korean of a changed message and says that it is outdated', async () => {
  const { app, cardId } = await renderTranslatedCard();

  await runAndSettle(() => app.cards.updateCard(cardId, { sourceText: 'See you soon' }));

  expect(screen.getByLabelText(FIRST_LINE)).toBeOnTheScreen();
  expect(screen.getByText(/for an earlier version of your message/)).toBeOnTheScreen();
});

describe('Retry', () => {
  it('gives an adjusted version for one more translation', async () => {
    await renderTranslatedCard();

    await retryShorter();

    expect(screen.getByLabelText('생일 축하드려요!')).toBeOnTheScreen();
    expect(screen.getByText(/3 of 5 left today/)).toBeOnTheScreen();
  });

  it('leaves the earlier version selectable at no cost', async () => {
    const { server } = await renderTranslatedCard();
    await retryShorter();

    await pressControl('Versions (2)');
    await pressControl('Version 1', 'radio');

    expect(screen.getByLabelText(FIRST_LINE)).toBeOnTheScreen();
    expect(server.usedCount).toBe(2);
  });

  it('opens Premium at 0 left', async () => {
    await renderTranslatedCard({ usedCount: 4 });

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
  });
});

describe('Edit Korean', () => {
  beforeEach(() => renderTranslatedCard());

  it('marks only the gloss of the changed line as outdated', async () => {
    await enterKorean(`${FIRST_LINE}\n노래 감사해요.`);
    await pressControl('Save');

    expect(screen.getAllByText('Edited: this meaning is outdated')).toHaveLength(1);
  });

  it('replaces the polite mark with a warning for a casual edit', async () => {
    await enterKorean(`${FIRST_LINE}\n정말 고마워!`);
    await pressControl('Save');

    expect(screen.getByText(/고마워 is casual speech/)).toBeOnTheScreen();
    expect(screen.queryByText('Polite fan-letter tone')).not.toBeOnTheScreen();
  });

  it('does not save more than 300 characters', async () => {
    await enterKorean('가'.repeat(301));

    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it discards typed text', async () => {
    await enterKorean('사랑해요');

    await pressControl('Close');
    await pressControl('Keep editing');
    await pressControl('Save');

    expect(screen.getByLabelText('사랑해요')).toBeOnTheScreen();
  });

  it('goes back to the original Korean', async () => {
    await enterKorean('사랑해요');
    await pressControl('Save');

    await pressControl('Edit Korean');
    await pressControl('Back to the original');
    await pressControl('Save');

    expect(screen.getByLabelText(FIRST_LINE)).toBeOnTheScreen();
  });
});
