import type { ReactElement, ReactNode } from 'react';
import { ActionButton, ErrorNotice, Screen } from '../../../shared';

interface Props {
  title?: string;
  saveLabel: string;
  form: { busy: boolean; refusal: string | null; submit: () => void };
  children: ReactNode;
}

export function FormScreen({ title, saveLabel, form, children }: Props): ReactElement {
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={form.refusal} />
          <ActionButton label={saveLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
