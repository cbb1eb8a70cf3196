import { act, screen } from '@testing-library/react-native';

import { drawCharacter, drawStroke } from '../../test/drawStroke';
import {
  createAppWithQueue,
  drawReversedStroke,
  installFakeTimers,
  pressControl,
} from '../../test/handwriting';
import { renderApp, restartApp } from '../../test/renderApp';
import { getGuideStrokes } from '../hangul';

installFakeTimers();

async function renderReview(jamoText, fields = { reps: 2, intervalDays: 6, ease: 2.5 }) {
  const app = await createAppWithQueue(jamoText, fields);
  await renderApp(app, 'Review');
  return app;
}

async function loadStoredItem(app, jamo) {
  return (await restartApp(app)).reviewStore.getState().items[jamo];
}

it('sets the interval to 15 and keeps ease 2.5 when reps 2, interval 6 is rated Good', async () => {
  const app = await renderReview('ㅎ', { reps: 2, intervalDays: 6, ease: 2.5 });

  await pressControl('Rate it myself');
  await pressControl(/Good/);

  expect(await loadStoredItem(app, 'ㅎ')).toMatchObject({
    intervalDays: 15,
    ease: 2.5,
    lastGrade: 4,
  });
});

it('shows the next interval on each rating button', async () => {
  await renderReview('ㅎ');

  await pressControl('Rate it myself');

  for (const name of ['Again: 1 day', 'Hard: 15 days', 'Good: 15 days', 'Easy: 15 days']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('prompts with the jamo, its name and its sound', async () => {
  await renderReview('ㅎ');

  expect(screen.getByRole('img', { name: 'ㅎ' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'hieut' })).toBeOnTheScreen();
  expect(screen.getByText('Sound: h')).toBeOnTheScreen();
});

it('hides the jamo once writing starts', async () => {
  await renderReview('ㅎ');

  await drawStroke(getGuideStrokes('ㅎ')[0].points);

  expect(screen.queryByRole('img', { name: 'ㅎ' })).toBeNull();
});

it('keeps the jamo visible after an accidental tap', async () => {
  await renderReview('ㅎ');

  await drawStroke([{ x: 0.5, y: 0.5 }]);

  expect(screen.getByRole('img', { name: 'ㅎ' })).toBeOnTheScreen();
});

it('grades a pass on the first attempt 5', async () => {
  const app = await renderReview('ㅎ');

  await drawCharacter('ㅎ');

  expect(screen.getByText('First try! See you again in 15 days.')).toBeOnTheScreen();
  expect((await loadStoredItem(app, 'ㅎ')).lastGrade).toBe(5);
});

it.each([
  ['pass', 4, drawCharacter],
  ['failure', 2, drawReversedStroke],
])('grades a %s on the second attempt %i', async (_name, expectedGrade, drawAttempt) => {
  const app = await renderReview('ㅎ');
  await drawReversedStroke('ㅎ');
  await pressControl('Try again');

  await drawAttempt('ㅎ');

  expect((await loadStoredItem(app, 'ㅎ')).lastGrade).toBe(expectedGrade);
});

it('does not count strokes after a failure as the second attempt', async () => {
  await renderReview('ㅎ');

  await drawReversedStroke('ㅎ');
  await drawReversedStroke('ㅎ');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('replaces the automatic grade with a manual rating', async () => {
  const app = await renderReview('ㅎ');
  await drawCharacter('ㅎ');

  await pressControl('Rate it myself');
  await pressControl(/Hard/);

  expect(await loadStoredItem(app, 'ㅎ')).toMatchObject({ reps: 3, intervalDays: 15, ease: 2.36 });
});

it('ends with a summary of each letter and its interval', async () => {
  await renderReview('ㄱㄴ');
  await drawCharacter('ㄱ');
  await pressControl('Next letter');

  await pressControl('Rate it myself');
  await pressControl(/Again/);

  expect(screen.getByLabelText('giyeok: 15 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('nieun: 1 day')).toBeOnTheScreen();
});

it('shows the time of the next review when nothing is due', async () => {
  await renderReview('ㅎ', { dueAt: new Date(2026, 2, 10, 9, 30).toISOString() });

  expect(
    screen.getByText(/^Nothing due\. Next review at Mar 10, 2026.*9:30\sAM\.$/),
  ).toBeOnTheScreen();
});

it('explains an empty queue', async () => {
  await renderReview('');

  expect(screen.getByRole('heading', { name: 'No letters to review yet' })).toBeOnTheScreen();
});

describe("Home's tile", () => {
  it.each([
    ['', {}, 'Review: Learn the letters'],
    ['ㄱㄴ', {}, 'Review: 2 due'],
    ['ㄱ', { dueAt: '2030-01-01T00:00:00.000Z' }, 'Review: Nothing due'],
  ])('describes the queue %j with %j as "%s"', async (jamoText, fields, name) => {
    await renderApp(await createAppWithQueue(jamoText, fields));

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts a letter that becomes due while Home is open', async () => {
    const dueAt = new Date(2026, 2, 9, 10, 1).toISOString();
    const app = await createAppWithQueue('ㄱ', { dueAt });
    await renderApp(app);

    app.services.clock.setNow(dueAt);
    await act(async () => jest.advanceTimersByTime(60_000));

    expect(screen.getByRole('button', { name: 'Review: 1 due' })).toBeOnTheScreen();
  });
});
