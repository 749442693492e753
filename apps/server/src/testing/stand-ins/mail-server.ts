import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import type { Fault } from './http';

/** A code, or a whole reply such as "554 5.7.1 Relay access denied". */
type Reply = number | string;

export interface MailServerOptions {
  /** Milliseconds that it takes over each message. */
  delay?: number;
  /** Further connections are turned away with a 421. */
  connections?: number;
  /** It then takes mail only after a sign-in with this. */
  password?: string;
}

export interface MailServer {
  env: Record<string, string>;
  /** `source` is the message as sent, with its long lines joined again. */
  received: { to: string; source: string; greeting: string }[];
  /** One for each connection. */
  calls: Socket[];
  /** By address, or `*` for all: how it is refused when named. */
  refusals: Map<string, Reply>;
  /** By address: how its message is refused once it has been read. */
  refusalsAfterData: Map<string, Reply>;
  /** Each message waits for this before it is taken. */
  gate: { beforeTaking(): Promise<unknown> };
  setFault(fault: Fault | null): void;
  close(): void;
}

const greetings = { 'rate-limiting': '421 Too many messages\r\n', nonsense: '<h1>Welcome</h1>\r\n' };

function toError(reply: Reply | undefined, address: string): Error | undefined {
  if (!reply) return undefined;
  const words = String(reply).slice(4) || `No mail for ${address}`;
  return Object.assign(new Error(words), { responseCode: Number.parseInt(String(reply), 10) });
}

/** A real SMTP server on a free loopback port, behind a door that can misbehave. It offers no TLS. */
export async function openMailServer(options: MailServerOptions = {}): Promise<MailServer> {
  const { delay = 0, connections = Number.POSITIVE_INFINITY, password } = options;
  const received: MailServer['received'] = [];
  const refusals = new Map<string, Reply>();
  const refusalsAfterData = new Map<string, Reply>();
  const gate = { beforeTaking: (): Promise<unknown> => sleep(delay) };
  const calls: Socket[] = [];
  const served = new Set<Socket>();
  let fault: Fault | null = null;

  const smtp = new SMTPServer({
    disabledCommands: password ? ['STARTTLS'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(login, _, done) {
      done(login.password === password ? undefined : new Error('Wrong password'), { user: 'finlit' });
    },
    onRcptTo({ address }, _, done) {
      done(toError(refusals.get(address) ?? refusals.get('*'), address));
    },
    async onData(stream, { envelope, hostNameAppearsAs: greeting }, done) {
      const raw = await text(stream).catch(() => null);
      if (raw === null) return;
      await gate.beforeTaking();
      const to = envelope.rcptTo[0]?.address ?? '';
      const refusal = toError(refusalsAfterData.get(to), to);
      if (!refusal) received.push({ to, source: raw.replace(/=\r\n|\r\n(?= )/g, ''), greeting });
      done(refusal);
    },
  });
  smtp.on('error', () => {});

  const door = createServer({ noDelay: true }, (socket) => {
    calls.push(socket.on('error', () => {}));
    if (fault === 'down') socket.resetAndDestroy();
    else if (fault && fault !== 'slow') socket.end(greetings[fault]);
    else if (served.size >= connections) socket.end('421 4.7.0 Too many connections\r\n');
    else if (!fault) {
      served.add(socket.on('close', () => served.delete(socket)));
      smtp.server.emit('connection', socket);
    }
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');

  function setFault(next: Fault | null): void {
    fault = next;
    for (const socket of calls) socket.destroy();
  }
  function close(): void {
    setFault('down');
    door.close();
  }
  const login = password ? `finlit:${password}@` : '';
  const env = { SMTP_URL: `smtp://${login}127.0.0.1:${(door.address() as AddressInfo).port}` };
  return { env, received, calls, refusals, refusalsAfterData, gate, setFault, close };
}
