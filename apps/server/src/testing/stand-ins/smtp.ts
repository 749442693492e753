import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import type { Fault } from './http';

interface SmtpStandIn {
  env: Record<string, string>;
  /** `source` is the message as sent, with its long lines joined again. */
  received: { to: string; source: string }[];
  /** One for each connection. */
  calls: Socket[];
  /** By address: the code with which it is refused. */
  refusals: Map<string, number>;
  setFault(fault: Fault | null): void;
}

const greetings = { 'rate-limiting': '421 Too many messages\r\n', nonsense: '<h1>Welcome</h1>\r\n' };

/** A real SMTP server on a free loopback port, behind a door that can misbehave. */
export async function startSmtp(): Promise<SmtpStandIn> {
  const received: SmtpStandIn['received'] = [];
  const refusals = new Map<string, number>();
  const calls: Socket[] = [];
  let fault: Fault | null = null;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error(`No mail for ${address}`), { responseCode }) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const source = (await text(stream)).replace(/=\r\n|\r\n(?= )/g, '');
      received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, source })));
      done();
    },
  });
  smtp.on('error', () => {});

  const door = createServer((socket) => {
    calls.push(socket.on('error', () => {}));
    if (!fault) smtp.server.emit('connection', socket);
    else if (fault === 'down') socket.resetAndDestroy();
    else if (fault !== 'slow') socket.end(greetings[fault]);
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');

  function setFault(next: Fault | null): void {
    fault = next;
    for (const socket of calls) socket.destroy();
  }
  onTestFinished(() => {
    setFault('down');
    door.close();
  });
  const env = { SMTP_URL: `smtp://127.0.0.1:${(door.address() as AddressInfo).port}` };
  return { env, received, calls, refusals, setFault };
}
