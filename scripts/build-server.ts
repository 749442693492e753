import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { serverBundle } from './server-bundle';

for (const folder of ['dist/chunks', 'dist/workers', 'dist/content'])
  rmSync(folder, { recursive: true, force: true });

await build(serverBundle('apps/server/src/main.ts', 'dist'));
cpSync('apps/server/content', 'dist/content', { recursive: true });
