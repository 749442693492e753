// A code is never stored, so the process that made it keeps it in memory, and tries until it expires.

import { second } from '@finlit/shared/time/units';
import { Problem } from '../../http/problem';
import type { Clock } from '../../ports/clock';
import type { Mail, MailFault } from '../../ports/mailer';
import type { Line } from './line';
import { type CodeOutcome, endingOf } from './outcomes';
import { priorities } from './queue';

/** About 30 MB, and more than a mail server could send before they expire. */
const mostHeld = 5000;
const longestRetryDelay = 15 * second;

interface HeldCode {
  mail: Mail;
  expiresAt: number;
  place: number;
  attempts: number;
  fault: MailFault | null;
  triedAt: number;
}

export class HeldCodes {
  private resting: HeldCode[] = [];

  constructor(
    private readonly line: Line,
    private readonly clock: Clock,
    private readonly report: (outcome: CodeOutcome) => void,
  ) {}

  send(mail: Mail, expiresAt: number, place: number): Promise<MailFault | null> {
    if (this.resting.length + this.line.size >= mostHeld)
      throw new Problem(503, "We can't send email right now. Try again in a few minutes.", {
        retryAfterSeconds: 60,
      });
    return this.attempt({ mail, expiresAt, place, attempts: 0, fault: null, triedAt: 0 });
  }

  /** Tries again those whose rest is over, and gives up those that have expired. */
  review(): void {
    const now = this.clock.now();
    for (const code of this.resting.splice(0)) {
      const rest = Math.min(second * 2 ** code.attempts, longestRetryDelay);
      if (code.expiresAt <= now) this.end(code, 'expired');
      else if (Math.abs(now - code.triedAt) >= rest) void this.attempt(code);
      else this.resting.push(code);
    }
  }

  /** For when the process stops. */
  giveUp(): void {
    for (const code of this.resting.splice(0)) this.end(code, 'expired');
  }

  private attempt(code: HeldCode): Promise<MailFault | null> {
    return new Promise((resolve) => {
      const onTried = (fault: MailFault | null): void => {
        const tried = { ...code, attempts: code.attempts + 1, fault, triedAt: this.clock.now() };
        const ending = endingOf(fault, code.fault?.message ?? null);
        if (ending) this.end(tried, ending);
        else this.resting.push(tried);
        resolve(fault);
      };
      const priority = priorities.code + code.place;
      this.line.add({ mail: code.mail, priority, expiresAt: code.expiresAt, onTried });
    });
  }

  private end({ mail, expiresAt, attempts, fault }: HeldCode, state: CodeOutcome['state']): void {
    this.report({ to: mail.to, state, expiresAt, attempts, fault });
  }
}
