import { useStore } from 'zustand';

import type { Persistence, PersistenceStatus } from './persistence';
import { createRequiredContext } from '../services/context';

export const [PersistenceContext, usePersistence] =
  createRequiredContext<Persistence>('PersistenceContext');

export function usePersistenceStatus<Selected>(
  selector: (status: PersistenceStatus) => Selected,
): Selected {
  return useStore(usePersistence().statusStore, selector);
}
