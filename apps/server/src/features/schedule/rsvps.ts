import type { PageOf } from '@finlit/shared/api/types';
import type { PageQuery } from '@finlit/shared/input/fields';
import type { Role } from '@finlit/shared/people/roles';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import type { Viewer } from '../../db/viewers';
import { readPage } from '../../http/paging';
import { conflict, found } from '../../http/problem';
import { lacksEventConsent } from '../consent/public';
import { isStillInvited } from './people';
import { isMeantFor } from './visibility';

export async function addRsvp({ tx, now }: Work, viewer: Viewer, sessionId: string): Promise<void> {
  const hers = tx
    .selectFrom('sessions')
    .select(['kind', 'endsAt', 'cancelledAt', lacksEventConsent(viewer.id, sessionId).as('lacksConsent')])
    .where('id', '=', sessionId)
    .where(isMeantFor(viewer));
  const event = found(await hers.executeTakeFirst(), 'event');
  if (event.kind !== 'career_event') throw conflict("Your cohort's sessions need no RSVP.");
  if (event.cancelledAt !== null) throw conflict('This event was cancelled.');
  if (event.endsAt <= now) throw conflict('This event is over.');
  if (event.lacksConsent)
    throw conflict("This event needs your guardian's consent before you can RSVP.", 'needs-consent');
  await insertUnlessPresent(
    tx,
    tx.insertInto('rsvps').values({ sessionId, userId: viewer.id, createdAt: now }),
  );
}

export async function removeRsvp({ tx }: Work, userId: string, sessionId: string): Promise<void> {
  await tx.deleteFrom('rsvps').where('sessionId', '=', sessionId).where('userId', '=', userId).execute();
}

export function listRsvps(
  db: Database,
  sessionId: string,
  query: PageQuery,
): Promise<PageOf<{ id: string; name: string; role: Role }>> {
  const going = db
    .selectFrom('rsvps')
    .innerJoin('sessions', 'sessions.id', 'rsvps.sessionId')
    .innerJoin('users', 'users.id', 'rsvps.userId')
    .select(['users.id', 'users.name', 'users.role'])
    .where('rsvps.sessionId', '=', sessionId)
    .where(isStillInvited);
  return readPage(going, query, { by: 'rsvps.createdAt', id: 'rsvps.userId' }, (row) => row);
}
