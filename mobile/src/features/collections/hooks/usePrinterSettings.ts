import { useEffect, useRef, useState } from 'react';
import {
  type NearbyDevice,
  type PrinterConfig,
  type PrinterOutcome,
  changePrinterConfig,
  findPrinters,
  pairPrinter,
  readPrinterConfig,
} from '../../../services/printing';
import { useFeedback } from '../../../shared';

interface PrinterSettings {
  config: PrinterConfig | undefined;
  change(changes: Partial<PrinterConfig>): Promise<void>;
  /** Null before the first search, and again once one of them is paired. */
  devices: NearbyDevice[] | null;
  searching: boolean;
  pairingId: string | null;
  trouble: PrinterOutcome;
  search(): void;
  pair(device: NearbyDevice): Promise<void>;
}

export function usePrinterSettings(): PrinterSettings {
  const { toast } = useFeedback();
  const [config, setConfig] = useState<PrinterConfig>();
  const [found, setFound] = useState<Map<string, NearbyDevice> | null>(null);
  const [searching, setSearching] = useState(false);
  const [pairingId, setPairingId] = useState<string | null>(null);
  const [trouble, setTrouble] = useState<PrinterOutcome>(null);
  const running = useRef<{ stop: AbortController; done: Promise<void> } | null>(null);

  useEffect(() => {
    readPrinterConfig().then(setConfig);
    return () => running.current?.stop.abort();
  }, []);

  async function change(changes: Partial<PrinterConfig>): Promise<void> {
    await changePrinterConfig(changes).then(setConfig, () =>
      toast('The setting could not be saved. Free some space on this phone.'),
    );
  }

  function search(): void {
    if (running.current) {
      return;
    }
    const stop = new AbortController();
    const add = (device: NearbyDevice): void =>
      setFound(before => new Map(before).set(device.id, device));
    setFound(new Map());
    setTrouble(null);
    setSearching(true);
    const done = findPrinters(add, stop.signal).then(outcome => {
      running.current = null;
      setTrouble(outcome);
      setSearching(false);
    });
    running.current = { stop, done };
  }

  async function pair({ id, name }: NearbyDevice): Promise<void> {
    setPairingId(id);
    // A running search slows a connection down, or makes it fail.
    running.current?.stop.abort();
    await running.current?.done;
    setTrouble(null);
    const outcome = await pairPrinter(id);
    if (outcome === null) {
      await change({ deviceId: id, name });
      setFound(null);
    }
    setTrouble(outcome);
    setPairingId(null);
  }

  const devices = found && [...found.values()];
  return { config, change, devices, searching, pairingId, trouble, search, pair };
}
