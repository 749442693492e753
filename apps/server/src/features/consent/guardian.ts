import type { GuardianForm } from '@finlit/shared/consent/contract';
import type { GuardianAnswer } from '@finlit/shared/consent/inputs';
import { linkLifeDays, statusOfConsent } from '@finlit/shared/consent/rules';
import { toInstant } from '@finlit/shared/time/units';
import { forUpdate } from '../../db/dialect';
import { readOrganization } from '../../db/organization';
import type { Database } from '../../db/tables';
import { hashToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { forbidden } from '../../http/access';
import { conflict, Problem } from '../../http/problem';
import { vouchedNameColumns, vouchedNameOf } from '../people/public';
import { lockPrograms } from '../programs/public';
import { type Consent, recordDecision } from './decisions';
import { findRequirement, type Requirement } from './requirements';

function selectByToken(db: Database, token: string) {
  return db.selectFrom('consents').selectAll().where('tokenHash', '=', hashToken(token));
}

interface OpenLink {
  consent: Consent;
  requirement: Requirement;
  form: GuardianForm;
}

/** The link alone says which student and which form it is for. It expires only while it is unanswered. */
async function openLink(db: Database, consent: Consent | undefined, now: number): Promise<OpenLink> {
  const requirement = consent && (await findRequirement(db, consent.subjectId));
  if (!consent || !requirement)
    throw new Problem(
      404,
      'This link no longer works. Use the newest email that we sent you, or contact program staff.',
    );
  const status = statusOfConsent(consent, now);
  if (status === 'expired')
    throw new Problem(
      403,
      `This link was good for ${linkLifeDays} days and has expired. Ask your student or program staff to send a new one.`,
      { code: 'expired' },
    );

  const decisions = db
    .selectFrom('consentDecisions')
    .select(['textId', 'guardianName'])
    .where('consentId', '=', consent.id);
  const answer =
    status === 'requested' ? undefined : await decisions.orderBy('id', 'desc').limit(1).executeTakeFirst();
  const textId = answer?.textId ?? requirement.textId;
  const { text } = await db
    .selectFrom('consentTexts')
    .select('text')
    .where('id', '=', textId)
    .executeTakeFirstOrThrow();
  const student = await db
    .selectFrom('users')
    .select(vouchedNameColumns)
    .where('id', '=', consent.userId)
    .executeTakeFirstOrThrow();
  // An event's form says where students will be, and she may have had it sent to herself.
  if (status === 'requested' && requirement.kind === 'event' && student.verifiedAt === null)
    throw forbidden('This form opens once program staff have confirmed who your student is.');
  const form = {
    organizationName: (await readOrganization(db)).name,
    studentName: vouchedNameOf(student) ?? student.name,
    title: requirement.title,
    text,
    textId,
    status,
    guardianName: answer?.guardianName ?? null,
    decidedAt: toInstant(consent.decidedAt),
  };
  return { consent, requirement, form };
}

interface Link {
  token: string;
  /** Read before the transaction, whose first step must be to lock the program and the student. */
  subjectId: string;
  userId: string;
}

export async function findLink(db: Database, token: string): Promise<Link> {
  const { subjectId = '', userId = '' } = (await selectByToken(db, token).executeTakeFirst()) ?? {};
  return { token, subjectId, userId };
}

async function lockLink(work: Work, { token, subjectId, userId }: Link): Promise<OpenLink> {
  const { tx, now } = work;
  await lockPrograms(work, [subjectId]);
  await forUpdate(tx, tx.selectFrom('users').select('id').where('id', '=', userId)).execute();
  return openLink(tx, await forUpdate(tx, selectByToken(tx, token)).executeTakeFirst(), now);
}

export async function readGuardianForm(db: Database, token: string, now: number): Promise<GuardianForm> {
  return (await openLink(db, await selectByToken(db, token).executeTakeFirst(), now)).form;
}

export async function answerForm(work: Work, link: Link, answer: GuardianAnswer): Promise<GuardianForm> {
  const { consent, requirement, form } = await lockLink(work, link);
  if (form.status !== 'requested') throw conflict('This form has already been answered.');
  if (answer.textId && answer.textId !== form.textId)
    throw conflict('The wording has just changed. Please read it again, then answer.');
  await recordDecision(work, requirement, consent, { ...answer, method: 'link', textId: form.textId });
  return readGuardianForm(work.tx, link.token, work.now);
}

export async function withdrawConsent(work: Work, link: Link): Promise<GuardianForm> {
  const { consent, requirement, form } = await lockLink(work, link);
  if (form.status !== 'signed') throw conflict('There is no signed consent to withdraw.');
  const { guardianName, textId } = form;
  await recordDecision(work, requirement, consent, {
    decision: 'withdrawn',
    method: 'link',
    guardianName,
    textId,
  });
  return readGuardianForm(work.tx, link.token, work.now);
}
