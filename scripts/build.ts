import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

fs.rmSync('dist', { recursive: true, force: true });

await build({
  entryPoints: {
    main: 'server/src/cli/main.ts',
    sample: 'server/src/sample/main.ts',
    workbookReader: 'server/src/modules/import/workbookReader.js',
  },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
console.log('Built the server.');

const webpack = createRequire(import.meta.url).resolve('webpack/bin/webpack.js');
execFileSync(
  process.execPath,
  [webpack, '--config', 'mobile/webpack.config.js', '--mode', 'production'],
  { stdio: 'inherit' },
);
console.log('Built the browser app.');
