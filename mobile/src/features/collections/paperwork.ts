import { type Organisation, moneyText } from '@workforce/domain';
import type { Pair, PaperLine, PaperMm } from '../../services/printing';
import type { ShownCollection } from '../../services/records';
import type { OrgTime } from '../../shared';
import { methodNames } from './wording';

/** What a receipt says below its number and amount: on the screen, on paper and in a message. */
export function receiptFacts(
  collection: ShownCollection,
  organisation: Organisation,
  { date, time }: OrgTime,
): Pair[] {
  const { customer, createdAt, note, remainingDueMinor, syncState } = collection;
  const facts: Record<string, string | null> = {
    Customer: customer.name,
    Account: customer.accountNo,
    'Still due': syncState === 'rejected' ? null : moneyText(remainingDueMinor, organisation),
    Method: methodNames[collection.method],
    Collector: collection.collectorName,
    Time: `${date(createdAt)}, ${time(createdAt)}`,
    // The same before and after the number comes, so a PENDING slip can be matched to its receipt.
    Reference: collection.id.slice(0, 8).toUpperCase(),
    Note: note,
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export const receiptNumberOf = ({ syncState, receiptNo }: ShownCollection): string =>
  syncState === 'rejected' ? 'REJECTED' : receiptNo;

export function receiptLines(
  collection: ShownCollection,
  organisation: Organisation,
  time: OrgTime,
): PaperLine[] {
  const closing = {
    synced: 'Thank you',
    pending: 'Temporary receipt. Its number follows once the phone is online.',
    rejected: `Not recorded: ${collection.rejection}`,
  }[collection.syncState];
  return [
    { text: organisation.name, align: 'center', look: 'large' },
    { text: 'Payment receipt', align: 'center' },
    'rule',
    { label: 'Receipt', value: receiptNumberOf(collection), look: 'bold' },
    { label: 'Paid', value: moneyText(collection.amountMinor, organisation), look: 'large' },
    ...receiptFacts(collection, organisation, time),
    'rule',
    { text: closing, align: 'center' },
  ];
}

export function testPageLines(organisation: Organisation, paperMm: PaperMm): PaperLine[] {
  return [
    { text: organisation.name, align: 'center', look: 'large' },
    { text: 'Test page', align: 'center' },
    'rule',
    { label: 'Paper', value: `${paperMm} mm` },
    { label: 'Other scripts', value: 'রহিম  علی' },
    'rule',
    { text: 'Each dashed line should fill exactly one row. If not, change the paper width.' },
  ];
}
