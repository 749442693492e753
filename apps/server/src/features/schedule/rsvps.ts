import type { PageOf } from '@finlit/shared/api/types';
import type { PageQuery } from '@finlit/shared/input/fields';
import { minorsBornSince } from '@finlit/shared/people/age';
import type { Role } from '@finlit/shared/people/roles';
import { isMeantFor, mayKnowDetails } from '../../belonging/sessions';
import { lacksConsent } from '../../belonging/standing';
import { goingToIt, hasTie, invitedToIt, selectPeopleOf } from '../../belonging/ties';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import type { Viewer } from '../../db/viewers';
import { readPage } from '../../http/paging';
import { conflict, found, Problem } from '../../http/problem';

export async function addRsvp({ tx, now }: Work, viewer: Viewer, sessionId: string): Promise<void> {
  const hers = tx
    .selectFrom('sessions')
    .select([
      'kind',
      'endsAt',
      'cancelledAt',
      'cohortId',
      'audience',
      lacksConsent(viewer.id, sessionId, minorsBornSince(now)).as('lacksConsent'),
      hasTie(invitedToIt, viewer.id).as('isInvited'),
    ])
    .where('id', '=', sessionId)
    .where(isMeantFor(viewer));
  const event = found(await hers.executeTakeFirst(), 'event');
  if (event.kind !== 'career_event') throw conflict("Your cohort's sessions need no RSVP.");
  if (event.cancelledAt !== null) throw conflict('This event was cancelled.');
  if (event.endsAt <= now) throw conflict('This event is over.');
  if (!event.isInvited) throw conflict("You're volunteering at this event, so you need no RSVP.");
  if (!mayKnowDetails(viewer, event))
    throw new Problem(403, 'You can RSVP once program staff have confirmed who you are.', {
      code: 'unverified',
    });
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
  now: number,
): Promise<PageOf<{ id: string; name: string; role: Role }>> {
  const going = selectPeopleOf(db, goingToIt(minorsBornSince(now)), [sessionId]).select([
    'users.id',
    'users.name',
    'users.role',
  ]);
  return readPage(going, query, { by: 'tie.createdAt', id: 'tie.userId' }, (row) => row);
}
