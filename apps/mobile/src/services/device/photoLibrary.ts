import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photoLibrary';

const IS_WRITE_ONLY = true;

export const devicePhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    // The empty list excludes Android's photo, video and audio read permissions.
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
