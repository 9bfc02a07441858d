import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { workbook } from '../../server/test/customers/files';
import { signIn } from '../../server/test/support/isp';
import { run, whileServing } from './processes';

const TOOLCHAIN = /(^|\/)(@?react|metro|hermes|webpack|@babel|typescript|esbuild|jest)[^/]*$/;

export async function checkBrowserApp(url: string): Promise<void> {
  const page = await fetch(url);
  assert.equal(page.url, `${url}/app/`);
  assert.match(page.headers.get('content-security-policy') ?? '', /default-src 'none'/);
  const scripts = [...(await page.text()).matchAll(/<script[^>]* src="?([^" >]+)/g)];
  assert.ok(scripts.length > 0, 'The page names no script');
  for (const [, script] of scripts) {
    const reply = await fetch(url + script);
    assert.match(reply.headers.get('content-type') ?? '', /javascript/);
    assert.ok((await reply.text()).length > 1000);
  }
}

/** The two calls that need files beside the server's main script, or a native package. */
async function checkImportAndPhoto(url: string, email: string, password: string): Promise<void> {
  const owner = await signIn(url, email, password);
  const book = workbook({
    Customers: [
      ['Account no', 'Name'],
      [{ attributes: 's="1"', value: '42' }, 'Rahim Uddin'],
    ],
  });
  await owner.ok.post('/customers/import', book);
  // The leading zeros show that the patched reader was shipped.
  assert.equal((await owner.ok.get('/customers')).items[0].accountNo, '00042');

  const create = { width: 64, height: 48, channels: 3, background: 'red' } as const;
  const form = new FormData();
  form.set('file', new Blob([await sharp({ create }).png().toBuffer()]), 'router.png');
  const { key } = await owner.ok.post('/photos', form);
  const { format, width } = await sharp((await owner.get(`/photos/${key}`)).bytes).metadata();
  assert.deepEqual({ format, width }, { format: 'jpeg', width: 64 });
}

/** Uses an installed package as an operator would, from an empty folder. */
export async function checkInstalled(prefix: string, command: string): Promise<void> {
  const files = fs.readdirSync(prefix, { recursive: true, encoding: 'utf8' });
  const packages = files.flatMap(
    file => /node_modules\/((?:@[^/]+\/)?[^/]+)\/package\.json$/.exec(file)?.[1] ?? [],
  );
  assert.ok(packages.includes('fastify'));
  assert.deepEqual(
    packages.filter(name => name.split('/').some(part => TOOLCHAIN.test(part))),
    [],
  );

  const home = fs.mkdtempSync(path.join(prefix, 'home-'));
  await whileServing(home, [command, 'serve'], {}, async ({ url }) => {
    await checkBrowserApp(url);
    const created = run(home, [
      ...[command, '--url', url, 'org', 'create', '--name', 'Padma Net', '--currency', 'BDT'],
      ...['--time-zone', 'Asia/Dhaka', '--country', 'BD'],
      ...['--owner-name', 'The Owner', '--owner-email', 'owner@example.com'],
    ]);
    await checkImportAndPhoto(url, 'owner@example.com', /Password: (\S+)/.exec(created)![1]!);
  });
  console.log(`  ${packages.length} packages installed`);
}
