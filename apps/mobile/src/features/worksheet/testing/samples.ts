import { createI18n } from '../../../locales/i18n';
import type { Card } from '../../cards/card';
import { PAPER_SIZES } from '../sheets/paper';
import type { SheetContext } from '../sheets/sheet';

type LetterFields = Pick<Card, 'recipient' | 'addressTerm' | 'koreanText' | 'senderName'>;

const SAMPLE_MESSAGE = [
  '생일 진심으로 축하드려요! 사랑해요.',
  '처음 노래를 들었던 날부터 지금까지 매일 큰 힘을 얻고 있어요. 힘들고 지칠 때마다 따뜻한 목소리가 저를 웃게 해 줬어요.',
  '지난 봄 콘서트에서 본 무대는 평생 잊지 못할 거예요. 춤도 라이브도 정말 완벽했고, 팬들을 바라보는 눈빛이 참 예뻤어요.',
  '이 편지를 직접 쓰고 싶어서 한글을 배우기 시작했어요. 글씨가 아직 서툴지만 제 마음이 꼭 닿았으면 좋겠어요.',
  '바쁘더라도 밥 잘 챙겨 드시고, 밤에는 푹 쉬세요. 앞으로 걷는 모든 길에 꽃이 활짝 피기를 멀리서 늘 응원할게요. 새 앨범도 꼭 기다릴게요!',
].join('\n');

/** Returns the first characterCount characters of a 300-character fan letter. */
export function getSampleMessage(characterCount: number): string {
  return SAMPLE_MESSAGE.slice(0, characterCount);
}

/** Returns the fields of a letter that has neither salutation nor sign-off, unless names adds them. */
export function createLetterFields(
  koreanText: string,
  names: Partial<LetterFields> = {},
): LetterFields {
  return { recipient: '', addressTerm: 'nim', senderName: '', koreanText, ...names };
}

/** Returns the context of an English sheet on A4, changed by overrides. */
export function createSheetContext(overrides: Partial<SheetContext> = {}): SheetContext {
  const t = createI18n('en').getFixedT(null, 'worksheet');
  return { paper: PAPER_SIZES.a4, cardTitle: 'Birthday card', direction: 'ltr', t, ...overrides };
}
