import { expiryWarningDays } from '@finlit/shared/safeguarding/rules';
import { addDays } from '@finlit/shared/time/days';
import { formatDay } from '@finlit/shared/time/format';
import { minute } from '@finlit/shared/time/units';
import { readToday } from '../../db/organization';
import { withRest } from '../../db/pace';
import { transact, type Work } from '../../db/transact';
import type { Job } from '../../jobs/job';
import { notify, tellStaff } from '../notifications/public';

async function warn(work: Work, { userId, expiresOn }: { userId: string; expiresOn: string }): Promise<void> {
  await work.tx
    .updateTable('backgroundChecks')
    .set({ warnedFor: expiresOn })
    .where('userId', '=', userId)
    .execute();
  const about = { targetId: userId, uniqueKey: `check:${userId}:${expiresOn}` };
  await notify(work, [userId], {
    ...about,
    kind: 'essential',
    targetType: 'profile',
    title: 'Your background check expires soon',
    body: `It is good through ${formatDay(expiresOn)}. Contact program staff to renew it.`,
  });
  await tellStaff(work, ['person', userId], {
    ...about,
    targetType: 'person',
    title: 'A background check expires soon',
    body: `It is good through ${formatDay(expiresOn)}. Open this to see whose it is.`,
  });
}

export const warnOfExpiry: Job = {
  kind: 'warn-of-expiring-checks',
  queue: 'upkeep',
  every: 10 * minute,
  async run(context) {
    const today = await readToday(context.db, context.clock.now());
    const due = await context.db
      .selectFrom('backgroundChecks')
      .select(['userId', 'expiresOn'])
      .where((eb) => eb.between('expiresOn', today, addDays(today, expiryWarningDays)))
      .where((eb) => eb('warnedFor', 'is', null).or('warnedFor', '!=', eb.ref('expiresOn')))
      .execute();
    for (const check of due) await withRest(() => transact(context, (work) => warn(work, check)));
  },
};
