import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiSchemas } from '../../api/types';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';

const SESSION_KEY = 'session';
const SESSION_EXPIRED_KEY = 'sessionExpired';

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string() }),
});

export type Session = ApiSchemas['Session'];

export interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  /** True from the server's refusal of the token until a sign-in or dismissExpiry. */
  hasExpired: boolean;
  setSession(session: Session | null): Promise<void>;
  /** Returns to guest mode, unless token belongs to an earlier session. */
  expireSession(token: string): void;
  dismissExpiry(): void;
}

export type SessionStore = StoreApi<SessionState>;

interface Dependencies {
  services: Pick<Services, 'secureStorage'>;
  persistence: Persistence;
}

export async function loadSessionStore({
  services: { secureStorage },
  persistence,
}: Dependencies): Promise<SessionStore> {
  const [storedSession, storedHasExpired] = await Promise.all([
    secureStorage
      .getItem(SESSION_KEY)
      .then((text) => (text === null ? null : sessionSchema.parse(JSON.parse(text))))
      .catch(() => null),
    persistence.loadRecord(SESSION_EXPIRED_KEY, z.boolean()),
  ]);

  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    hasExpired: storedSession === null && storedHasExpired === true,
    async setSession(session) {
      if (session) await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      else await secureStorage.removeItem(SESSION_KEY);
      get().dismissExpiry();
      set({ session });
    },
    expireSession(token) {
      if (get().session?.token !== token) return;
      set({ session: null, hasExpired: true });
      persistence.saveRecord(SESSION_EXPIRED_KEY, true);
      // A token that could not be removed is refused again after the next launch.
      secureStorage.removeItem(SESSION_KEY).catch(() => {});
    },
    dismissExpiry() {
      set({ hasExpired: false });
      persistence.removeRecord(SESSION_EXPIRED_KEY);
    },
  }));
}

export const [SessionContext, useSessionStore] = createStoreContext<SessionState>('SessionContext');
