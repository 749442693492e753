import type { SafetyPrompts } from '@finlit/shared/safeguarding/contract';
import { selectTeaching } from '../../belonging/teaching';
import type { Database } from '../../db/tables';
import type { Viewer } from '../../db/viewers';
import { findUnsignedConsents } from '../consent/public';
import { readClearance } from './clearances';

const nothing: SafetyPrompts = { mustAcceptConduct: false, check: null, consents: [] };

async function teaches(db: Database, userId: string): Promise<boolean> {
  const session = await selectTeaching(db)
    .select('sessionId')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
}

export async function readSafetyPrompts(
  db: Database,
  { id, role }: Viewer,
  now: number,
): Promise<SafetyPrompts> {
  if (role === 'student') return { ...nothing, consents: await findUnsignedConsents(db, id, now) };
  const { standing, expiresOn, conductAcceptedAt } = await readClearance(db, id, now);
  // Most alumnae never meet a student, and should not be nagged.
  const worksWithStudents =
    role === 'volunteer' || standing !== 'missing' || (role === 'alumna' && (await teaches(db, id)));
  if (!worksWithStudents) return nothing;
  return {
    ...nothing,
    mustAcceptConduct: conductAcceptedAt === null,
    check: standing === 'cleared' ? null : { standing, expiresOn },
  };
}
