import { SKIP_DAYS, skipSchema } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ErrorNotice, Prompt, TextField, useZodForm } from '../../../shared';

interface Props {
  visible: boolean;
  error: unknown;
  onSkip: (reason: string) => unknown;
  onClose: () => void;
}

const schema = skipSchema.pick({ reason: true });

export function SkipPrompt({ visible, error, onSkip, onClose }: Props): ReactElement {
  const form = useZodForm(schema, { reason: '' });
  const submit = form.handleSubmit(({ reason = '' }) => onSkip(reason));
  return (
    <Prompt
      visible={visible}
      icon="debug-step-over"
      title="Skip this customer?"
      message={`They come back on the list in ${SKIP_DAYS} days.`}
      confirmLabel="Skip"
      onConfirm={() => submit()}
      onCancel={onClose}
    >
      <TextField control={form.control} name="reason" label="Reason" hint="Optional" multiline />
      <ErrorNotice error={error} />
    </Prompt>
  );
}
