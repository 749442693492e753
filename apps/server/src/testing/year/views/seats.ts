import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { cohortsOf } from '../model/cohorts';
import { hasEnded, reaches } from '../model/conditions';
import type { Model, Person, Registration } from '../model/records';
import { keepsSeat, placeInLine, registrationsIn, registrationsOf, seatsLeft, sizeOf } from '../model/seats';
import { everyRow, line, type View, view } from './view';

function expectedLines(model: Model, registrations: Registration[]): string[] {
  return registrations
    .filter(({ program }) => !program.archived)
    .map((one) =>
      line(`${one.student.name} ${one.status} in ${one.cohort?.name ?? one.program.name}`, {
        place: placeInLine(model, one),
        lapsed: one.lapsedFrom !== null,
        ended: hasEnded(model, one.program),
      }),
    );
}

function shownLines(model: Model, items: Enrollment[]): string[] {
  return items.map(({ userId, status, programId, cohortId, placeInLine, lapsed, programEnded }) =>
    line(`${model.nameOf(userId)} ${status} in ${model.nameOf(cohortId ?? programId)}`, {
      place: placeInLine,
      lapsed,
      ended: programEnded,
    }),
  );
}

function programsView(model: Model, by: Person, period?: 'past'): View {
  const programs = model.programs.filter(
    (program) =>
      !program.archived &&
      (by.role === 'staff' ? reaches(by, program.school) : by.school === program.school) &&
      (!period || hasEnded(model, program)),
  );
  return view('GET /programs', {
    by,
    of: period,
    query: { period },
    expected: programs
      .map((program) =>
        line(program.name, {
          at: program.school.name,
          seatsLeft: seatsLeft(model, program),
          pending: registrationsIn(model, program, 'pending').length,
          waitlisted: registrationsIn(model, program, 'waitlisted').length,
          cohorts: cohortsOf(model, program).map((cohort) => sizeOf(model, cohort)),
          open: program.open,
          ended: hasEnded(model, program),
        }),
      )
      .sort(),
    shows: ({ items }) =>
      items
        .map((program) =>
          line(model.nameOf(program.id), {
            at: program.schoolName,
            seatsLeft: program.seatsLeft,
            pending: program.pendingCount,
            waitlisted: program.waitlistCount,
            cohorts: program.cohorts.map(({ studentCount }) => studentCount),
            open: program.registrationOpen,
            ended: program.ended,
          }),
        )
        .sort(),
  });
}

export function seatViews(model: Model, by: Person): View[] {
  if (by.role !== 'staff')
    return [
      programsView(model, by),
      view('GET /me/enrollments', {
        by,
        expected: expectedLines(model, registrationsOf(model, by)).sort(),
        shows: ({ items }) => shownLines(model, items).sort(),
      }),
    ];
  const inReach = model.registrations.filter(({ program }) => reaches(by, program.school));
  return [
    programsView(model, by),
    programsView(model, by, 'past'),
    view('GET /enrollments', {
      by,
      query: everyRow,
      expected: {
        all: expectedLines(model, inReach).sort(),
        keepingSeats: expectedLines(
          model,
          inReach.filter((one) => keepsSeat(model, one)),
        ).sort(),
      },
      shows: ({ items }) => ({
        all: shownLines(model, items).sort(),
        keepingSeats: shownLines(
          model,
          items.filter((item) => item.keepsSeat),
        ).sort(),
      }),
    }),
  ];
}
