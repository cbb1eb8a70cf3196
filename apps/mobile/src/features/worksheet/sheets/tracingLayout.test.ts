import { PAPER_IDS, PAPER_SIZES } from './paper';
import { getWritingArea } from './stationery';
import { layOutLetter } from './tracingLayout';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { createLetterFields, getSampleMessage } from '../testing/samples';

const A4_AREA = getWritingArea(PAPER_SIZES.a4);
const NAMES = { recipient: '하늘', senderName: 'Mia' };

function createLayout(koreanText, names, area = A4_AREA) {
  return layOutLetter(parseLetter(createLetterFields(koreanText, names)), area);
}

function getLineTexts({ pages }) {
  return pages.flat().map((line) => line.map(({ text }) => text).join(''));
}

function getRightEdge({ pages }) {
  return Math.max(...pages.flat(2).map(({ left, width }) => left + width));
}

it('wraps between words', () => {
  const layout = createLayout('감사합니다 사랑합니다 응원합니다');

  expect(getLineTexts(layout)).toEqual(['감사합니다사랑합니다', '응원합니다']);
});

it('separates the salutation and the sign-off with blank lines', () => {
  expect(getLineTexts(createLayout('사랑해요', NAMES))).toEqual([
    '하늘님께',
    '',
    '사랑해요',
    '',
    'Mia드림',
  ]);
});

it('aligns the sign-off to the right', () => {
  expect(getRightEdge(createLayout('사랑해요', NAMES))).toBeCloseTo(A4_AREA.width);
});

it.each(['가', 'W', '💜', 'م'])(
  'keeps an unbroken run of %s inside the writing area',
  (character) => {
    const layout = createLayout(character.repeat(300));

    expect(getRightEdge(layout)).toBeLessThanOrEqual(A4_AREA.width);
  },
);

it.each(PAPER_IDS)('fits a 300-character letter on one %s page', (paperId) => {
  const layout = createLayout(getSampleMessage(300), NAMES, getWritingArea(PAPER_SIZES[paperId]));

  expect(layout.pages).toHaveLength(1);
});

it('adds pages instead of shrinking below a handwriting size', () => {
  const layout = createLayout('사랑해요\n'.repeat(30));

  expect(layout.pages).toHaveLength(2);
  expect(layout.glyphSize).toBe(9);
});
