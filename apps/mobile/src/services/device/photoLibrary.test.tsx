import { Platform } from 'react-native';

import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { PhotoLibrary } from '../photoLibrary';

// jest-expo keeps a class extendable only if it has an instance method.
class NativeClass {
  static create = jest.fn();
  release() {}
}

const nativeModule = registerNativeModule('ExpoMediaLibraryNext', {
  Album: NativeClass,
  Asset: NativeClass,
  Query: NativeClass,
  requestPermissionsAsync: jest.fn(),
});
const { devicePhotoLibrary } = jest.requireActual<{ devicePhotoLibrary: PhotoLibrary }>(
  './photoLibrary',
);

const IMAGE_URI = 'file:///cache/card.png';

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('requests no read permission', async () => {
  await devicePhotoLibrary.saveImage(IMAGE_URI);

  const expectedArguments = Platform.select({ ios: [true], android: [true, []] });
  expect(nativeModule.requestPermissionsAsync.mock.calls).toEqual([expectedArguments]);
});

it('creates an asset when the permission is granted', async () => {
  expect(await devicePhotoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(nativeModule.Asset.create).toHaveBeenCalledWith(IMAGE_URI);
});

it('creates no asset when the permission is denied', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoLibrary.saveImage(IMAGE_URI)).toBe('denied');
  expect(nativeModule.Asset.create).not.toHaveBeenCalled();
});
