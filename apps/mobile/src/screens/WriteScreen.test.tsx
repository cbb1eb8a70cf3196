import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createTestApp, renderApp, restartApp } from '../../test/renderApp';
import { pressControl, renderWriteScreen, runAndSettle } from '../../test/translationApp';
import { getLocalizedPhrases } from '../features/phrases/phraseText';

const getMessageInput = () => screen.getByLabelText('Your message');
const getTranslateButton = () => screen.getByRole('button', { name: 'Translate' });
const enterText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

describe('a new card', () => {
  it('is saved as a draft on a fresh install with no network (acceptance check 1)', async () => {
    const app = await createTestApp();
    app.services.network.setOnline(false);
    await renderApp(app);
    expect(screen.getByText('No cards yet. Start your first message.')).toBeOnTheScreen();

    await pressControl('New card');
    await enterText('Your message', 'Happy birthday');
    await renderApp(await restartApp(app));
    await pressControl('Draft');

    expect(getMessageInput()).toHaveDisplayValue('Happy birthday');
  });

  it('leaves no draft when it is untouched', async () => {
    await renderApp(await createTestApp());

    await pressControl('New card');
    await pressControl('Birthday', 'radio');
    await pressControl('Back');

    expect(screen.getByText('No cards yet. Start your first message.')).toBeOnTheScreen();
  });

  it('starts with the signature of the previous card', async () => {
    await renderWriteScreen();

    await enterText('From (optional)', 'Mia');
    await pressControl('Back');
    await pressControl('New card');

    expect(screen.getByLabelText('From (optional)')).toHaveDisplayValue('Mia');
  });
});

it('does not claim Saved after a failed write', async () => {
  const { app } = await renderWriteScreen();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  app.services.keyValueStorage.setFull(true);
  await enterText('Your message', 'Hello');

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('neither remounts nor rewrites the input during typing', async () => {
  await renderWriteScreen({ sourceText: '' });
  const input = getMessageInput();

  await enterText('Your message', 'おたんじょ');

  expect(getMessageInput()).toBe(input);
  expect([input.props.value, input.props.defaultValue]).toEqual([undefined, '']);
});

it.each([
  ['only whitespace', ' \n', false],
  ['only invisible characters', '\u200b\u200f', false],
  ['500 emoji', '💜'.repeat(500), true],
  ['501 characters', 'a'.repeat(501), false],
])('enables Translate for 1 to 500 characters: %s', async (_name, sourceText, isEnabled) => {
  await renderWriteScreen({ sourceText });

  expect(screen.getByRole('button', { name: 'Translate', disabled: !isEnabled })).toBeOnTheScreen();
});

it.each([
  ['Your message', 'sourceText', 503],
  ['To', 'recipient', 43],
  ['From (optional)', 'senderName', 43],
])('keeps over-limit text in "%s" and shows the excess', async (label, fieldName, length) => {
  const { app, cardId } = await renderWriteScreen();

  await enterText(label, 'a'.repeat(length));

  expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
  expect(app.cards.getCard(cardId)[fieldName]).toHaveLength(length);
  expect(getTranslateButton()).toBeDisabled();
});

it('uses the selected address term in the salutation', async () => {
  await renderWriteScreen({ recipient: '하늘' });

  await pressControl('How to address them: polite');
  await pressControl('오빠', 'radio');
  await pressControl('Translate');

  expect(screen.getByLabelText('하늘 오빠에게')).toBeOnTheScreen();
});

it('keeps only Translate in the footer while the keyboard is open', async () => {
  await renderWriteScreen();

  await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  const ownKoreanButton = screen.queryByRole('button', { name: 'I already have the Korean' });
  await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(ownKoreanButton).toBeNull();
});

describe('phrase ideas', () => {
  it('inserts a concert phrase at the cursor (acceptance check 12)', async () => {
    await renderWriteScreen({ occasion: 'concert', sourceText: 'Hello! Goodbye.' });

    fireEvent(getMessageInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });
    await pressControl('Phrase ideas');
    await pressControl('You truly shine on stage.');

    expect(getMessageInput()).toHaveDisplayValue('Hello! You truly shine on stage. Goodbye.');
  });

  it("follows the card's language and not the UI language", async () => {
    await renderWriteScreen({ sourceText: '' });
    const [{ sourceText }] = getLocalizedPhrases('es');

    await pressControl('Message language: English');
    await pressControl('Español', 'radio');
    await pressControl('Phrase ideas');
    await pressControl(sourceText);

    expect(getMessageInput()).toHaveDisplayValue(sourceText);
  });

  it('gives their bundled Korean offline and at 0 left', async () => {
    const { app } = await renderWriteScreen({
      usedCount: 5,
      sourceText: 'You truly shine on stage.',
    });
    app.services.network.setOnline(false);

    await pressControl('Use the ready Korean (free)');

    expect(screen.getByLabelText('무대 위에서 정말 빛나세요.')).toBeOnTheScreen();
  });
});

describe('I already have the Korean', () => {
  it('puts pasted Korean on the card without a request', async () => {
    const { app, server, cardId } = await renderWriteScreen({ sourceText: '' });

    await pressControl('I already have the Korean');
    await enterText('Korean text', ' 사랑해요!\r\n\r\n늘  건강하세요. '.normalize('NFD'));
    await pressControl('Save');

    expect(screen.getByLabelText('늘 건강하세요.')).toBeOnTheScreen();
    expect(app.cards.getCard(cardId).koreanText).toBe('사랑해요!\n늘 건강하세요.');
    expect(server.getTranslateRequests()).toHaveLength(0);
  });

  it('shows the Korean at once while a translation is in flight', async () => {
    const { server } = await renderWriteScreen();
    const resumeEngine = server.pauseEngine();
    await pressControl('Translate');
    await pressControl('Back');

    await pressControl('I already have the Korean');
    await enterText('Korean text', '사랑해요');
    await pressControl('Save');

    expect(screen.getByLabelText('사랑해요')).toBeOnTheScreen();
    await runAndSettle(resumeEngine);
  });

  it('refuses text without Hangul', async () => {
    await renderWriteScreen();

    await pressControl('I already have the Korean');
    await enterText('Korean text', 'saranghaeyo');
    await pressControl('Save');

    expect(screen.getByText('There are no Korean letters in this text yet.')).toBeOnTheScreen();
  });
});

describe('Translate', () => {
  it('opens Premium and sends no request with 5 used (acceptance check 2)', async () => {
    const { server } = await renderWriteScreen({ usedCount: 5 });

    await pressControl('Translate');

    expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
    expect(server.getTranslateRequests()).toHaveLength(0);
  });

  it('opens Premium when the server reports the limit', async () => {
    const { server } = await renderWriteScreen();
    server.usedCount = 5;

    await pressControl('Translate');

    expect(screen.getByText('Free plan · 0 of 5 left · resets at midnight')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderWriteScreen();
    const button = getTranslateButton();

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(server.getTranslateRequests()).toHaveLength(1);
  });

  it('is not needed again for an unchanged message', async () => {
    const { server } = await renderWriteScreen();
    await pressControl('Translate');

    await pressControl('Back');
    await pressControl('See your Korean');

    expect(screen.getByText('Polite fan-letter tone')).toBeOnTheScreen();
    expect(server.usedCount).toBe(1);
  });
});

it('loads the typed text into the native input when its direction changes', async () => {
  await renderWriteScreen({ sourceText: 'Thank you' });
  await enterText('Your message', 'Thank you شكرًا');

  await pressControl('Message language: English');
  await pressControl('العربية', 'radio');

  expect(getMessageInput()).toHaveProp('defaultValue', 'Thank you شكرًا');
});
