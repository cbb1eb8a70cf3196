import { NativeModules, PixelRatio, Platform, type View } from 'react-native';

import { deviceViewCapture } from './viewCapture';

const captureRef = jest
  .spyOn(NativeModules.RNViewShot, 'captureRef')
  .mockResolvedValue(Platform.select({ ios: '/tmp/card.png', android: 'file:///tmp/card.png' }));

const VIEW_TAG = 7 as unknown as View;
const SIZE = { width: 1080, height: 1350 };

it('passes the size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await deviceViewCapture.capturePng(VIEW_TAG, SIZE);

  const expectedSize = Platform.select({ ios: { width: 360, height: 450 }, android: SIZE });
  expect(captureRef).toHaveBeenCalledWith(VIEW_TAG, expect.objectContaining(expectedSize));
});

it('returns a URI with the file scheme', async () => {
  expect(await deviceViewCapture.capturePng(VIEW_TAG, SIZE)).toBe('file:///tmp/card.png');
});
