import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../speech';

/** Slightly slower than normal speech (1), for listeners who do not know Korean. */
const SPEECH_RATE = 0.85;

export const deviceSpeech: Speech = {
  async speakKorean(koreanText) {
    // On Android, this call waits for the speech engine to start. An empty list means that it failed.
    const voices = await getAvailableVoicesAsync();
    if (!voices.some((voice) => voice.language.split('-')[0] === 'ko')) return 'voiceMissing';
    await stop();
    speak(koreanText, {
      // Android passes the value to Locale(language), which does not parse a region.
      language: Platform.OS === 'android' ? 'ko' : 'ko-KR',
      rate: SPEECH_RATE,
      // The iOS silent switch mutes the application's audio session.
      useApplicationAudioSession: false,
    });
    return 'started';
  },
};
