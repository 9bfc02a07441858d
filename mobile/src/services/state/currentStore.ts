import type { Store } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './rootState';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Stops its sagas and requests and leaves storage as it is, as the end of the process would. */
  close(): void;
};

let current: AppStore | null = null;
const watchers = new Set<() => void>();

function notifyWatchers(): void {
  for (const watcher of [...watchers]) {
    try {
      watcher();
    } catch (error) {
      // Thrown on, it would end whichever saga dispatched, and the outbox would stop sending.
      console.error(error);
    }
  }
}

export function installStore(store: AppStore): void {
  current?.close();
  current = store;
  store.subscribe(notifyWatchers);
  notifyWatchers();
}

export function getStore(): AppStore {
  if (!current) {
    throw new Error('createAppStore() has not been called');
  }
  return current;
}

/** Follows one value outside React: at once, or as soon as there is a store, and at each change. */
export function watchState<Value>(
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let last: { value: Value } | undefined;
  const watcher = (): void => {
    if (!current || !watchers.has(watcher)) {
      return;
    }
    const value = select(current.getState());
    if (!last || last.value !== value) {
      last = { value };
      listener(value);
    }
  };
  watchers.add(watcher);
  watcher();
  return () => {
    watchers.delete(watcher);
  };
}
