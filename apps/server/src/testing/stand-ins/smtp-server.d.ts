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
      onAuth(
        login: { password: string },
        session: unknown,
        done: (error?: Error, result?: object) => void,
      ): void;
      onRcptTo(recipient: { address: string }, session: unknown, done: Done): void;
      onData(
        stream: Readable,
        session: { envelope: { rcptTo: { address: string }[] }; hostNameAppearsAs: string },
        done: Done,
      ): void;
    });
    server: Server;
    on(event: 'error', listener: () => void): void;
  }
}
