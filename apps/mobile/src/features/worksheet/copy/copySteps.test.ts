import { getCopySteps, resolveStepIndex } from './copySteps';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { createLetterFields } from '../testing/samples';

function createSteps(koreanText, names) {
  return getCopySteps(parseLetter(createLetterFields(koreanText, names)));
}

describe('getCopySteps', () => {
  it('has one step per word of the salutation, the body and the sign-off', () => {
    const steps = createSteps('생일 축하해요!', { recipient: '하늘', senderName: 'Mia' });

    expect(steps.map(({ text }) => text)).toEqual([
      '하늘',
      '님께',
      '생일',
      '축하해요!',
      'Mia',
      '드림',
    ]);
  });

  it('records whether a space or a line break precedes a word', () => {
    const steps = createSteps('늘  고마워요\n\n사랑해요');

    expect(steps.map(({ separator }) => separator)).toEqual(['lineBreak', 'space', 'lineBreak']);
  });

  it.each([
    ['Mia에게', ['Mia', '에', '게']],
    ['ㅠㅠ!!', ['ㅠ', 'ㅠ', '!!']],
    ['짱👩‍🎤', ['짱', '👩‍🎤']],
    ['مريم', ['مريم']],
  ])('splits %s into Hangul characters and runs of other text', (word, expectedSegments) => {
    expect(createSteps(word)[0].segments).toEqual(expectedSegments);
  });

  it('breaks a long name after its hyphen', () => {
    expect(createSteps('Maximiliane-Alexandra')[0].segments).toEqual(['Maximiliane-', 'Alexandra']);
  });

  it('continues a word of more than nine syllables in another step', () => {
    expect(createSteps('생일진심으로축하드려요')).toMatchObject([
      { text: '생일진심으로' },
      { text: '축하드려요', separator: 'none' },
    ]);
  });
});

describe('resolveStepIndex', () => {
  it('starts at the first word without a saved position', () => {
    expect(resolveStepIndex(createSteps('늘 고마워요'), null)).toBe(0);
  });

  it('follows the saved word after words are inserted before it', () => {
    const steps = createSteps('정말 정말 늘 고마워요');

    expect(resolveStepIndex(steps, { stepIndex: 1, text: '고마워요' })).toBe(3);
  });

  it('selects the nearest occurrence of a repeated word', () => {
    const steps = createSteps('늘 고맙고 또 늘 사랑해요');

    expect(resolveStepIndex(steps, { stepIndex: 2, text: '늘' })).toBe(3);
  });

  it('keeps the index when the saved word was replaced', () => {
    const steps = createSteps('늘 감사해요 정말');

    expect(resolveStepIndex(steps, { stepIndex: 1, text: '고마워요' })).toBe(1);
  });

  it('selects the last word when the text became shorter than the position', () => {
    expect(resolveStepIndex(createSteps('늘 고마워요'), { stepIndex: 9, text: '끝' })).toBe(1);
  });
});
