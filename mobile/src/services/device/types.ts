// What the phone adapters and their browser twins have in common.

import type { Point } from '@workforce/domain';

export interface Fix extends Point {
  accuracyM: number;
  /** The phone's own clock, in ms: the server corrects that clock, not the satellites'. */
  at: number;
  mocked: boolean;
}

export type Unsubscribe = () => void;

export interface TokenVault {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export type PermissionKind = 'location' | 'camera' | 'notifications' | 'bluetooth';

/** `denied` can still be asked for; `blocked` needs the settings; `approximate` is too coarse. */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'approximate' | 'unavailable';

export interface Permissions {
  canOpenSettings: boolean;
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export type BiometricSupport = 'available' | 'none' | 'needs_phone';

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  /** False after a cancel, three failures or a lock-out. Never rejects. */
  unlock(prompt: string): Promise<boolean>;
}

export interface SharedText {
  title: string;
  text: string;
}

export type ShareOutcome = 'shared' | 'dismissed' | 'copied';

export type PositionFault = 'no_permission' | 'switched_off';

export interface PositionWatch {
  /** `live` is as fast and exact as the device can; `duty` spares the battery. */
  pace: 'live' | 'duty';
  intervalMs: number;
  onFix(fix: Fix): void;
  onFault(fault: PositionFault): void;
}

export type NoticeChannel = 'alerts' | 'duty' | 'prayer';
export type NoticeData = Record<string, string>;

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  channel: NoticeChannel;
  title: string;
  body: string;
  data?: NoticeData;
}

export type ScheduleOutcome = 'exact' | 'inexact' | 'past' | 'needs_phone';

export interface Notifications {
  canSchedule: boolean;
  show(notice: Notice): Promise<void>;
  schedule(notice: Notice, at: Date): Promise<ScheduleOutcome>;
  cancel(ids: string[]): Promise<void>;
  scheduledIds(): Promise<string[]>;
  exactAlarmsAllowed(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  onTap(listener: (data: NoticeData) => void): Unsubscribe;
}

export interface PowerLimits {
  batterySaver: boolean;
  /** The maker's own power manager, which many phones have beside Android's. */
  powerManager: boolean;
}

export interface BackgroundWork {
  /** False in a browser, which gives no positions once its page is closed. */
  survivesScreenOff: boolean;
  start(notice: Pick<Notice, 'title' | 'body' | 'data'>): Promise<void>;
  stop(): Promise<void>;
  powerLimits(): Promise<PowerLimits>;
  openBatterySettings(): Promise<void>;
  openPowerManager(): Promise<void>;
}

export interface CapturedPhoto {
  uri: string;
}

export interface PhotoCaptureProps {
  visible: boolean;
  onCapture(photo: CapturedPhoto): void;
  onClose(): void;
}

export interface PhotoStore {
  keep(accountKey: string, photo: CapturedPhoto): Promise<string>;
  previewUri(accountKey: string, photoId: string): Promise<string | null>;
  formData(accountKey: string, photoId: string): Promise<FormData | null>;
  remove(accountKey: string, photoId: string): Promise<void>;
}

export interface MapPin extends Point {
  id: string;
  label: string;
  onPress?(): void;
}

export interface DraggablePin extends Point {
  label: string;
  onMove(point: Point): void;
}

export interface MapContent {
  pins?: MapPin[];
  circle?: (Point & { radiusM: number }) | null;
  trail?: Point[];
  draggable?: DraggablePin;
}

export interface TileMapProps extends MapContent {
  height: number;
  /** Two opposite corners of what must be in view. */
  bounds: [Point, Point];
  onNoTiles(): void;
}
