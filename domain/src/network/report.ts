import { z } from 'zod';

export const MAX_NETWORK_REPORTS = 100;

export const SILENT_DEVICES_NOTE =
  'Devices that are asleep or ignore connections cannot be seen, so there may be more.';

const networkDeviceSchema = z.object({
  ip: z.string(),
  hostname: z.string().optional(),
  rttMs: z.number(),
});

/** `ssid` and `gateway` are null when the phone would not tell them. */
export const networkReportSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  ssid: z.string().nullable(),
  localIp: z.string(),
  gateway: z.string().nullable(),
  scanned: z.object({ first: z.string(), last: z.string() }),
  devices: z.array(networkDeviceSchema),
});

export type NetworkDevice = z.infer<typeof networkDeviceSchema>;
export type NetworkReport = z.infer<typeof networkReportSchema>;

/** Strangers choose network and device names, so these must not add or reorder lines. */
export function plainNetworkName(name: string): string {
  // eslint-disable-next-line no-control-regex
  return name.replace(/[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]+/g, ' ').trim();
}

export function describeDeviceCount(count: number): string {
  if (count === 0) {
    return 'No devices answered';
  }
  return count === 1 ? '1 device answered' : `${count} devices answered`;
}

function deviceLine(device: NetworkDevice, gateway: string | null): string {
  const address = device.ip === gateway ? `${device.ip} (gateway)` : device.ip;
  return [address, device.hostname, `${device.rttMs} ms`].filter(Boolean).join(' - ');
}

/** The report as it is shared. `scannedAt` is its time, already worded for the reader. */
export function networkReportText(report: NetworkReport, scannedAt: string): string {
  return [
    'Wi-Fi network report',
    scannedAt,
    '',
    `Network: ${report.ssid ?? 'Unknown'}`,
    `This phone: ${report.localIp}`,
    `Gateway: ${report.gateway ?? 'Unknown'}`,
    `Scanned: ${report.scanned.first} to ${report.scanned.last}`,
    '',
    describeDeviceCount(report.devices.length),
    ...report.devices.map(device => deviceLine(device, report.gateway)),
    '',
    SILENT_DEVICES_NOTE,
  ].join('\n');
}
