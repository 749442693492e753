import { readdirSync, readFileSync } from 'node:fs';
import type { BuildOptions } from 'esbuild';

/** How to bundle `entry` as `finlit.js`, with the worker threads beside it. */
export function serverBundle(entry: string, outdir: string): BuildOptions {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const workers = readdirSync('apps/server/src/workers');
  return {
    entryPoints: [
      { in: entry, out: 'finlit' },
      ...workers.map((file) => ({
        in: `apps/server/src/workers/${file}`,
        out: `workers/${file.replace('.ts', '')}`,
      })),
    ],
    outdir,
    bundle: true,
    // Libraries behind a dynamic import, such as Clerk's and MySQL's, load only where they are switched on.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package lists what cannot be bundled: native code, and libraries that read their own files.
    external: Object.keys(dependencies),
    // A dynamic import of CommonJS gives only a default export once it is split off, so take yaml's ES modules.
    alias: { yaml: './node_modules/yaml/browser/index.js' },
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'warning',
  };
}
