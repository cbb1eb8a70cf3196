import type { AppInstall } from './AppInstall';
import { createCard, type Seed, type SeedCard } from './seed';
import { SHORT_CARD } from '../../apps/mobile/test/cardMakerFixtures';

/** Launches the app offline with one translated card, and opens that card in the card maker. */
export async function openCardMaker(
  app: AppInstall,
  fields: Partial<SeedCard> = {},
  seed: Seed = {},
): Promise<void> {
  const card = createCard({ ...SHORT_CARD, ...fields });
  await app.open({ ...seed, cards: [card], isOnline: false });
  await app.page.getByText(card.title).click();
}
