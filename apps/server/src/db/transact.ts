import { setTimeout as sleep } from 'node:timers/promises';
import type { Transaction } from 'kysely';
import { isDeadlock } from './dialect';
import { Effects } from './effects';
import type { Database, Tables } from './tables';

/** An open transaction, and the one moment at which all of it counts as happening. */
export interface Work {
  tx: Transaction<Tables>;
  now: number;
  effects: Effects;
  /** Who asked for the change, where a request did. */
  actorId?: string;
  /** People whom the same request takes out, in this transaction or a later one. No seat is offered to them. */
  leavingIds?: ReadonlySet<string>;
}

const mostAttempts = 6;

/** The task runs again after a deadlock, so it must touch nothing but `tx`: no network, and no outer handle. */
export async function transact<Result>(
  { db, clock }: { db: Database; clock: { now(): number } },
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute((tx) => task({ tx, now: clock.now(), effects: new Effects() }));
    } catch (error) {
      if (!isDeadlock(error) || attempt === mostAttempts) throw error;
      await sleep(Math.random() * 20 * attempt);
    }
  }
}
