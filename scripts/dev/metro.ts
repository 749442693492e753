import { once } from 'node:events';
import { createRequire } from 'node:module';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { type Child, startChild } from './children';

const settings = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without these, Expo may open a browser or a debugger, and rewrite tsconfig.json.
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
  // Where CI is set, Metro watches nothing.
  CI: undefined,
  NODE_ENV: 'development',
};

interface Metro extends Child {
  /** Waits until it is listening. */
  port: Promise<number>;
}

/** Expo takes `--port 0` to mean the first free one from 8081, which two runs that start together both pick. */
async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Expo's own development server for the web app, with Fast Refresh. */
export async function startMetro(): Promise<Metro> {
  const port = await freePort();
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = startChild(expo, ['start', '--web', '--localhost', '--port', String(port)], {
    cwd: 'apps/client',
    env: { ...process.env, ...settings },
    silent: true,
  });

  // Its greeting names an address that has no API behind it, so that is shown only if it fails to start.
  let greeting: string[] | null = [];
  void child.ended.then(() => greeting && console.error(greeting.join('\n')));
  const listening = new Promise<number>((resolve) => {
    for (const output of [child.process.stdout, child.process.stderr].filter((stream) => stream !== null))
      createInterface(output).on('line', (line) => {
        if (!greeting) return console.log(line);
        greeting.push(line);
        if (!line.includes('Logs for your project')) return;
        greeting = null;
        resolve(port);
      });
  });
  return { ...child, port: listening };
}

/** Metro bundles on demand, and the first time takes longest. An error in the source shows on the page. */
export async function warmUp(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (bundle) await (await fetch(url + bundle)).arrayBuffer();
}
