import { createStore, type StoreApi } from 'zustand';

import {
  applyRating,
  createReviewItem,
  getReviewKey,
  type Rating,
  REVIEW_KEY_PREFIX,
  type ReviewItem,
  reviewItemSchema,
} from './reviewItem';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';

interface ReviewState {
  /** The review queue, by jamo. */
  items: Record<string, ReviewItem>;
  /** Adds each jamo that is not in the queue. An item that is already there keeps its schedule. */
  enqueueJamo(jamoList: readonly string[]): void;
  /** Schedules from item, not from the stored one, so that a second rating replaces the first. */
  rateItem(item: ReviewItem, rating: Rating): void;
}

export type ReviewStore = StoreApi<ReviewState>;

interface Dependencies {
  services: Pick<Services, 'clock'>;
  persistence: Persistence;
}

export async function loadReviewStore({
  services,
  persistence,
}: Dependencies): Promise<ReviewStore> {
  const { clock } = services;
  const storedItems = await persistence.loadRecords(REVIEW_KEY_PREFIX, reviewItemSchema);

  return createStore<ReviewState>((set, get) => {
    function saveItem(item: ReviewItem): void {
      set({ items: { ...get().items, [item.jamo]: item } });
      persistence.saveRecord(getReviewKey(item.jamo), item);
    }

    return {
      items: Object.fromEntries(storedItems.map((item) => [item.jamo, item])),
      enqueueJamo(jamoList) {
        for (const jamo of jamoList) {
          if (!(jamo in get().items)) saveItem(createReviewItem(jamo, clock.getNow()));
        }
      },
      rateItem: (item, rating) => saveItem(applyRating(item, rating, clock.getNow())),
    };
  });
}

export const [ReviewContext, useReviewStore] = createStoreContext<ReviewState>('ReviewContext');
