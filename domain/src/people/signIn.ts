import { z } from 'zod';
import { idSchema } from '../common';
import { readIdentifier } from './identifiers';
import { organisationSchema } from './organisation';
import { passwordSchema, userSchema } from './staff';

const IDENTIFIER = 'Enter your mobile number or e-mail';
const PASSWORD = 'Enter your password';

const typedPasswordSchema = z.string(PASSWORD).min(1, PASSWORD).max(200, 'At most 200 characters');

export const signInSchema = z.object({
  identifier: z
    .string(IDENTIFIER)
    .max(300, { error: IDENTIFIER, abort: true })
    .refine(text => readIdentifier(text) !== null, IDENTIFIER),
  password: typedPasswordSchema,
  accountId: idSchema.optional(),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

/** One of the `accounts` of a `choose_account` refusal. */
export interface AccountChoice {
  id: string;
  organisationName: string;
}

export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
