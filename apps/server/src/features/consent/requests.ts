import type { BulkResult } from '@finlit/shared/api/endpoint';
import type { StudentConsent } from '@finlit/shared/consent/contract';
import type { ConsentRequestInput, PaperFormInput } from '@finlit/shared/consent/inputs';
import { linkLifeDays, requestsPerStudent } from '@finlit/shared/consent/rules';
import { minorsBornSince } from '@finlit/shared/people/age';
import { isSameMailbox } from '@finlit/shared/people/mailbox';
import { day } from '@finlit/shared/time/units';
import { isProtected } from '../../belonging/standing';
import { forUpdate, insertUnlessPresent } from '../../db/dialect';
import { countForMailbox } from '../../db/mailbox-counts';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import type { Bit } from '../../db/values';
import { toBit } from '../../db/values';
import type { Viewer } from '../../db/viewers';
import { badFields, conflict, found } from '../../http/problem';
import { lockPrograms } from '../programs/public';
import { type Consent, recordDecision } from './decisions';
import { queueGuardianEmail } from './guardian-email';
import { findApplicable } from './own-consents';
import { wasEverRefused } from './refusals';
import { findRequirement, type Requirement } from './requirements';
import { toStudentConsents } from './students';

interface OpenConsent {
  student: { id: string; name: string; email: string };
  requirement: Requirement;
  consent: Consent;
}

/** Locks her, so that a no to another form is not missed, and then her row for this one, making it if there is none. */
async function openConsent({ tx, now }: Work, subjectId: string, userId: string): Promise<OpenConsent> {
  const protectedPerson = tx
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where('id', '=', userId)
    .where(isProtected('users', minorsBornSince(now)));
  const student = await forUpdate(tx, protectedPerson).executeTakeFirst();
  if (!student) throw badFields({ userId: 'Choose a student, or an alumna under 18.' });
  if (!(await findRequirement(tx, subjectId)))
    throw badFields({ subjectId: 'Choose a program or event that needs consent.' });
  const requirement = await findApplicable(tx, subjectId, userId, now);
  if (!requirement)
    throw badFields({
      userId:
        "She doesn't need this form. Check that it is required, and that she is registered or, for an event, verified.",
    });

  await insertUnlessPresent(
    tx,
    tx.insertInto('consents').values({ id: newId(), subjectId, userId, status: 'requested' }),
  );
  const hers = tx
    .selectFrom('consents')
    .selectAll()
    .where('userId', '=', userId)
    .where('subjectId', '=', subjectId);
  return { student, requirement, consent: await forUpdate(tx, hers).executeTakeFirstOrThrow() };
}

async function readBack({ tx, now }: Work, { student, consent }: OpenConsent): Promise<StudentConsent> {
  const row = await tx
    .selectFrom('consents')
    .selectAll()
    .where('id', '=', consent.id)
    .executeTakeFirstOrThrow();
  const [hers] = await toStudentConsents(
    tx,
    [{ ...row, consentId: row.id, id: student.id, name: student.name }],
    now,
  );
  return found(hers, 'consent form');
}

/** Any earlier link stops working at once. */
async function sendLink(
  work: Work,
  consent: Consent,
  guardianEmail: string,
  addressedByStaff: Bit,
): Promise<void> {
  const { tx, now } = work;
  await tx
    .updateTable('consents')
    .set({
      status: 'requested',
      guardianEmail,
      addressedByStaff,
      requestCount: consent.requestCount + 1,
      requestedAt: now,
      decidedAt: null,
      tokenHash: null,
      linkExpiresAt: now + linkLifeDays * day,
    })
    .where('id', '=', consent.id)
    .execute();
  await queueGuardianEmail(work, consent);
}

const alreadySigned = 'A guardian has already signed.';

/** How long a mailbox's requests for one form are counted. It outlasts any term. */
const requestMemory = 365 * day;

async function refuseWhatOnlyStaffMay(work: Work, { student, consent }: OpenConsent): Promise<void> {
  if (await wasEverRefused(work.tx, student.id, work.now))
    throw conflict(
      'A guardian has said no before, so only program staff can send this form. Please ask them.',
      'only-staff',
    );
  const { count } = await countForMailbox(
    work,
    student.email,
    `consent emails ${consent.subjectId}`,
    requestMemory,
  );
  if (Math.max(count, consent.requestCount + 1) > requestsPerStudent)
    throw conflict(
      `The limit is ${requestsPerStudent} emails for one form. Ask program staff for help, or for a paper form.`,
    );
}

export async function askGuardian(
  work: Work,
  asker: Viewer,
  input: ConsentRequestInput,
): Promise<StudentConsent> {
  const open = await openConsent(work, input.subjectId, input.userId ?? asker.id);
  const { student, consent } = open;
  if (isSameMailbox(input.guardianEmail, student.email))
    throw badFields({
      guardianEmail: "Use a parent's or guardian's address. It can't be the student's own.",
    });
  if (consent.status === 'signed') throw conflict(alreadySigned);
  const isStaff = asker.role === 'staff';
  if (!isStaff) await refuseWhatOnlyStaffMay(work, open);
  await sendLink(work, consent, input.guardianEmail, toBit(isStaff));
  return readBack(work, open);
}

export async function recordPaperForm(
  work: Work,
  { subjectId, userId, decision, guardianName }: PaperFormInput,
): Promise<StudentConsent> {
  await lockPrograms(work, [subjectId]);
  const open = await openConsent(work, subjectId, userId);
  const { requirement, consent } = open;
  if (decision === 'signed' && consent.status === 'signed') throw conflict(alreadySigned);
  await recordDecision(work, requirement, consent, {
    decision,
    guardianName,
    method: 'paper',
    textId: requirement.textId,
  });
  return readBack(work, open);
}

async function remind(work: Work, consent: Consent | undefined): Promise<string | null> {
  if (consent && consent.status !== 'requested') return 'Her guardian has already answered.';
  if (!consent?.guardianEmail) return "There is no guardian's address for her yet.";
  if (!(await findApplicable(work.tx, consent.subjectId, consent.userId, work.now)))
    return 'She no longer needs this form.';
  await sendLink(work, consent, consent.guardianEmail, consent.addressedByStaff);
  return null;
}

export async function remindGuardians(work: Work, subjectId: string, userIds: string[]): Promise<BulkResult> {
  const { tx } = work;
  if (!found(await findRequirement(tx, subjectId), 'consent form').required)
    throw conflict('This form is not required at the moment.');
  const consents = await forUpdate(
    tx,
    tx.selectFrom('consents').selectAll().where('subjectId', '=', subjectId).where('userId', 'in', userIds),
  ).execute();
  const people = await tx.selectFrom('users').select(['id', 'name']).where('id', 'in', userIds).execute();
  const results: BulkResult['results'] = [];
  for (const id of userIds) {
    const name = people.find((person) => person.id === id)?.name ?? 'Deleted account';
    results.push({
      id,
      name,
      problem: await remind(
        work,
        consents.find(({ userId }) => userId === id),
      ),
    });
  }
  work.effects.touch(results.flatMap(({ id, problem }) => (problem ? [] : id)));
  return { results };
}
