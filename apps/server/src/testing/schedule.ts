import { hour, toInstant } from '@finlit/shared/time/units';
import type { Harness } from './harness';
import type { TestPerson } from './rows';

/** A New York cohort of two students, with a volunteer to assign and no sessions yet. */
export async function createClass(server: Harness) {
  const { add, clock, context } = server;
  const schoolId = await add.school();
  const program = await add.program(schoolId);
  const { cohortId } = program;
  const staff = await add.person('staff');
  const volunteer = await add.person('volunteer');
  const ana = await add.person('student', { schoolId });
  const bea = await add.person('student', { schoolId });
  const anasSeat = await add.seat(program, ana.id);
  await add.seat(program, bea.id);

  const timesIn = (milliseconds: number) => ({
    startsAt: toInstant(clock.now() + milliseconds),
    endsAt: toInstant(clock.now() + milliseconds + hour),
  });
  return {
    ...{ server, schoolId, program, cohortId, staff, volunteer, ana, bea, anasSeat, timesIn },
    addSession: (inMilliseconds: number, more: object = {}) =>
      staff.call('POST /sessions', {
        body: { kind: 'session', title: 'Budgets', cohortId, ...timesIn(inMilliseconds), ...more },
      }),
    addEvent: (inMilliseconds: number, more: object = {}) =>
      staff.call('POST /sessions', {
        body: {
          kind: 'career_event',
          title: 'Panel',
          audience: ['student'],
          ...timesIn(inMilliseconds),
          ...more,
        },
      }),
    /** What she has been told about sessions, oldest first. */
    noticesOf: (person: TestPerson) =>
      context.db
        .selectFrom('notifications')
        .select(['kind', 'title', 'body', 'targetId'])
        .where('userId', '=', person.id)
        .where('targetType', 'in', ['session', 'schedule'])
        .orderBy('id')
        .execute(),
  };
}
