import FONT_ADVANCES from './fontAdvances.json';
import { measureText } from './fontMetrics';
import { readFontAdvances } from '../../../../test/readFontAdvances';

it.each([
  ['nanum-pen', 'nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf'],
  ['poor-story', 'poor-story/PoorStory_400Regular.ttf'],
])('has the advances of the installed %s font', (fontId, fontFile) => {
  const expected = readFontAdvances(require.resolve(`@expo-google-fonts/${fontFile}`));

  expect(FONT_ADVANCES[fontId]).toEqual(expected);
});

it('adds the advances of the characters, rounded up', () => {
  // The font gives 생 0.68 em and 일 0.53 em.
  expect(measureText('생일', 'nanum-pen')).toBe((22 + 17) / 32);
});

it('reserves more than one em for an emoji', () => {
  expect(measureText('💜', 'nanum-pen')).toBeGreaterThan(1);
});
