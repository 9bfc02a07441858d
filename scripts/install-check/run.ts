// Tries each way of getting the product, outside the checkout and from its last commit.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { signIn } from '../../server/test/support/isp';
import { cloneCheckout, run, whileServing } from './processes';
import { checkBrowserApp, checkInstalled } from './product';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'workforce-install-'));
const clone = path.join(root, 'clone');
const QUIET = ['--no-audit', '--no-fund', '--loglevel=error'];

async function step(name: string, work: () => Promise<void>): Promise<void> {
  console.log(name);
  const startedAt = performance.now();
  await work();
  console.log(`  passed in ${Math.round((performance.now() - startedAt) / 1000)} s`);
}

function startSample(fresh: boolean): Promise<void> {
  return whileServing(clone, ['npm', 'start'], {}, async ({ url, output }) => {
    for (const progress of ['Installing packages', 'Building the server', 'Creating the sample']) {
      assert.equal(output.includes(progress), fresh, `${progress}, in:\n${output}`);
    }
    const email = /technician@\S+/.exec(output)![0];
    const technician = await signIn(url, email, /Password for all: (\S+)/.exec(output)![1]);
    assert.ok((await technician.ok.get('/tickets')).items.length > 0);
    await checkBrowserApp(url);
  });
}

async function installTarball(): Promise<void> {
  const tarball = path.join(
    clone,
    run(clone, ['npm', 'pack', '--loglevel=error']).split('\n').pop()!,
  );
  const prefix = path.join(root, 'global');
  run(root, ['npm', 'install', '--global', '--prefix', prefix, tarball, ...QUIET]);
  await checkInstalled(prefix, path.join(prefix, 'bin/isp-workforce'));
}

async function installFromGit(): Promise<void> {
  const project = path.join(root, 'project');
  fs.mkdirSync(project);
  fs.writeFileSync(path.join(project, 'package.json'), '{}');
  run(project, ['npm', 'install', `git+${pathToFileURL(clone)}`, ...QUIET]);
  // Nothing installed may lean on the clone.
  fs.rmSync(clone, { recursive: true });
  await checkInstalled(project, path.join(project, 'node_modules/.bin/isp-workforce'));
}

try {
  console.log(`Node ${process.version}, npm ${run(root, ['npm', '--version'])}`);
  cloneCheckout(clone);
  await step('npm start on a fresh clone', () => startSample(true));
  await step('npm start again', () => startSample(false));
  await step('Install from the tarball', installTarball);
  await step('Install from a git URL', installFromGit);
} finally {
  fs.rmSync(root, { recursive: true, force: true });
}
