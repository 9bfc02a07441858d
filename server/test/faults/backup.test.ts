import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { photoForm } from '../separation/records';
import { signIn, spawnCommand } from '../support';
import { startCrew } from './support/crew';
import { COMMAND, newFolder, newStore, serve } from './support/store';

async function command(url: string, ...args: string[]) {
  const child = spawnCommand(['--url', url, ...args], {}, COMMAND);
  const [errors, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect({ code, errors }).toEqual({ code: 0, errors: '' });
}

test('a backup taken during writes restores every organisation as of one moment', async () => {
  const live = await serve(await newStore());
  const crews = await Promise.all([1, 2, 3].map(() => startCrew(live.url, 3)));
  const { manager: photographer } = crews[0]!.isp;
  const photo = `/photos/${(await photographer.ok.post('/photos', photoForm())).key}`;
  await Promise.all(crews.map(crew => crew.sees('acknowledged', 60)));

  const before = crews.map(crew => crew.acknowledgedSoFar());
  const folder = newFolder();
  await command(live.url, 'backup', folder);
  await Promise.all(crews.map(crew => crew.sees('acknowledged', 20)));
  await Promise.all(crews.map(crew => crew.finish()));

  const restored = await serve(await newStore());
  const archives = fs.readdirSync(folder).map(name => path.join(folder, name));
  await command(restored.url, 'org', 'restore', ...archives);
  for (const [index, crew] of crews.entries()) {
    const manager = await signIn(restored.url, crew.isp.manager.email);
    const receipts = await crew.expectStored(manager, before[index]!);
    expect(receipts).toBeLessThan(crew.acknowledgedSoFar().length);
    // The counter was caught at the same moment as the receipts, so the next one leaves no gap.
    const cash = { customerId: crew.customer.id, amountMinor: 100, method: 'cash' };
    await manager.ok.post('/collections', { clientId: crypto.randomUUID(), ...cash });
    expect(await crew.expectStored(manager, [])).toBe(receipts + 1);
  }
  const copy = await (await signIn(restored.url, photographer.email)).get(photo);
  expect(copy.status).toBe(200);
  expect(copy.bytes).toEqual((await photographer.get(photo)).bytes);
});
