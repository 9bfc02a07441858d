import { z } from 'zod';
import { idSchema, optionalText, requiredText } from '../common';
import { normaliseEmail, readIdentifier } from './identifiers';
import { ROLES } from './roles';

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  teamIds: z.array(idSchema),
  active: z.boolean(),
  fenceExempt: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const passwordSchema = z
  .string('Required')
  .min(8, 'At least 8 characters')
  .max(200, 'At most 200 characters');

/** Empty or null means that the person has none. */
const contactFields = {
  email: optionalText(254)
    .refine(text => !text || normaliseEmail(text) !== null, 'Not an e-mail address')
    .nullish(),
  phone: optionalText(40)
    .refine(text => !text || readIdentifier(text)?.kind === 'phone', 'Not a mobile number')
    .nullish(),
};

export const newOwnerSchema = z.object({
  name: requiredText(120),
  ...contactFields,
  password: passwordSchema,
});

export const newUserSchema = newOwnerSchema.extend({
  role: z.enum(ROLES, `Must be one of ${ROLES.join(', ')}`),
  teamIds: z.array(idSchema).max(100, 'At most 100 teams').optional(),
  fenceExempt: z.boolean().optional(),
});
export type NewUser = z.infer<typeof newUserSchema>;

/** Giving `password` resets it and signs the person out everywhere. */
export const userChangesSchema = newUserSchema.extend({ active: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const teamSchema = z.object({ id: idSchema, orgId: idSchema, name: z.string() });
export type Team = z.infer<typeof teamSchema>;

export const teamInputSchema = z.object({ name: requiredText(80) });
export type TeamInput = z.infer<typeof teamInputSchema>;
