import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';

import { getDistance } from './geometry';
import { getGuideStrokes, getPenWidth, type GuideStroke, hasGuide } from './guide';

/** Returns the direction from start to end as an arrow, so a right-then-down corner is ↘. */
function getArrow({ start, end }: GuideStroke): string {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  if (getDistance(start, end) < 0.01) return '○';
  if (Math.abs(dy) < 0.1 * Math.abs(dx)) return dx > 0 ? '→' : '←';
  if (dy < 0) return '↑';
  if (Math.abs(dx) < 0.1 * dy) return '↓';
  return dx > 0 ? '↘' : '↙';
}

function getArrows(characters: string): string {
  return [...characters].flatMap(getGuideStrokes).map(getArrow).join('');
}

describe('getGuideStrokes', () => {
  // prettier-ignore
  it.each(Object.entries({
    ㄱ: '↘', ㄴ: '↘', ㄷ: '→↘', ㄹ: '↘→↘', ㅁ: '↓↘→', ㅂ: '↓↓→→', ㅅ: '↙↘', ㅇ: '○',
    ㅈ: '↙↘', ㅊ: '→↙↘', ㅋ: '↘→', ㅌ: '→→↘', ㅍ: '→↓↓→', ㅎ: '→→○',
    ㅏ: '↓→', ㅑ: '↓→→', ㅓ: '→↓', ㅕ: '→→↓', ㅗ: '↓→', ㅛ: '↓↓→', ㅜ: '→↓', ㅠ: '→↓↓', ㅡ: '→', ㅣ: '↓',
  }))('writes %s in the taught order %s', (jamo, expected) => {
    expect(getArrows(jamo)).toBe(expected);
  });

  it.each([
    ['ㅐ', 'ㅏㅣ'],
    ['ㅞ', 'ㅜㅓㅣ'],
    ['ㄶ', 'ㄴㅎ'],
    ['흙', 'ㅎㅡㄹㄱ'],
  ])('writes %s as its parts %s in order', (character, parts) => {
    expect(getArrows(character)).toBe(getArrows(parts));
  });

  it('draws ㅇ counter-clockwise from the top', () => {
    const [{ start, points }] = getGuideStrokes('ㅇ');

    expect(start.y).toBe(Math.min(...points.map(({ y }) => y)));
    expect(points[1].x).toBeLessThan(start.x);
  });

  it.each(['가', '꺼', '키'])('sweeps the first stroke of %s down-left', (syllable) => {
    const [{ start, end }] = getGuideStrokes(syllable);

    expect(end.x).toBeLessThan(start.x);
  });

  it('numbers each stroke and names its jamo', () => {
    expect(getGuideStrokes('난')).toMatchObject([
      { order: 1, jamo: 'ㄴ', jamoIndex: 0 },
      { order: 2, jamo: 'ㅏ', jamoIndex: 1 },
      { order: 3, jamo: 'ㅏ', jamoIndex: 1 },
      { order: 4, jamo: 'ㄴ', jamoIndex: 2 },
    ]);
  });

  it.each(['괜', '찮', '뷁'])('describes the same strokes of %s in path and points', (syllable) => {
    for (const { path, start, length } of getGuideStrokes(syllable)) {
      const properties = new SvgPathProperties(path);

      expect(properties.getTotalLength()).toBeCloseTo(length, 2);
      expect(getDistance(properties.getPointAtLength(0), start)).toBeCloseTo(0, 2);
    }
  });

  it('throws for a character without a guide', () => {
    expect(() => getGuideStrokes('A')).toThrow(RangeError);
  });
});

describe('getPenWidth', () => {
  it('is thinner for a denser syllable', () => {
    expect(getPenWidth('뷁')).toBeLessThan(getPenWidth('이'));
  });
});

describe('hasGuide', () => {
  it('selects the syllables and jamo of a text', () => {
    expect([...'Mia 짱! ㅋ💜'].filter(hasGuide)).toEqual(['짱', 'ㅋ']);
  });
});
