import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Sharing } from '../sharing';

const nativeModule = registerNativeModule('ExpoSharing', { shareAsync: jest.fn() });
const { deviceSharing } = jest.requireActual<{ deviceSharing: Sharing }>('./sharing');

it.each([
  ['image/png', 'public.png'],
  ['application/pdf', 'com.adobe.pdf'],
] as const)('shares %s with the iOS type %s', async (mimeType, UTI) => {
  await deviceSharing.shareFile('file:///cache/file', mimeType);

  expect(nativeModule.shareAsync).toHaveBeenLastCalledWith('file:///cache/file', { mimeType, UTI });
});
