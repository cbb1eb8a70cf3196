import type { TextLine } from './textLayout';

/** Adjacent characters of one word that have no ink. x is in units of the text size. */
interface TypedRun {
  text: string;
  x: number;
  isWritable: boolean;
}

export function getTypedRuns({ words }: TextLine): TypedRun[] {
  const runs: TypedRun[] = [];
  for (const word of words) {
    word.forEach(({ character: { text, isWritable }, x, inkPath }, index) => {
      if (inkPath !== null) return;
      const previous = index > 0 ? word[index - 1] : null;
      const isContinuation =
        previous?.inkPath === null && previous.character.isWritable === isWritable;
      if (isContinuation) runs[runs.length - 1].text += text;
      else runs.push({ text, x, isWritable });
    });
  }
  return runs;
}
