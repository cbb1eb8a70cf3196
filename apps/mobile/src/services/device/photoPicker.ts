import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { MAX_PHOTO_EDGE_PIXELS, type Photo, type PhotoPicker } from '../photoPicker';

const JPEG_QUALITY = 0.9;

type ImageSize = Pick<Photo, 'width' | 'height'>;

/**
 * Saves the image at uri as an upright JPEG, after the actions that addActions schedules. The size
 * comes from the decoded image, because the picker swaps the dimensions of some rotated photos.
 */
async function transformPhoto(
  uri: string,
  addActions: (context: ImageManipulatorContext, size: ImageSize) => void,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  addActions(context, original);
  const result = await context.renderAsync();
  const file = await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A 48-megapixel bitmap holds about 200 MB of native memory until it is released or collected.
  for (const nativeObject of [result, original, context]) nativeObject.release();
  return { uri: file.uri, width: file.width, height: file.height };
}

export const devicePhotoPicker: PhotoPicker = {
  getPermission: async () => (await getMediaLibraryPermissionsAsync()).status,

  requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).status,

  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (!assets) return null;
    return transformPhoto(assets[0].uri, (context, { width, height }) => {
      if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return;
      context.resize(
        width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
      );
    });
  },

  cropPhoto(uri, rectangle) {
    // The manipulator rejects a rectangle that exceeds the image, even by a rounding error.
    return transformPhoto(uri, (context, { width, height }) => {
      const originX = Math.max(0, Math.round(rectangle.x));
      const originY = Math.max(0, Math.round(rectangle.y));
      context.crop({
        originX,
        originY,
        width: Math.min(Math.round(rectangle.w), width - originX),
        height: Math.min(Math.round(rectangle.h), height - originY),
      });
    });
  },
};
