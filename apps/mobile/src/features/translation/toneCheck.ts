import { hasCasualEnding, hasPoliteEnding, isStandaloneCasualWord } from './koreanEndings';

export interface ToneIssue {
  kind: 'pronoun' | 'casualEnding';
  word: string;
}

export interface LineTone {
  /** At most one issue of each kind, with the first word that has it. */
  issues: ToneIssue[];
  hasPoliteEnding: boolean;
}

/** unknown means that the text has neither an issue nor a polite ending. */
export type ToneVerdict = 'polite' | 'casual' | 'unknown';

const QUOTED_SPAN =
  /"[^"]*"|“[^”]*”|‘.*?’(?![a-z])|(?<![a-z])'.*?'(?![a-z])|[「『〈《<[].*?[」』〉》>\]]/gi;
/** Stands for a quoted span, so that the word before the span does not end the sentence. */
const QUOTE_PLACEHOLDER = 'Q';
/** Punctuation, emoji and single jamo such as ㅠㅠ. A comma ends no sentence. */
const SENTENCE_BOUNDARY = /[^가-힣a-z0-9\s,]+/i;
const WORD = /[가-힣a-z0-9]+/gi;

const PRONOUN =
  /^(당신.*|너희.*|[너넌널]|[네니]가|네게.?|너(는|를|도|만|의|와|랑|가|야|로|라|에게|한테|밖에|뿐|처럼|보다|까지|하고|였|여서|니까|때문|덕|없|같).*)$/;
/** An auxiliary verb or a quotation particle, which continues the word before it: 축하해 주셔서. */
const CONTINUATION =
  /^(주[셔시신실세셨십는고어었면길]|[줘준줄줬]|드[려리린릴립렸]|[봐봤]|보[세려았겠]|마[세시십]|않|못[하할해했]|달라|이?라[고는])/;
/** Address terms and adverbs that can follow the verb that ends a sentence: 멋있어 오빠. */
const POSTPOSED_WORD = /^(오빠|언니|누나|형|정말|진짜|많이|너무|항상|언제나|영원히)$/;

/** Quoted spans are titles or citations. A line that is one quotation is checked as it is. */
function maskQuotedSpans(line: string): string {
  const maskedLine = line.replace(QUOTED_SPAN, QUOTE_PLACEHOLDER);
  return /[가-힣]/.test(maskedLine) ? maskedLine : line;
}

function splitSentences(line: string): string[][] {
  return maskQuotedSpans(line.normalize('NFC'))
    .replace(/너[~-]+무/g, '너무')
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => sentence.match(WORD) ?? []);
}

function findCasualWord(words: string[], followingWord: string): string | undefined {
  const lastIndex = words.findLastIndex((word) => !POSTPOSED_WORD.test(word));
  return words.find((word, index) => {
    if (CONTINUATION.test(words[index + 1] ?? followingWord)) return false;
    const isLast = index === lastIndex;
    return isLast ? hasCasualEnding(word, words[index - 1] ?? '') : isStandaloneCasualWord(word);
  });
}

/** Checks one line. nextLine is needed when a sentence continues after the line break. */
export function checkLineTone(line: string, nextLine = ''): LineTone {
  const sentences = splitSentences(line);
  const words = sentences.flat();
  const pronoun = words.find((word) => PRONOUN.test(word));
  const casualWord = sentences
    .map((sentence, index) =>
      findCasualWord(sentence, index === sentences.length - 1 ? nextLine : ''),
    )
    .find(Boolean);

  const issues: ToneIssue[] = [];
  if (pronoun) issues.push({ kind: 'pronoun', word: pronoun });
  if (casualWord) issues.push({ kind: 'casualEnding', word: casualWord });
  return { issues, hasPoliteEnding: words.some(hasPoliteEnding) };
}

export function getToneVerdict(lineTones: LineTone[]): ToneVerdict {
  if (lineTones.some(({ issues }) => issues.length > 0)) return 'casual';
  return lineTones.some((tone) => tone.hasPoliteEnding) ? 'polite' : 'unknown';
}
