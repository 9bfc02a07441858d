import type { PortProbe } from '@workforce/domain';
import type { Buffer } from 'buffer';

export interface WifiNetwork {
  ssid: string | null;
  localIp: string;
  mask: string | null;
  gateway: string | null;
}

export type WifiState =
  { status: 'joined'; network: WifiNetwork } | { status: 'not_joined' } | { status: 'needs_phone' };

export interface LanExchange {
  ip: string;
  port: number;
  request: Buffer;
  isComplete: (received: Buffer) => boolean;
  timeoutMs: number;
}

export interface LanSocket {
  /** Rejects when the phone could not send at all, which says nothing about the host. */
  probe: PortProbe;
  /** Sends one request over TCP. Null when no whole reply comes in time. */
  exchange: (exchange: LanExchange) => Promise<Buffer | null>;
}
