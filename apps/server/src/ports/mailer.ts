export interface Mail {
  to: string;
  /** Shown as the sender, unless the settings name one. */
  fromName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Throws a `MailFault` for an answer that it understands. Any other error is an outage. */
  send(mail: Mail): Promise<void>;
  /** Throws unless the mail server would take a message from us for the outside world. It sends none. */
  check(): Promise<void>;
  /** Ends the connections that it keeps open. */
  close?(): void;
}

/**
 * - `refused`: the mail server works, and will never take this message.
 * - `deferred`: it works, and may take this message later.
 * - `blocked`: it answers, but objects to us: to our sender, our sign-in, or our relaying through it.
 * - `outage`: it is away or overloaded.
 * - `unanswered`: it was given the whole message and said nothing, so the message may have arrived.
 */
export type MailFaultKind = 'refused' | 'deferred' | 'blocked' | 'outage' | 'unanswered';

export class MailFault extends Error {
  constructor(
    readonly kind: MailFaultKind,
    message: string,
  ) {
    super(message);
  }
}

/** This process's part in sending mail. Every email goes through it. */
export interface MailSender {
  /**
   * Sends ahead of the queue, from memory, until it expires. Gives what came of the first try: null if it left.
   * Among codes, the lowest `place` leaves first. It runs from 0 to 1.
   */
  sendCode(mail: Mail, expiresAt: number, place: number): Promise<MailFault | null>;
  /** The last thing heard from the mail server was a fault of its own. */
  isFailing(): boolean;
  start(): void;
  /** Sends what is due until nothing is. */
  drain(): Promise<void>;
  /** Lets codes and the messages under way leave, and hands the rest back to the queue. */
  stop(): Promise<void>;
}
