import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

export interface Gate {
  setShut(isShut: boolean): void;
  close(): void;
}

/** Detox cannot switch on airplane mode, so the app reaches the server through a gate that can be shut. */
export async function startGate(port: number, serverPort: number): Promise<Gate> {
  const open = new Set<Socket>();
  let isShut = false;
  const gate = createServer((socket) => {
    if (isShut) return void socket.destroy();
    const onward = connect(serverPort, '127.0.0.1').on('error', () => socket.destroy());
    open.add(socket.on('error', () => onward.destroy()).on('close', () => open.delete(socket)));
    socket.pipe(onward).pipe(socket);
  });
  await once(gate.listen(port, '127.0.0.1'), 'listening');

  function setShut(shut: boolean): void {
    isShut = shut;
    if (shut) for (const socket of open) socket.destroy();
  }
  return {
    setShut,
    close() {
      setShut(true);
      gate.close();
    },
  };
}
