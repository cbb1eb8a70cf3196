import { act, screen } from '@testing-library/react-native';

import {
  completeLesson,
  createAppWithQueue,
  installFakeTimers,
  passAttempt,
  pressControl,
  renderPractice,
} from '../../test/handwriting';
import { renderApp, restartApp } from '../../test/renderApp';

installFakeTimers();

async function completeFirstSyllable(koreanText, existingApp) {
  const practice = await renderPractice(koreanText, existingApp);
  await pressControl('Start practising');
  await completeLesson(koreanText[0]);
  return practice;
}

it('offers the key syllables beside the distinct syllables of the whole message', async () => {
  await renderPractice('하나 한 하나, Mia!');

  expect(screen.getByRole('radio', { name: /Key syllables/ })).toHaveTextContent(/1 syllable ·/);
  expect(screen.getByRole('radio', { name: /Whole message/ })).toHaveTextContent(/3 syllables ·/);
});

it('shows the characters that are not Hangul', async () => {
  await renderPractice('안녕 Mia!');

  expect(screen.getByText('Mia!')).toBeOnTheScreen();
});

it('leaves learned letters out of the key syllables', async () => {
  await renderPractice('한글', await createAppWithQueue('ㅎㅏㄴ'));

  await pressControl('Start practising');

  expect(screen.getByRole('radio')).toHaveTextContent('글');
});

it('offers only the whole message when every letter is learned', async () => {
  await renderPractice('한', await createAppWithQueue('ㅎㅏㄴ'));

  expect(screen.getByRole('radio')).toHaveTextContent(/Whole message/);
});

it('changes the mode from the syllable list and keeps the progress', async () => {
  await completeFirstSyllable('한 하나');

  await pressControl('1 of 1 practised');
  await pressControl('Change what to practise');
  await pressControl(/Whole message/, 'radio');
  await pressControl('Start practising');

  expect(screen.getByRole('button', { name: '1 of 3 practised' })).toBeOnTheScreen();
});

it('opens the syllable that is selected in the strip', async () => {
  await renderPractice('한글');
  await pressControl('Start practising');

  await pressControl(/글/, 'radio');

  expect(screen.getByText('geul · ㄱ + ㅡ + ㄹ')).toBeOnTheScreen();
});

it('explains that a message without Hangul has nothing to practise', async () => {
  await renderPractice('I love you!');

  expect(screen.getByRole('heading', { name: 'Nothing to practise' })).toBeOnTheScreen();
});

it('skips to the card maker without marking the card as practised', async () => {
  const { app, cardId } = await renderPractice('한');

  await pressControl('Skip');

  expect(app.cards.getCard(cardId)).toMatchObject({
    reachedStep: 'decorate',
    status: 'translated',
  });
});

it('marks the card as practised and shows the completion after the last syllable', async () => {
  const { app, cardId } = await completeFirstSyllable('한');

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'You can write it!' })).toBeOnTheScreen();
  expect(app.cards.getCard(cardId).status).toBe('practised');
});

it('resumes at the same syllable and pass after a restart', async () => {
  const { app, cardId } = await completeFirstSyllable('한글');
  await pressControl('Next');
  await pressControl(/From memory/, 'tab');
  await passAttempt('글');

  await renderApp(await restartApp(app), 'Practice', { cardId });

  expect(screen.getByRole('radio', { name: /글/ })).toBeChecked();
  expect(screen.getByRole('tab', { name: 'From memory 1/2' })).toBeSelected();
});

it("shows the progress on Home's card", async () => {
  await completeFirstSyllable('한글');

  await pressControl('Back');

  expect(screen.getByText('Practised 1 of 2')).toBeOnTheScreen();
});

it('keeps the progress of the syllables that remain after the Korean is edited', async () => {
  const { app, cardId } = await completeFirstSyllable('한글');

  await act(async () => app.cards.updateCard(cardId, { koreanText: '소중한' }));

  expect(screen.getByRole('radio', { name: '한 (han): Practised' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 of 3 practised' })).toBeOnTheScreen();
});

it('starts a syllable that was completed on an earlier card at the blank canvas', async () => {
  const { app } = await completeFirstSyllable('한');
  await renderPractice('한', await restartApp(app));

  await pressControl('Start practising');

  expect(screen.getByRole('tab', { name: 'From memory 0/2' })).toBeSelected();
});

it('stores the passing ink for the card maker', async () => {
  const { app } = await completeFirstSyllable('한');

  const { loadSyllables } = (await restartApp(app)).syllableProgressStore.getState();

  expect((await loadSyllables('한')).한.ink).toHaveLength(6);
});

it('adds the jamo of a completed syllable to the review queue', async () => {
  await completeFirstSyllable('한글');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Review: 3 due' })).toBeOnTheScreen();
});

it('keeps the schedule of a jamo that is already in the queue', async () => {
  const schedule = { reps: 2, intervalDays: 6, dueAt: '2030-01-01T00:00:00.000Z' };

  const { app } = await completeFirstSyllable('한', await createAppWithQueue('ㅎ', schedule));

  expect(app.reviewStore.getState().items.ㅎ).toMatchObject(schedule);
});
