import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import { lasting } from '../test/phone/lasting';

/** N_THREADS in the patch. On Android, connects beyond it wait for a thread. */
const ANDROID_THREADS = 40;

export interface FakeHost {
  rttMs: number;
  /** Each open port, with its reply to a request if it gives one. */
  open?: Record<number, (request: Buffer) => Buffer | null>;
  /** Drops connections to closed ports, where most hosts refuse them. */
  firewalled?: boolean;
}

interface Options {
  host: string;
  port: number;
  interface?: string;
  connectTimeout?: number;
}

const { state: lan, reset } = lasting('lan', () => ({
  hosts: {} as Record<string, FakeHost>,
  wifiIsDefault: true,
  wifiUp: true,
  attempts: [] as string[],
  connecting: 0,
  peakConnecting: 0,
  unclosed: 0,
  queue: [] as (() => void)[],
}));

class Socket {
  destroyed = false;
  private connected = false;
  private readonly listeners: [string, (value?: unknown) => void][] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: Options,
    onConnect: () => void,
  ) {
    this.on('connect', onConnect);
    lan.attempts.push(`${options.host}:${options.port}`);
    lan.unclosed += 1;
    if (Platform.OS === 'android' && lan.connecting >= ANDROID_THREADS) {
      lan.queue.push(() => this.connect());
    } else {
      this.connect();
    }
  }

  on(event: string, listener: (value?: unknown) => void): this {
    this.listeners.push([event, listener]);
    return this;
  }

  write(request: Buffer): void {
    if (!this.connected || this.destroyed) {
      throw new Error('Socket is closed.');
    }
    const host = lan.hosts[this.options.host];
    const reply = host?.open?.[this.options.port]?.(request);
    if (reply) {
      setTimeout(() => this.destroyed || this.emit('data', reply), host?.rttMs);
    }
  }

  destroy(): void {
    if (!this.destroyed) {
      this.destroyed = true;
      lan.unclosed -= 1;
      this.releaseThread();
      Promise.resolve().then(() => this.emit('close'));
    }
  }

  private connect(): void {
    const { host: ip, port, connectTimeout } = this.options;
    const android = Platform.OS === 'android';
    const routed = !android || lan.wifiIsDefault || this.options.interface === 'wifi';
    const host = routed ? lan.hosts[ip] : undefined;
    const failure = `failed to connect to /${ip} (port ${port})`;
    const timeoutMs = connectTimeout ?? 75_000;
    lan.connecting += 1;
    lan.peakConnecting = Math.max(lan.peakConnecting, lan.connecting);

    if (!lan.wifiUp) {
      this.settle(0, android ? 'Interface wifi unreachable' : 'Network is unreachable');
    } else if (!android && timeoutMs < 1000) {
      this.settle(0, 'Attempt to connect to host timed out');
    } else if (host?.open?.[port]) {
      this.settle(host.rttMs);
    } else if (host && !host.firewalled) {
      const refused = `${failure}: isConnected failed: ECONNREFUSED (Connection refused)`;
      this.settle(host.rttMs, android ? refused : 'Connection refused');
    } else {
      const timedOut = `${failure} after ${timeoutMs}ms`;
      this.settle(timeoutMs, android ? timedOut : 'Attempt to connect to host timed out');
    }
  }

  /** Errors are bare text, and the socket has destroyed itself before it reports one. */
  private settle(afterMs: number, error?: string): void {
    this.timer = setTimeout(() => {
      this.releaseThread();
      if (error) {
        this.destroy();
        this.emit('error', error);
      } else {
        this.connected = true;
        this.emit('connect');
      }
    }, afterMs);
  }

  private releaseThread(): void {
    if (this.timer !== undefined) {
      clearTimeout(this.timer);
      this.timer = undefined;
      lan.connecting -= 1;
      lan.queue.shift()?.();
    }
  }

  private emit(event: string, value?: unknown): void {
    this.listeners.filter(([name]) => name === event).forEach(([, listener]) => listener(value));
  }
}

export const fakeLan = {
  threads: ANDROID_THREADS,
  /** `wifiIsDefault: false` is a Wi-Fi without internet, on a phone that has mobile data. */
  reset(hosts: Record<string, FakeHost> = {}, wifiIsDefault = true): void {
    reset();
    Object.assign(lan, { hosts, wifiIsDefault });
  },
  dropWifi(): void {
    lan.wifiUp = false;
  },
  attempts: (): string[] => lan.attempts,
  peakConnecting: (): number => lan.peakConnecting,
  unclosed: (): number => lan.unclosed,
};

export default {
  createConnection: (options: Options, onConnect: () => void): Socket =>
    new Socket(options, onConnect),
};
