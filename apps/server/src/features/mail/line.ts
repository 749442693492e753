// The messages that this process holds in memory: codes, and the few that it has taken from the queue.

import { EventEmitter } from 'node:events';
import { second } from '@finlit/shared/time/units';
import type { Context } from '../../ports/context';
import { describeFault } from '../../ports/faults';
import { type Mail, MailFault } from '../../ports/mailer';

export interface Parcel {
  mail: Mail;
  priority: number;
  expiresAt: number;
  /** Null if it left. */
  onTried(fault: MailFault | null): void;
}

const crowdingMemory = 10 * second;
const longestPause = 30 * second;
const pauseWhenBlocked = second / 4;
/** When this many addresses in a row are put off, the fault is the mail server's and not theirs. */
const manyPutOff = 5;

/** Emits `change` whenever a try ends. */
export class Line extends EventEmitter {
  /** How many tries have ended with word of the mail server. */
  tries = 0;
  private readonly waiting: Parcel[] = [];
  private sending = 0;
  /** Set when the mail server turned a connection away while it served others. */
  private crowding: { connections: number; at: number } | null = null;
  /** Set from a fault of the mail server's own until it next works. */
  private trouble: { fault: string; outages: number; at: number; pause: number } | null = null;
  /** The addresses that were put off since a message last left. */
  private readonly putOff = new Set<string>();

  constructor(private readonly context: () => Context) {
    super();
  }

  get size(): number {
    return this.waiting.length + this.sending;
  }

  /** What is wrong with the mail server, if anything was at the last try. */
  get fault(): string | null {
    return this.trouble?.fault ?? null;
  }

  /** How many more to take from the queue. A failing mail server is asked with one message at a time. */
  get room(): number {
    if (this.trouble && this.isWithin(this.trouble.at, this.trouble.pause)) return 0;
    return Math.max(0, (this.trouble ? 1 : this.width) - this.size);
  }

  add(parcel: Parcel): void {
    const place = this.waiting.findLastIndex(({ priority }) => priority <= parcel.priority) + 1;
    this.waiting.splice(place, 0, parcel);
    this.advance();
  }

  private get width(): number {
    const { crowding } = this;
    if (crowding && this.isWithin(crowding.at, crowdingMemory)) return crowding.connections;
    return this.context().config.smtp?.connections ?? 1;
  }

  /** A clock that was set back ends the period, rather than stretching it. */
  private isWithin(start: number, period: number): boolean {
    const passed = this.context().clock.now() - start;
    return passed >= 0 && passed < period;
  }

  private advance(): void {
    const now = this.context().clock.now();
    while (this.waiting[0] && this.waiting[0].expiresAt <= now)
      this.waiting.shift()?.onTried(new MailFault('deferred', 'It ran out of time behind other mail'));
    for (const parcel of this.waiting.splice(0, Math.max(0, this.width - this.sending)))
      void this.send(parcel);
  }

  private async send(parcel: Parcel): Promise<void> {
    const { mailer, clock } = this.context();
    let fault: MailFault | null = null;
    this.sending++;
    try {
      await mailer?.send(parcel.mail);
    } catch (error) {
      fault = error instanceof MailFault ? error : new MailFault('outage', describeFault(error));
    }
    this.sending--;

    if (fault?.kind === 'outage' && this.sending > 0) {
      // The provider may allow fewer connections than the setting. If it is down, the last one will say so.
      this.crowding = { connections: this.sending, at: clock.now() };
      this.waiting.unshift(parcel);
    } else {
      this.tries++;
      this.learnFrom(parcel.mail.to, fault);
      const behind = fault?.kind === 'outage' ? this.waiting.splice(0) : [];
      for (const tried of [parcel, ...behind]) tried.onTried(fault);
    }
    this.advance();
    this.emit('change');
  }

  private learnFrom(to: string, fault: MailFault | null): void {
    const { clock, log } = this.context();
    if (!fault) this.putOff.clear();
    else if (fault.kind === 'deferred' && this.putOff.size < manyPutOff) this.putOff.add(to);
    if (!fault || fault.kind === 'refused' || (fault.kind === 'deferred' && this.putOff.size < manyPutOff)) {
      this.trouble = null;
      return;
    }
    if (!this.trouble) log.warn({ fault: fault.message }, 'mail is failing');
    const outages = this.trouble?.outages ?? 0;
    if (fault.kind !== 'outage') {
      // It may object to only a few addresses, which must not hold up the rest for long.
      this.trouble = { fault: fault.message, outages, at: clock.now(), pause: pauseWhenBlocked };
      return;
    }
    this.crowding = null;
    this.trouble = {
      fault: fault.message,
      outages: outages + 1,
      at: clock.now(),
      pause: Math.min(second * 2 ** outages, longestPause),
    };
  }
}
