// The demo, reloading as its source changes: npm run dev
// One address stands in front of two processes: Metro for the app, and the demo's server for the rest.
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { copyLibraryFiles } from '../library-files';
import { watchDemoServer } from './demo-server';
import { startMetro, warmUp } from './metro';
import { forward, forwardSocket, refuse } from './proxy';

const serverPaths = /^\/(api\/|healthz|\.well-known\/|pdfjs\/|[\w-]+\.woff2)/;

const front = createServer().listen(Number(process.env.PORT || 3000), '127.0.0.1');
await once(front, 'listening').catch((error: Error) => {
  console.error(`${error.message}. Set PORT to another number.`);
  process.exit(1);
});
const url = `http://localhost:${(front.address() as AddressInfo).port}`;

const folder = mkdtempSync(join(tmpdir(), 'finlit-dev-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
const restarts = new EventEmitter().setMaxListeners(0);
const starting = Promise.all([startMetro(), watchDemoServer(folder, url, restarts)]);

async function stop(exitCode: number): Promise<void> {
  await Promise.allSettled((await starting).map((part) => part.stop()));
  process.exit(exitCode);
}

/** The page listens here, in apps/client/src/shell/follow-dev-server.ts. */
function announceRestarts(response: ServerResponse): void {
  const announce = (): unknown => response.write('data: restart\n\n');
  restarts.on('restart', announce);
  response.on('close', () => restarts.off('restart', announce));
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
// A signal sent to npm alone ends only the shell that it runs this in.
const parent = process.ppid;
setInterval(() => process.ppid === parent || stop(0), 500);

front.on('request', async (request, response) => {
  if (request.url === '/_dev/restarts') return announceRestarts(response);
  const [metro, server] = await starting;
  const port = await (serverPaths.test(request.url ?? '') ? server.port() : metro.port);
  return port ? forward(request, response, port) : refuse(response);
});
front.on('upgrade', async (request, socket) => {
  socket.on('error', () => socket.destroy());
  const [metro] = await starting;
  forwardSocket(request, socket, await metro.port);
});

console.error('Starting. The first time takes up to a minute.');
copyLibraryFiles(join(folder, 'web'));
const [metro, server] = await starting;
void metro.ended.then(() => stop(1));
await Promise.all([warmUp(url), server.port()]);
console.log(`Ready at ${url}`);
console.log('This is the demo, and edits show as you save them. Its data is thrown away when it stops.');
