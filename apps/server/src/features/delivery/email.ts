import { apiPrefix } from '@finlit/shared/api/request';
import { targetPath } from '@finlit/shared/notifications/targets';
import { readOrganization } from '../../db/organization';
import { transact } from '../../db/transact';
import type { Job } from '../../jobs/job';
import { describeFault } from '../../ports/faults';
import { type Mail, type Mailer, MailRefusal } from '../../ports/mailer';
import { tally } from './health';
import { type Batch, dropUnsent, expiryOf, selectUnsent, wordingOf } from './letters';
import { createUnsubscribeToken } from './unsubscribe';

/** Null where it was sent. One address's trouble is given back, so that it holds up no other. */
async function post(mailer: Mailer, mail: Mail): Promise<MailRefusal | null> {
  try {
    await mailer.send(mail);
    return null;
  } catch (error) {
    if (error instanceof MailRefusal) return error;
    throw error;
  }
}

/** Each email is ticked off as it goes, so a retry sends only the rest. */
export const emailJob: Job<Batch> = {
  kind: 'delivery.email',
  queue: 'mail',
  // Together these wait out a mail server that is down for nearly four hours.
  attempts: 7,
  async run(context, { batchId }) {
    const { db, mailer, clock, config } = context;
    const { name: sender } = await readOrganization(db);
    const unsent = await selectUnsent(db, batchId)
      .leftJoin('announcements', 'announcements.id', 'notifications.targetId')
      .select(['users.email', 'announcements.body as wholeBody'])
      .where('notifyByEmail', '=', 1)
      .execute();

    let deferred: MailRefusal | null = null;
    for (const delivery of unsent) {
      if (!mailer || expiryOf(delivery) <= clock.now()) continue;
      const { title, body } = wordingOf(delivery);
      const token = await transact(context, (work) => createUnsubscribeToken(work, delivery.userId));
      const refusal = await post(mailer, {
        to: delivery.email,
        subject: title,
        text: [
          delivery.wholeBody ?? body,
          config.publicUrl + targetPath(delivery.targetType, delivery.targetId),
          `-- \n${sender}\nTo stop these emails: ${config.publicUrl}/unsubscribe/${token}`,
        ].join('\n\n'),
        headers: {
          'List-Unsubscribe': `<${config.publicUrl}${apiPrefix}/unsubscribe/${token}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          'Auto-Submitted': 'auto-generated',
        },
      });
      if (refusal && !refusal.isFinal) {
        deferred = refusal;
        continue;
      }
      await transact(context, async (work) => {
        await work.tx.deleteFrom('deliveries').where('id', '=', delivery.id).execute();
        await tally(work, 'email', refusal ? 0 : 1, refusal ? [describeFault(refusal)] : []);
      });
    }
    if (deferred) throw deferred;
    await dropUnsent(db, batchId);
  },
};
