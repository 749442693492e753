import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { dispatchJob } from './dispatch';
import { emailJobOfOldRelease, noticeLetters } from './email';
import { pushJobs, receiptsJob } from './push';
import { deliveryRoutes } from './routes';
import { makeWebPushKeys } from './web-push-keys';

export const deliveryFeature: Feature = {
  routes: deliveryRoutes,
  jobs: [dispatchJob, ...pushJobs.values(), receiptsJob, emailJobOfOldRelease],
  letters: noticeLetters,
  upgrades: [makeWebPushKeys],
  async erasePerson({ tx }, { id }) {
    for (const table of ['devices', 'deliveries', 'unsubscribeLinks'] as const)
      await tx.deleteFrom(table).where('userId', '=', id).execute();
  },
  // A token lets its holder push to the phone, so it stays out of a file that may be passed around.
  async exportPerson(db, { id }) {
    const devices = await db.selectFrom('devices').select('registeredAt').where('userId', '=', id).execute();
    return { devices: devices.map(({ registeredAt }) => ({ lastSeenAt: toInstant(registeredAt) })) };
  },
};
