import { overRecord, overRecords } from '../belonging/reach';
import {
  closeEnrollment,
  findSeatHolders,
  offerSeats,
  withdrawIneligible,
} from '../features/enrollment/public';
import type { Feature } from '../features/feature';
import {
  archiveCohort,
  archiveProgram,
  editProgram,
  lockPrograms,
  readCohort,
  readLiveProgram,
} from '../features/programs/public';
import { cancelCohortSessions } from '../features/schedule/public';
import { staff } from '../http/access';
import { route } from '../http/route';
import { copyProgram } from './copy-program';

/** Changes to a program that reach its seats, sessions or resources. */
export const programsFlows: Feature = {
  routes: [
    route('PATCH /programs/:id', {
      access: staff,
      reach: overRecord('program'),
      handle: (_, { params: { id }, body, write }) =>
        write(async (work) => {
          await lockPrograms(work, [id]);
          const before = await readLiveProgram(work.tx, id, work.now);
          await editProgram(work, before, body);
          // A later end date reopens it, and those who have since graduated or moved away give up their seats.
          if (before.ended) await withdrawIneligible(work, await findSeatHolders(work.tx, id));
          // Seats that freed after the end were offered to nobody, so a later end date offers them now.
          const offered = before.ended ? before.seatsLeft : 0;
          await offerSeats(
            work,
            id,
            offered + Math.max(0, (body.capacity ?? before.capacity) - before.capacity),
          );
          return readLiveProgram(work.tx, id, work.now);
        }),
    }),

    route('DELETE /programs/:id', {
      access: staff,
      reach: overRecord('program'),
      handle: (_, { params: { id }, write }) =>
        write(async (work) => {
          await lockPrograms(work, [id]);
          const program = await readLiveProgram(work.tx, id, work.now);
          await closeEnrollment(work, program);
          await cancelCohortSessions(
            work,
            program.cohorts.map((cohort) => cohort.id),
          );
          await archiveProgram(work, id);
        }),
    }),

    route('POST /programs/:id/copies', {
      access: staff,
      reach: overRecords(({ params, body }) => ({
        program: params.id,
        school: body.allSchools ? null : body.schoolIds,
      })),
      handle: (context, { params, body, writeEach }) => copyProgram(context, writeEach, params.id, body),
    }),

    route('DELETE /cohorts/:id', {
      access: staff,
      reach: overRecord('cohort'),
      async handle({ db }, { params, write }) {
        const cohort = await readCohort(db, params.id);
        return write(async (work) => {
          await lockPrograms(work, [cohort.programId]);
          await cancelCohortSessions(work, [cohort.id]);
          await archiveCohort(work, cohort);
        });
      },
    }),
  ],
};
