import { roles } from '@finlit/shared/people/roles';
import { type SqlBool, sql } from 'kysely';
import type { Database } from '../../db/tables';
import { inBatches, roleBits } from '../../db/values';
import { lacksEventConsent } from '../consent/public';
import { readAssignments } from './store';

const roleBitOfGuest = sql`case guest.role ${sql.join(
  roles.map((role) => sql`when ${sql.lit(role)} then ${sql.lit(roleBits[role])}`),
  sql` `,
)} end`;

/** A condition on `rsvps` and `sessions`. An RSVP stops counting while the event is not for her role, or consent is lacking. */
export const isStillInvited = sql<SqlBool>`(exists (select 1 from users as guest where guest.id = rsvps.userId
    and (guest.role = 'staff' or (sessions.audience & ${roleBitOfGuest}) <> 0))
  and not ${lacksEventConsent(sql.ref('rsvps.userId'), sql.ref('rsvps.sessionId'))})`;

/** Each person whom these sessions concern, with the ids of those that are hers: by cohort, assignment or RSVP. */
export async function readPeople(
  db: Database,
  sessionIds: readonly string[],
): Promise<Map<string, Set<string>>> {
  const people = new Map<string, Set<string>>();
  for (const batch of inBatches(sessionIds)) {
    const sessions = db.selectFrom('sessions').where('sessions.id', 'in', batch);
    const members = await sessions
      .innerJoin('cohortMembers', 'cohortMembers.cohortId', 'sessions.cohortId')
      .select(['sessions.id as sessionId', 'userId'])
      .execute();
    const volunteers = await readAssignments(db, batch);
    const going = await sessions
      .innerJoin('rsvps', 'rsvps.sessionId', 'sessions.id')
      .where(isStillInvited)
      .select(['sessionId', 'userId'])
      .execute();
    for (const { sessionId, userId } of [...members, ...volunteers, ...going])
      people.set(userId, (people.get(userId) ?? new Set<string>()).add(sessionId));
  }
  return people;
}
