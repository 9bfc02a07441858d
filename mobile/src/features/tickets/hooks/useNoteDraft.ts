import type { Ticket } from '@workforce/domain';
import { useState } from 'react';
import { z } from 'zod';
import type { CapturedPhoto } from '../../../services/device/types';
import { queueWork } from '../../../services/outbox';
import { useDraft } from '../../../services/session';
import { useFeedback, useLeaveGuard } from '../../../shared';
import { type Attempt, useAttempt } from '../../../shared/work';

export interface NoteDraft extends Pick<Attempt, 'busy' | 'failure'> {
  open: boolean;
  text: string;
  photos: CapturedPhoto[];
  /** Something has been written or photographed and not yet saved. */
  begun: boolean;
  setOpen(open: boolean): void;
  setText(text: string): void;
  setPhotos(photos: CapturedPhoto[]): void;
  save(): void;
}

export function useNoteDraft(ticket: Ticket): NoteDraft {
  const { toast } = useFeedback();
  const draft = useDraft(`note/${ticket.id}`, z.string(), '');
  const [photos, setPhotos] = useState<CapturedPhoto[]>([]);
  const [open, setOpen] = useState(false);
  const { busy, failure, run, reset } = useAttempt();
  // The text outlives this screen; the photos are still temporary files.
  useLeaveGuard(photos.length > 0);

  async function save(): Promise<void> {
    await queueWork({ kind: 'ticketNote', ticket, text: draft.value, photos });
    draft.clear();
    setPhotos([]);
    setOpen(false);
    toast('Note added');
  }

  return {
    busy,
    failure,
    open,
    text: draft.value,
    photos,
    begun: draft.value.trim() !== '' || photos.length > 0,
    setOpen,
    setText(text: string): void {
      reset();
      draft.set(text);
    },
    setPhotos,
    save: () => run(save),
  };
}
