import { z } from 'zod';
import { keyValue } from '../device/keyValue';
import { parseStored } from '../storage';
import { PAPER_WIDTHS } from './paper';

/** A printer belongs to the phone, whoever is signed in. */
const KEY = 'printer';

const configSchema = z.object({
  deviceId: z.string().nullable(),
  name: z.string(),
  paperMm: z.literal(PAPER_WIDTHS),
});
export type PrinterConfig = z.infer<typeof configSchema>;

export async function readPrinterConfig(): Promise<PrinterConfig> {
  const stored = await keyValue.get(KEY).catch(() => null);
  return parseStored(stored, configSchema) ?? { deviceId: null, name: '', paperMm: 58 };
}

export async function changePrinterConfig(changes: Partial<PrinterConfig>): Promise<PrinterConfig> {
  const config = { ...(await readPrinterConfig()), ...changes };
  await keyValue.set(KEY, JSON.stringify(config));
  return config;
}
