import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

function createResettableStore<State>(
  initializer: Zustand.StateCreator<State>,
): Zustand.UseBoundStore<Zustand.StoreApi<State>> {
  const store = zustand.create(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Stands in for zustand's `create`, in its plain and its curried form. */
function createStoreHook<State>(initializer?: Zustand.StateCreator<State>): unknown {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export { createStoreHook as create };
export const { createStore, useStore } = zustand;

/** Returns every module-level store to its initial state, so that tests stay independent. */
export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
