import { groupBy } from '@finlit/shared/lists/group-by';
import type { Role } from '@finlit/shared/people/roles';
import { countOf } from '@finlit/shared/text/counts';
import { selectMemberships } from '../../../belonging/membership';
import { joinCohort } from '../../../belonging/membership-changes';
import type { Work } from '../../../db/transact';
import type { Placements } from '../../enrollment/public';
import { enrollApproved, previewEnrollApproved } from '../../enrollment/public';
import type { ProgramRow } from '../../programs/public';
import type { RowResult, Setting } from '../importer';

export interface Member {
  /** A stand-in until a new person has been saved. */
  id: string;
  role: Role;
  program: ProgramRow | undefined;
  result: RowResult;
}

interface Placer {
  seat(programId: string, studentIds: string[]): Promise<Placements>;
  join(cohortId: string, userIds: string[]): Promise<void>;
  advance(share: number): void;
}

function noteChange({ result }: Member, detail: string): void {
  result.details.push(detail);
  if (result.outcome === 'unchanged') result.outcome = 'updated';
}

/** Volunteers and graduates take no seat. They join the chosen cohort, or else the first unless they are in one. */
async function placeAdults(
  { db, options }: Setting,
  programId: string,
  adults: Member[],
  placer: Placer,
): Promise<void> {
  const rows = await db
    .selectFrom('cohorts')
    .select(['id', 'name'])
    .where('programId', '=', programId)
    .where('archivedAt', 'is', null)
    .$if(Boolean(options.cohortId), (query) => query.where('id', '=', options.cohortId ?? ''))
    .orderBy('id')
    .execute();
  const [cohort] = rows;
  if (!cohort) return;
  const members = await selectMemberships(db)
    .select('membership.userId')
    .where(
      'membership.cohortId',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
  const present = new Set(members.map(({ userId }) => userId));
  const joining = adults.filter(({ id }) => !present.has(id));
  await placer.join(
    cohort.id,
    joining.map(({ id }) => id),
  );
  for (const member of joining) noteChange(member, `Joins ${cohort.name}`);
}

async function place(setting: Setting, members: Member[], placer: Placer): Promise<void> {
  const groups = groupBy(members, ({ program }) => program?.id ?? '');
  groups.delete('');
  const totals = { approved: 0, waitlisted: 0, unchanged: 0 };
  let done = 0;
  for (const [programId, group] of groups) {
    const adults = group.filter(({ role }) => role !== 'student');
    if (adults.length > 0) await placeAdults(setting, programId, adults, placer);
    const students = new Map(
      group.filter(({ role }) => role === 'student').map((member) => [member.id, member]),
    );
    if (students.size > 0) {
      const placements = await placer.seat(programId, [...students.keys()]);
      for (const fate of ['approved', 'waitlisted', 'unchanged'] as const) {
        totals[fate] += placements[fate].length;
        for (const member of placements[fate].flatMap((id) => students.get(id) ?? [])) {
          if (fate === 'unchanged') member.result.details.push('Her registration stays as it is');
          else
            noteChange(
              member,
              `${fate === 'approved' ? 'Enrolled' : 'Waitlisted'} at ${member.program?.schoolName}`,
            );
        }
      }
    }
    placer.advance(++done / groups.size);
  }
  const { notes } = setting.findings;
  if (totals.approved > 0) notes.push(`${countOf(totals.approved, 'student gets', 'students get')} a seat.`);
  if (totals.waitlisted > 0)
    notes.push(
      `${countOf(totals.waitlisted, 'student joins', 'students join')} a waitlist, as there are not enough seats.`,
    );
}

export function foreseePlaces(setting: Setting, members: Member[]): Promise<void> {
  const seat: Placer['seat'] = (programId, ids) =>
    previewEnrollApproved(setting.db, programId, ids, setting.now);
  return place(setting, members, { seat, join: async () => {}, advance: () => {} });
}

export function givePlaces(
  work: Work,
  setting: Setting,
  members: Member[],
  advance: Placer['advance'],
): Promise<void> {
  return place(setting, members, {
    seat: (programId, ids) => enrollApproved(work, programId, ids, setting.options.cohortId),
    join: (cohortId, ids) => joinCohort(work, cohortId, ids),
    advance,
  });
}
