import type { Clipboard } from '../../src/services/clipboard';

export class FakeClipboard implements Clipboard {
  copiedText: string | null = null;

  copyText = async (text: string): Promise<void> => {
    this.copiedText = text;
  };
}
