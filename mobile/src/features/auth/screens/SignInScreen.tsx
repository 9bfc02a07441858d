import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  ChoiceSheet,
  ErrorNotice,
  Notice,
  PasswordField,
  productName,
  TextField,
} from '../../../shared';
import { Doorway } from '../components/Doorway';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { form, busy, refusal, expired, accounts, submit, dismissChoice } = useSignIn();
  return (
    <Doorway icon="access-point" title={productName} subtitle="Sign in to start your day">
      {expired && !refusal && (
        <Notice message="Your sign-in has ended. Sign in again; any unsent work is kept." />
      )}
      <TextField
        control={form.control}
        name="identifier"
        label="Mobile number or e-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={refusal} />
      <ActionButton label="Sign in" busy={busy} onPress={submit} />
      <AppText variant="meta" centred>
        No account, or forgot your password? Ask your organisation's admin.
      </AppText>
      <ChoiceSheet
        visible={accounts !== null}
        title="Choose an organisation"
        options={accounts?.map(({ id, organisationName }) => ({
          value: id,
          label: organisationName,
          icon: 'domain',
        }))}
        onChoose={({ value }) => submit(value)}
        onClose={dismissChoice}
      />
    </Doorway>
  );
}
