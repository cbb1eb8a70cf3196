import { NanumPenScript_400Regular } from '@expo-google-fonts/nanum-pen-script/400Regular';
import { PoorStory_400Regular } from '@expo-google-fonts/poor-story';
import { loadAsync, useFonts } from 'expo-font';

import type { FontId } from '../design/cardDesign';

/** Each font is registered under its id, which is therefore its fontFamily. */
const FONT_ASSETS: Record<FontId, number> = {
  'nanum-pen': NanumPenScript_400Regular,
  'poor-story': PoorStory_400Regular,
};

export function loadCardFonts(): Promise<void> {
  return loadAsync(FONT_ASSETS);
}

/** Returns false while the fonts load. After a failed load, text appears in the system font. */
export function useCardFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
