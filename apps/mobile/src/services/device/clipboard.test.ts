import type { Clipboard } from '../clipboard';

// jest-expo builds the native module from the mock that the library ships.
const setStringAsync = jest.spyOn(
  jest.requireActual('expo-clipboard/mocks/ExpoClipboard'),
  'setStringAsync',
);
const { deviceClipboard } = jest.requireActual<{ deviceClipboard: Clipboard }>('./clipboard');

it('writes the text to the system clipboard', async () => {
  await deviceClipboard.copyText('사랑해요');

  expect(setStringAsync).toHaveBeenCalledWith('사랑해요', {});
});
