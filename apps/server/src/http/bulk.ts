import type { BulkResult } from '@finlit/shared/api/endpoint';
import { letOthersIn } from '../db/pace';
import { transact, type Work } from '../db/transact';
import type { Context } from '../ports/context';
import { Problem } from './problem';

/** Gives each row a short transaction of its own, so that one refusal holds up nobody else. */
export async function eachInTransaction<Row extends { id: string; name: string }>(
  context: Context,
  rows: readonly Row[],
  task: (work: Work, row: Row) => Promise<unknown>,
): Promise<BulkResult> {
  const results: BulkResult['results'] = [];
  for (const row of rows) {
    let problem: string | null = null;
    try {
      await transact(context, (work) => task(work, row));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problem = error.message;
    }
    results.push({ id: row.id, name: row.name, problem });
    await letOthersIn();
  }
  return { results };
}

/** The outcome of deleting several records in one statement. `unnamed` stands for one that was not found. */
export function describeDeletions(
  ids: readonly string[],
  deleted: readonly { id: string; title: string }[],
  unnamed: string,
): BulkResult {
  const titles = new Map(deleted.map(({ id, title }) => [id, title]));
  return {
    results: ids.map((id) => ({
      id,
      name: titles.get(id) ?? unnamed,
      problem: titles.has(id) ? null : 'It was already deleted.',
    })),
  };
}
