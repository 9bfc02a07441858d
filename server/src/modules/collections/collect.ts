import {
  type Collection,
  type NewCollection,
  checkCollectionAmount,
  moneyText,
  receiptNumberText,
  refuseMoney,
  remainingDue,
  resolveActionTime,
} from '@workforce/domain';
import { type Tx, isRepeat, nextNumber } from '../../db';
import type { Caller } from '../../http';
import { adjustBalance, lockCustomer } from '../customers';
import { notify } from '../notifications';
import { readOrganisation } from '../organisation';
import { insertCollection, readCollection } from './queries';

/** Lowers the balance and numbers the receipt together; a refusal undoes both. */
export async function collect(
  tx: Tx,
  caller: Caller,
  input: NewCollection,
  now: number,
): Promise<Collection> {
  const { clientId, customerId, amountMinor, method } = input;
  const action = { clientId, userId: caller.id, kind: 'collection', targetId: customerId };
  if (await isRepeat(tx, action)) {
    return readCollection(tx, clientId);
  }
  const organisation = await readOrganisation(tx);
  const customer = await lockCustomer(tx, customerId);
  checkCollectionAmount(amountMinor, organisation);
  if (!customer.active) {
    throw refuseMoney.inactiveCustomer();
  }
  const { at, receivedAt, recordedOffline } = resolveActionTime(input, now);

  const balance = await adjustBalance(tx, customerId, -amountMinor, now);
  const collection = await insertCollection(tx, {
    id: clientId,
    receiptNo: receiptNumberText(await nextNumber(tx, 'receipt')),
    customerId,
    customerName: customer.name,
    accountNo: customer.accountNo,
    collectorId: caller.id,
    collectorName: caller.name,
    amountMinor,
    currency: organisation.currency,
    method,
    note: input.note || null,
    remainingDueMinor: remainingDue(balance),
    createdAt: at,
    receivedAt,
    recordedOffline,
  });

  // The collector left this customer with a PENDING slip, and has not seen the number.
  if (recordedOffline) {
    const title = `Receipt ${collection.receiptNo} issued`;
    const body = `${moneyText(amountMinor, organisation)} from ${customer.name}`;
    await notify(
      tx,
      [{ userId: caller.id, title, body, targetType: 'receipt', targetId: clientId }],
      now,
    );
  }
  return collection;
}
