import { estimateTextWidth, fitFontSize } from './textWidth';

it('gives a combining mark no width', () => {
  expect(estimateTextWidth('e\u0301')).toBe(estimateTextWidth('e'));
});

it('keeps the font size of a text that fits', () => {
  expect(fitFontSize('花花', 10, 100)).toBe(10);
});

it('reduces the font size of a text that is too wide', () => {
  expect(fitFontSize('花花', 10, 16)).toBe(8);
});
