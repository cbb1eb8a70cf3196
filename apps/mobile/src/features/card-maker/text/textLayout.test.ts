import { parseLetter } from './cardLetter';
import { LINE_HEIGHT } from './lineBreaking';
import { getLineText, layOutTextBox, TEXT_PADDING } from './textLayout';
import { getTextSizeSteps } from './textSize';
import { getTypedRuns } from './typedRuns';
import {
  createBodyCard,
  createInk,
  LONG_CARD,
  SHORT_CARD,
} from '../../../../test/cardMakerFixtures';
import { FONT_IDS } from '../design/cardDesign';
import { scaleLayer } from '../design/designEdits';
import { CARD_FORMATS } from '../design/formats';
import { getTextFrame } from '../design/layers';
import { TEMPLATES } from '../design/templates';
import { getInkCells } from '../ink/cardInk';

const ROUNDING_TOLERANCE = 1e-9;
const LONGEST_NAMES = { recipient: 'W'.repeat(40), senderName: '왕'.repeat(40) };

function createContent(card, design = TEMPLATES.cake, ink = null) {
  const letter = parseLetter(card);
  return { design, letter, inkCells: ink && getInkCells(ink, letter), photo: null };
}

const layOutContent = ({ design, letter, inkCells }) => layOutTextBox(design, letter, inkCells);

function expectLetterInsideBox(content) {
  const { lines, size, width } = layOutContent(content);
  const characters = lines.flatMap(({ words }) => words.flat());
  const maxHeight = getTextFrame(content.design).height - 2 * TEXT_PADDING;

  expect(lines.map(getLineText).join('').replace(/\s/g, '')).toBe(
    content.letter.text.replace(/\s/g, ''),
  );
  expect(size).toBeGreaterThan(0);
  expect(lines.length * LINE_HEIGHT * size).toBeLessThanOrEqual(maxHeight);
  expect(Math.min(...characters.map(({ x }) => x))).toBeGreaterThan(-ROUNDING_TOLERANCE);
  expect(Math.max(...characters.map((item) => item.x + item.width)) * size).toBeLessThan(
    width + ROUNDING_TOLERANCE,
  );
}

describe.each(CARD_FORMATS)('in the %s format', (format) => {
  describe.each(FONT_IDS)('with %s', (fontId) => {
    it.each([
      ['sentences', LONG_CARD.koreanText],
      ['no spaces', '쌍'.repeat(300)],
      ['150 lines', '가\n'.repeat(150)],
      ['blank lines', `가${'\n'.repeat(298)}나`],
      ['emoji', '💜♡'.repeat(150)],
    ])('fits the longest names and a body of 300 characters with %s', (_, koreanText) => {
      const card = { ...SHORT_CARD, ...LONGEST_NAMES, koreanText };

      expectLetterInsideBox(createContent(card, { ...TEMPLATES.cake, format, fontId }));
    });
  });

  it('fits a handwritten body of 300 characters', () => {
    expectLetterInsideBox(
      createContent(LONG_CARD, { ...TEMPLATES.cake, format }, createInk(LONG_CARD)),
    );
  });

  it('fits a body of 300 characters in the smallest box', () => {
    expectLetterInsideBox(
      createContent(LONG_CARD, { ...scaleLayer(TEMPLATES.cake, 'text', 0.01), format }),
    );
  });
});

it('wraps between words only', () => {
  const content = createContent(LONG_CARD);

  const words = layOutContent(content).lines.flatMap((line) => getLineText(line).split(' '));

  expect(words).toEqual(content.letter.text.split(/\s+/));
});

it('leaves no single word on the last line of a wrapped sentence', () => {
  const { lines } = layOutContent(
    createContent(createBodyCard('좋은 음악 들려주셔서 항상 감사해요.')),
  );

  expect(lines.map(getLineText)).toEqual(['좋은 음악 들려주셔서', '항상 감사해요.']);
});

it("keeps the user's line breaks", () => {
  const { lines } = layOutContent(createContent(createBodyCard('사랑\n\n해요')));

  expect(lines.map(getLineText)).toEqual(['사랑', '', '해요']);
});

it('joins lines that would make the text unreadably small', () => {
  const { size } = layOutContent(createContent(createBodyCard('가\n'.repeat(150))));

  expect(size).toBeGreaterThan(0.04);
});

it('signs a left-aligned letter at the right', () => {
  const { lines } = layOutContent(createContent({ ...SHORT_CARD, koreanText: '감사해요' }));

  expect(lines.map(({ alignment }) => alignment)).toEqual(['left', 'left', 'right']);
});

it('reflows ink in a narrower box', () => {
  const card = createBodyCard('생일 축하 해요');
  const narrowDesign = { ...TEMPLATES.cake, textBox: { ...TEMPLATES.cake.textBox, w: 0.45 } };

  const { lines } = layOutContent(createContent(card, narrowDesign, createInk(card)));

  expect(lines.map(getLineText)).toEqual(['생일 축하', '해요']);
});

it('sets the unwritten characters of an ink line in the font', () => {
  const card = createBodyCard('생일 축하해요💜');

  const { lines } = layOutContent(createContent(card, TEMPLATES.cake, createInk(card, 3)));

  expect(getTypedRuns(lines[0]).map(({ text }) => text)).toEqual(['하해요', '💜']);
});

describe('getTextSizeSteps', () => {
  it('enlarges the box when larger text does not fit it', () => {
    const { larger } = getTextSizeSteps(createContent(LONG_CARD));

    expect(larger.textBox.h).toBeGreaterThan(TEMPLATES.cake.textBox.h);
  });

  it('has no larger step for text that fills the card', () => {
    const design = scaleLayer(TEMPLATES.cake, 'text', 2);

    expect(getTextSizeSteps(createContent(LONG_CARD, design)).larger).toBeNull();
  });

  it('steps down from the fitted size, not from the stored one', () => {
    const content = createContent(LONG_CARD);

    expect(getTextSizeSteps(content).smaller.textBox.size).toBeLessThan(
      layOutContent(content).size,
    );
  });
});
