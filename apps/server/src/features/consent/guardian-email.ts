import { linkLifeDays } from '@finlit/shared/consent/rules';
import { day } from '@finlit/shared/time/units';
import { forUpdate } from '../../db/dialect';
import { hashToken, newToken } from '../../db/tokens';
import { transact, type Work } from '../../db/transact';
import type { Job } from '../../jobs/job';
import type { Letter, LetterWriter, Sender } from '../../ports/letters';
import { replaceEmail } from '../mail/public';
import { mailableNameOf, vouchedNameColumns } from '../people/public';
import { findApplicable } from './own-consents';

export function queueGuardianEmail(
  work: Work,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  return replaceEmail(work, { kind: 'guardian-form', userId, aboutId: id, sourceId: id });
}

function lockUnanswered({ tx }: Work, consentId: string) {
  const consent = tx.selectFrom('consents').selectAll().where('id', '=', consentId);
  return forUpdate(tx, consent.where('status', '=', 'requested')).executeTakeFirst();
}

/** The link is made here, so that it is never stored, not even in the queue. A retry sends a new one. */
async function writeToGuardian(work: Work, consentId: string, sender: Sender): Promise<Letter | null> {
  const { tx, now } = work;
  const consent = await lockUnanswered(work, consentId);
  const requirement = consent && (await findApplicable(tx, consent.subjectId, consent.userId, now));
  if (!consent?.guardianEmail || !requirement) return null;
  const token = newToken();
  await tx
    .updateTable('consents')
    .set({ tokenHash: hashToken(token), linkExpiresAt: now + linkLifeDays * day })
    .where('id', '=', consentId)
    .execute();
  const student = await tx
    .selectFrom('users')
    .select(vouchedNameColumns)
    .where('id', '=', consent.userId)
    .executeTakeFirst();
  const name = (student && mailableNameOf(student)) ?? 'A student';
  const url = `${sender.publicUrl}/consent/${token}`;
  return {
    to: consent.guardianEmail,
    subject: `${sender.organizationName}: your consent is needed`,
    heading: 'Your consent is needed',
    paragraphs: [
      `${name} needs a parent's or guardian's consent for "${requirement.title}", run by ${sender.organizationName}.`,
      "Read the form, then sign or refuse. You don't need an account.",
    ],
    action: { label: 'Read the form', url },
    smallPrint: [
      `Please answer within ${linkLifeDays} days. Keep this email: if you sign, the same link lets you withdraw your consent later.`,
      'If you are not her parent or guardian, please ignore this email.',
    ],
    printed: `Consent form for ${consent.guardianEmail} is at ${url}`,
  };
}

export const guardianLetters: LetterWriter = {
  kinds: ['guardian-form'],
  async write(work, consentIds, sender) {
    const letters = new Map<string, Letter>();
    for (const id of consentIds) {
      const letter = await writeToGuardian(work, id, sender);
      if (letter) letters.set(id, letter);
    }
    return letters;
  },
};

/** 1.0.0 queued a guardian's email as this job. Any that it left is moved to the mail queue. */
export const guardianJobOfOldRelease: Job<{ consentId: string; requestCount: number }> = {
  kind: 'mail-guardian',
  queue: 'mail',
  run: (context, { consentId, requestCount }) =>
    transact(context, async (work) => {
      const consent = await lockUnanswered(work, consentId);
      if (consent?.requestCount === requestCount) await queueGuardianEmail(work, consent);
    }),
};
