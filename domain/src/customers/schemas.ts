import { z } from 'zod';
import {
  idSchema,
  latSchema,
  lngSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
  toLatinDigits,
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

const balanceSchema = wholeNumber(-MAX_BALANCE_MINOR, MAX_BALANCE_MINOR);

export const newCustomerSchema = z.object({
  name: requiredText(200),
  accountNo: requiredText(64).overwrite(toLatinDigits),
  phone: optionalText(64).overwrite(toLatinDigits).optional(),
  addressText: optionalText(500).optional(),
  lat: latSchema.nullish(),
  lng: lngSchema.nullish(),
  balanceDueMinor: balanceSchema.optional(),
  active: z.boolean().optional(),
});
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangesSchema = newCustomerSchema.partial().extend({
  /** The balance that the editor saw. The edit is refused if a payment has moved it since. */
  expectedBalanceMinor: balanceSchema.optional(),
});
export type CustomerChanges = z.infer<typeof customerChangesSchema>;

export const customerQuerySchema = pageQuerySchema.extend({ search: optionalText(100).optional() });
export type CustomerQuery = z.infer<typeof customerQuerySchema>;

const FEED_PAGE = 2000;

export const customerFeedQuerySchema = z.object({
  since: z.string().max(200).optional(),
  limit: z.coerce.number().pipe(wholeNumber(1, FEED_PAGE)).default(FEED_PAGE),
});
export type CustomerFeedQuery = z.infer<typeof customerFeedQuerySchema>;

const { shape } = customerSchema;

/** A customer without its field names, which would double the size of a phone's copy. */
export const packedCustomerSchema = z.tuple([
  shape.id,
  shape.name,
  shape.accountNo,
  shape.phone,
  shape.addressText,
  shape.lat,
  shape.lng,
  shape.balanceDueMinor,
  shape.active,
]);
export type PackedCustomer = z.infer<typeof packedCustomerSchema>;

export const customerFeedSchema = z.object({
  items: z.array(packedCustomerSchema),
  /** Where to go on from: at once while `more` is true, otherwise at the next refresh. */
  since: z.string(),
  more: z.boolean(),
  /** The feed began again, as after a restore from a backup: drop the copy before adding these. */
  restarted: z.boolean(),
});
export type CustomerFeed = z.infer<typeof customerFeedSchema>;

export function packCustomer(customer: Customer): PackedCustomer {
  const { id, name, accountNo, phone, addressText, lat, lng, balanceDueMinor, active } = customer;
  return [id, name, accountNo, phone, addressText, lat, lng, balanceDueMinor, active];
}

export function unpackCustomer(packed: PackedCustomer, orgId: string): Customer {
  const [id, name, accountNo, phone, addressText, lat, lng, balanceDueMinor, active] = packed;
  return { id, orgId, name, accountNo, phone, addressText, lat, lng, balanceDueMinor, active };
}
