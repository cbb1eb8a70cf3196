import { countCharacters } from './text';

it.each([
  ['abc', 3],
  ['💜', 1],
  ['👩‍🎤', 3],
  ['한글'.normalize('NFD'), 2],
])('counts %j as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
