import type { ReactElement } from 'react';
import { StatusChip } from '../../../shared';

export function WaitingMark(): ReactElement {
  return <StatusChip label="Waiting" tone="neutral" icon="cloud-upload-outline" />;
}
