import type { Account, StaffNotification } from '@workforce/domain';

export type MessageHandler = (alert: StaffNotification) => void | Promise<void>;

/** How alerts reach this phone. A vendor's push service would be another implementation. */
export interface PushChannel {
  /** Starts delivering this account's alerts, in place of any other's. */
  register(account: Account): Promise<void>;
  /** Each new alert reaches the handler once. Returns the way to stop listening. */
  onMessage(handler: MessageHandler): () => void;
  unregister(): void;
}
