import type { Invitation } from '@finlit/shared/programs/contract';
import { findClosure } from '@finlit/shared/programs/rules';
import { toNameKey } from '@finlit/shared/text/search';
import type { Database } from '../../db/tables';
import { found } from '../../http/problem';
import { followProgramId } from './absorb';
import { type ProgramRow, selectPrograms, toProgramState } from './store';

/** A poster outlives its program, so it leads on to one that is open there: of the same title if it can, and the soonest. */
export async function readInvitation(db: Database, id: string, now: number): Promise<Invitation> {
  const closureOf = (row: ProgramRow) => findClosure(toProgramState(row, now));
  const asked = selectPrograms(db).where('programs.id', '=', await followProgramId(db, id));
  const program = found(await asked.executeTakeFirst(), 'program');
  const closure = closureOf(program);
  if (closure === null) return { ...program, closure, openProgram: null };

  const atSchool = await selectPrograms(db)
    .where('programs.schoolId', '=', program.schoolId)
    .orderBy('programs.startDate')
    .orderBy('programs.id')
    .execute();
  const open = atSchool.filter((row) => closureOf(row) === null);
  const sameTitle = open.find(({ title }) => toNameKey(title) === toNameKey(program.title));
  return { ...program, closure, openProgram: sameTitle ?? open[0] ?? null };
}
