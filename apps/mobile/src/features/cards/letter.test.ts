import { composeLetter, getLetterText } from './letter';

const FIELDS = {
  recipient: '하늘',
  addressTerm: 'nim',
  koreanText: '감사해요.',
  senderName: 'Mia',
};

it.each([
  ['nim', '하늘 님께'],
  ['ssi', '하늘 씨에게'],
  ['oppa', '하늘 오빠에게'],
  ['eonni', '하늘 언니에게'],
  ['nuna', '하늘 누나에게'],
  ['hyeong', '하늘 형에게'],
])('composes the salutation for %s', (addressTerm, expected) => {
  expect(composeLetter({ ...FIELDS, addressTerm }).salutation).toBe(expected);
});

it.each([
  [' 하늘\u00a0', '하늘 님께'],
  ['하늘'.normalize('NFD'), '하늘 님께'],
  ['하늘님', '하늘 님께'],
  ['하늘 님께', '하늘 님께'],
  ['하늘 오빠', '하늘 오빠에게'],
  ['도형', '도형 님께'],
])('normalizes the typed recipient %j', (recipient, expected) => {
  expect(composeLetter({ ...FIELDS, recipient }).salutation).toBe(expected);
});

it('joins salutation, body and sign-off', () => {
  expect(getLetterText(FIELDS)).toBe('하늘 님께\n감사해요.\nMia 드림');
});

it('omits the salutation and the sign-off of blank names', () => {
  expect(getLetterText({ ...FIELDS, recipient: ' ', senderName: '' })).toBe('감사해요.');
});
