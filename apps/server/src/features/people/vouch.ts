import { countOf } from '@finlit/shared/text/counts';
import type { Consequence } from '../../db/effects';
import type { Work } from '../../db/transact';
import { verifyPeople } from './service';

const isVerifiedByIt: Consequence = {
  code: 'verifies',
  isWarning: true,
  say: (count) =>
    `This verifies ${countOf(count, 'person', 'people')}, who will then see who the students are and where they meet. Check the email first.`,
};

/** Putting someone in a cohort or a session vouches for her. Anyone can sign up under any name, so staff see her address. */
export async function vouchByAssigning(work: Work, userIds: readonly string[]): Promise<void> {
  const unverified = await work.tx
    .selectFrom('users')
    .select(['id as userId', 'email as detail'])
    .where('id', 'in', userIds)
    .where('verifiedAt', 'is', null)
    .execute();
  work.effects.state(isVerifiedByIt, unverified);
  await verifyPeople(work, userIds);
}
