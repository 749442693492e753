import { contract } from '@finlit/shared/api/contract';
import type { FastifyRequest } from 'fastify';
import { insertUnlessPresent } from '../db/dialect';
import type { Database } from '../db/tables';
import { hashToken, newId } from '../db/tokens';
import { transact, type Work } from '../db/transact';
import type { Viewer } from '../db/viewers';
import type { Context } from '../ports/context';
import type { Route } from './route';

/** What one request leaves on record besides its own change: an audit entry, and its answer for a retry. */
export class Ledger {
  private auditIsOwed: boolean;
  private detail: string | null = null;

  constructor(
    private readonly context: Context,
    private readonly route: Route,
    private readonly request: FastifyRequest,
    private readonly viewer: Viewer | null,
  ) {
    this.auditIsOwed = viewer?.role === 'staff' && (route.audited ?? !route.key.startsWith('GET'));
  }

  readonly noteForAudit = (detail: string): void => {
    this.detail = detail.slice(0, 400);
  };

  readonly write = async (task: (work: Work) => Promise<unknown>): Promise<unknown> => {
    const answer = await transact(this.context, (work) => this.once(work, task));
    this.auditIsOwed = false;
    return answer;
  };

  /** Audits a request that did not go through `write`, such as an export or a bulk action. */
  async close(answer: unknown): Promise<void> {
    if (this.auditIsOwed) await this.audit(this.context.db, answer);
  }

  private async once({ tx, now }: Work, task: (work: Work) => Promise<unknown>): Promise<unknown> {
    const { headers, url, body } = this.request;
    const key = headers['idempotency-key'];
    const userId = this.viewer?.id;
    // The same key with other values is a new request, as when a refused form is corrected.
    const keyHash =
      key &&
      userId &&
      hashToken(
        JSON.stringify([userId, key, this.route.key, url, Buffer.isBuffer(body) ? body.length : body]),
      );

    // A concurrent retry waits at this insert until the first attempt commits or fails.
    if (
      keyHash &&
      !(await insertUnlessPresent(
        tx,
        tx.insertInto('idempotencyKeys').values({ keyHash, userId, createdAt: now }),
      ))
    ) {
      const first = await tx
        .selectFrom('idempotencyKeys')
        .select('response')
        .where('keyHash', '=', keyHash)
        .executeTakeFirstOrThrow();
      return first.response === null ? undefined : JSON.parse(first.response);
    }
    const answer = await task({ tx, now });
    if (keyHash && answer !== undefined) {
      await tx
        .updateTable('idempotencyKeys')
        .set({ response: JSON.stringify(answer) })
        .where('keyHash', '=', keyHash)
        .execute();
    }
    if (this.auditIsOwed) await this.audit(tx, answer);
    return answer;
  }

  private async audit(db: Database, answer: unknown): Promise<void> {
    const { id, userId } = this.request.params as { id?: string; userId?: string };
    await db
      .insertInto('auditEntries')
      .values({
        id: newId(),
        actorId: this.viewer?.id ?? '',
        route: this.route.key,
        action: contract[this.route.key].summary,
        targetId: (userId ?? id ?? (answer as { id?: string } | undefined)?.id)?.slice(0, 64),
        detail: this.detail,
        createdAt: this.context.clock.now(),
      })
      .execute();
  }
}
