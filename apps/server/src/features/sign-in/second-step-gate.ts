import { sql } from 'kysely';
import { preparedQuery } from '../../db/prepared';
import type { Database } from '../../db/tables';
import type { Identity } from '../../ports/identity';

const findFacts = preparedQuery((db, given: { userId: string; signInHash: string }) =>
  db.selectNoFrom(({ exists, selectFrom }) => [
    exists(
      selectFrom('secondSteps')
        .select('userId')
        .where('userId', '=', given.userId)
        .where('turnedOnAt', 'is not', null),
    ).as('isOn'),
    exists(
      selectFrom('secondStepRules')
        .select('role')
        .where('role', '=', sql.lit('staff' as const)),
    ).as('required'),
    exists(
      selectFrom('secondStepPasses')
        .select('userId')
        .where('signInHash', '=', given.signInHash)
        .where('userId', '=', given.userId),
    ).as('hasPassed'),
  ]),
);

/** She owes the step if she has it on, or must have, and this sign-in has not taken it. */
export async function readSecondStepFacts(
  db: Database,
  userId: string,
  signInHash: string,
): Promise<Record<'isOn' | 'required' | 'isOwed', boolean>> {
  const [row] = await findFacts(db, { userId, signInHash });
  const [isOn, required] = [Boolean(row?.isOn), Boolean(row?.required)];
  return { isOn, required, isOwed: isOn ? !row?.hasPassed : required };
}

/** Asked on each of a staff member's requests, so it holds for older sign-ins, for new staff, and under Clerk. */
export function withSecondStep(db: Database, identity: Identity): Identity {
  return {
    async authenticate(token) {
      const caller = await identity.authenticate(token);
      if (caller?.viewer?.role !== 'staff') return caller;
      const { isOwed } = await readSecondStepFacts(db, caller.viewer.id, caller.signInHash);
      return { ...caller, owesSecondStep: isOwed };
    },
  };
}
