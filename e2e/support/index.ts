export { expect } from '@playwright/test';

export { consumeTranslations, createEmailAddress, fetchSignInCode } from './api';
export type { AppInstall } from './AppInstall';
export { API_URL } from './environment';
export { test, type Translate } from './fixtures';
export { countPixels, createSolidPng, cropImage, decodePng, getPixelColor } from './png';
export { createCard, type Seed, type SeedCard } from './seed';
export { drawStrokes } from './strokes';
