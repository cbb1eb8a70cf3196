import fc from 'fast-check';

import { countStrokes, selectKeySyllables } from './keySyllables';
import { getDistinctSyllables } from './messageText';
import { createPractice } from './practiceDocument';
import { countRemainingStrokes, estimateMinutes, getPlan } from './practicePlan';
import { ALL_JAMO, getGuideStrokes, getSyllableJamo } from '../../hangul';

const LONG_MESSAGE = [
  '생일 진심으로 축하드려요! 힘들 때마다 노래를 들으면서 큰 위로를 받았어요.',
  '무대 위에서 빛나는 모습을 보면 저도 꿈을 포기하지 않을 용기가 생겨요.',
  '이번 앨범도 정말 최고였어요. 바쁘더라도 밥 꼭 챙겨 드시고 푹 쉬세요.',
  '언젠가 콘서트에서 직접 만나고 싶어요. 앞으로도 항상 응원할게요. 많이 사랑해요!',
].join('\n');

const syllableArbitrary = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map((code) => String.fromCharCode(code));

function assertForAnyMessage(predicate) {
  const syllablesArbitrary = fc.uniqueArray(syllableArbitrary, { maxLength: 80, size: 'max' });
  fc.assert(fc.property(syllablesArbitrary, fc.subarray([...ALL_JAMO]), predicate), { seed: 1 });
}

function collectJamo(syllables, knownJamo) {
  return new Set([...knownJamo, ...syllables.flatMap(getSyllableJamo)]);
}

it('covers every jamo that is not known', () => {
  assertForAnyMessage((syllables, knownJamo) => {
    const selection = selectKeySyllables(syllables, knownJamo);

    expect(collectJamo(selection, knownJamo)).toEqual(collectJamo(syllables, knownJamo));
  });
});

it('selects no redundant syllable', () => {
  assertForAnyMessage((syllables, knownJamo) => {
    const selection = selectKeySyllables(syllables, knownJamo);
    const jamoCount = collectJamo(selection, knownJamo).size;

    const redundantSyllables = selection.filter(
      (_, index) => collectJamo(selection.toSpliced(index, 1), knownJamo).size === jamoCount,
    );

    expect(redundantSyllables).toEqual([]);
  });
});

it('prefers the syllable with fewer strokes', () => {
  expect(selectKeySyllables(['활', '하'], ['ㅘ', 'ㄹ', 'ㅏ'])).toEqual(['하']);
});

it('keeps a required syllable that another one makes redundant', () => {
  expect(selectKeySyllables(['하', '한'], [], ['하'])).toEqual(['하', '한']);
});

it('counts the strokes that the guide of a syllable has', () => {
  const syllables = getDistinctSyllables(LONG_MESSAGE);

  expect(syllables.map(countStrokes)).toEqual(
    syllables.map((syllable) => getGuideStrokes(syllable).length),
  );
});

it('reduces a message of over 120 syllables to at most 8 minutes', () => {
  const plan = getPlan(createPractice(LONG_MESSAGE, []), LONG_MESSAGE);

  expect(estimateMinutes(countRemainingStrokes(plan, {}))).toBeLessThanOrEqual(8);
});
