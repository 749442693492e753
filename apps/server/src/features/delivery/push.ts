import { day, minute, second } from '@finlit/shared/time/units';
import { transact, type Work } from '../../db/transact';
import { enqueue, type Job } from '../../jobs/job';
import type { PushFault } from '../../ports/push';
import { shorten } from '../notifications/public';
import { releaseDevice, selectLiveDevices } from './devices';
import { tally } from './health';
import { type Batch, dropUnsent, expiryOf, selectUnsent, wordingOf } from './letters';

const receiptDelay = 15 * minute;
const receiptLifetime = day;

interface Outcome {
  id: string;
  token: string;
  sentAt: number;
  fault: PushFault | null;
}

/** Closes deliveries. A phone that no longer has the app is forgotten, and does not count as a failure. */
async function settle(work: Work, outcomes: Outcome[], accepted: number): Promise<void> {
  for (const { id, token, sentAt, fault } of outcomes) {
    await work.tx.deleteFrom('deliveries').where('id', '=', id).execute();
    if (fault?.kind === 'gone') await releaseDevice(work, token, sentAt);
  }
  const faults = outcomes.flatMap(({ fault }) => (fault && fault.kind !== 'gone' ? [fault.reason] : []));
  await tally(work, 'push', accepted, faults);
}

export const receiptsJob: Job<Batch> = {
  kind: 'delivery.read-receipts',
  queue: 'push',
  async run(context, { batchId }) {
    const { db, push, clock } = context;
    const sent = await db
      .selectFrom('deliveries')
      .select(['id', 'token', 'ticketId', 'sentAt'])
      .where('batchId', '=', batchId)
      .where('ticketId', 'is not', null)
      .$narrowType<{ token: string; ticketId: string; sentAt: number }>()
      .execute();
    if (!push || sent.length === 0) return;
    const receipts = await push.receipts(sent.map(({ ticketId }) => ticketId));
    const outcomes = sent
      .filter(({ ticketId, sentAt }) => receipts.has(ticketId) || sentAt + receiptLifetime <= clock.now())
      .map((delivery) => ({ ...delivery, fault: receipts.get(delivery.ticketId) ?? null }));
    await transact(context, async (work) => {
      await settle(work, outcomes, 0);
      if (outcomes.length < sent.length)
        await enqueue(work, receiptsJob, { batchId }, { runAt: work.now + 4 * receiptDelay });
    });
  },
};

/** A retry sends only what Expo has not yet taken. */
export const pushJob: Job<Batch> = {
  kind: 'delivery.push',
  queue: 'push',
  async run(context, { batchId }) {
    const { db, push, clock } = context;
    const stillHers = selectLiveDevices(db, context).select(['devices.token', 'devices.userId']).as('live');
    const unsent = await selectUnsent(db, batchId)
      .innerJoin(stillHers, (join) =>
        join.onRef('live.token', '=', 'deliveries.token').onRef('live.userId', '=', 'deliveries.userId'),
      )
      .select('live.token')
      .execute();
    const sentAt = clock.now();
    const due = unsent.filter((delivery) => expiryOf(delivery) > sentAt);
    if (!push || due.length === 0) return dropUnsent(db, batchId);

    const tickets = await push.send(
      due.map((delivery) => {
        const { token, targetType, targetId, notificationId } = delivery;
        const { title, body } = wordingOf(delivery);
        return {
          to: token,
          // Even at four bytes a character, these keep a message within Expo's 4,096.
          title: shorten(title, 200),
          body: shorten(body, 500),
          data: { targetType, targetId, notificationId },
          ttl: Math.ceil((expiryOf(delivery) - sentAt) / second),
        };
      }),
    );

    const results = due.map(({ id, token }, index) => ({ id, token, sentAt, ticket: tickets[index] }));
    const taken = results.flatMap(({ id, ticket }) =>
      ticket && 'ticketId' in ticket ? [{ id, ...ticket }] : [],
    );
    const refused = results.flatMap(({ ticket, ...delivery }) =>
      ticket && 'kind' in ticket ? [{ ...delivery, fault: ticket }] : [],
    );
    await transact(context, async (work) => {
      for (const { id, ticketId } of taken)
        await work.tx.updateTable('deliveries').set({ ticketId, sentAt }).where('id', '=', id).execute();
      await settle(
        work,
        refused.filter(({ fault }) => fault.kind !== 'busy'),
        taken.length,
      );
      if (taken.length > 0) await enqueue(work, receiptsJob, { batchId }, { runAt: work.now + receiptDelay });
    });
    const busy = refused.find(({ fault }) => fault.kind === 'busy');
    if (busy) throw new Error(busy.fault.reason);
    await dropUnsent(db, batchId);
  },
};
