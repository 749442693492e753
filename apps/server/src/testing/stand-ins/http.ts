import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const faults = ['slow', 'down', 'rate-limiting', 'nonsense'] as const;
export type Fault = (typeof faults)[number];

export interface Call {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export type Answer = [status: number, body: unknown];

export interface HttpStandIn {
  url: string;
  calls: Call[];
  /** A slow service holds each request until its fault is next set, and then drops it. */
  setFault(fault: Fault | null): void;
}

/** A service on a free loopback port, for one test. */
export async function startHttpStandIn(
  answer: (call: Call) => Answer,
  tooMany: unknown,
): Promise<HttpStandIn> {
  const calls: Call[] = [];
  let fault: Fault | null = null;
  const held: (() => void)[] = [];

  const server = createServer(async (request, response) => {
    const { method = '', url: path = '', headers } = request;
    const call = { method, path, headers, body: JSON.parse((await text(request)) || 'null') };
    calls.push(call);
    const drop = (): void => void request.socket.destroy();
    if (fault === 'slow') return held.push(drop);
    if (fault === 'down') return drop();
    if (fault === 'nonsense')
      return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Welcome</h1>');
    if (fault) response.setHeader('retry-after', '5');
    const [status, body] = fault ? [429, tooMany] : answer(call);
    return response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    setFault(next) {
      fault = next;
      for (const drop of held.splice(0)) drop();
    },
  };
}
