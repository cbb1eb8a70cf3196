import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiSchemas } from '../../api/types';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string() }),
});

export type Session = ApiSchemas['Session'];

export interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  /** True from the server's refusal of the token until the user has seen the notice. */
  hasExpired: boolean;
  setSession(session: Session | null): Promise<void>;
  /** Returns to guest mode, unless token belongs to an earlier session. */
  expireSession(token: string): void;
}

export type SessionStore = StoreApi<SessionState>;

export async function loadSessionStore({
  services,
}: {
  services: Services;
}): Promise<SessionStore> {
  const { secureStorage } = services;
  const storedSession = await secureStorage
    .getItem(SESSION_KEY)
    .then((text) => (text === null ? null : sessionSchema.parse(JSON.parse(text))))
    .catch(() => null);

  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    hasExpired: false,
    async setSession(session) {
      if (session) await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      else await secureStorage.removeItem(SESSION_KEY);
      set({ session, hasExpired: false });
    },
    expireSession(token) {
      if (get().session?.token !== token) return;
      set({ session: null, hasExpired: true });
      void secureStorage.removeItem(SESSION_KEY);
    },
  }));
}

export const [SessionContext, useSessionStore] = createStoreContext<SessionState>('SessionContext');
