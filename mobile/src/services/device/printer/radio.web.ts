import type { PrinterRadio } from './types';

export const hasBluetooth: boolean = false;

export function printerRadio(): PrinterRadio {
  throw new Error('Printing needs the phone app.');
}
