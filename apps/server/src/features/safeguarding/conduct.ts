import type { Conduct } from '@finlit/shared/safeguarding/contract';
import type { ConductInput } from '@finlit/shared/safeguarding/inputs';
import { toInstant } from '@finlit/shared/time/units';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { conflict } from '../../http/problem';
import { updateVersioned } from '../../http/versions';

const untilEdited = [
  'Stay in sight. I will never be alone with a student, in a room, in a car or on a call.',
  'Keep contact about the program. I will copy staff or another cleared adult on messages, and I will not follow or message students on social media.',
  "Respect every student. I will not comment on anyone's body, background, beliefs or family finances, and I will never ask what a family earns.",
  'Teach, and never sell. I will not recommend an investment, promote a product, lend money or give personal gifts.',
  "Protect their privacy. I will not photograph students, or share their names or details outside the program, without staff's permission.",
  'Speak up. If I am worried about a student or about an adult, I will report it to staff the same day. If someone is in danger, I will call 911 first.',
].join('\n\n');

export async function readConduct(db: Database, userId: string): Promise<Conduct> {
  const code = await db.selectFrom('conductCode').select(['text', 'version']).executeTakeFirst();
  const acceptance = await db
    .selectFrom('conductAcceptances')
    .select('acceptedAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { text: untilEdited, version: 0, ...code, acceptedAt: toInstant(acceptance?.acceptedAt ?? null) };
}

export async function editConduct(
  work: Work,
  editorId: string,
  { text, askAgain, version }: ConductInput,
): Promise<Conduct> {
  const { tx } = work;
  const id = 'code';
  await insertUnlessPresent(tx, tx.insertInto('conductCode').values({ id, text }));
  await updateVersioned(work, 'conductCode', { id, version, thing: 'code of conduct' }, { text });
  if (askAgain) await tx.deleteFrom('conductAcceptances').execute();
  return readConduct(tx, editorId);
}

export async function acceptConduct(
  { tx, now }: Work,
  userId: string,
  versionRead: number | undefined,
): Promise<Conduct> {
  if (versionRead !== undefined && versionRead !== (await readConduct(tx, userId)).version)
    throw conflict('The code of conduct has just changed. Please read it again.');
  await insertUnlessPresent(tx, tx.insertInto('conductAcceptances').values({ userId, acceptedAt: now }));
  return readConduct(tx, userId);
}
