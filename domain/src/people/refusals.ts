import { Refusal } from '../common';
import type { AccountChoice } from './signIn';

export const refusePeople = {
  incorrectCredentials: (): Refusal =>
    new Refusal(401, 'incorrect_credentials', 'Incorrect credentials'),
  accountDisabled: (): Refusal =>
    new Refusal(403, 'account_disabled', 'Account disabled, contact your manager'),
  organisationSuspended: (): Refusal =>
    new Refusal(
      403,
      'organisation_suspended',
      'Your organisation is suspended, contact your manager',
    ),
  chooseAccount: (accounts: AccountChoice[]): Refusal =>
    new Refusal(409, 'choose_account', 'Choose an organisation', { accounts }),
  // Not 401, which would sign the person out over a typing slip.
  wrongPassword: (): Refusal =>
    new Refusal(422, 'wrong_password', 'That is not your current password', {
      field: 'currentPassword',
    }),
  contactNeeded: (): Refusal =>
    new Refusal(422, 'contact_needed', 'Give a mobile number or an e-mail to sign in with', {
      field: 'phone',
    }),
  contactTaken: (field: 'phone' | 'email'): Refusal =>
    new Refusal(
      409,
      `${field}_taken`,
      `A colleague already has this ${field === 'phone' ? 'mobile number' : 'e-mail'}`,
      { field },
    ),
  teamNameTaken: (): Refusal =>
    new Refusal(409, 'team_name_taken', 'A team already has this name', { field: 'name' }),
  lastOwner: (): Refusal =>
    new Refusal(
      409,
      'last_owner',
      'The last active owner cannot be disabled or given another role',
    ),
  inactiveUser: (name: string): Refusal =>
    new Refusal(422, 'user_disabled', `${name}'s account is disabled`),
};

export const refuseOperator = {
  chooseOwner: (owners: string[]): Refusal =>
    new Refusal(409, 'choose_owner', `Name one of the active owners: ${owners.join(', ')}`),
  organisationExists: (): Refusal =>
    new Refusal(409, 'organisation_exists', 'This organisation is already on the server'),
  damagedArchive: (cause: string): Refusal =>
    new Refusal(422, 'damaged_archive', `The archive is damaged, or is not an export: ${cause}`),
  newerArchive: (): Refusal =>
    new Refusal(422, 'newer_archive', 'A newer release wrote this archive. Upgrade the server'),
};
