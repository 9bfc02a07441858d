import { signInSchema, type AccountChoice, type SignInInput } from '@workforce/domain';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { toFailure } from '../../../services/api';
import { signIn, useSession } from '../../../services/session';
import { useZodForm } from '../../../shared';

interface SignIn {
  form: UseFormReturn<SignInInput>;
  busy: boolean;
  refusal: string | null;
  /** A sign-in that the server no longer accepts brought the person here. */
  expired: boolean;
  /** The organisations at which this password opens an account, while one must be chosen. */
  accounts: AccountChoice[] | null;
  submit: (accountId?: string) => void;
  dismissChoice: () => void;
}

export function useSignIn(): SignIn {
  const form = useZodForm(signInSchema, { identifier: '', password: '' });
  const { expired } = useSession();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [accounts, setAccounts] = useState<AccountChoice[] | null>(null);
  const busy = form.formState.isSubmitting;

  async function attempt(input: SignInInput): Promise<void> {
    try {
      await signIn(input);
    } catch (error) {
      const { code, message, details } = toFailure(error);
      if (code === 'choose_account') setAccounts(details.accounts as AccountChoice[]);
      else setRefusal(message);
    }
  }

  return {
    form,
    busy,
    refusal,
    expired,
    accounts,
    dismissChoice: () => setAccounts(null),
    submit: accountId => {
      if (busy) return;
      setRefusal(null);
      form.handleSubmit(input => attempt({ ...input, accountId }))();
    },
  };
}
