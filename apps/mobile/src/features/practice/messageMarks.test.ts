import { markMessage } from './messageMarks';
import { addAttempt, createPractice } from './practiceDocument';

const TEXT = '하하!';

function getMarks(practice) {
  return markMessage(practice, TEXT)
    .flat(2)
    .map(({ mark }) => mark);
}

it('marks only the first position of a syllable to practise', () => {
  expect(getMarks(createPractice(TEXT, []))).toEqual(['planned', null, null]);
});

it('marks every position of a completed syllable', () => {
  const practice = addAttempt(createPractice(TEXT, []), TEXT, { syllable: '하', passCount: 2 });

  expect(getMarks(practice)).toEqual(['practised', 'practised', null]);
});
