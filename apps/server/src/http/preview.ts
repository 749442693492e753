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
export async function describeEffects(
  db: Database,
  { effects, actorId }: Pick<Work, 'effects' | 'actorId'>,
): Promise<Preview> {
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

class Undo<Result> {
  constructor(
    readonly effects: Effects,
    readonly result: Result,
  ) {}
}

type Transacting = Parameters<typeof transact>[0];

async function tryAndUndo<Result>(
  context: Transacting,
  actorId: string | undefined,
  change: (work: Work) => Promise<Result>,
): Promise<Undo<Result>> {
  const outcome = await transact(context, async (work) => {
    throw new Undo(work.effects, await change({ ...work, actorId }));
  }).catch((thrown: unknown) => thrown);
  if (!(outcome instanceof Undo)) throw outcome;
  return outcome;
}

/** Makes the real change in a transaction and undoes it, so that a preview cannot differ from what it previews. */
export async function previewChange(
  context: Transacting,
  actorId: string | undefined,
  change: (trial: Work) => Promise<unknown>,
): Promise<Preview> {
  const { effects } = await tryAndUndo(context, actorId, change);
  return describeEffects(context.db, { effects, actorId });
}

/** What a request that is being previewed works with. */
export interface Trial {
  db: Database;
  /** Stands in for one of its transactions. */
  step<Result>(task: (work: Work) => Promise<Result>): Promise<Result>;
  effects: Effects;
}

export type Previewer = (
  context: Transacting,
  actorId: string | undefined,
  change: (trial: Trial) => Promise<unknown>,
) => Promise<Preview>;

/** If it is refused, the steps before it stand. */
async function tryStep<Result>(trial: Work, task: (work: Work) => Promise<Result>): Promise<Result> {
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

/** Each step sees those before it. The request's database is the trial, so it cannot start a transaction that would last. */
export const previewAsOne: Previewer = (context, actorId, change) =>
  previewChange(context, actorId, (trial) =>
    change({ db: trial.tx, effects: trial.effects, step: (task) => tryStep(trial, task) }),
  );

/** For a long change whose steps do not depend on each other. Each is undone before the next, so no lock is held for long. */
export const previewStepByStep: Previewer = async (context, actorId, change) => {
  const effects = new Effects();
  await change({
    db: context.db,
    effects,
    async step(task) {
      const undone = await tryAndUndo(context, actorId, task);
      effects.include(undone.effects);
      return undone.result;
    },
  });
  return describeEffects(context.db, { effects, actorId });
};
