import type { BulkResult } from '@finlit/shared/api/endpoint';
import type { StudentConsent } from '@finlit/shared/consent/contract';
import type { ConsentRequestInput, PaperFormInput } from '@finlit/shared/consent/inputs';
import {
  linkLifeDays,
  requestsPerStudent,
  statusOfConsent,
  studentMayAsk,
} from '@finlit/shared/consent/rules';
import { isSameMailbox } from '@finlit/shared/people/mailbox';
import { day } from '@finlit/shared/time/units';
import { forUpdate, insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import type { Viewer } from '../../db/viewers';
import { badFields, conflict, found } from '../../http/problem';
import { enqueue } from '../../jobs/job';
import { type Consent, recordDecision } from './decisions';
import { mailGuardian } from './jobs';
import { appliesTo } from './own-consents';
import { findRequirement, type Requirement, selectRequirements } from './requirements';
import { toStudentConsent } from './students';

export function findApplicable(
  db: Database,
  subjectId: string,
  userId: string,
): Promise<Requirement | undefined> {
  return selectRequirements(db).where('rule.id', '=', subjectId).where(appliesTo(userId)).executeTakeFirst();
}

interface OpenConsent {
  student: { id: string; name: string; email: string };
  requirement: Requirement;
  consent: Consent;
}

/** Locks her row for this form, making it if there is none. */
async function openConsent({ tx }: Work, subjectId: string, userId: string): Promise<OpenConsent> {
  const student = await tx
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where('id', '=', userId)
    .where('role', '=', 'student')
    .executeTakeFirst();
  if (!student) throw badFields({ userId: 'Choose a student.' });
  if (!(await findRequirement(tx, subjectId)))
    throw badFields({ subjectId: 'Choose a program or event that needs consent.' });
  const requirement = await findApplicable(tx, subjectId, userId);
  if (!requirement)
    throw badFields({
      userId: "She doesn't need this form. Check that it is required, and that she is registered.",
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
  return toStudentConsent({ ...row, consentId: row.id, id: student.id, name: student.name }, now);
}

/** Any earlier link stops working at once. */
async function sendLink(work: Work, consent: Consent, guardianEmail: string): Promise<void> {
  const { tx, now } = work;
  const requestCount = consent.requestCount + 1;
  await tx
    .updateTable('consents')
    .set({
      status: 'requested',
      guardianEmail,
      requestCount,
      requestedAt: now,
      decidedAt: null,
      tokenHash: null,
      linkExpiresAt: now + linkLifeDays * day,
    })
    .where('id', '=', consent.id)
    .execute();
  await enqueue(work, mailGuardian, { consentId: consent.id, requestCount });
}

const alreadySigned = 'A guardian has already signed.';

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
  if (asker.role !== 'staff') {
    if (!studentMayAsk(statusOfConsent(consent, work.now)))
      throw conflict('Your guardian has answered. Ask program staff to send the form again.');
    if (consent.requestCount >= requestsPerStudent)
      throw conflict(
        `The limit is ${requestsPerStudent} emails for one form. Ask program staff for help, or for a paper form.`,
      );
  }
  await sendLink(work, consent, input.guardianEmail);
  return readBack(work, open);
}

export async function recordPaperForm(
  work: Work,
  { subjectId, userId, decision, guardianName }: PaperFormInput,
): Promise<StudentConsent> {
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
  await sendLink(work, consent, consent.guardianEmail);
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
