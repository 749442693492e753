import { staysIn } from './cohorts';
import { hasEnded, isRunning } from './conditions';
import type { Figures, Model, Person, Program, Registration, Session } from './records';
import { inOrder } from './sessions';
import { day } from './time';

export function wasHeld({ now }: Model, session: Session): boolean {
  return !session.cancelledAt && session.startsAt <= now;
}

/** Whose marks show that attendance was taken. An excuse from more than a day ahead does not. */
export function takenFor({ marks, markedAt, startsAt }: Session): Person[] {
  return [...marks.keys()].filter(
    (student) => marks.get(student) !== 'excused' || (markedAt.get(student) ?? 0) > startsAt - day,
  );
}

function hadSeatAt(model: Model, student: Person, { cohort, startsAt }: Session): boolean {
  return staysIn(model, cohort).some(
    ({ person, hasSeat, from, to }) => person === student && hasSeat && from <= startsAt && startsAt < to,
  );
}

/** She was marked at it, or else it is over, attendance was taken, and she had a seat in its cohort as it began. */
export function countsFor(model: Model, student: Person, session: Session): boolean {
  if (!wasHeld(model, session)) return false;
  if (session.marks.has(student)) return true;
  return takenFor(session).length > 0 && session.endsAt <= model.now && hadSeatAt(model, student, session);
}

export function tallyOf(model: Model, student: Person, programs: Program[]) {
  const classes = model.sessions.filter(
    (session) =>
      session.cohort && programs.includes(session.cohort.program) && countsFor(model, student, session),
  );
  const marks = inOrder(classes)
    .map((session) => session.marks.get(student) ?? 'absent')
    .filter((mark) => mark !== 'excused');
  const attended = marks.filter((mark) => mark === 'present').length;
  const threshold = Math.min(...programs.map((program) => program.threshold));
  return {
    attended,
    counted: marks.length,
    isEnough: attended > 0 && attended * 100 >= threshold * marks.length,
    missedLastTwo: marks.at(-1) === 'absent' && marks.at(-2) === 'absent',
  };
}

export function recordOf(model: Model, { student, program, status, cohort }: Registration) {
  const { attended, counted, isEnough, missedLastTwo } = tallyOf(model, student, [program]);
  const ended = hasEnded(model, program);
  const calledOff = cohort?.calledOff ?? false;
  return {
    attended,
    counted,
    ended,
    calledOff,
    completed: status === 'approved' && ended && !calledOff && isEnough,
    drifting: isRunning(model, program) && (missedLastTwo || (counted - attended >= 2 && !isEnough)),
  };
}

/** One entry for each program that she ever registered for. Classes that counted go on counting after she leaves. */
export function figuresOf(model: Model, student: Person): Figures[] {
  const byProgram = new Map<Program, Registration>();
  for (const registration of model.registrations)
    if (registration.student === student && byProgram.get(registration.program)?.status !== 'approved')
      byProgram.set(registration.program, registration);
  return [...byProgram].map(([program, registration]) => ({
    student,
    program,
    termThen: program.term,
    schoolThen: program.school.name,
    approved: registration.status === 'approved',
    ...recordOf(model, registration),
  }));
}

export function allFigures(model: Model): Figures[] {
  return [...model.figuresOfTheDeleted, ...model.people.flatMap((person) => figuresOf(model, person))];
}

export function totalsOf(figures: Figures[], { ofTerm = false, ofSchool = false }) {
  const whoIs = ({ student, termThen, schoolThen }: Figures): string =>
    [student.name, ofTerm && termThen, ofSchool && schoolThen].join();
  const sum = (value: (one: Figures) => number | boolean): number =>
    figures.reduce((total, one) => total + Number(value(one)), 0);
  return {
    studentsReached: new Set(figures.filter(({ attended }) => attended > 0).map(whoIs)).size,
    registered: figures.length,
    approved: sum(({ approved }) => approved),
    attended: sum(({ approved, attended }) => approved && attended > 0),
    completed: sum(({ completed }) => completed),
    sessionsAttended: sum(({ attended }) => attended),
    sessionsCounted: sum(({ counted }) => counted),
  };
}

/** Makes a change, and tells those of these people who gain or lose a certificate by it, unless it is no news. */
export function tellOfCertificates(model: Model, change: () => unknown, people = model.people): void {
  const earned = (): Registration[] => model.registrations.filter((one) => recordOf(model, one).completed);
  const before = earned();
  change();
  const after = earned();
  for (const one of model.registrations.filter(({ student }) => people.includes(student))) {
    const hasIt = after.includes(one);
    if (hasIt === before.includes(one) || (hasIt && (one.believesCertified || !one.student.verified)))
      continue;
    model.tell([one.student]);
    if (hasIt || one.believesCertified) one.believesCertified = hasIt;
  }
}
