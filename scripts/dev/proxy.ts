import { type IncomingMessage, request, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

const host = '127.0.0.1';

/** A browser shares cookies among a host's ports, so without this a sign-in on one run would end another's. */
const cookiePrefix = ({ socket }: IncomingMessage): string => `${socket.localPort}-`;

export function refuse(response: ServerResponse): void {
  const detail = "The server isn't running. Its terminal says why.";
  response.writeHead(503, { 'content-type': 'application/problem+json' });
  response.end(JSON.stringify({ title: 'Service Unavailable', status: 503, detail }));
}

export function forward(incoming: IncomingMessage, response: ServerResponse, port: number): void {
  const prefix = cookiePrefix(incoming);
  const cookies = incoming.headers.cookie?.split('; ') ?? [];
  const own = cookies.filter((pair) => pair.startsWith(prefix)).map((pair) => pair.slice(prefix.length));
  // A script's cookie has no prefix, so those come too, and the first of a name counts.
  const headers = { ...incoming.headers, cookie: [...own, ...cookies].join('; ') };
  const outgoing = request({ host, port, method: incoming.method, path: incoming.url, headers }, (answer) => {
    const set = answer.headers['set-cookie']?.map((cookie) => prefix + cookie) ?? [];
    response.writeHead(answer.statusCode ?? 502, { ...answer.headers, 'set-cookie': set });
    pipeline(answer, response, () => {});
  });
  outgoing.on('error', () => (response.headersSent ? response.destroy() : refuse(response)));
  incoming.on('error', () => outgoing.destroy()).pipe(outgoing);
}

export function forwardSocket(incoming: IncomingMessage, socket: Duplex, port: number): void {
  const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const target = connect(port, host);
  target.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  pipeline(socket, target, socket, () => {});
}
