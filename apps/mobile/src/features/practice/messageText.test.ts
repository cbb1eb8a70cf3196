import { getDistinctSyllables, getWordContext } from './messageText';

it('lists each syllable once and no other character', () => {
  expect(getDistinctSyllables('하하 Mia 님! ㅋㅋ 💜')).toEqual(['하', '님']);
});

it.each([
  ['생일\n축하해요! 하늘', '하', { prefix: '축', suffix: '해요!' }],
  ['💜민지', '민', { prefix: '💜', suffix: '지' }],
])('splits the first word of %j that has %s', (text, syllable, expected) => {
  expect(getWordContext(text, syllable, 5)).toEqual(expected);
});

it.each([
  ['생', { prefix: '', suffix: '일진심…' }],
  ['으', { prefix: '…심', suffix: '로…' }],
  ['해', { prefix: '…축하', suffix: '요' }],
])('cuts a word longer than maxLength around %s', (syllable, expected) => {
  expect(getWordContext('생일진심으로축하해요', syllable, 5)).toEqual(expected);
});
