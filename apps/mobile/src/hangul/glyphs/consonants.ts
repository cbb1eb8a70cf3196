import { type Box, interpolate } from '../geometry';
import { fitPath } from './path';

const CIRCLE =
  'M.5 0 Q.293 0 .146 .146 Q0 .293 0 .5 Q0 .707 .146 .854 Q.293 1 .5 1 ' +
  'Q.707 1 .854 .854 Q1 .707 1 .5 Q1 .293 .854 .146 Q.707 0 .5 0';
const SHAPES: Record<string, string[]> = {
  ㄱ: ['M0 0 L1 0 L1 1'],
  ㄴ: ['M0 0 L0 1 L1 1'],
  ㄷ: ['M0 0 L.97 0', 'M0 0 L0 1 L1 1'],
  ㄹ: ['M0 0 L.97 0 L.97 .5', 'M0 .5 L.97 .5', 'M0 .5 L0 1 L1 1'],
  ㅁ: ['M0 0 L0 1', 'M0 0 L1 0 L1 1', 'M0 1 L1 1'],
  ㅂ: ['M0 0 L0 1', 'M1 0 L1 1', 'M0 .45 L1 .45', 'M0 1 L1 1'],
  ㅅ: ['M.54 0 Q.46 .64 0 1', 'M.45 .38 Q.66 .8 1 1'],
  ㅈ: ['M.08 0 L.84 0 Q.56 .66 0 1', 'M.56 .49 Q.76 .84 1 1'],
  ㅊ: ['M.32 0 L.66 0', 'M.08 .28 L.84 .28 Q.56 .76 0 1', 'M.56 .63 Q.76 .88 1 1'],
  ㅋ: ['M0 0 L1 0 L1 1', 'M0 .5 L1 .5'],
  ㅌ: ['M0 0 L.97 0', 'M0 .5 L.94 .5', 'M0 0 L0 1 L1 1'],
  ㅍ: ['M0 0 L1 0', 'M.27 0 L.27 1', 'M.73 0 L.73 1', 'M0 1 L1 1'],
};

function drawCircle({ left, top, right, bottom }: Box): string {
  const radius = Math.min(right - left, bottom - top) / 2;
  const x = (left + right) / 2;
  const y = (top + bottom) / 2;
  return fitPath(CIRCLE, {
    left: x - radius,
    right: x + radius,
    top: y - radius,
    bottom: y + radius,
  });
}

export function drawConsonant(jamo: string, box: Box): string[] {
  if (jamo === 'ㅇ') return [drawCircle(box)];
  if (jamo !== 'ㅎ') return SHAPES[jamo].map((path) => fitPath(path, box));
  const circle = drawCircle({ ...box, top: interpolate(box.top, box.bottom, 0.45) });
  return [fitPath('M.3 0 L.7 0', box), fitPath('M0 .23 L1 .23', box), circle];
}
