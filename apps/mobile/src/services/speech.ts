export interface Speech {
  /** Interrupts the current utterance and starts speaking koreanText. */
  speakKorean(koreanText: string): Promise<'started' | 'voiceMissing'>;
}
