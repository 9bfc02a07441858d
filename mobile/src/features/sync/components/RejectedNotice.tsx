import type { ReactElement } from 'react';
import { useRejections } from '../../../services/records';
import { Notice, useAppNavigation } from '../../../shared';
import { counted } from '../wording';

export function RejectedNotice({ recordId }: { recordId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const rejections = useRejections(recordId);
  if (rejections.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={`${counted(rejections.length, 'change')} rejected`}
      message={rejections.map(({ title, reason }) => `${title}: ${reason}`).join('\n')}
      action={{ label: 'Review', onPress: () => navigation.navigate('SyncQueue') }}
    />
  );
}
