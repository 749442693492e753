import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { countsFor, recordOf } from '../model/attendance';
import { lacksConsent, reaches } from '../model/conditions';
import type { Model, Person, Registration, Session } from '../model/records';
import { mayTakeAttendance, rosterOf } from '../model/sessions';
import { line, refused, type View, view } from './view';

type Facts = ReturnType<typeof recordOf>;

function recordLine(student: string, program: string, facts: Facts): string {
  const { attended, counted, ended, calledOff, completed, drifting } = facts;
  return line(`${student} in ${program}: ${attended} of ${counted}`, {
    ended,
    calledOff,
    completed,
    drifting,
  });
}

function recordsView(model: Model, seats: Registration[], only?: 'drifting' | 'completed') {
  return {
    expected: seats
      .map((seat) => ({ ...seat, facts: recordOf(model, seat) }))
      .filter(({ facts }) => !only || facts[only])
      .map(({ student, program, facts }) => recordLine(student.name, program.name, facts))
      .sort(),
    shows: ({ items }: { items: AttendanceRecord[] }) =>
      items
        .map((record) => recordLine(model.nameOf(record.userId), model.nameOf(record.programId), record))
        .sort(),
  };
}

function rosterView(model: Model, by: Person, session: Session): View {
  const expectedEntry = (student: Person): string =>
    line(student.name, {
      marked: session.marks.get(student),
      lacksConsent: lacksConsent(model, student, session.cohort?.program ?? session),
    });
  return view('GET /sessions/:id/attendance', {
    by,
    of: session.name,
    params: session,
    expected: mayTakeAttendance(model, by, session)
      ? rosterOf(model, session).map(expectedEntry).sort()
      : refused,
    shows: ({ items }) =>
      items
        .map((entry) =>
          line(model.nameOf(entry.id), { marked: entry.mark?.status, lacksConsent: entry.lacksConsent }),
        )
        .sort(),
  });
}

export function attendanceViews(model: Model, by: Person): View[] {
  const seats = model.registrations.filter(({ status }) => status === 'approved');
  const rosters = model.sessions.map((session) => rosterView(model, by, session));
  if (by.role === 'staff') {
    const inReach = seats.filter(({ program }) => reaches(by, program.school));
    const lists = ([undefined, 'drifting', 'completed'] as const).map((only) =>
      view('GET /attendance', { by, of: only, query: { only }, ...recordsView(model, inReach, only) }),
    );
    return [...lists, ...rosters];
  }
  const hers = seats.filter(({ student }) => student === by);
  return [
    view('GET /me/attendance', { by, ...recordsView(model, hers) }),
    view('GET /me/attendance/sessions', {
      by,
      expected: model.sessions
        .filter((session) => countsFor(model, by, session))
        .map((session) => line(session.name, { marked: session.marks.get(by) }))
        .sort(),
      shows: ({ items }) => items.map(({ id, status }) => line(model.nameOf(id), { marked: status })).sort(),
    }),
    ...rosters,
  ];
}
