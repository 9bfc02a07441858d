import { type Loaded, toFailure } from '../../../services/api';
import { shareText } from '../../../services/device/share';
import { retryItem } from '../../../services/outbox';
import { paperText } from '../../../services/printing';
import { type ShownCollection, useCollection } from '../../../services/records';
import { useAccount } from '../../../services/state';
import { useFeedback, useOrgTime, useRouteParams } from '../../../shared';
import { receiptLines, receiptNumberOf } from '../paperwork';
import { type Printing, usePrinting } from './usePrinting';

interface Receipt {
  receipt: Loaded<ShownCollection>;
  printing: Printing;
  print(collection: ShownCollection): Promise<void>;
  share(collection: ShownCollection): Promise<void>;
  sendAgain(): Promise<void>;
}

export function useReceipt(): Receipt {
  const { collectionId } = useRouteParams<'Receipt'>();
  const { organisation } = useAccount();
  const time = useOrgTime();
  const { toast } = useFeedback();
  const printing = usePrinting();

  async function share(collection: ShownCollection): Promise<void> {
    const title = `Receipt ${receiptNumberOf(collection)}`;
    const text = paperText(receiptLines(collection, organisation, time));
    const outcome = await shareText({ title, text }).catch(() => null);
    if (outcome === 'copied' || outcome === null) {
      toast(outcome ? 'Receipt copied' : 'The receipt could not be shared');
    }
  }

  return {
    receipt: useCollection(collectionId),
    printing,
    print: collection => printing.print(receiptLines(collection, organisation, time)),
    share,
    sendAgain: () => retryItem(collectionId).catch(error => toast(toFailure(error).message)),
  };
}
