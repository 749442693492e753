import type { IncomingMessage } from 'node:http';
import { limits } from '@finlit/shared/limits';
import { second } from '@finlit/shared/time/units';
import type { FastifyRequest } from 'fastify';
import { cutShort, Problem, tooMany } from './problem';
import { senderOf, type Turns } from './turns';

const kilobyte = 1024;
const longestPause = 20 * second;
/** The time that each byte earns. A phone on 2G sends several times as fast. */
const timePerByte = second / kilobyte;
/** Only staff have anything larger to send. */
const largeBytes = 64 * kilobyte;
const mostLargeBodies = 16;

const kinds = {
  request: limits.jsonBytes,
  file: limits.uploadBytes,
};

function tooSlow(): Problem {
  return new Problem(
    408,
    `The connection stopped for ${longestPause / second} seconds, or sent under 1 kB a second. Nothing was saved, so try again.`,
  );
}

export function hasBody({ headers }: FastifyRequest): boolean {
  return Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined;
}

/** Only the time spent waiting for the sender counts against her. */
async function* arriving(message: IncomingMessage): AsyncGenerator<Buffer> {
  const chunks = message.iterator({ destroyOnReturn: false });
  let patience = longestPause;
  let timer: NodeJS.Timeout | undefined;
  try {
    while (true) {
      const start = performance.now();
      const { done, value } = await new Promise<IteratorResult<Buffer>>((resolve, reject) => {
        timer = setTimeout(() => reject(tooSlow()), Math.max(patience, 0)).unref();
        chunks.next().then(resolve, () => reject(cutShort()));
      }).finally(() => clearTimeout(timer));
      if (done) return;
      patience = Math.min(longestPause, patience - (performance.now() - start) + value.length * timePerByte);
      yield value;
    }
  } finally {
    // Not awaited: after a time-out it ends only with the connection.
    chunks.return?.().catch(() => {});
  }
}

export async function gather(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  let kept: Buffer[] = [];
  for await (const chunk of chunks) {
    // Sent a byte at a time, the chunks would take a hundred times the body's size.
    if (kept.push(chunk) > 1000) kept = [Buffer.concat(kept)];
  }
  return Buffer.concat(kept);
}

/** Reads requests' bodies at a fair pace, and within limits of size, time and number. */
export class Bodies {
  private readonly largeCounts = new Map<string, number>();

  constructor(private readonly turns: Turns) {}

  /** A large body keeps its place until the task has ended, since it takes memory or disk until then. */
  async receive<Result>(
    request: FastifyRequest,
    kind: keyof typeof kinds,
    task: (chunks: AsyncIterable<Buffer>) => Promise<Result>,
  ): Promise<Result> {
    const pace = kind === 'file' ? this.turns.next : this.turns.slowly;
    let release: (() => void) | undefined;
    const allow = (size: number): void => {
      if (size > kinds[kind])
        throw new Problem(413, `A ${kind} can be at most ${kinds[kind] / kilobyte ** 2} MB.`);
      if (size > largeBytes) release ??= this.holdPlace(request);
    };
    async function* read(): AsyncGenerator<Buffer> {
      let size = 0;
      for await (const chunk of arriving(request.raw)) {
        size += chunk.length;
        allow(size);
        yield chunk;
        if (release) await pace(senderOf(request));
      }
    }
    try {
      allow(Number(request.headers['content-length']));
      return await task(read());
    } finally {
      release?.();
    }
  }

  /**
   * A browser reads no answer until it has sent everything, so a refused body has to be taken.
   * Node would do that itself, but at full speed and without end.
   */
  async discard(request: FastifyRequest): Promise<void> {
    let size = 0;
    try {
      for await (const chunk of arriving(request.raw)) {
        size += chunk.length;
        if (size > 2 * limits.uploadBytes) throw cutShort();
        await this.turns.slowly(senderOf(request));
      }
    } catch {
      request.raw.destroy();
    }
  }

  /** Anyone can make accounts or change address, so all but staff share one count. */
  private holdPlace({ who }: FastifyRequest): () => void {
    const key = who?.viewer?.role === 'staff' ? who.viewer.id : 'others';
    const add = (step: number) => this.largeCounts.set(key, (this.largeCounts.get(key) ?? 0) + step);
    if ((this.largeCounts.get(key) ?? 0) >= mostLargeBodies)
      throw tooMany(
        `The limit is ${mostLargeBodies} requests of over ${largeBytes / kilobyte} kB at once. Try again soon.`,
        5 * second,
      );
    add(1);
    return () => add(-1);
  }
}
