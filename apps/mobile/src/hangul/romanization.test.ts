import { romanizeText } from './romanization';

describe('romanizeText', () => {
  it.each([
    ['생일', 'saengil'],
    ['공연', 'gongyeon'],
    ['감사합니다', 'gamsahamnida'],
    ['같이', 'gachi'],
    ['좋아요', 'joayo'],
    ['설레요', 'seolleyo'],
  ])('romanizes %s as it is pronounced', (text, expected) => {
    expect(romanizeText(text)).toBe(expected);
  });

  it.each([
    ['촬영', 'chwaryeong'],
    ['월요일', 'woryoil'],
    ['필요', 'piryo'],
    ['활약', 'hwaryak'],
  ])('links the final ㄹ of %s to the y-vowel after it', (text, expected) => {
    expect(romanizeText(text)).toBe(expected);
  });

  it('keeps everything except syllables as it is', () => {
    expect(romanizeText('BTS 최고!\nㅋㅋ 💜')).toBe('BTS choego!\nㅋㅋ 💜');
  });

  it('romanizes decomposed Hangul', () => {
    expect(romanizeText('사랑'.normalize('NFD'))).toBe('sarang');
  });
});
