import { type EventEmitter, once } from 'node:events';
import { mkdtempSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { context, type Plugin } from 'esbuild';
import { fingerprint, listFiles } from '../fingerprint.js';
import { serverBundle } from '../server-bundle';
import { type Child, startChild } from './children';
import type { Orders, Ready } from './demo-process';

const entry = 'scripts/dev/demo-process.ts';
const content = 'apps/server/content';
/** What the sample data is made from. A change to anything else keeps the data. */
const seedInputs = ['apps/server/src/db/migrations', 'apps/server/src/demo', content];

interface DemoServer {
  /** Waits out a restart. Null while the source doesn't build or start. */
  port(): Promise<number | null>;
  stop(): Promise<unknown>;
}

/** Lays the folder out like an installed package, where the bundle finds its libraries and content. */
function prepareInstallDir(folder: string): void {
  writeFileSync(join(folder, 'package.json'), '{ "type": "module" }');
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  symlinkSync(resolve(content), join(folder, 'content'), 'junction');
}

/**
 * Runs the demo from `folder`, and rebuilds and restarts it whenever a file that it is made of changes.
 * `restarts` is told as each build begins.
 */
export async function watchDemoServer(
  folder: string,
  publicUrl: string,
  restarts: EventEmitter,
): Promise<DemoServer> {
  let child: Child | undefined;
  let seeded: { from: string; orders: Orders } | undefined;
  let port = Promise.resolve<number | null>(null);

  async function start(): Promise<number | null> {
    const from: string = fingerprint(seedInputs);
    const kept = seeded?.from === from ? seeded.orders : undefined;
    const orders = kept ?? { publicUrl, dataDir: mkdtempSync(join(folder, 'data-')) };
    child = startChild(join(folder, 'finlit.js'), [JSON.stringify(orders)], {
      execArgv: ['--enable-source-maps'],
    });
    const [ready]: Ready[] = await Promise.race([once(child.process, 'message'), child.ended.then(() => [])]);
    if (!ready) return null;
    if (seeded) console.log(kept ? 'The server restarted.' : 'The server restarted on new sample data.');
    seeded = { from, orders: { ...orders, accounts: ready.accounts } };
    return ready.port;
  }

  let finishBuild: (isBuilt: boolean) => void;
  const restarter: Plugin = {
    name: 'restart',
    setup(build) {
      // The server reads its content as it runs, so no import leads esbuild to those files.
      build.onLoad({ filter: /demo-process\.ts$/ }, () => {
        const watchFiles: string[] = listFiles(resolve(content));
        return { watchFiles, watchDirs: watchFiles.map(dirname) };
      });
      build.onStart(async () => {
        const built = new Promise<boolean>((resolve) => {
          finishBuild = resolve;
        });
        port = built
          .then((isBuilt) => (isBuilt ? start() : null))
          .catch((error: unknown) => {
            // A file can vanish while it is read, as when git changes branch.
            console.error(error);
            return null;
          });
        await child?.stop();
        restarts.emit('restart');
      });
      build.onEnd(({ errors }) => finishBuild(errors.length === 0));
    },
  };

  /** A start that a newer edit cut short gives way to the one that follows it. */
  async function latestPort(): Promise<number | null> {
    const awaited = port;
    const answer = await awaited;
    return awaited === port ? answer : latestPort();
  }

  prepareInstallDir(folder);
  const firstBuild = once(restarts, 'restart');
  const builder = await context({
    ...serverBundle(entry, folder),
    sourcemap: true,
    sourcesContent: false,
    plugins: [restarter],
  });
  await builder.watch();
  await firstBuild;
  return { port: latestPort, stop: () => builder.dispose().then(() => child?.stop()) };
}
