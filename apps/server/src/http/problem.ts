import { STATUS_CODES } from 'node:http';
import type { ProblemDetails } from '@finlit/shared/api/types';
import { isDiskFull, isDuplicateKey, isOutage, isUnconfirmed } from '../db/dialect';

interface Extras extends Pick<ProblemDetails, 'code' | 'fields'> {
  retryAfterSeconds?: number;
}

/** A refusal whose message is fit to show. Thrown inside a transaction, it undoes the transaction. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly extras: Extras = {},
  ) {
    super(detail);
  }

  toJSON(): ProblemDetails {
    const { code, fields } = this.extras;
    return {
      title: STATUS_CODES[this.status] ?? 'Error',
      status: this.status,
      detail: this.message,
      code,
      fields,
    };
  }
}

export function badFields(fields: Record<string, string>): Problem {
  return new Problem(400, Object.values(fields).slice(0, 3).join(' '), { code: 'bad-input', fields });
}

export function notFound(thing: string): Problem {
  return new Problem(404, `We couldn't find that ${thing}. It may have been removed.`);
}

export function found<Value>(value: Value | null | undefined, thing: string): Value {
  if (value === null || value === undefined) throw notFound(thing);
  return value;
}

export function conflict(detail: string, code?: string): Problem {
  return new Problem(409, detail, { code });
}

export function tooMany(detail: string, wait: number): Problem {
  return new Problem(429, detail, { code: 'rate-limited', retryAfterSeconds: Math.ceil(wait / 1000) });
}

export function cutShort(): Problem {
  return new Problem(400, 'The request was cut short.');
}

export function unreadableRequest(status: number): Problem {
  return new Problem(status, "We couldn't read that request. Check its address and its JSON.");
}

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isDiskFull(error))
    return new Problem(
      503,
      "The server is out of space, so it can't save right now. Tell program staff, and try again later.",
      { code: 'disk-full', retryAfterSeconds: 60 },
    );
  if (isUnconfirmed(error))
    return new Problem(503, "We can't tell if that was saved. See if it was before you try again.", {
      code: 'unconfirmed',
      retryAfterSeconds: 5,
    });
  if (isOutage(error))
    return new Problem(503, "We can't reach our records right now. Try again in a moment.", {
      retryAfterSeconds: 5,
    });
  if (isDuplicateKey(error)) return conflict('That already exists.');

  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 415) return new Problem(415, 'Send the request as application/json.');
  if (statusCode < 500) return unreadableRequest(statusCode);
  return new Problem(500, 'Something went wrong on our side. Please try again.');
}
