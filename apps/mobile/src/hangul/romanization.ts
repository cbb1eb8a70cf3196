import { romanize } from 'koroman';

import { composeSyllable, decomposeSyllable } from './syllable';

const SYLLABLE_RUN = /[가-힣]+/g;
const Y_VOWELS = 'ㅑㅒㅕㅖㅛㅠ';

/**
 * Moves a final ㄹ before a y-vowel to the next syllable (촬영 becomes 촤령). koroman would insert
 * a second ㄹ, which is correct only at the boundary inside a compound word such as 알약.
 */
function linkFinalRieul(syllableRun: string): string {
  const syllables = [...syllableRun].map(decomposeSyllable);
  for (let index = 1; index < syllables.length; index++) {
    const previous = syllables[index - 1];
    const current = syllables[index];
    if (previous.final === 'ㄹ' && current.initial === 'ㅇ' && Y_VOWELS.includes(current.vowel)) {
      previous.final = null;
      current.initial = 'ㄹ';
    }
  }
  return syllables.map(composeSyllable).join('');
}

/**
 * Returns koreanText with each run of syllables in lower-case Revised Romanization, as pronounced.
 * Latin text, single jamo, emoji, punctuation and line breaks stay as they are.
 */
export function romanizeText(koreanText: string): string {
  return koreanText.normalize('NFC').replace(SYLLABLE_RUN, (run) => romanize(linkFinalRieul(run)));
}
