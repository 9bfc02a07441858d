import type { ReactElement } from 'react';
import { permissions } from '../../../services/device/permissions';
import type { PrinterOutcome, PrinterTrouble } from '../../../services/printing';
import { Notice } from '../../../shared';

const UNREACHABLE = 'Printer not reachable';

const WORDS: Record<PrinterTrouble, { title: string; message: string }> = {
  unreachable: {
    title: UNREACHABLE,
    message: 'Check that it is on, near and not in use by another phone, then try again.',
  },
  switched_off: { title: UNREACHABLE, message: 'Switch Bluetooth on, then try again.' },
  no_permission: {
    title: 'Bluetooth permission needed',
    message:
      'Allow Bluetooth or Nearby devices for this app. Older Android phones call it Location.',
  },
  search_failed: { title: 'The search failed', message: 'Wait a moment, then search again.' },
  not_paired: {
    title: 'Could not pair',
    message: 'Check that it is a printer and is on. Its PIN is usually 0000 or 1234.',
  },
  not_drawn: { title: 'Nothing was printed', message: 'Keep this screen open and try again.' },
};

export function PrinterTroubleNotice({
  trouble,
}: {
  trouble: PrinterOutcome;
}): ReactElement | null {
  const settings = { label: 'Open settings', onPress: permissions.openSettings };
  return (
    trouble && (
      <Notice
        tone="danger"
        icon="printer-alert"
        {...WORDS[trouble]}
        action={trouble === 'no_permission' ? settings : undefined}
      />
    )
  );
}
