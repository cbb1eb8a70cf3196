import type { Point } from '../geometry';
import { ALL_JAMO } from '../jamo';
import { checkAttempt, checkBlankProgress } from './blankCheck';
import { distortStrokes, NO_DISTORTION } from '../testing/distortion';
import {
  drawPaths,
  reverseStroke,
  shiftStrokes,
  swapStrokes,
  traceGuide,
} from '../testing/strokes';

const [TAP] = drawPaths('M.5 .5 L.51 .5');

function createScribble(pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: 0.5 + 0.4 * Math.sin(index * 0.37),
    y: 0.5 + 0.4 * Math.cos(index * 0.23),
  }));
}

function drawHieut(tickPath: string): Point[][] {
  return [...drawPaths(tickPath), ...traceGuide('ㅎ').slice(1)];
}

describe('checkAttempt', () => {
  it.each([
    ['ㅈ', ['M.25 .3 L.75 .3', 'M.5 .3 L.25 .72', 'M.45 .45 L.75 .72']],
    ['ㅊ', ['M.5 .17 L.5 .3', 'M.25 .32 L.75 .32', 'M.5 .32 L.25 .75', 'M.45 .48 L.75 .75']],
    [
      'ㅉ',
      [
        'M.1 .3 L.45 .3',
        'M.3 .3 L.1 .7',
        'M.25 .48 L.45 .7',
        'M.55 .3 L.9 .3',
        'M.75 .3 L.55 .7',
        'M.7 .48 L.9 .7',
      ],
    ],
    ['지', ['M.15 .25 L.55 .25', 'M.36 .25 L.12 .7', 'M.3 .45 L.55 .7', 'M.78 .1 L.78 .9']],
  ])('accepts %s with the top bar as its own stroke', (character, paths) => {
    expect(checkAttempt(character, drawPaths(...paths)).passed).toBe(true);
  });

  it.each([
    ['→', 'M.4 .2 L.6 .2'],
    ['↘', 'M.44 .16 L.56 .27'],
    ['↓', 'M.5 .16 L.5 .32'],
  ])('accepts the tick of ㅎ drawn %s', (_arrow, tickPath) => {
    expect(checkAttempt('ㅎ', drawHieut(tickPath)).passed).toBe(true);
  });

  it.each([
    ['←', 'M.6 .2 L.4 .2'],
    ['↑', 'M.5 .32 L.5 .16'],
  ])('fails the tick of ㅎ drawn %s for its direction', (_arrow, tickPath) => {
    expect(checkAttempt('ㅎ', drawHieut(tickPath))).toMatchObject({
      cause: 'direction',
      failedStrokeIndex: 0,
    });
  });

  it('accepts an upright ㄱ beside a vertical vowel', () => {
    const strokes = drawPaths('M.15 .25 L.5 .25 L.5 .7', 'M.78 .1 L.78 .9');

    expect(checkAttempt('기', strokes).passed).toBe(true);
  });

  it('accepts a brush-style hook at the top of a downward stroke', () => {
    expect(checkAttempt('ㅗ', drawPaths('M.33 .3 L.5 .3 L.5 .65', 'M.2 .65 L.8 .65')).passed).toBe(
      true,
    );
  });

  it('accepts a backward flick at the end of a tick', () => {
    const strokes = drawPaths('M.4 .2 L.4 .8', 'M.4 .5 L.6 .5 L.52 .53');

    expect(checkAttempt('ㅏ', strokes).passed).toBe(true);
  });

  it('fails the guide of every jamo as an attempt at any other jamo', () => {
    const acceptedPairs = ALL_JAMO.flatMap((written) =>
      ALL_JAMO.filter(
        (expected) => expected !== written && checkAttempt(expected, traceGuide(written)).passed,
      ).map((expected) => written + expected),
    );

    expect(acceptedPairs).toEqual([]);
  });

  it.each('를틀 갈같 라타 사자 쎄쩨 외애 의어 고구 각간 말맘 아어'.split(' '))(
    'fails each syllable of %s as an attempt at the other',
    ([first, second]) => {
      expect(checkAttempt(first, traceGuide(second)).passed).toBe(false);
      expect(checkAttempt(second, traceGuide(first)).passed).toBe(false);
    },
  );

  it('fails a narrow ㄱ as an attempt at ㅣ', () => {
    expect(checkAttempt('ㅣ', drawPaths('M.3 .3 L.55 .3 L.55 .66')).passed).toBe(false);
  });

  it('fails two parallel strokes that are swapped for their order', () => {
    const strokes = swapStrokes(traceGuide('야'), 2, 3);

    expect(checkAttempt('야', strokes)).toMatchObject({ cause: 'order', failedStrokeIndex: 2 });
  });

  it('fails a stroke that begins far from its guide for its start', () => {
    const strokes = [...traceGuide('ㅁ').slice(0, 2), ...drawPaths('M.52 .73 L.73 .73')];

    expect(checkAttempt('ㅁ', strokes)).toMatchObject({ cause: 'start', failedStrokeIndex: 2 });
  });

  it('fails a straight line in place of a corner for its shape', () => {
    expect(checkAttempt('ㄱ', drawPaths('M.25 .25 L.75 .75'))).toMatchObject({ cause: 'shape' });
  });

  it('fails a syllable whose final is beside its vowel', () => {
    const guide = traceGuide('한');
    const strokes = [...guide.slice(0, 5), ...shiftStrokes(guide.slice(5), 0.6, -0.4)];

    expect(checkAttempt('한', strokes).passed).toBe(false);
  });

  it('fails a syllable that is flattened far beyond 2:1', () => {
    const strokes = distortStrokes(traceGuide('미'), { ...NO_DISTORTION, scaleY: 0.1 });

    expect(checkAttempt('미', strokes).passed).toBe(false);
  });

  it('names the first missing stroke of an incomplete attempt', () => {
    expect(checkAttempt('한', traceGuide('한').slice(0, 4))).toEqual({
      passed: false,
      cause: 'shape',
      failedStrokeIndex: 4,
      nextGuideIndex: 4,
    });
  });

  it('fails a surplus stroke', () => {
    expect(checkAttempt('이', traceGuide('아'))).toEqual({
      passed: false,
      cause: 'shape',
      failedStrokeIndex: 2,
      nextGuideIndex: 1,
    });
  });

  describe.each(['ㅡ', 'ㅇ', '한'])('for %s', (character) => {
    it.each<[string, Point[][]]>([
      ['an empty attempt', []],
      ['a stroke without points', [[]]],
      ['a dot', [[{ x: 0.5, y: 0.5 }]]],
      ['a flick', drawPaths('M.5 .5 L.53 .5')],
      ['a 10,000-point scribble', [createScribble(10_000)]],
      [
        'coordinates that are not finite',
        [
          [
            { x: 0, y: NaN },
            { x: Infinity, y: 0 },
          ],
        ],
      ],
    ])('fails %s', (_name, strokes) => {
      expect(checkAttempt(character, strokes).passed).toBe(false);
    });
  });

  it('throws for a character without a guide', () => {
    expect(() => checkAttempt('A', [])).toThrow(RangeError);
  });
});

describe('checkBlankProgress', () => {
  it('accepts the first strokes at any position', () => {
    const strokes = shiftStrokes(traceGuide('한').slice(0, 2), 0.3, 0.4);

    expect(checkBlankProgress('한', strokes)).toEqual({ status: 'pending', nextGuideIndex: 2 });
  });

  it.each(['한', '쪽'])('fails the reversed first stroke of %s at its pen-up', (syllable) => {
    const strokes = reverseStroke(traceGuide(syllable), 0).slice(0, 1);

    expect(checkBlankProgress(syllable, strokes)).toEqual({
      status: 'failed',
      cause: 'direction',
      failedStrokeIndex: 0,
      nextGuideIndex: 0,
    });
  });

  it('fails a later stroke for its order', () => {
    expect(checkBlankProgress('ㅓ', traceGuide('ㅓ').slice(1))).toMatchObject({ cause: 'order' });
  });

  it('waits for the third stroke of a ㅈ whose bar was drawn alone', () => {
    const strokes = drawPaths('M.25 .3 L.75 .3', 'M.5 .3 L.25 .72');

    expect(checkBlankProgress('ㅈ', strokes)).toEqual({ status: 'pending', nextGuideIndex: 1 });
  });

  it('ignores accidental taps', () => {
    expect(checkBlankProgress('한', [TAP, ...traceGuide('한'), TAP])).toEqual({ status: 'passed' });
  });

  it('counts accidental taps in failedStrokeIndex', () => {
    const strokes = [TAP, ...reverseStroke(traceGuide('ㅏ'), 1)];

    expect(checkBlankProgress('ㅏ', strokes)).toMatchObject({
      failedStrokeIndex: 2,
      nextGuideIndex: 1,
    });
  });
});
