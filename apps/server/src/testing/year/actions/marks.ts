import { expect } from 'vitest';
import { type Dice, NothingToDo } from '../dice';
import { wasHeld } from '../model/attendance';
import type { Mark, Model, Session } from '../model/records';
import { mayTakeAttendance, rosterOf } from '../model/sessions';
import { minute } from '../model/time';
import { type Actions, idsOf, type Step, step } from '../step';
import { students } from './people';
import { nextSession } from './time';

function marking(model: Model, dice: Dice, session: Session, most: number): Step {
  // Someone who got her seat later may have sat in. Anyone else is left out.
  const markable = rosterOf(model, session, Infinity);
  const named = new Set([...dice.shuffle(markable).slice(0, most)]);
  if (named.size === 0 || dice.oneIn(4)) named.add(dice.pick(students(model)));
  const marks = [...named].map((student) => {
    const status: Mark = dice.pick(['present', 'present', 'present', 'absent', 'excused']);
    return { student, status };
  });
  const marker = dice.prefer(model.people, (person) => mayTakeAttendance(model, person, session));
  return step('POST /sessions/:id/attendance', {
    by: marker,
    says: `marks ${marks.map(({ student, status }) => `${student.name} ${status}`).join(', ')} at ${session.name}`,
    params: { id: session.id },
    body: { marks: marks.map(({ student, status }) => ({ userId: student.id, status })) },
    allowed: mayTakeAttendance(model, marker, session) && !session.cancelledAt,
    apply({ notOnRoster }) {
      expect(notOnRoster).toEqual(idsOf([...named].filter((student) => !markable.includes(student))));
      for (const { student, status } of marks)
        if (markable.includes(student)) session.marks.set(student, status);
    },
  });
}

export const markActions: Actions = {
  holdClass: {
    times: 14,
    plan(model, dice) {
      const session = nextSession(model);
      if (!session) throw new NothingToDo();
      model.now = session.startsAt + dice.pick([0, 20, 20, 90]) * minute;
      return marking(model, dice, session, dice.pick([1, 2, 9, 9]));
    },
  },

  correctMarks: {
    times: 3,
    plan(model, dice) {
      const begun = model.sessions.filter(({ startsAt }) => startsAt <= model.now);
      return marking(
        model,
        dice,
        dice.prefer(begun, (session) => wasHeld(model, session)),
        2,
      );
    },
  },
};
