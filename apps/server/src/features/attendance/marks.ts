import type { ResponseOf } from '@finlit/shared/api/types';
import type { MarksInput } from '@finlit/shared/attendance/inputs';
import { latestFirst, timeOfMark } from '@finlit/shared/attendance/rules';
import { forUpdate, insertUnlessPresent, upsert } from '../../db/dialect';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { conflict } from '../../http/problem';
import { readClass, selectMarkable, toEntries } from './roster';

/** Works the standing marks out again from all that have arrived, so that the order of arrival never matters. */
async function settle({ tx }: Work, sessionId: string, userIds: string[]): Promise<void> {
  const marks = await tx
    .selectFrom('attendanceMarks')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('userId', 'in', userIds)
    .execute();
  const standing = new Map(
    marks
      .sort(latestFirst)
      .reverse()
      .map((mark) => [mark.userId, mark]),
  );
  for (const { userId, status, markedAt, markedById } of standing.values()) {
    const mark = { status, markedAt, markedById };
    await upsert(tx, tx.insertInto('attendance').values({ sessionId, userId, ...mark }), mark);
  }
}

export async function recordMarks(
  work: Work,
  sessionId: string,
  markedById: string,
  input: MarksInput,
): Promise<ResponseOf<'POST /sessions/:id/attendance'>> {
  const { tx, now } = work;
  if ((input.markedById ?? markedById) !== markedById)
    throw conflict('These marks were made under another account.', 'other-account');
  // Two devices that regain their signal together take turns here.
  await forUpdate(tx, tx.selectFrom('sessions').select('id').where('id', '=', sessionId)).execute();
  const session = await readClass(tx, sessionId);
  if (session.cancelled) throw conflict('That session was cancelled, so it has no attendance.', 'no-class');

  const named = [...new Set(input.marks.map(({ userId }) => userId))];
  const roster = selectMarkable(tx, session, now).where('users.id', 'in', named);
  const onRoster = (await roster.execute()).map(({ id }) => id);
  const sentAt = input.sentAt ? Date.parse(input.sentAt) : now;
  const rows = input.marks
    .filter(({ userId }) => onRoster.includes(userId))
    .map(({ id = newId(), userId, status, markedAt, replacesMarkAt }) => {
      const timing = {
        tappedAt: markedAt ? Date.parse(markedAt) : sentAt,
        replacesMarkAt: replacesMarkAt ? Date.parse(replacesMarkAt) : null,
      };
      return {
        id,
        sessionId,
        userId,
        status,
        markedById,
        markedAt: timeOfMark({ ...timing, sentAt, now }),
        receivedAt: now,
      };
    });
  if (rows.length > 0) {
    await insertUnlessPresent(tx, tx.insertInto('attendanceMarks').values(rows));
    await settle(work, sessionId, onRoster);
    work.effects.touch(onRoster);
  }
  return {
    entries: await toEntries(tx, sessionId, await roster.execute()),
    notOnRoster: named.filter((id) => !onRoster.includes(id)),
  };
}
