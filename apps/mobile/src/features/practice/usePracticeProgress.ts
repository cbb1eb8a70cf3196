export interface PracticeProgress {
  completedCount: number;
  totalCount: number;
}

/** Returns the card's practice progress, or null while it loads or before practice has started. */
export function usePracticeProgress(_cardId: string): PracticeProgress | null {
  return null;
}
