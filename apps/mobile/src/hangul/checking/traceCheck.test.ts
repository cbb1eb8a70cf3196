import { checkTraceProgress } from './traceCheck';
import { drawPaths, reverseStroke, shiftStrokes, traceGuide } from '../testing/strokes';

describe('checkTraceProgress', () => {
  it.each([0, 1, 5])('asks for the next guide stroke after %i strokes', (strokeCount) => {
    const strokes = traceGuide('한').slice(0, strokeCount);

    expect(checkTraceProgress('한', strokes)).toEqual({
      status: 'pending',
      nextGuideIndex: strokeCount,
    });
  });

  it('passes after the last stroke', () => {
    expect(checkTraceProgress('한', traceGuide('한'))).toEqual({ status: 'passed' });
  });

  it.each([
    ['tick', 0],
    ['circle', 2],
    ['corner', 5],
  ])('fails a reversed %s for its direction', (_name, index) => {
    const strokes = reverseStroke(traceGuide('한'), index).slice(0, index + 1);

    expect(checkTraceProgress('한', strokes)).toEqual({
      status: 'failed',
      cause: 'direction',
      failedStrokeIndex: index,
      nextGuideIndex: index,
    });
  });

  it.each([1, 3, 5])('fails stroke %i of 한, drawn first, for its order', (index) => {
    expect(checkTraceProgress('한', [traceGuide('한')[index]])).toMatchObject({
      cause: 'order',
      nextGuideIndex: 0,
    });
  });

  it.each([
    [0.11, { status: 'passed' }],
    [0.13, { cause: 'shape' }],
    [0.16, { cause: 'start' }],
  ])('gives a stroke that is %f from its guide the result %j', (distance, expected) => {
    expect(checkTraceProgress('ㅡ', shiftStrokes(traceGuide('ㅡ'), 0, distance))).toMatchObject(
      expected,
    );
  });

  it('fails a flick at the start of a tick for its shape', () => {
    const strokes = [traceGuide('ㅏ')[0], ...drawPaths('M.45 .5 L.49 .5')];

    expect(checkTraceProgress('ㅏ', strokes)).toMatchObject({
      cause: 'shape',
      failedStrokeIndex: 1,
    });
  });

  it.each([
    ['a straight line in place of a corner', '를', '틀'],
    ['a corner in place of a straight line', '트', '르'],
  ])('fails %s for its shape', (_name, expected, written) => {
    expect(checkTraceProgress(expected, traceGuide(written).slice(0, 1))).toMatchObject({
      cause: 'shape',
    });
  });

  it('keeps showing the first guide stroke of ㅈ after its bar alone', () => {
    expect(checkTraceProgress('ㅈ', drawPaths('M.28 .27 L.7 .27'))).toEqual({
      status: 'pending',
      nextGuideIndex: 0,
    });
  });

  it('accepts ㅈ traced with a pen lift at its corner', () => {
    const strokes = [
      ...drawPaths('M.28 .27 L.7 .27', 'M.7 .27 Q.53 .58 .22 .73'),
      traceGuide('ㅈ')[1],
    ];

    expect(checkTraceProgress('ㅈ', strokes)).toEqual({ status: 'passed' });
  });
});
