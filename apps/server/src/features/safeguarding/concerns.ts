import type { Concern } from '@finlit/shared/safeguarding/contract';
import type { ConcernInput, ConcernUpdate } from '@finlit/shared/safeguarding/inputs';
import { concernsPerDay } from '@finlit/shared/safeguarding/rules';
import { day, toInstant } from '@finlit/shared/time/units';
import type { InferResult } from 'kysely';
import { reaches } from '../../belonging/reach';
import { searchColumn } from '../../db/search';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import type { Viewer } from '../../db/viewers';
import { badFields, found, tooMany } from '../../http/problem';
import { updateVersioned } from '../../http/versions';
import { tellStaff } from '../notifications/public';

/** A staff member never sees a concern that is about her. */
export function selectConcerns(db: Database, reader: Viewer) {
  return db
    .selectFrom('concerns')
    .leftJoin('users as reporter', 'reporter.id', 'concerns.reporterId')
    .selectAll('concerns')
    .select('reporter.name as reporterName')
    .where((eb) => eb('aboutUserId', 'is', null).or('aboutUserId', '!=', reader.id))
    .where(reaches(reader, 'concern', 'concerns.id'));
}

export function toConcern(row: InferResult<ReturnType<typeof selectConcerns>>[number]): Concern {
  return {
    ...row,
    aboutAccountDeleted: row.aboutEmail !== null && row.aboutUserId === null,
    createdAt: toInstant(row.createdAt),
    closedAt: toInstant(row.closedAt),
  };
}

export async function readConcern(db: Database, reader: Viewer, id: string): Promise<Concern> {
  return toConcern(
    found(await selectConcerns(db, reader).where('concerns.id', '=', id).executeTakeFirst(), 'concern'),
  );
}

async function limitReports({ tx, now }: Work, reporterId: string): Promise<void> {
  const recent = await tx
    .selectFrom('concerns')
    .select('createdAt')
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', now - day)
    .execute();
  if (recent.length < concernsPerDay) return;
  const wait = Math.min(...recent.map(({ createdAt }) => createdAt)) + day - now;
  throw tooMany(
    `The limit is ${concernsPerDay} reports a day. Please speak to program staff or a teacher.`,
    wait,
  );
}

export async function reportConcern(
  work: Work,
  reporterId: string,
  input: ConcernInput,
): Promise<{ id: string; createdAt: string }> {
  const { tx, now } = work;
  await limitReports(work, reporterId);
  const about = await tx
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where('id', '=', input.aboutUserId ?? '')
    .executeTakeFirst();
  // The account may have been deleted while she was typing. With a name, her report still stands.
  if (input.aboutUserId && !about && !input.aboutName)
    throw badFields({ aboutUserId: "We couldn't find that person." });

  const id = newId();
  const aboutName = about?.name ?? input.aboutName;
  await tx
    .insertInto('concerns')
    .values({
      id,
      reporterId,
      aboutUserId: about?.id,
      aboutEmail: about?.email,
      aboutName,
      description: input.description,
      status: 'open',
      searchText: searchColumn(aboutName, input.description),
      createdAt: now,
    })
    .execute();
  const notice = { title: 'A concern was reported', body: 'Open it in the console.', targetId: id };
  await tellStaff(work, ['concern', id], { ...notice, targetType: 'concern' }, about?.id);
  return { id, createdAt: toInstant(now) };
}

export async function updateConcern(
  work: Work,
  author: Viewer,
  id: string,
  { status, note, version }: ConcernUpdate,
): Promise<Concern> {
  const { tx, now } = work;
  const before = await readConcern(tx, author, id);
  const movedTo = status === before.status ? undefined : status;
  if (!note && movedTo === 'closed') throw badFields({ note: 'Say what was done before you close it.' });
  if (!note && !movedTo) throw badFields({ note: 'Write a note, or change the status.' });

  const changes = movedTo ? { status: movedTo, closedAt: movedTo === 'closed' ? now : null } : {};
  await updateVersioned(work, 'concerns', { id, version, thing: 'concern' }, changes);
  await tx
    .insertInto('concernNotes')
    .values({ id: newId(), concernId: id, authorId: author.id, status: movedTo, text: note, createdAt: now })
    .execute();
  return readConcern(tx, author, id);
}
