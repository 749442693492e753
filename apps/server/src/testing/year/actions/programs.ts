import type { Dice } from '../dice';
import { tellOfCertificates } from '../model/attendance';
import { cohortsOf, membersOf } from '../model/cohorts';
import { hasEnded, isRunning } from '../model/conditions';
import type { Cohort, Model, Program } from '../model/records';
import {
  active,
  lapseWhatNoLongerFits,
  registrationsIn,
  seatsLeft,
  setStatus,
  sizeOf,
  waiting,
} from '../model/seats';
import { cancel } from '../model/sessions';
import { addDays, day, dayAt, endOf } from '../model/time';
import { type Actions, staffFor, step } from '../step';

function pickProgram(model: Model, dice: Dice): Program {
  return dice.prefer(model.programs, (program) => isRunning(model, program));
}

const about = (program: Program) => ({ by: staffFor(program.school), params: { id: program.id } });

/** One that runs again takes back its certificates, and offers its free seats and those of people who have moved on. */
function changeLastDay(model: Model, program: Program, endDate: string): void {
  const hadEnded = hasEnded(model, program);
  tellOfCertificates(model, () => Object.assign(program, { endDate }));
  if (!hadEnded || hasEnded(model, program)) return;
  program.seatsOnOffer = seatsLeft(model, program);
  lapseWhatNoLongerFits(model);
  model.reached.add('a program reopened');
}

/** Gives whether any class was still to come. */
function archiveCohort(model: Model, cohort: Cohort): boolean {
  const coming = model.sessions.filter(
    (session) => session.cohort === cohort && session.startsAt > model.now && !session.cancelledAt,
  );
  cancel(model, coming);
  if (!hasEnded(model, cohort.program)) model.tell(membersOf(model, cohort));
  cohort.archivedAt = model.now;
  return coming.length > 0;
}

export const programActions: Actions = {
  changeCapacity: {
    times: 3,
    plan(model, dice) {
      const program = pickProgram(model, dice);
      const capacity = Math.max(1, program.capacity + dice.pick([-2, -1, 1, 1, 2]));
      return step('PATCH /programs/:id', {
        ...about(program),
        says: `changes the capacity of ${program.name} from ${program.capacity} to ${capacity}`,
        body: { capacity },
        allowed: !program.archived && capacity >= registrationsIn(model, program, 'approved').length,
        apply() {
          program.seatsOnOffer += Math.max(0, capacity - program.capacity);
          program.capacity = capacity;
        },
      });
    },
  },

  changeLastDay: {
    times: 2,
    plan(model, dice) {
      const program = dice.prefer(model.programs, (one) => endOf(one) > model.now - 30 * day);
      const endDate = addDays(dayAt(model.now, program.school.zone), dice.pick([-1, 0, 10, 20, 30]));
      return step('PATCH /programs/:id', {
        ...about(program),
        says: `changes the last day of ${program.name} from ${program.endDate} to ${endDate}`,
        body: { endDate },
        allowed: !program.archived && endDate >= program.startDate,
        apply: () => changeLastDay(model, program, endDate),
      });
    },
  },

  switchRegistration: {
    times: 2,
    plan(model, dice) {
      const closed = model.programs.filter((one) => !one.open && isRunning(model, one));
      const program = closed[0] ?? pickProgram(model, dice);
      const open = !program.open;
      return step('PATCH /programs/:id', {
        ...about(program),
        says: `${open ? 'opens' : 'closes'} registration for ${program.name}`,
        body: { registrationOpen: open },
        allowed: !program.archived,
        apply: () => Object.assign(program, { open }),
      });
    },
  },

  changeThreshold: {
    times: 1,
    plan(model, dice) {
      const program = dice.pick(model.programs);
      const threshold = dice.pick([50, 67, 100]);
      return step('PUT /programs/:id/attendance-threshold', {
        ...about(program),
        says: `asks for ${threshold}% attendance in ${program.name}`,
        body: { percent: threshold },
        apply: () => tellOfCertificates(model, () => Object.assign(program, { threshold })),
      });
    },
  },

  archiveProgram: {
    times: 1,
    plan(model, dice) {
      // The first program of each term is the busy one, and is spared until it is over.
      const program = dice.pick(
        model.programs.filter((one) => one.school !== model.schools[0] || hasEnded(model, one)),
      );
      return step('DELETE /programs/:id', {
        ...about(program),
        says: `archives ${program.name}`,
        allowed: !program.archived,
        apply() {
          const wasRunning = isRunning(model, program);
          if (wasRunning)
            model.tell(registrationsIn(model, program, ...active).map(({ student }) => student));
          for (const one of registrationsIn(model, program, ...waiting)) setStatus(model, one, 'withdrawn');
          for (const cohort of cohortsOf(model, program))
            cohort.calledOff = archiveCohort(model, cohort) && wasRunning;
          Object.assign(program, { archived: true, open: false });
        },
      });
    },
  },

  archiveCohort: {
    times: 1,
    plan(model, dice) {
      const isSpare = (cohort: Cohort): boolean =>
        !cohort.archivedAt && sizeOf(model, cohort) === 0 && cohortsOf(model, cohort.program).length > 1;
      const cohort = dice.prefer(model.cohorts, isSpare);
      return step('DELETE /cohorts/:id', {
        by: staffFor(cohort.program.school),
        says: `archives ${cohort.name}`,
        params: { id: cohort.id },
        allowed: isSpare(cohort),
        apply: () => archiveCohort(model, cohort),
      });
    },
  },
};
