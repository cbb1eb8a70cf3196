import { decomposeSyllable, isSyllable } from '../../hangul';

/** Final consonants that end verb and adjective stems, and almost no noun or name. */
const STEM_FINALS = 'ㄲㄵㄶㄷㄺㄻㄼㅀㅄㅅㅆㅈㅊㅌㅍㅎ';

function createSuffixPattern(...suffixLists: string[]): RegExp {
  return new RegExp(`(${suffixLists.join(' ').replaceAll(' ', '|')})$`);
}

// In these lists, ^ marks a whole word and . any one syllable.
const POLITE_SUFFIX = createSuffixPattern('요 죠 십시오 해용 어용 아용 세용 워용 게용 에용 예용');
const NOUN_WITH_POLITE_SUFFIX = createSuffixPattern('필요 중요 ^동요 ^민요 ^담요');

const CASUAL_SUFFIX = createSuffixPattern(
  // Plain style and the copula.
  '.다 .야 .냐 .네 구나 거든 더라 어라 .아라 해라 거라 .렴',
  // A stem contracted with 아 or 어.
  '해 워 줘 봐 돼 둬 뻐 져 쳐 려 겨 혀 켜 셔 껴 보여 몰라 달라 바라 바래 불러 슬퍼 아파 고파 바빠 나빠',
  '힘내 지내 보내 만나 빛나 신나 생각나 기억나 설레 그래 어때 돌아와 나와 ^와 ^써 ^마 지마 쉬어',
  // Stems whose final consonant also ends nouns and names, as in 한국어 and 윤아.
  '먹어 죽어 들어 울어 열어 걸어 물어 빌어 멀어 살아 알아 놀아 말아 남아 참아 작아',
  // Suggestions, questions and greetings.
  '하자 ^가자 나가자 어가자 ^보자 해보자 나자 먹자 놀자 살자 말자 내자 되자 들자 쉬자 르자 즐기자',
  '하지 이지 거지 알지 되지 내지 쁘지 뭐지 .하니 지내니 거니 할께 릴께 ^안녕 ^자 잘자 잘가',
);

/** Words that match a casual rule but are nouns, names, adverbs or connectives. */
const NEUTRAL_WORD = createSuffixPattern(
  '바다 .보다 마다 사이다 캐나다 판다 소다 혼다 ^린다 아만다',
  '분야 시야 ^마야 ^아야 ^사야 ^미야 나고야 해야 어야 .아야 셔야 제야 동네 그네 아카네',
  '올해 새해 한해 지난해 ^동해 ^서해 ^남해 ^오해 위해 ^대해 ^통해 ^인해 ^비해 향해',
  '파워 타워 샤워 플라워 팔로워 배려 격려 염려 오히려 무려 전혀 트레져 캡쳐 티져 매니져',
  '페이지 스테이지 베이지 ^길게 ^멀게 힘들게 몰래 빨래 진달래 숫자',
);

/** Casual forms that cannot join two clauses, so they count without punctuation after them. */
const STANDALONE_CASUAL_WORD = createSuffixPattern(
  '사랑해 축하해 고마워 미안해 ^안녕 할게 거야 최고야 잖아',
);

/** Returns whether word ends in one of suffixes, directly after a syllable with one of finals. */
function hasSuffixAfterFinal(word: string, finals: string, suffixes: string[]): boolean {
  return suffixes.some((suffix) => {
    const syllable = word.endsWith(suffix) ? word.charAt(word.length - suffix.length - 1) : '';
    const final = isSyllable(syllable) ? decomposeSyllable(syllable).final : null;
    return final !== null && finals.includes(final);
  });
}

/** Returns whether word ends in the 해요체 or the 합니다체 speech level. */
export function hasPoliteEnding(word: string): boolean {
  if (hasSuffixAfterFinal(word, 'ㅂ', ['니다', '니당', '니까', '시다'])) return true;
  return POLITE_SUFFIX.test(word) && !NOUN_WITH_POLITE_SUFFIX.test(word);
}

/** Returns whether word, the last of its sentence, is in casual speech (반말). */
export function hasCasualEnding(word: string, previousWord: string): boolean {
  if (hasPoliteEnding(word) || NEUTRAL_WORD.test(word)) return false;
  // 해 also means "year" and 나 "I", and 가 is also a particle.
  if (word === '해') return !/^(한|그|이번|다음|첫|좋은|새로운)$/.test(previousWord);
  if (word === '나') return /^(눈물|힘|생각|기억)이?$/.test(previousWord);
  if (word === '가') return previousWord === '잘';
  return (
    CASUAL_SUFFIX.test(word) ||
    hasSuffixAfterFinal(word, STEM_FINALS, ['아', '어', '지', '니', '자']) ||
    hasSuffixAfterFinal(word, 'ㄹ', ['게', '래', '까', '걸'])
  );
}

/** Returns whether word is in casual speech at any position in a sentence. */
export function isStandaloneCasualWord(word: string): boolean {
  return STANDALONE_CASUAL_WORD.test(word);
}
