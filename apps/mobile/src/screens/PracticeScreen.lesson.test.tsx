import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { drawCharacter, drawStroke } from '../../test/drawStroke';
import {
  completeLesson,
  drawReversedStroke,
  installFakeTimers,
  passAttempt,
  pressControl,
  renderPractice,
} from '../../test/handwriting';
import { getGuideStrokes } from '../hangul';

installFakeTimers();

async function startLesson(koreanText, stageName) {
  const { app } = await renderPractice(koreanText);
  await pressControl('Start practising');
  if (stageName) await pressControl(stageName, 'tab');
  return app;
}

/** Canvas layers are decorative, so they have no role or text. */
function queryLayer(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

async function missThreeTimes(character) {
  for (let missCount = 0; missCount < 3; missCount += 1) {
    await pressControl(/Clear|Try again/);
    await drawReversedStroke(character);
  }
}

it('shows the syllable in its word, with its romanization and jamo', async () => {
  await startLesson('한글!');

  expect(screen.getByRole('heading', { name: '한글!' })).toBeOnTheScreen();
  expect(screen.getByText('han · ㅎ + ㅏ + ㄴ')).toBeOnTheScreen();
});

it('speaks the syllable', async () => {
  const app = await startLesson('한글');

  await pressControl('Listen to 한');

  expect(app.services.speech.spokenTexts).toEqual(['한']);
});

it('says so when the phone has no Korean voice', async () => {
  const app = await startLesson('한');
  app.services.speech.setVoiceMissing(true);

  await pressControl('Listen to 한');

  expect(screen.getByText(/no Korean voice/)).toBeOnTheScreen();
});

it('begins a new syllable with its stroke animation', async () => {
  await startLesson('한');

  expect(screen.getByRole('tab', { name: 'Watch' })).toBeSelected();
  expect(queryLayer('stroke-animation')).toBeOnTheScreen();
});

it('marks a reversed first stroke of 한 as failed and replays the guide', async () => {
  await startLesson('한', 'Trace');
  expect(queryLayer('stroke-animation')).toBeNull();

  await drawReversedStroke('한');

  expect(screen.getByText('Stroke 1 went in the wrong direction.')).toBeOnTheScreen();
  expect(queryLayer('failed-stroke')).toBeOnTheScreen();
  expect(queryLayer('stroke-animation')).toBeOnTheScreen();
});

it('names the order as the cause when a later stroke comes first', async () => {
  await startLesson('한', 'Trace');

  await drawStroke(getGuideStrokes('한')[3].points);

  expect(screen.getByText('Wrong order. That stroke comes later.')).toBeOnTheScreen();
});

it('announces a repeated failure again', async () => {
  await startLesson('한', 'Trace');
  await drawReversedStroke('한');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await drawReversedStroke('한');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Stroke 1 went in the wrong direction.',
  );
});

it('plays haptic feedback for each stroke', async () => {
  const app = await startLesson('그', 'Trace');

  await drawReversedStroke('그');
  await drawCharacter('그');

  expect(app.services.haptics.playedFeedback).toEqual(['error', 'impact', 'success']);
});

it('ignores an accidental tap', async () => {
  await startLesson('한', 'Trace');

  await drawStroke([{ x: 0.5, y: 0.5 }]);

  expect(screen.getByText('Start at the dot and follow the arrow.')).toBeOnTheScreen();
});

it('starts the attempt again after Clear', async () => {
  await startLesson('한', 'Trace');
  await drawStroke(getGuideStrokes('한')[0].points);

  await pressControl('Clear');

  expect(screen.getByText('Start at the dot and follow the arrow.')).toBeOnTheScreen();
});

it('opens a canvas without a guide after the trace', async () => {
  await startLesson('한', 'Trace');

  await passAttempt('한');

  expect(screen.getByRole('tab', { name: 'From memory 0/2' })).toBeSelected();
  expect(queryLayer('stroke-cue')).toBeNull();
});

it('does not complete a syllable after one blank attempt', async () => {
  await startLesson('한', /From memory/);

  await passAttempt('한');

  expect(screen.getByRole('radio', { name: '한 (han): From memory 1/2' })).toBeOnTheScreen();
});

it('marks a syllable as practised after two blank attempts', async () => {
  await startLesson('한글');

  await completeLesson('한');

  expect(screen.getByText('Practised')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 of 2 practised' })).toBeOnTheScreen();
});

it('accepts small, off-centre writing on the blank canvas', async () => {
  await startLesson('한', /From memory/);

  for (const { points } of getGuideStrokes('한')) {
    await drawStroke(points.map(({ x, y }) => ({ x: x * 0.6 + 0.3, y: y * 0.6 })));
  }

  expect(screen.getByText('That’s right! One more to go.')).toBeOnTheScreen();
});

describe('after three misses', () => {
  it('writes the stroke of a trace as the hint', async () => {
    await startLesson('한', 'Trace');
    await missThreeTimes('한');

    await pressControl('Hint');

    expect(screen.getByText(/Stroke 2 of 6/)).toBeOnTheScreen();
  });

  it('shows the start dot on the blank canvas as the hint', async () => {
    await startLesson('한', /From memory/);
    await missThreeTimes('한');

    await pressControl('Hint');

    expect(screen.getByText('The dot shows where each stroke starts.')).toBeOnTheScreen();
    expect(queryLayer('stroke-cue')).toBeOnTheScreen();
  });

  it('moves on without completing the syllable', async () => {
    await startLesson('한글', 'Trace');
    await missThreeTimes('한');

    await pressControl('Move on');

    expect(screen.getByRole('radio', { name: /글/ })).toBeChecked();
    expect(screen.getByRole('button', { name: '0 of 2 practised' })).toBeOnTheScreen();
  });

  it('lists the completed syllables before the deferred one in the summary', async () => {
    await startLesson('한글', 'Trace');
    await missThreeTimes('한');
    await pressControl('Move on');
    await completeLesson('글');

    await pressControl('Next');

    expect(screen.getByRole('img', { name: '글 한' })).toBeOnTheScreen();
  });

  it('moves on from the last syllable to the summary', async () => {
    await startLesson('한', 'Trace');
    await missThreeTimes('한');

    await pressControl('Move on');

    expect(screen.getByRole('heading', { name: 'Good work so far' })).toBeOnTheScreen();
  });
});
