import { z } from 'zod';
import { Refusal, pointOf, pointSchema } from '../common';
import { type Currency, amountText, parseAmount } from '../money/amounts';
import { readDegreesPair } from './import/cells';
import { RowFault } from './import/refusals';
import { type Customer, type NewCustomer, newCustomerSchema } from './schemas';

/** A customer as typed. */
export interface CustomerForm {
  name: string;
  accountNo: string;
  phone?: string;
  addressText?: string;
  coordinates: string;
  balanceDueMinor: string;
}

function typed<Value>(read: (text: string) => Value): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      try {
        return read(text);
      } catch (fault) {
        if (!(fault instanceof Refusal || fault instanceof RowFault)) {
          throw fault;
        }
        context.addIssue(fault.message);
        return z.NEVER;
      }
    });
}

function readPlace(text: string): Pick<Customer, 'lat' | 'lng'> {
  const [lat, lng] = readDegreesPair(text);
  const { data, error } = pointSchema.safeParse({ lat, lng });
  if (error && text !== '') {
    throw new RowFault(error.issues[0]!.message);
  }
  return data ?? { lat: null, lng: null };
}

export function customerFormSchema(money: Currency): z.ZodType<NewCustomer, CustomerForm> {
  return newCustomerSchema
    .pick({ name: true, accountNo: true, phone: true, addressText: true })
    .extend({
      coordinates: typed(readPlace),
      balanceDueMinor: typed(text => parseAmount(text || '0', money)),
    })
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));
}

export function customerFormOf(customer: Customer | undefined, money: Currency): CustomerForm {
  const point = customer && pointOf(customer);
  return {
    name: customer?.name ?? '',
    accountNo: customer?.accountNo ?? '',
    phone: customer?.phone ?? '',
    addressText: customer?.addressText ?? '',
    coordinates: point ? `${point.lat}, ${point.lng}` : '',
    balanceDueMinor: customer ? amountText(customer.balanceDueMinor, money) : '',
  };
}
