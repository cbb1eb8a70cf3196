import type { PhotoLibrary } from '../../src/services/photoLibrary';
import type { SharedMimeType, Sharing } from '../../src/services/sharing';

const SHARED_FILE_NAMES: Record<SharedMimeType, string> = {
  'image/png': 'ttobak-shared.png',
  // previewPrinting.createPdf returns HTML.
  'application/pdf': 'ttobak-shared.html',
};

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export const previewPhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    downloadFile(uri, 'ttobak-saved.png');
    return 'saved';
  },
};

export const previewSharing: Sharing = {
  shareFile: async (uri, mimeType) => downloadFile(uri, SHARED_FILE_NAMES[mimeType]),
};
