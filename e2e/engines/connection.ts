import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

export interface Connection {
  /** Where this device reaches the server. */
  url: string;
  setCut(isCut: boolean): void;
}

/** WebDriver cannot take a browser offline, so each device reaches the server through a relay that can be cut. */
export async function connectTo(serverUrl: string): Promise<Connection> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function setCut(cut: boolean): void {
    isCut = cut;
    if (cut) for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setCut(true);
    relay.close();
  });
  return { url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`, setCut };
}
