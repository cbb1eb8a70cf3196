import { createStore, type StoreApi } from 'zustand';

import type { CardRepository, CardState } from '../../cards/cardRepository';
import { type CardDesign, DESIGN_DOCUMENT } from '../design/cardDesign';
import { getDefaultDesign } from '../design/templates';
import { type CardInk, EMPTY_INK, INK_DOCUMENT } from '../ink/cardInk';

interface Revision {
  design: CardDesign;
  ink: CardInk;
}

interface History {
  undoStack: Revision[];
  redoStack: Revision[];
  lastGroupKey?: string;
}

/** Saves each edit of a card and records it for undo. Edits need both documents to be loaded. */
export interface CardEditor {
  historyStore: StoreApi<History>;
  editDesign(change: (design: CardDesign) => CardDesign): void;
  setDesignFields(fields: Partial<CardDesign>): void;
  /** Also selects ink mode. Consecutive edits with the same groupKey are one undo step. */
  editInk(change: (ink: CardInk) => CardInk, groupKey?: string): void;
  undoEdit(): void;
  redoEdit(): void;
  clearHistory(): void;
  /** Returns the photo files that the design or its history uses, or null if that is unknown. */
  getUsedPhotoNames(): string[] | null;
}

const MAX_UNDO_COUNT = 200;
const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

function createCardEditor(cards: CardRepository, cardId: string): CardEditor {
  const cardStore = cards.getCardStore(cardId);
  const historyStore = createStore(() => EMPTY_HISTORY);
  const clearHistory = (): void => historyStore.setState(EMPTY_HISTORY, true);

  // A restored backup unloads the documents. Undo must not bring back what it replaced.
  cardStore.subscribe(({ documents }) => {
    if (documents.design === undefined) clearHistory();
  });

  function getRevision(): Revision | null {
    const { card, documents } = cardStore.getState();
    if (documents.design === undefined || documents.ink === undefined) return null;
    return {
      design: (documents.design as CardDesign | null) ?? getDefaultDesign(card.occasion),
      ink: (documents.ink as CardInk | null) ?? EMPTY_INK,
    };
  }

  function saveRevision(current: Revision, next: Revision, history: History): void {
    if (next.design !== current.design) cards.saveDocument(cardId, DESIGN_DOCUMENT, next.design);
    if (next.ink !== current.ink) cards.saveDocument(cardId, INK_DOCUMENT, next.ink);
    historyStore.setState(history, true);
  }

  function commitEdit(current: Revision, next: Revision, groupKey?: string): void {
    const { undoStack, lastGroupKey } = historyStore.getState();
    const isSameStep = groupKey !== undefined && groupKey === lastGroupKey;
    saveRevision(current, next, {
      undoStack: isSameStep ? undoStack : [current, ...undoStack].slice(0, MAX_UNDO_COUNT),
      redoStack: [],
      lastGroupKey: groupKey,
    });
  }

  function editDesign(change: (design: CardDesign) => CardDesign): void {
    const current = getRevision();
    if (!current) return;
    const design = change(current.design);
    if (JSON.stringify(design) === JSON.stringify(current.design)) return;
    // A NaN from a gesture would be stored as null, and make the whole design unreadable.
    if (!DESIGN_DOCUMENT.schema.safeParse(design).success) return;
    commitEdit(current, { ...current, design });
  }

  return {
    historyStore,
    editDesign,
    clearHistory,
    setDesignFields: (fields) => editDesign((design) => ({ ...design, ...fields })),

    editInk(change, groupKey) {
      const current = getRevision();
      if (!current) return;
      const design: CardDesign =
        current.design.textMode === 'ink' ? current.design : { ...current.design, textMode: 'ink' };
      commitEdit(current, { design, ink: change(current.ink) }, groupKey);
    },

    undoEdit() {
      const current = getRevision();
      const { undoStack, redoStack } = historyStore.getState();
      if (!current || undoStack.length === 0) return;
      saveRevision(current, undoStack[0], {
        undoStack: undoStack.slice(1),
        redoStack: [current, ...redoStack],
      });
    },

    redoEdit() {
      const current = getRevision();
      const { undoStack, redoStack } = historyStore.getState();
      if (!current || redoStack.length === 0) return;
      saveRevision(current, redoStack[0], {
        undoStack: [current, ...undoStack],
        redoStack: redoStack.slice(1),
      });
    },

    getUsedPhotoNames() {
      const current = getRevision();
      // An unreadable design file loads as null, and may still refer to a photo.
      if (!current || cardStore.getState().documents.design === null) return null;
      const { undoStack, redoStack } = historyStore.getState();
      return [current, ...undoStack, ...redoStack].flatMap(({ design }) => design.photoUri ?? []);
    },
  };
}

const editorsByCardStore = new WeakMap<StoreApi<CardState>, CardEditor>();

/** The card maker, the crop screen and Write it out share one editor, and so one history. */
export function getCardEditor(cards: CardRepository, cardId: string): CardEditor {
  const cardStore = cards.getCardStore(cardId);
  const editor = editorsByCardStore.get(cardStore) ?? createCardEditor(cards, cardId);
  editorsByCardStore.set(cardStore, editor);
  return editor;
}
