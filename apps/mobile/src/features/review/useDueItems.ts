import { getDueItems, type ReviewItem } from './reviewItem';
import { useReviewStore } from './reviewStore';
import { useNow } from '../../services/useNow';

/** Returns the items that are due, and renders again as more become due. */
export function useDueItems(): ReviewItem[] {
  const items = useReviewStore((state) => state.items);
  return getDueItems(Object.values(items), useNow());
}
