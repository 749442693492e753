import { readFileSync } from 'node:fs';
import { connect, type Socket } from 'node:net';
import type { ServerProcess } from './server-process';

/** The heap within which every limit has to hold. */
export const smallHeap = { NODE_OPTIONS: '--max-old-space-size=400' };

/** The most memory that it has held, in megabytes, heap or not. Only Linux tells. */
export function peakMegabytes({ process: child }: ServerProcess): number | undefined {
  if (process.platform !== 'linux') return undefined;
  return Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) / 1024;
}

export interface OpenPost {
  socket: Socket;
  /** The first that the server sends, which for a refusal is all of it. Empty if it only hangs up. */
  answer: Promise<string>;
}

/** Sends a request's head, and leaves its body to the caller. */
export function startPost(url: string, path: string, headers: Record<string, string | number>): OpenPost {
  const { hostname, port, host } = new URL(url);
  const socket = connect(Number(port), hostname);
  const lines = Object.entries({ host, 'content-type': 'application/json', ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  socket.write(`POST /api/v1${path} HTTP/1.1\r\n${lines.join('')}\r\n`);
  const answer = new Promise<string>((resolve) => {
    socket.once('data', (data) => resolve(String(data)));
    for (const event of ['error', 'close']) socket.on(event, () => resolve(''));
  });
  return { socket, answer };
}

/** Each sends all but the end of a megabyte. */
export function stallBodies(url: string, count: number): OpenPost[] {
  const most = Buffer.alloc(1_000_000, ' ');
  return Array.from({ length: count }, () => {
    const post = startPost(url, '/auth/code', { 'content-length': most.length + 100 });
    post.socket.write(most);
    return post;
  });
}
