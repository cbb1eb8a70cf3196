import { createInkStroke } from '../src/components/ink/inkStroke';
import type { CardDesign } from '../src/features/card-maker/design/cardDesign';
import { TEMPLATES } from '../src/features/card-maker/design/templates';
import { EMPTY_INK, setInkCells } from '../src/features/card-maker/ink/cardInk';
import { getWritableCharacters, parseLetter } from '../src/features/card-maker/text/cardLetter';
import { getGuideStrokes, hasGuide } from '../src/hangul';

type LetterFields = Parameters<typeof parseLetter>[0];

/** The fields of a card that has reached the card maker. */
export const SHORT_CARD = {
  title: 'For Haneul',
  recipient: '하늘',
  addressTerm: 'nim',
  senderName: '미아',
  koreanText: '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.\n늘 건강하세요.',
  status: 'translated',
  reachedStep: 'decorate',
} as const;

const LONG_PARAGRAPH =
  '힘들 때마다 노래를 들으면서 큰 위로를 받았어요. 무대 위에서 빛나는 모습을 볼 때마다 저도 열심히 살아야겠다고 생각해요. 앞으로도 언제나 응원할게요!\n';

/** Has a body of the maximum length. */
export const LONG_CARD = { ...SHORT_CARD, koreanText: LONG_PARAGRAPH.repeat(4).slice(0, 300) };

export const PHOTO_FILE_NAME = 'photo-6f1c1c1e-58a5-4d0b-9d55-3f7a1b2c4d5e.jpg';

export const PHOTO_DESIGN: CardDesign = {
  ...TEMPLATES.cake,
  stickers: TEMPLATES.cake.stickers.slice(1),
  photoUri: PHOTO_FILE_NAME,
  photoSize: { width: 800, height: 600 },
  photoCrop: { x: 100, y: 0, w: 600, h: 600 },
};

/** Returns a card with a body and no names. */
export function createBodyCard(koreanText: string) {
  return { ...SHORT_CARD, recipient: '', senderName: '', koreanText };
}

/** Returns a card with cellCount writable characters. cellCount is a multiple of 10. */
export function createCardWithCells(cellCount: number) {
  return createBodyCard('생일 축하해요 응원해요 '.repeat(cellCount / 10));
}

/** Returns a design with stickerCount hearts in a grid. The first is at the centre of the card. */
export function createStickerDesign(stickerCount: number): CardDesign {
  const stickers = Array.from({ length: stickerCount }, (_, id) => ({
    id,
    stickerId: 'heart' as const,
    x: id === 0 ? 0.5 : 0.05 + (id % 10) / 10,
    y: id === 0 ? 0.5 : 0.05 + Math.floor(id / 10) / 20,
    scale: 0.2,
    rotation: 0,
  }));
  return { ...TEMPLATES.cake, stickers };
}

/** Returns the guide strokes of character with an uneven hand. Anything but Hangul is punctuation. */
export function createHandwriting(character: string, seed = 0) {
  if (!hasGuide(character)) {
    const dot = createInkStroke([[0.5, 0.78, 0]]);
    const bar = createInkStroke([
      [0.52, 0.22, 0],
      [0.5, 0.6, 90],
    ]);
    return character === '!' ? [bar, dot] : [dot];
  }
  return getGuideStrokes(character).map(({ points, order }) =>
    createInkStroke(
      points.map(({ x, y }, index) => [
        x + 0.02 * Math.sin(7 * y + order + seed),
        y + 0.02 * Math.sin(6 * x + 2 * order + seed) - 0.07 * (x - 0.5),
        index * 16,
      ]),
    ),
  );
}

/** Returns an ink document in which the first writtenCount characters of card are written. */
export function createInk(card: LetterFields, writtenCount = Infinity) {
  const letter = parseLetter(card);
  const characters = getWritableCharacters(letter).slice(0, writtenCount);
  const cells = new Map(
    characters.map(({ index, text }) => [index, createHandwriting(text, index)]),
  );
  return setInkCells(EMPTY_INK, letter, cells);
}
