// The package has no types. These cover what the stand-in uses.
declare module 'smtp-server' {
  import type { Server } from 'node:net';
  import type { Readable } from 'node:stream';

  type Done = (error?: Error) => void;

  export class SMTPServer {
    constructor(options: {
      disabledCommands: string[];
      disableReverseLookup: boolean;
      closeTimeout: number;
      onRcptTo(recipient: { address: string }, session: unknown, done: Done): void;
      onData(stream: Readable, session: { envelope: { rcptTo: { address: string }[] } }, done: Done): void;
    });
    server: Server;
    on(event: 'error', listener: () => void): void;
  }
}
