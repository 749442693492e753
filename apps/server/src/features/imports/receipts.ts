// What is kept of an import: counts, and why rows were left out. Nothing that was in a cell, and nobody's name.

import type { ImportReceipt, PastImport } from '@finlit/shared/imports/contract';
import { groupBy } from '@finlit/shared/lists/group-by';
import { toInstant } from '@finlit/shared/time/units';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/tables';
import { hashToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { withUnsentEmails } from '../mail/public';
import type { ImportTask } from './importer';
import { countInvited, countUninvited } from './invitations';
import { withoutQuotes } from './reading/values';

interface Details extends Pick<ImportReceipt, 'notes' | 'consequences'> {
  leftOut: { reason: string; rows: number[] }[];
}

export function hashKey(actorId: string, idempotencyKey: string): string {
  return hashToken(JSON.stringify([actorId, idempotencyKey]));
}

/** The same key with another file, or other options, is a new import. */
function hashAttempt({ actorId, idempotencyKey, kind, options, file }: ImportTask) {
  if (!idempotencyKey) return undefined;
  return {
    keyHash: hashKey(actorId, idempotencyKey),
    requestHash: hashToken(JSON.stringify([idempotencyKey, kind, options, file.md5])),
  };
}

export async function saveReceipt(
  { tx, now }: Work,
  task: ImportTask,
  {
    id,
    created,
    updated,
    unchanged,
    problems,
    notes,
    consequences,
  }: Omit<ImportReceipt, 'uninvited'> & { id: string },
): Promise<void> {
  const details: Details = {
    notes,
    consequences: consequences.map((consequence) => ({ ...consequence, examples: [] })),
    leftOut: [...groupBy(problems, ({ reason }) => withoutQuotes(reason))].map(([reason, rows]) => ({
      reason,
      rows: rows.map(({ row }) => row),
    })),
  };
  const counts = { created, updated, unchanged, leftOut: problems.length };
  await tx
    .insertInto('imports')
    .values({
      id,
      kind: task.kind,
      ...counts,
      ...hashAttempt(task),
      details: JSON.stringify(details),
      createdAt: now,
    })
    .execute();
}

export async function findReceipt(db: Database, id: string): Promise<ImportReceipt | undefined> {
  const row = await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return undefined;
  const { leftOut = [], notes = [], consequences = [] }: Partial<Details> = JSON.parse(row.details ?? '{}');
  return {
    ...row,
    notes,
    consequences,
    problems: leftOut
      .flatMap(({ reason, rows }) => rows.map((number) => ({ row: number, reason })))
      .sort((one, other) => one.row - other.row),
    uninvited: (await countUninvited(db, [id])).get(id) ?? 0,
  };
}

/** The receipt of this very request, if it was saved before and its reply was lost. */
export async function findEarlierReceipt(db: Database, task: ImportTask): Promise<ImportReceipt | undefined> {
  const attempt = hashAttempt(task);
  const row =
    attempt &&
    (await db
      .selectFrom('imports')
      .select('id')
      .where((eb) => eb.and(attempt))
      .executeTakeFirst());
  return row && findReceipt(db, row.id);
}

export function selectImports(db: Database) {
  return db
    .selectFrom('imports')
    .select(['id', 'kind', 'created', 'updated', 'unchanged', 'leftOut', 'createdAt']);
}

export async function toPastImports(
  db: Database,
  rows: InferResult<ReturnType<typeof selectImports>>,
): Promise<PastImport[]> {
  const ids = rows.map(({ id }) => id);
  const uninvited = await countUninvited(db, ids);
  const invitations = await countInvited(db, ids);
  return (await withUnsentEmails(db, rows)).map(({ unsentEmails, ...row }) => {
    const { invited = 0, unqueued = 0 } = invitations.find(({ importId }) => importId === row.id) ?? {};
    return {
      ...row,
      uninvited: uninvited.get(row.id) ?? 0,
      invited,
      unsentEmails: { ...unsentEmails, waiting: unsentEmails.waiting + unqueued },
      createdAt: toInstant(row.createdAt),
    };
  });
}
