import { getDistinctSyllables, getWordContext } from './messageText';

it('lists each syllable once and no other character', () => {
  expect(getDistinctSyllables('하하 Mia 님! ㅋㅋ 💜')).toEqual(['하', '님']);
});

it.each([
  ['생일\n축하해요! 하늘', '하', { prefix: '축', suffix: '해요!' }],
  ['💜민지', '민', { prefix: '💜', suffix: '지' }],
  ['생일진심으로축하해요', '해', { prefix: '…으로축하', suffix: '요' }],
])('splits the first word of %j that has %s', (text, syllable, expected) => {
  expect(getWordContext(text, syllable)).toEqual(expected);
});
