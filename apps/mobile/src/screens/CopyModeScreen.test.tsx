import { fireEvent, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';

import { addCard, createTestApp, flushPromises, renderApp, restartApp } from '../../test/renderApp';

async function renderCopyMode(koreanText = '생일 축하해요\n사랑해요') {
  const app = await createTestApp();
  const cardId = addCard(app, { koreanText });
  const { user } = await renderApp(app, 'CopyMode', { cardId });
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  const selectWord = (name) => user.press(screen.getByRole('tab', { name }));
  const reopenScreen = async () => renderApp(await restartApp(app), 'CopyMode', { cardId });
  return { app, cardId, pressButton, selectWord, reopenScreen };
}

function getCurrentWord() {
  return screen.getByRole('tab', { selected: true });
}

it('starts at the first word, with its romanization and position', async () => {
  await renderCopyMode();

  expect(getCurrentWord()).toHaveTextContent('생일');
  expect(screen.getByText('saengil')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('disables Previous at the first word', async () => {
  await renderCopyMode();

  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

it('moves to the next word', async () => {
  const { pressButton } = await renderCopyMode();

  await pressButton('Next');

  expect(getCurrentWord()).toHaveTextContent('축하해요');
});

it('moves to the previous word', async () => {
  const { pressButton, selectWord } = await renderCopyMode();
  await selectWord('사랑해요');

  await pressButton('Previous');

  expect(getCurrentWord()).toHaveTextContent('축하해요');
});

it('says when a word starts a new line', async () => {
  const { selectWord } = await renderCopyMode();

  await selectWord('사랑해요');

  expect(screen.getByText('Start a new line with this word.')).toBeOnTheScreen();
});

it('plays the strokes of a pressed syllable', async () => {
  const { pressButton } = await renderCopyMode();

  await pressButton('Play the strokes of 생');

  expect(screen.UNSAFE_queryAllByType(LottieView)).toHaveLength(1);
});

it('returns to the numbered strokes when the animation ends', async () => {
  const { pressButton } = await renderCopyMode();
  await pressButton('Play the strokes of 생');

  fireEvent(screen.UNSAFE_getByType(LottieView), 'animationFinish', false);

  expect(screen.UNSAFE_queryAllByType(LottieView)).toHaveLength(0);
});

it('holds a wake lock while it is open', async () => {
  const { app } = await renderCopyMode();

  expect(app.services.system.wakeLockCount).toBe(1);
});

it('releases the wake lock when it closes', async () => {
  const { app, pressButton } = await renderCopyMode();

  await pressButton('Close');

  expect(app.services.system.wakeLockCount).toBe(0);
});

it('resumes at the same word after a restart', async () => {
  const { pressButton, reopenScreen } = await renderCopyMode();
  await pressButton('Next');

  await reopenScreen();

  expect(getCurrentWord()).toHaveTextContent('축하해요');
});

it('resumes at the same word after the Korean is edited', async () => {
  const { app, cardId, pressButton } = await renderCopyMode();
  await pressButton('Next');
  const restartedApp = await restartApp(app);

  restartedApp.cards.updateCard(cardId, { koreanText: '오늘 생일 정말 축하해요' });
  await renderApp(restartedApp, 'CopyMode', { cardId });

  expect(getCurrentWord()).toHaveTextContent('축하해요');
});

it('does not count a new position as an edit of the card', async () => {
  const { app, cardId, pressButton } = await renderCopyMode();
  const { updatedAt } = app.cards.getCard(cardId);

  await pressButton('Next');

  expect(app.cards.getCard(cardId).updatedAt).toBe(updatedAt);
});

it("keeps the position in the card's directory", async () => {
  const { app, cardId, pressButton } = await renderCopyMode();

  await pressButton('Next');
  await flushPromises();

  expect(await app.services.fileStorage.listDirectory(`cards/${cardId}`)).toContain(
    'copy-position.json',
  );
});

it('remembers the side of the Next button', async () => {
  const { pressButton, reopenScreen } = await renderCopyMode();
  await pressButton('Move the Next button to the right');

  await reopenScreen();

  expect(
    screen.getByRole('button', { name: 'Move the Next button to the left' }),
  ).toBeOnTheScreen();
});

it('shows the whole letter after the last word', async () => {
  const { pressButton, selectWord } = await renderCopyMode('늘 사랑해요');
  await selectWord('사랑해요');

  await pressButton('Finish');

  expect(screen.getByText('You wrote it all by hand!')).toBeOnTheScreen();
  expect(screen.getByLabelText('늘 사랑해요')).toBeOnTheScreen();
});

it('returns to the first word on Start again', async () => {
  const { pressButton, selectWord } = await renderCopyMode();
  await selectWord('사랑해요');
  await pressButton('Finish');

  await pressButton('Start again');

  expect(getCurrentWord()).toHaveTextContent('생일');
});

it('opens a finished letter at its first word', async () => {
  const { pressButton, selectWord, reopenScreen } = await renderCopyMode();
  await selectWord('사랑해요');
  await pressButton('Finish');

  await reopenScreen();

  expect(getCurrentWord()).toHaveTextContent('생일');
});

it('asks for a translation when the card has no Korean', async () => {
  await renderCopyMode('');

  expect(screen.getByText('No Korean yet')).toBeOnTheScreen();
});
