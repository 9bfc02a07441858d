import { permissions } from '../device/permissions';
import { printerRadio } from '../device/printer/radio';
import type { NearbyDevice, PrinterRadio, TextPictures } from '../device/printer/types';
import type { PaperLine, PaperMm } from './paper';
import { typeset } from './typeset';

export type PrinterTrouble =
  'no_permission' | 'switched_off' | 'search_failed' | 'not_paired' | 'not_drawn' | 'unreachable';

/** Null when it worked. None of these calls rejects. */
export type PrinterOutcome = PrinterTrouble | null;

async function withRadio(
  failure: PrinterTrouble,
  work: (radio: PrinterRadio) => Promise<void>,
): Promise<PrinterOutcome> {
  try {
    if ((await permissions.request('bluetooth')) !== 'granted') {
      return 'no_permission';
    }
    if (!(await printerRadio().switchOn())) {
      return 'switched_off';
    }
    await work(printerRadio());
    return null;
  } catch {
    return failure;
  }
}

export function findPrinters(
  onFound: (device: NearbyDevice) => void,
  signal: AbortSignal,
): Promise<PrinterOutcome> {
  return withRadio('search_failed', radio => radio.discover(onFound, signal));
}

export function pairPrinter(deviceId: string): Promise<PrinterOutcome> {
  return withRadio('not_paired', radio => radio.pair(deviceId));
}

/** A print outlives its screen, and two at once would be mixed on the paper. */
let lastPrint: Promise<PrinterOutcome> = Promise.resolve(null);

export async function printLines(
  lines: readonly PaperLine[],
  { deviceId, paperMm }: { deviceId: string; paperMm: PaperMm },
  draw: TextPictures['draw'],
): Promise<PrinterOutcome> {
  const bytes = await typeset(lines, paperMm, draw).catch(() => null);
  if (!bytes) {
    return 'not_drawn';
  }
  lastPrint = lastPrint.then(() => withRadio('unreachable', radio => radio.send(deviceId, bytes)));
  return lastPrint;
}
