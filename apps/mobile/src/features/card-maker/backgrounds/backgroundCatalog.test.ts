import {
  getBackground,
  getBackgroundShapes,
  isBackgroundId,
  PATTERN_BACKGROUND_IDS,
  SOLID_BACKGROUND_IDS,
} from './backgroundCatalog';
import labels from '../../../locales/en/backgrounds.json';
import { colors, getContrastRatio, MIN_TEXT_CONTRAST } from '../../../theme';

const backgroundIds = [...SOLID_BACKGROUND_IDS, ...PATTERN_BACKGROUND_IDS];

it('has at least 14 solid colours', () => {
  expect(SOLID_BACKGROUND_IDS.length).toBeGreaterThanOrEqual(14);
});

it('has at least 16 patterns', () => {
  expect(PATTERN_BACKGROUND_IDS.length).toBeGreaterThanOrEqual(16);
});

it('lists each background once', () => {
  expect(backgroundIds).toEqual([...new Set(backgroundIds)]);
});

it('has a label for exactly its backgrounds', () => {
  expect(new Set(Object.keys(labels))).toEqual(new Set(backgroundIds));
});

it('marks only the patterns with isPattern', () => {
  expect(backgroundIds.filter((id) => getBackground(id).isPattern)).toEqual(PATTERN_BACKGROUND_IDS);
});

it.each([
  ['navy', true],
  ['pink-gingham', true],
  ['constructor', false],
])('isBackgroundId(%s) returns %s', (value, expected) => {
  expect(isBackgroundId(value)).toBe(expected);
});

it.each(SOLID_BACKGROUND_IDS)('keeps dark or light text readable on %s', (id) => {
  const { baseColor } = getBackground(id);

  const ratios = [colors.text, colors.surface].map((color) => getContrastRatio(color, baseColor));

  expect(Math.max(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(PATTERN_BACKGROUND_IDS)('draws %s at 9:16 with 1 to 6 paths', (id) => {
  const shapes = getBackgroundShapes(id, 178);

  expect(shapes.length).toBeGreaterThanOrEqual(1);
  expect(shapes.length).toBeLessThanOrEqual(6);
});
