import { z } from 'zod';
import {
  idSchema,
  latSchema,
  lngSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
  wholeNumber,
} from '../common';

export const MAX_BALANCE_MINOR = 1e12;

export const customerSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  accountNo: z.string(),
  phone: z.string(),
  addressText: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  balanceDueMinor: z.number().int(),
  active: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;

export const newCustomerSchema = z.object({
  name: requiredText(200),
  accountNo: requiredText(64),
  phone: optionalText(64).optional(),
  addressText: optionalText(500).optional(),
  lat: latSchema.nullish(),
  lng: lngSchema.nullish(),
  balanceDueMinor: wholeNumber(-MAX_BALANCE_MINOR, MAX_BALANCE_MINOR).optional(),
  active: z.boolean().optional(),
});
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangesSchema = newCustomerSchema.partial();
export type CustomerChanges = z.infer<typeof customerChangesSchema>;

export const customerQuerySchema = pageQuerySchema.extend({ search: optionalText(100).optional() });
export type CustomerQuery = z.infer<typeof customerQuerySchema>;
