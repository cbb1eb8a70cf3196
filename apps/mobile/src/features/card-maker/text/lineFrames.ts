import type { CardLetter } from './cardLetter';
import { LINE_HEIGHT } from './lineBreaking';
import { layOutTextBox } from './textLayout';
import type { CardDesign } from '../design/cardDesign';
import { type Frame, getTextFrame } from '../design/layers';
import type { InkCells } from '../ink/cardInk';

/** Returns the rectangle on the card of each line of letter that is not blank. */
export function getLineFrames(
  design: CardDesign,
  letter: CardLetter,
  inkCells: InkCells | null,
): Frame[] {
  const textFrame = getTextFrame(design);
  const { size, width, lines } = layOutTextBox(design, letter, inkCells);
  const lineHeight = size * LINE_HEIGHT;

  return lines.flatMap(({ words }, lineIndex) => {
    const characters = words.flat();
    if (characters.length === 0) return [];
    const lastCharacter = characters[characters.length - 1];
    const left = characters[0].x * size;
    const right = (lastCharacter.x + lastCharacter.width) * size;
    return {
      x: textFrame.x + (left + right - width) / 2,
      y: textFrame.y + (lineIndex + 0.5 - lines.length / 2) * lineHeight,
      width: right - left,
      height: lineHeight,
      rotation: 0,
    };
  });
}
