export { hasBluetooth } from '../device/printer/radio';
export type { NearbyDevice } from '../device/printer/types';
export { useTextPictures } from '../device/printer/useTextPictures';
export { type PrinterConfig, changePrinterConfig, readPrinterConfig } from './config';
export { PAPER_WIDTHS, type Pair, type PaperLine, type PaperMm, paperText } from './paper';
export {
  type PrinterOutcome,
  type PrinterTrouble,
  findPrinters,
  pairPrinter,
  printLines,
} from './printer';
