import type { ConsentDecision } from '@finlit/shared/consent/rules';
import type { Selectable } from 'kysely';
import type { ConsentsTable } from '../../db/tables/safeguarding';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { notify } from '../notifications/public';
import type { Requirement } from './requirements';

export type Consent = Selectable<ConsentsTable>;

interface Answer {
  decision: ConsentDecision;
  method: 'link' | 'paper';
  guardianName: string | null;
  textId: string;
}

/** The consent's row must be locked. */
export async function recordDecision(
  work: Work,
  requirement: Requirement,
  consent: Consent,
  answer: Answer,
): Promise<void> {
  const { tx, now } = work;
  const byLink = answer.method === 'link';
  await tx
    .updateTable('consents')
    // A paper form closes the emailed link, which may have gone to the wrong person.
    .set({ status: answer.decision, decidedAt: now, ...(!byLink && { tokenHash: null }) })
    .where('id', '=', consent.id)
    .execute();
  await tx
    .insertInto('consentDecisions')
    .values({
      ...answer,
      id: newId(),
      consentId: consent.id,
      guardianEmail: byLink ? consent.guardianEmail : null,
      createdAt: now,
    })
    .execute();
  await notify(work, [consent.userId], {
    kind: 'essential',
    title: 'Your guardian answered',
    body: `There is an update to your consent form for ${requirement.title}.`,
    targetType: requirement.kind === 'program' ? 'program' : 'session',
    targetId: requirement.id,
  });
}
