import { shareAsync } from 'expo-sharing';

import type { SharedMimeType, Sharing } from '../sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'image/png': 'public.png',
  'application/pdf': 'com.adobe.pdf',
};

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
