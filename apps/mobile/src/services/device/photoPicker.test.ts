import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { PhotoPicker } from '../photoPicker';

const picker = registerNativeModule('ExponentImagePicker', {
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
});
const manipulator = registerNativeModule('ExpoImageManipulator', { manipulate: jest.fn() });
const { devicePhotoPicker } = jest.requireActual<{ devicePhotoPicker: PhotoPicker }>(
  './photoPicker',
);

/** Returns the manipulator context of a photo for which the picker reports swapped dimensions. */
function mockRotatedPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: async () => ({ uri: 'file:///cache/upright.jpg', width, height }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(),
    crop: jest.fn(),
    release: jest.fn(),
  };
  manipulator.manipulate.mockReturnValue(context);
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/picked.heic', width: height, height: width }],
  });
  return context;
}

it.each(['undetermined', 'granted', 'denied'])('reports the permission %s', async (status) => {
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

  expect(await devicePhotoPicker.getPermission()).toBe(status);
});

it('returns the answer to a permission request', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await devicePhotoPicker.requestPermission()).toBe('denied');
});

it('returns null for a cancelled pick', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto()).toBeNull();
});

it('returns the upright copy of a rotated photo', async () => {
  mockRotatedPhoto(600, 800);

  expect(await devicePhotoPicker.pickPhoto()).toEqual({
    uri: 'file:///cache/upright.jpg',
    width: 600,
    height: 800,
  });
});

it.each([
  [8064, 6048, [{ width: 2048 }]],
  [6048, 8064, [{ height: 2048 }]],
  [2048, 1536, []],
])('limits the longest edge of a %i × %i photo', async (width, height, expectedResizes) => {
  const context = mockRotatedPhoto(width, height);

  await devicePhotoPicker.pickPhoto();

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

it('rounds a crop to whole pixels inside the photo', async () => {
  const context = mockRotatedPhoto(600, 800);

  await devicePhotoPicker.cropPhoto('file:///cache/upright.jpg', {
    x: 100.5,
    y: -0.6,
    w: 499.5,
    h: 400.2,
  });

  expect(context.crop).toHaveBeenCalledWith({ originX: 101, originY: 0, width: 499, height: 400 });
});
