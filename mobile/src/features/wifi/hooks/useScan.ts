import type { NetworkDevice, NetworkReport } from '@workforce/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { WifiNetwork } from '../../../services/device/lanTypes';
import { readWifi } from '../../../services/device/wifi';
import { newReport } from '../../../services/lan/savedReports';
import { scanLan } from '../../../services/lan/scanLan';

/** Drawing delays the answers that are being timed, so progress is drawn sparingly. */
const PROGRESS_STEP = 16;

export type ScanRun =
  | { phase: 'idle' | 'failed' }
  | { phase: 'scanning' | 'stopped'; network: WifiNetwork; devices: NetworkDevice[]; share: number }
  | { phase: 'done'; report: NetworkReport };

export interface Scan {
  run: ScanRun;
  start: (network: WifiNetwork) => Promise<void>;
  cancel: () => void;
}

async function isStillOn({ localIp, gateway }: WifiNetwork): Promise<boolean> {
  const now = await readWifi();
  return (
    now.status === 'joined' && now.network.localIp === localIp && now.network.gateway === gateway
  );
}

export function useScan(): Scan {
  const [run, setRun] = useState<ScanRun>({ phase: 'idle' });
  const running = useRef<AbortController>(null);

  const cancel = useCallback((): void => {
    running.current?.abort();
    setRun(old => (old.phase === 'scanning' ? { ...old, phase: 'stopped' } : old));
  }, []);

  useEffect(() => {
    // Out of sight, or behind iOS's permission question, every host would look silent.
    const watch = AppState.addEventListener('change', state => state !== 'active' && cancel());
    return () => {
      watch.remove();
      running.current?.abort();
    };
  }, [cancel]);

  async function start(network: WifiNetwork): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setRun({ phase: 'scanning', network, devices: [], share: 0 });

    let outcome: ScanRun;
    try {
      const findings = await scanLan(network, {
        signal,
        onProgress: ({ checked, total, devices }) => {
          if (checked % PROGRESS_STEP === 0 || checked === total) {
            setRun({ phase: 'scanning', network, devices, share: checked / total });
          }
        },
      });
      outcome = (await isStillOn(network))
        ? { phase: 'done', report: newReport(findings) }
        : { phase: 'failed' };
    } catch {
      outcome = { phase: 'failed' };
    }
    if (!signal.aborted) {
      setRun(outcome);
    }
  }

  return { run, start, cancel };
}
