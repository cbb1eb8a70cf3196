import { type Context, createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Returns a context without a default value and the hook that reads it. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [context, useRequiredContext];
}

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

/** Returns a context for a zustand store and the hook that selects from the store's state. */
export function createStoreContext<State>(
  contextName: string,
): [Context<StoreApi<State> | null>, StoreHook<State>] {
  const [context, useStoreApi] = createRequiredContext<StoreApi<State>>(contextName);

  function useSelector<Selected>(selector: (state: State) => Selected): Selected {
    return useStore(useStoreApi(), selector);
  }

  return [context, useSelector];
}
