import type { Visit } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ActionButton, ErrorNotice, Notice, PillFilter, Sheet, TextBox } from '../../../shared';
import { type Ending, useVisitEnd } from '../hooks/useVisitEnd';

interface Props {
  visit: Visit;
  ending: Ending;
  onClose: () => void;
}

const wording = {
  completed: {
    title: 'Complete visit',
    field: 'What was done',
    button: 'Complete',
    tone: 'success',
  },
  failed: { title: 'Fail visit', field: 'Reason', button: 'Mark as failed', tone: 'danger' },
} as const;

const usualReasons = ['Customer not home', 'No access to the site', 'Parts needed'].map(label => ({
  value: label,
  label,
}));

export function EndVisitSheet({ visit, ending, onClose }: Props): ReactElement {
  const { text, setText, submit, busy, failure } = useVisitEnd(visit, ending, onClose);
  const { title, field, button, tone } = wording[ending];
  const unticked = visit.checklist.filter(step => !step.done).length;
  // A quick reason would replace whatever has been typed.
  const offersReasons =
    ending === 'failed' && (!text || usualReasons.some(reason => reason.value === text));
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<ActionButton label={button} tone={tone} busy={busy} onPress={submit} />}
    >
      {ending === 'completed' && unticked > 0 && (
        <Notice
          tone="warning"
          message={`${unticked} of ${visit.checklist.length} checklist steps not ticked`}
        />
      )}
      {offersReasons && (
        <PillFilter
          wrap
          label="Usual reasons"
          options={usualReasons}
          value={text}
          onChange={setText}
        />
      )}
      <TextBox
        multiline
        autoFocus={ending === 'completed'}
        label={field}
        hint={ending === 'failed' ? 'Your managers will be told.' : undefined}
        value={text}
        onChangeText={setText}
        error={failure?.field && failure.message}
      />
      <ErrorNotice error={!failure?.field && failure} />
    </Sheet>
  );
}
