import { addAttempt, createPractice, reconcilePractice } from './practiceDocument';

function createCompletedPractice(text, syllable) {
  return addAttempt(createPractice(text, []), text, { syllable, passCount: 2 });
}

it('selects the whole message when every jamo is known', () => {
  expect(createPractice('하', ['ㅎ', 'ㅏ']).mode).toBe('whole');
});

it('counts failed and passed attempts in one record', () => {
  const afterFailure = addAttempt(createPractice('하', []), '하', { syllable: '하', passCount: 0 });

  const { records } = addAttempt(afterFailure, '하', { syllable: '하', passCount: 1 });

  expect(records).toMatchObject([{ attempts: 2, passCount: 1, completed: false }]);
});

describe('after the text is edited', () => {
  it('moves a record to the new code point index of its syllable', () => {
    const { records } = reconcilePractice(createCompletedPractice('하늘', '늘'), '💜 오늘');

    expect(records).toMatchObject([{ syllable: '늘', syllableIndex: 3, completed: true }]);
  });

  it('drops the record of a removed syllable', () => {
    expect(reconcilePractice(createCompletedPractice('하늘', '늘'), '하루').records).toEqual([]);
  });

  it('adds key syllables for the new jamo only', () => {
    const { keySyllables } = reconcilePractice(createPractice('하늘', []), '하늘 나 봄');

    expect(keySyllables).toEqual(['하', '늘', '봄']);
  });
});
