import { useRef, useState, type ReactElement } from 'react';
import {
  type PaperLine,
  type PrinterOutcome,
  hasBluetooth,
  printLines,
  readPrinterConfig,
  useTextPictures,
} from '../../../services/printing';
import { useAppNavigation, useFeedback } from '../../../shared';

export interface Printing {
  /** Must be rendered for as long as a print may run. */
  stage: ReactElement | null;
  busy: boolean;
  trouble: PrinterOutcome;
  /** With no printer paired, opens the printer settings instead. */
  print(lines: PaperLine[]): Promise<void>;
}

export function usePrinting(): Printing {
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { stage, draw } = useTextPictures();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<PrinterOutcome>(null);

  async function print(lines: PaperLine[]): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setTrouble(null);
    const { deviceId, paperMm } = await readPrinterConfig();
    if (deviceId === null || !hasBluetooth) {
      navigation.navigate('PrinterSettings');
    } else {
      const outcome = await printLines(lines, { deviceId, paperMm }, draw);
      setTrouble(outcome);
      if (outcome === null) {
        toast('Sent to the printer');
      }
    }
    running.current = false;
    setBusy(false);
  }

  return { stage, busy, trouble, print };
}
