import {
  acceptsStrokes,
  applyHint,
  beginStroke,
  createLesson,
  endPause,
  endStroke,
} from './lesson';
import { createInkStroke } from '../../components/ink/inkStroke';
import { ALL_JAMO, getGuideStrokes } from '../../hangul';

const [VERTICAL, TICK] = getGuideStrokes('ㅏ').map(({ points }) => points);

function writeStrokes(stage, strokes, passCount = 0) {
  return strokes
    .map((points) => createInkStroke(points.map(({ x, y }) => [x, y, 0])))
    .reduce(
      (lesson, stroke) => endStroke(beginStroke(lesson), stroke),
      createLesson({ character: 'ㅏ', stage, passCount }),
    );
}

it('starts the trace when the learner writes while watching', () => {
  expect(writeStrokes('watch', [VERTICAL])).toMatchObject({ stage: 'trace', isReplaying: false });
});

it('opens the blank canvas after a trace, which does not count as a pass', () => {
  const lesson = endPause(writeStrokes('trace', [VERTICAL, TICK]));

  expect(lesson).toMatchObject({ stage: 'blank', passCount: 0, attempt: { strokes: [] } });
});

it('repeats only the failed stroke of a trace', () => {
  const lesson = writeStrokes('trace', [VERTICAL, TICK.toReversed(), TICK]);

  expect(lesson.attempt.result.status).toBe('passed');
});

it('restarts a failed blank attempt', () => {
  const lesson = writeStrokes('blank', [VERTICAL, TICK.toReversed()]);

  expect(beginStroke(lesson).attempt.strokes).toEqual([]);
});

it('takes no stroke after a blank failure until the pause ends', () => {
  const lesson = writeStrokes('blank', [VERTICAL.toReversed()]);

  expect([lesson, endPause(lesson)].map(acceptsStrokes)).toEqual([false, true]);
});

it('keeps the ink of the completing attempt on the canvas', () => {
  const lesson = endPause(writeStrokes('blank', [VERTICAL, TICK], 1));

  expect(lesson.attempt.strokes).toHaveLength(2);
});

it('finishes the trace of every jamo with hints alone', () => {
  const unfinishedJamo = ALL_JAMO.filter((character) => {
    const start = createLesson({ character, stage: 'trace', passCount: 0 });
    return getGuideStrokes(character).reduce(applyHint, start).attempt.result.status !== 'passed';
  });

  expect(unfinishedJamo).toEqual([]);
});
