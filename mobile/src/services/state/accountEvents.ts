import { createAction } from '@reduxjs/toolkit';
import type { Account } from '@workforce/domain';
import type { CopyState } from '../copy/slice';
import type { SavedOutbox } from '../outbox/disk';

/** One action, so that no frame shows an account without its saved work, or with another's. */
export const accountOpened = createAction<{
  account: Account;
  outbox: SavedOutbox;
  copy: CopyState;
}>('account/opened');

export const accountClosed = createAction<{ expired: boolean }>('account/closed');
