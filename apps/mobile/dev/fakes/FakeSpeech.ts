import type { Speech } from '../../src/services/speech';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  private isVoiceMissing = false;

  speakKorean = async (koreanText: string): Promise<'started' | 'voiceMissing'> => {
    if (this.isVoiceMissing) return 'voiceMissing';
    this.spokenTexts.push(koreanText);
    return 'started';
  };

  setVoiceMissing(isVoiceMissing: boolean): void {
    this.isVoiceMissing = isVoiceMissing;
  }
}
