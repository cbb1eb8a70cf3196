import { z } from 'zod';

import { selectKeySyllables } from './keySyllables';
import { isLessonCompleted } from './lesson';
import { getDistinctSyllables } from './messageText';
import type { CardDocumentType } from '../cards/cardDocument';

/** One record stands for every position of its syllable. */
const practiceRecordSchema = z.object({
  cardId: z.guid(),
  syllable: z.string(),
  /** The code point index of the syllable's first position in the letter text. */
  syllableIndex: z.int(),
  completed: z.boolean(),
  /** Passed and failed blank-canvas attempts. */
  attempts: z.int().nonnegative(),
  passCount: z.int().nonnegative(),
});

const practiceSchema = z.object({
  mode: z.enum(['key', 'whole']),
  /** The jamo learned before this practice began. It is fixed, so that keySyllables is stable. */
  knownJamo: z.array(z.string()),
  keySyllables: z.array(z.string()),
  records: z.array(practiceRecordSchema),
});

export type PracticeRecord = z.infer<typeof practiceRecordSchema>;
export type Practice = z.infer<typeof practiceSchema>;
export type PracticeMode = Practice['mode'];

export const PRACTICE_DOCUMENT: CardDocumentType<Practice> = {
  name: 'practice',
  schema: practiceSchema,
};

/** Fits practice to text, which may have been edited. The syllables that remain keep their progress. */
export function reconcilePractice(practice: Practice, text: string): Practice {
  const characters = [...text];
  const keySyllables = selectKeySyllables(
    getDistinctSyllables(text),
    practice.knownJamo,
    practice.keySyllables,
  );
  const records = practice.records
    .map((record) => ({ ...record, syllableIndex: characters.indexOf(record.syllable) }))
    .filter(({ syllableIndex }) => syllableIndex >= 0);
  const mode = keySyllables.length === 0 ? 'whole' : practice.mode;
  return { ...practice, mode, keySyllables, records };
}

export function createPractice(text: string, knownJamo: string[]): Practice {
  return reconcilePractice({ mode: 'key', knownJamo, keySyllables: [], records: [] }, text);
}

export function findRecord({ records }: Practice, syllable: string): PracticeRecord | undefined {
  return records.find((record) => record.syllable === syllable);
}

/** Counts one blank-canvas attempt. passCount is the syllable's total after that attempt. */
export function addAttempt(
  practice: Practice,
  text: string,
  { cardId, syllable, passCount }: Pick<PracticeRecord, 'cardId' | 'syllable' | 'passCount'>,
): Practice {
  const record: PracticeRecord = {
    cardId,
    syllable,
    syllableIndex: [...text].indexOf(syllable),
    completed: isLessonCompleted({ passCount }),
    attempts: (findRecord(practice, syllable)?.attempts ?? 0) + 1,
    passCount,
  };
  const otherRecords = practice.records.filter((other) => other.syllable !== syllable);
  return { ...practice, records: [...otherRecords, record] };
}
