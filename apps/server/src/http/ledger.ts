import type { BulkResult } from '@finlit/shared/api/endpoint';
import type { RouteKey } from '@finlit/shared/api/types';
import { countOf } from '@finlit/shared/text/counts';
import { joinDetails } from '@finlit/shared/text/details';
import type { FastifyRequest } from 'fastify';
import type { AuditNote } from '../db/audit';
import { writeAuditEntry } from '../db/audit';
import type { Consequence } from '../db/effects';
import { letOthersIn } from '../db/pace';
import type { Work } from '../db/transact';
import { transact } from '../db/transact';
import type { Viewer } from '../db/viewers';
import type { Context } from '../ports/context';
import { unlessRepeated } from './idempotency';
import { tryStep } from './preview';
import { Problem } from './problem';
import type { Route } from './route';

/** Runs one of a request's transactions. `filedAs` gives its audit entry another record or route than the request's. */
export type WriteStep = <Result>(
  task: (work: Work) => Promise<Result>,
  filedAs?: Partial<Pick<AuditNote, 'route' | 'targetId'>>,
) => Promise<Result>;

/** Gives each row a short transaction and an audit entry of its own, so that one refusal holds up nobody else. */
export type WriteEach = <Row extends { id: string; name: string }>(
  rows: readonly Row[],
  task: (work: Work, row: Row) => Promise<unknown>,
  route?: RouteKey,
) => Promise<BulkResult>;

const isLeftOut: Consequence = {
  code: 'left-out',
  isWarning: true,
  say: (count) => `${countOf(count, 'row is', 'rows are')} left out.`,
};

/** The transactions of one request. Each holds its own audit entry, and in a preview all are steps of one trial. */
export class Ledger {
  private readonly isAudited: boolean;
  private detail: string | null = null;

  constructor(
    private readonly context: Context,
    private readonly route: Route,
    private readonly request: FastifyRequest,
    private readonly viewer: Viewer | null,
    private readonly trial?: Work,
  ) {
    this.isAudited = viewer?.role === 'staff' && (route.audited ?? !route.key.startsWith('GET'));
  }

  readonly noteForAudit = (detail: string): void => {
    this.detail = detail;
  };

  readonly write = (task: (work: Work) => Promise<unknown>): Promise<unknown> => {
    if (this.trial) return tryStep(this.trial, task);
    return this.begin((work) =>
      unlessRepeated(work, this.request, this.route.key, () => this.runAndAudit(work, task)),
    );
  };

  readonly writeStep: WriteStep = (task, filedAs) =>
    this.trial ? tryStep(this.trial, task) : this.begin((work) => this.runAndAudit(work, task, filedAs));

  readonly writeEach: WriteEach = async (rows, task, route = this.route.key) => {
    const results: BulkResult['results'] = [];
    for (const row of rows) {
      let problem: string | null = null;
      try {
        await this.writeStep((work) => task(work, row), { route, targetId: row.id });
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        problem = error.message;
        this.trial?.effects.state(isLeftOut, [{ detail: joinDetails(row.name, problem) }]);
      }
      results.push({ id: row.id, name: row.name, problem });
      await letOthersIn();
    }
    return { results };
  };

  /** A download changes nothing, so its entry is all that is written. */
  async auditDownload(): Promise<void> {
    if (this.isAudited) await this.writeStep(async () => {});
  }

  private begin<Result>(task: (work: Work) => Promise<Result>): Promise<Result> {
    return transact(this.context, (work) => task({ ...work, actorId: this.viewer?.id }));
  }

  private async runAndAudit<Result>(
    work: Work,
    task: (work: Work) => Promise<Result>,
    filedAs?: Parameters<WriteStep>[1],
  ): Promise<Result> {
    const result = await task(work);
    if (this.isAudited && work.actorId) {
      const { id, userId } = this.request.params as { id?: string; userId?: string };
      const targetId = userId ?? id ?? (result as { id?: string } | undefined)?.id;
      await writeAuditEntry(work, {
        actorId: work.actorId,
        route: this.route.key,
        targetId,
        detail: this.detail,
        ...filedAs,
      });
    }
    return result;
  }
}
