import type { Device } from './device';

/** Taps a button that opens the browser's file dialog, and picks a file with this content. */
export async function chooseFile(
  device: Device,
  button: string | RegExp,
  name: string,
  content: string | Buffer,
) {
  const [dialog] = await Promise.all([device.page.waitForEvent('filechooser'), device.tap(button)]);
  await dialog.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
