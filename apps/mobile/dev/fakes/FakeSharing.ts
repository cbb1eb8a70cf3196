import type { SharedMimeType, Sharing } from '../../src/services/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: { uri: string; mimeType: SharedMimeType }[] = [];

  shareFile = async (uri: string, mimeType: SharedMimeType): Promise<void> => {
    this.sharedFiles.push({ uri, mimeType });
  };
}
