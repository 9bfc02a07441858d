import type { Customer } from '@workforce/domain';
import { useEffect, useState, type ReactElement } from 'react';
import {
  refreshCustomers,
  useCustomerMatches,
  type CustomerMatches,
} from '../../services/customers';
import { ChoiceSheet, type Choice } from '../forms/ChoiceSheet';

interface Props {
  title: string;
  chosenId?: string;
  onChoose: (customerId: string) => void;
  onClose: () => void;
}

function choiceOf({ id, name, accountNo, phone, active }: Customer): Choice<string> {
  const meta = [accountNo, phone, !active && 'Inactive'].filter(Boolean).join(' · ');
  return { value: id, label: name, meta };
}

function whyNone(text: string, { size, whole }: CustomerMatches): string {
  if (size === 0) {
    return 'There are no customers yet. A manager can add or import them.';
  }
  if (text.trim() === '') {
    return 'Type a name, an account number or a phone number.';
  }
  return whole ? 'No customer matches' : `No match among the ${size} customers downloaded so far`;
}

/** Searches the phone's copy, so it works offline. Mount it to open it. */
export function CustomerSheet({ title, chosenId, onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const matches = useCustomerMatches(text);
  useEffect(() => {
    refreshCustomers();
  }, []);
  return (
    <ChoiceSheet
      visible
      title={title}
      value={chosenId}
      options={matches.items?.map(choiceOf)}
      search={{ text, onChange: setText, label: 'Search customers', autoFocus: true }}
      emptyText={whyNone(text, matches)}
      loadError={matches.error}
      onRetry={refreshCustomers}
      onChoose={choice => onChoose(choice.value)}
      onClose={onClose}
    />
  );
}
