import { colors, tones } from './colors';
import { getContrastRatio, MIN_TEXT_CONTRAST } from './contrast';

const pageTextColors = ['text', 'textMuted', 'primary', 'success', 'warning', 'error', 'info'];
const colorPairs = [
  ...pageTextColors.flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(tones).flatMap(({ text, surface }) => [
    [text, surface],
    ['text', surface],
    ['textMuted', surface],
  ]),
  ['text', 'selected'],
  ['textMuted', 'selected'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'success'],
  ['onPrimary', 'text'],
];

it('gives black on white the ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(colorPairs)('keeps %s text readable on %s', (text, surface) => {
  expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
