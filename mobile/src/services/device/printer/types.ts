import type { ReactElement } from 'react';

export interface NearbyDevice {
  id: string;
  name: string;
}

/**
 * One platform's way to a Bluetooth printer. The Bluetooth permission must be granted before any
 * call: without it Android throws in native code. Every call ends by itself.
 */
export interface PrinterRadio {
  /** Asks the user to switch Bluetooth on, where an app may. False when it stays off. */
  switchOn(): Promise<boolean>;
  /** A device may be reported more than once. */
  discover(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  pair(id: string): Promise<void>;
  /** Connects, writes and disconnects, since a printer serves one phone at a time. */
  send(id: string, bytes: Uint8Array): Promise<void>;
}

export interface TextToDraw {
  text: string;
  /** In printer dots, as is `size`. The text wraps within it. */
  width: number;
  size: number;
  bold: boolean;
  align: 'left' | 'center' | 'right';
}

export interface Picture {
  width: number;
  height: number;
  rgba: Uint8Array;
}

export interface TextPictures {
  /** Render this anywhere in the screen. It is never seen. */
  stage: ReactElement | null;
  /** One at a time. */
  draw(request: TextToDraw): Promise<Picture>;
}
