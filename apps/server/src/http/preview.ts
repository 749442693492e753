import type { Preview } from '@finlit/shared/api/preview';
import { joinDetails } from '@finlit/shared/text/details';
import { sql } from 'kysely';
import { Effects } from '../db/effects';
import { isAmong } from '../db/narrowing';
import type { Database } from '../db/tables';
import type { Work } from '../db/transact';
import { transact } from '../db/transact';
import { badFields, Problem } from './problem';

const mostExamples = 10;

/** Splits `preview` from the rest of a query. Where it cannot be honoured it is refused, so that nothing is saved by mistake. */
export function takePreviewFlag(query: unknown, isOffered: boolean): { isPreview: boolean; rest: object } {
  const { preview = 'false', ...rest } = query as { preview?: unknown };
  if (preview !== 'true' && preview !== 'false')
    throw badFields({ preview: 'Preview must be true or false.' });
  if (preview === 'true' && !isOffered) throw badFields({ preview: 'This request has no preview.' });
  return { isPreview: preview === 'true', rest };
}

/** Names are looked up once the change is undone, since it may have deleted the people whom it names. */
export async function describeEffects(db: Database, { effects, actorId }: Work): Promise<Preview> {
  const { stated } = effects;
  const userIds = stated.flatMap(({ affected }) =>
    affected.slice(0, mostExamples).flatMap(({ userId }) => userId ?? []),
  );
  const people = await db.selectFrom('users').select(['id', 'name']).where(isAmong('id', userIds)).execute();
  const names = new Map<string | undefined, string>(people.map(({ id, name }) => [id, name]));
  const consequences = stated.map(({ consequence, affected }) => {
    const count = consequence.countsPeople
      ? new Set(affected.map(({ userId }) => userId)).size
      : affected.length;
    return {
      code: consequence.code,
      text: consequence.say(count),
      isWarning: consequence.isWarning ?? false,
      count,
      examples: affected
        .slice(0, mostExamples)
        .map(({ userId, detail }) => joinDetails(names.get(userId), detail))
        .filter(Boolean),
    };
  });
  return {
    consequences: consequences.sort((one, other) => Number(other.isWarning) - Number(one.isWarning)),
    peopleTold: [...effects.toldIds].filter((id) => id !== actorId).length,
  };
}

class Undo {
  constructor(readonly work: Work) {}
}

/** Makes the real change in a transaction and undoes it, so that a preview cannot differ from what it previews. */
export async function previewChange(
  context: Parameters<typeof transact>[0],
  actorId: string | undefined,
  change: (trial: Work) => Promise<unknown>,
): Promise<Preview> {
  const outcome = await transact(context, async (work) => {
    const trial = { ...work, actorId };
    await change(trial);
    throw new Undo(trial);
  }).catch((thrown: unknown) => thrown);
  if (!(outcome instanceof Undo)) throw outcome;
  return describeEffects(context.db, outcome.work);
}

/** One of a change's transactions, inside its trial. If it is refused, the steps before it stand. */
export async function tryStep<Result>(trial: Work, task: (work: Work) => Promise<Result>): Promise<Result> {
  const effects = new Effects();
  await sql`savepoint step`.execute(trial.tx);
  try {
    const result = await task({ ...trial, effects });
    trial.effects.include(effects);
    return result;
  } catch (error) {
    if (error instanceof Problem) await sql`rollback to savepoint step`.execute(trial.tx);
    throw error;
  }
}
