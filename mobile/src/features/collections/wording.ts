import type { PaymentMethod } from '@workforce/domain';

export const methodNames: Record<PaymentMethod, string> = { cash: 'Cash', other: 'Other' };

export const receiptsText = (count: number): string =>
  `${count} ${count === 1 ? 'receipt' : 'receipts'}`;
