import { screen } from '@testing-library/react-native';

import { createBodyCard, createHandwriting, createInk } from '../../test/cardMakerFixtures';
import { drawCharacter, drawStroke } from '../../test/drawStroke';
import { createTestApp } from '../../test/renderApp';
import { renderCardMaker } from '../../test/renderCardMaker';

// The progress bar updates on timers. Gestures need the real task queues.
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate', 'nextTick'] });

async function renderWriteItOut(koreanText, { writtenCount = 0, app } = {}) {
  const card = createBodyCard(koreanText);
  const result = await renderCardMaker({ app, card, ink: createInk(card, writtenCount) });
  await result.pressControl('tab', 'Text');
  await result.pressControl('button', 'Write it out');
  const readStrokeIndexes = async () =>
    (await result.readInk()).inkStrokes.map(({ characterIndex }) => characterIndex);
  return { ...result, readStrokeIndexes };
}

const getCanvas = (character) => screen.getByRole('img', { name: `Writing area for ${character}` });

it('opens when the user selects their own writing on a card without ink', async () => {
  const { pressControl } = await renderCardMaker();

  await pressControl('tab', 'Text');
  await pressControl('radio', 'My writing');

  expect(getCanvas('하')).toBeOnTheScreen();
});

it('stores each stroke with the index of its character', async () => {
  const { pressControl, readStrokeIndexes } = await renderWriteItOut('이 그');

  await drawCharacter('이');
  await pressControl('button', 'Next');
  await drawCharacter('그');

  expect(await readStrokeIndexes()).toEqual([0, 0, 2, 2]);
});

it('returns to a card in ink mode', async () => {
  const { pressControl } = await renderWriteItOut('이');

  await drawCharacter('이');
  await pressControl('button', 'Finish');

  expect(screen.getByRole('radio', { name: 'My writing' })).toBeChecked();
});

it('resumes at the first unwritten character', async () => {
  await renderWriteItOut('사랑해', { writtenCount: 2 });

  expect(getCanvas('해')).toBeOnTheScreen();
});

it('undoes the last stroke', async () => {
  const { pressControl, readStrokeIndexes } = await renderWriteItOut('이');
  await drawCharacter('이');

  await pressControl('button', 'Undo');

  expect(await readStrokeIndexes()).toEqual([0]);
});

it('clears a written cell so that it can be written again', async () => {
  const { pressControl } = await renderWriteItOut('사랑해', { writtenCount: 3 });

  await pressControl('radio', '랑, written');
  await pressControl('button', 'Clear');

  expect(screen.getByRole('radio', { name: '랑, not written yet' })).toBeChecked();
});

it.each(['.', 'M', '♡'])('takes ink for %s', async (character) => {
  await renderWriteItOut(character);

  await drawStroke([{ x: 0.5, y: 0.8 }]);

  expect(screen.getByRole('radio', { name: `${character}, written` })).toBeOnTheScreen();
});

it('hides the guide', async () => {
  const { pressControl } = await renderWriteItOut('M');
  expect(getCanvas('M')).toHaveTextContent('M');

  await pressControl('switch', 'Guide');

  expect(getCanvas('M')).not.toHaveTextContent('M');
});

it('copies a written character to its repeats and skips them', async () => {
  const { pressControl, readStrokeIndexes } = await renderWriteItOut('이이그');

  await drawCharacter('이');
  await pressControl('button', 'Next');

  expect(await readStrokeIndexes()).toEqual([0, 0, 1, 1]);
  expect(getCanvas('그')).toBeOnTheScreen();
});

it('leaves repeats empty when the user chooses to write each one', async () => {
  const { pressControl, readStrokeIndexes } = await renderWriteItOut('이이그');
  await pressControl('button', 'Fill in');
  await pressControl('radio', 'Write each one');
  await pressControl('button', 'Close');

  await drawCharacter('이');
  await pressControl('button', 'Next');

  expect(await readStrokeIndexes()).toEqual([0, 0]);
});

it('fills cells from the practice ink', async () => {
  const app = await createTestApp();
  const practiceInk = createHandwriting('랑');
  app.syllableProgressStore.getState().recordPass('랑', practiceInk, true);
  const { pressControl, readInk } = await renderWriteItOut('사랑', { app });

  await pressControl('button', 'Fill in');
  await pressControl('button', 'Use my practice writing');

  expect((await readInk()).inkStrokes).toMatchObject(
    practiceInk.map(({ points }) => ({ characterIndex: 1, points })),
  );
});

it("undoes a whole cell with the card maker's Undo", async () => {
  const { pressControl, readStrokeIndexes } = await renderWriteItOut('이그', { writtenCount: 1 });
  await drawCharacter('그');
  await pressControl('button', 'Finish');

  await pressControl('button', 'Undo');

  expect(await readStrokeIndexes()).toEqual([0, 0]);
});

it('explains that a card without Korean has nothing to write', async () => {
  await renderWriteItOut('');

  expect(screen.getByRole('heading', { name: 'Nothing to write yet' })).toBeOnTheScreen();
});
