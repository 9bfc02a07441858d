import { Share } from 'react-native';
import type { ShareOutcome, SharedText } from './types';

export async function shareText({ title, text }: SharedText): Promise<ShareOutcome> {
  const { action } = await Share.share({ title, message: text }, { subject: title });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
