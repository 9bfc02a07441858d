import { ROLES, type User } from '@workforce/domain';
import type { ReactElement } from 'react';
import {
  Column,
  ErrorView,
  Skeleton,
  Panel,
  PasswordField,
  PillField,
  Screen,
  SwitchField,
  TextField,
  roleNames,
  useRouteParams,
} from '../../../shared';
import { FormScreen } from '../components/FormScreen';
import { TeamsField } from '../components/TeamsField';
import { useStaffMember } from '../hooks/useStaff';
import { useStaffForm } from '../hooks/useStaffForm';

const ROLE_CHOICES = ROLES.map(value => ({ value, label: roleNames[value] }));

function StaffForm({ user }: { user?: User }): ReactElement {
  const form = useStaffForm(user);
  const { control } = form;
  return (
    <FormScreen title={user ? 'Edit staff' : 'Add staff'} saveLabel="Save" form={form}>
      <Panel>
        <Column gap="lg">
          <TextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="phone"
            label="Mobile number"
            hint="They sign in with this or the e-mail; one is enough"
            inputMode="tel"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="email"
            label="E-mail"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
          />
          {!user && (
            <PasswordField
              control={control}
              name="password"
              label="Password"
              hint="At least 8 characters. They can change it later"
              autoComplete="new-password"
            />
          )}
        </Column>
      </Panel>
      <Panel>
        <Column gap="lg">
          <PillField
            control={control}
            name="role"
            label="Role"
            hint="Managers see every team. Owners also manage staff"
            options={ROLE_CHOICES}
          />
          <TeamsField control={control} />
          <SwitchField
            control={control}
            name="fenceExempt"
            label="Exempt from the work area"
            hint="Leaving it never stops their duty"
          />
        </Column>
      </Panel>
    </FormScreen>
  );
}

export function StaffEditScreen(): ReactElement {
  const { userId } = useRouteParams<'OfficeStaffEdit'>();
  const { data, error, refresh } = useStaffMember(userId);
  if (userId && !data) {
    return <Screen>{error ? <ErrorView error={error} onRetry={refresh} /> : <Skeleton />}</Screen>;
  }
  return <StaffForm key={userId} user={data} />;
}
