import { getInkCells, getUnwrittenCharacters, INK_DOCUMENT, setInkCells } from './cardInk';
import { getInkGlyph } from './inkGlyph';
import { createBodyCard, createInk } from '../../../../test/cardMakerFixtures';
import { parseLetter } from '../text/cardLetter';

const createLetter = (text) => parseLetter(createBodyCard(text));
const writeText = (text) => createInk(createBodyCard(text));
const getCellPoints = (ink, text, index) =>
  getInkCells(ink, createLetter(text))
    .get(index)
    .map(({ points }) => points);

it.each([[[]], [[[0, 0]]], [[[0, null, 0]]]])(
  'rejects a stored stroke with the points %j',
  (points) => {
    const document = { letterText: '가', inkStrokes: [{ characterIndex: 0, points }] };

    expect(INK_DOCUMENT.schema.safeParse(document).success).toBe(false);
  },
);

describe('after Edit Korean', () => {
  it('moves the ink of a remaining character to its new index', () => {
    const ink = writeText('사랑해');

    expect(getCellPoints(ink, '정말 사랑해', 4)).toEqual(getCellPoints(ink, '사랑해', 1));
  });

  it('keeps the separate ink of each repeat, in order', () => {
    const ink = writeText('하하');

    expect(getCellPoints(ink, '아하하', 2)).toEqual(getCellPoints(ink, '하하', 1));
  });

  it('leaves only the new characters unwritten', () => {
    const letter = createLetter('감사해요');

    const characters = getUnwrittenCharacters(letter, getInkCells(writeText('사랑해'), letter));

    expect(characters.map(({ text }) => text)).toEqual(['감', '요']);
  });

  it('stores the new indexes with the next written cell', () => {
    const changes = new Map([[0, [{ points: [[0.5, 0.5, 0]] }]]]);

    const ink = setInkCells(writeText('이'), createLetter('그이'), changes);

    expect(ink.inkStrokes.map(({ characterIndex }) => characterIndex).sort()).toEqual([0, 1, 1]);
  });
});

describe('getInkGlyph', () => {
  const createCell = (...points) => [{ characterIndex: 0, points }];

  it('gives a syllable the same size wherever and however large it was written', () => {
    const small = getInkGlyph('가', createCell([0, 0, 0], [0.4, 0.4, 9]));
    const large = getInkGlyph('가', createCell([0.2, 0.2, 0], [1, 1, 9]));

    expect(small.path).toBe(large.path);
  });

  it('draws a full stop as a narrow dot below the middle of the line', () => {
    expect(getInkGlyph('.', createCell([0.5, 0.9, 0]))).toEqual({
      width: 0.12,
      path: 'm60 340h20v20h-20v-20',
    });
  });

  describe('after the last stroke of the first cell is removed', () => {
    const letter = createLetter('사랑');
    const ink = writeText('사랑');
    const changes = new Map([[0, getInkCells(ink, letter).get(0).slice(0, -1)]]);
    const changedInk = setInkCells(ink, letter, changes);
    const getGlyph = (document, index) =>
      getInkGlyph(letter.text[index], getInkCells(document, letter).get(index));

    it('computes that cell again', () => {
      expect(getGlyph(changedInk, 0)).not.toEqual(getGlyph(ink, 0));
    });

    it('takes the other cell from the cache', () => {
      expect(getGlyph(changedInk, 1)).toBe(getGlyph(ink, 1));
    });
  });
});
