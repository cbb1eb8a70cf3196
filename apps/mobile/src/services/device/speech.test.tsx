import { Platform } from 'react-native';

import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Speech } from '../speech';

const nativeModule = registerNativeModule('ExpoSpeech', {
  getVoices: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
});
const { deviceSpeech } = jest.requireActual<{ deviceSpeech: Speech }>('./speech');

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getVoices.mockResolvedValue([{ language: 'en-US' }, { language: 'ko-KR' }]);
});

it('speaks with the language code that the platform accepts', async () => {
  const language = Platform.select({ ios: 'ko-KR', android: 'ko' });

  expect(await deviceSpeech.speakKorean('안녕하세요')).toBe('started');
  expect(nativeModule.speak).toHaveBeenCalledWith(
    expect.any(String),
    '안녕하세요',
    expect.objectContaining({ language }),
  );
});

it('stops the current utterance before it speaks', async () => {
  await deviceSpeech.speakKorean('안녕하세요');

  const [stopOrder] = nativeModule.stop.mock.invocationCallOrder;
  const [speakOrder] = nativeModule.speak.mock.invocationCallOrder;
  expect(stopOrder).toBeLessThan(speakOrder);
});

it.each([[[]], [[{ language: 'en-US' }, { language: 'kok-IN' }]]])(
  'reports a missing voice for the voices %j',
  async (voices) => {
    nativeModule.getVoices.mockResolvedValue(voices);

    expect(await deviceSpeech.speakKorean('안녕하세요')).toBe('voiceMissing');
    expect(nativeModule.speak).not.toHaveBeenCalled();
  },
);
