import { type CardChanges, createEmptyCard } from '../../src/features/cards/card';
import { getCardKey } from '../../src/features/cards/cardDocument';
import type { Services } from '../../src/services/services';

const DAY_MS = 24 * 60 * 60 * 1000;

/** One card at each of the four steps. */
const SAMPLE_CARDS: CardChanges[] = [
  {
    occasion: 'birthday',
    recipient: '하늘',
    sourceText: 'Happy birthday! Thank you for your music.',
    koreanText: '생일 축하해요!\n좋은 음악을 들려주셔서 감사해요.',
    status: 'practised',
    reachedStep: 'decorate',
  },
  {
    occasion: 'concert',
    recipient: '도윤',
    addressTerm: 'oppa',
    sourceText: 'I will never forget this concert.',
    koreanText: '이번 공연을 절대 잊지 못할 거예요.',
    status: 'translated',
    reachedStep: 'practise',
  },
  {
    occasion: 'comeback',
    recipient: '서아',
    addressTerm: 'eonni',
    sourceText: 'Congratulations on your comeback! I listen to the new song every day.',
    koreanText: '컴백 축하해요!\n신곡을 매일 듣고 있어요.',
    status: 'translated',
    reachedStep: 'translate',
  },
  { occasion: 'thanks', recipient: 'Bom', sourceText: 'Your songs got me through a hard year.' },
];

/** Stores the sample cards, one day apart. The app lists them after its next launch. */
export async function addSampleCards({ clock, keyValueStorage, system }: Services): Promise<void> {
  for (const [index, fields] of SAMPLE_CARDS.entries()) {
    const createdAt = new Date(clock.getNow().getTime() - index * DAY_MS);
    const draft = createEmptyCard(system.createUuid(), createdAt, {
      sourceLang: 'en',
      senderName: 'Maya',
    });
    await keyValueStorage.setItem(getCardKey(draft.id), JSON.stringify({ ...draft, ...fields }));
  }
}
