import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { type InkStroke, inkStrokeSchema } from '../../components/ink/inkStroke';
import { isSyllable } from '../../hangul';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';

const syllableProgressSchema = z.object({
  syllable: z.string(),
  /** When the syllable was first completed on any card. Null after a single passing attempt. */
  completedAt: z.iso.datetime().nullable(),
  /** The latest passing blank-canvas attempt, in the unit box. */
  ink: z.array(inkStrokeSchema),
});

type SyllableProgress = z.infer<typeof syllableProgressSchema>;
/** Null for a syllable that has never passed, undefined for one that is not loaded. */
export type ProgressBySyllable = Partial<Record<string, SyllableProgress | null>>;

interface SyllableProgressState {
  syllables: ProgressBySyllable;
  /** Reads the syllables of text that are not loaded yet, and returns the updated syllables. */
  loadSyllables(text: string): Promise<ProgressBySyllable>;
  /** Stores a passing attempt. The syllable must be loaded, or its completedAt is lost. */
  recordPass(syllable: string, ink: InkStroke[], isCompleted: boolean): void;
}

export type SyllableProgressStore = StoreApi<SyllableProgressState>;

interface Dependencies {
  services: Pick<Services, 'clock'>;
  persistence: Persistence;
}

/** The name is the code point, because file systems differ in how they normalize Hangul. */
function getProgressPath(syllable: string): string {
  return `syllables/${syllable.charCodeAt(0).toString(16)}.json`;
}

/** Each syllable is one file that is read on demand, so start-up reads nothing. */
export async function loadSyllableProgressStore({
  services,
  persistence,
}: Dependencies): Promise<SyllableProgressStore> {
  return createStore<SyllableProgressState>((set, get) => ({
    syllables: {},

    async loadSyllables(text) {
      const missingSyllables = [...new Set(text)].filter(
        (character) => isSyllable(character) && get().syllables[character] === undefined,
      );
      if (missingSyllables.length === 0) return get().syllables;
      const entries = await Promise.all(
        missingSyllables.map(async (syllable) => [
          syllable,
          await persistence.loadFile(getProgressPath(syllable), syllableProgressSchema),
        ]),
      );
      // A pass recorded during the read is newer than the file's content.
      set({ syllables: { ...Object.fromEntries(entries), ...get().syllables } });
      return get().syllables;
    },

    recordPass(syllable, ink, isCompleted) {
      const completedAt =
        get().syllables[syllable]?.completedAt ??
        (isCompleted ? services.clock.getNow().toISOString() : null);
      const progress = { syllable, completedAt, ink };
      set({ syllables: { ...get().syllables, [syllable]: progress } });
      persistence.saveFile(getProgressPath(syllable), progress);
    },
  }));
}

export const [SyllableProgressContext, useSyllableProgressStore] =
  createStoreContext<SyllableProgressState>('SyllableProgressContext');
