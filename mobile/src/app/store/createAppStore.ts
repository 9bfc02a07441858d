import { type UnknownAction, configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware, { type SagaIterator } from 'redux-saga';
import { all, call, takeLatest } from 'redux-saga/effects';
import { linkReducer, serverApi } from '../../services/api';
import { copyReducer } from '../../services/copy';
import { drainOutbox, outboxReducer } from '../../services/outbox';
import { keepCopyFresh } from '../../services/records';
import { restoreSession, sessionReducer } from '../../services/session';
import {
  type AppStore,
  accountClosed,
  accountOpened,
  currentScope,
  endScope,
  installStore,
} from '../../services/state';

function* workForAccount(action: UnknownAction): SagaIterator {
  const scope = currentScope();
  if (scope && accountOpened.match(action)) {
    yield all([call(drainOutbox, scope), call(keepCopyFresh, scope)]);
  }
}

function* followAccount(): SagaIterator {
  yield takeLatest([accountOpened.type, accountClosed.type], workForAccount);
}

/** Closes the previous store, takes its place, and opens the saved account if there is one. */
export function createAppStore(): AppStore {
  const sagas = createSagaMiddleware();
  const redux = configureStore({
    reducer: {
      session: sessionReducer,
      link: linkReducer,
      outbox: outboxReducer,
      copy: copyReducer,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    // Both checks walk the whole state at every action, and the outbox can hold thousands of items.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        serverApi.middleware,
        sagas,
      ),
    // Android stops timers and frames in the background, where tracking still listens to the store.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  const task = sagas.run(followAccount);
  const store: AppStore = Object.assign(redux, {
    close(): void {
      if (task.isRunning()) {
        task.cancel();
        endScope();
        redux.dispatch(accountClosed({ expired: false }));
        redux.dispatch(serverApi.util.resetApiState());
      }
    },
  });
  installStore(store);
  restoreSession(store);
  return store;
}
