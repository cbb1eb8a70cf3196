import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { NothingDueView } from '../features/review/NothingDueView';
import { ReviewSession } from '../features/review/ReviewSession';
import { useDueItems } from '../features/review/useDueItems';

export function ReviewScreen(): ReactNode {
  const dueItems = useDueItems();
  const isFocused = useIsFocused();
  // A session keeps the items that it began with, although each rating removes one from dueItems.
  const [sessionItems, setSessionItems] = useState(dueItems);
  if (isFocused && sessionItems.length === 0 && dueItems.length > 0) setSessionItems(dueItems);

  return sessionItems.length > 0 ? <ReviewSession items={sessionItems} /> : <NothingDueView />;
}
