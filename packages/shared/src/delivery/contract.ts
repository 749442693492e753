import { type Static, Type } from '@sinclair/typebox';
import Joi from 'joi';
import { Count, type Endpoints, Flag, Id, Instant, Nullable, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';
import { MailTrouble } from '../mail/contract';
import { deviceInput, releaseInput } from './inputs';

/** Its counts are of the last 24 hours. */
export const ChannelHealth = Type.Object({
  isSetUp: Flag,
  sent: Count,
  failed: Count,
  lastFault: Nullable(Text),
});
export type ChannelHealth = Static<typeof ChannelHealth>;

/** `failed` is those refused and those that expired. */
export const MailHealth = Type.Object({
  ...ChannelHealth.properties,
  expired: Count,
  waiting: Count,
  trouble: Nullable(MailTrouble),
});
export type MailHealth = Static<typeof MailHealth>;

export const QueueHealth = Type.Object({
  name: Text,
  /** Jobs that are due and have not started. */
  waiting: Count,
  /** Jobs whose last attempt failed, and which will run again by themselves. */
  retrying: Count,
  /** Jobs that will not run again until staff say so. */
  failed: Count,
  lastFault: Nullable(Text),
});
export type QueueHealth = Static<typeof QueueHealth>;

export const FailedJob = Type.Object({ id: Id, name: Text, attempts: Count, fault: Text, failedAt: Instant });
export type FailedJob = Static<typeof FailedJob>;

export const deliveryContract = {
  'GET /web-push/key': {
    summary: 'Read the key with which a browser subscribes, or null if Web Push is off',
    response: Type.Object({ key: Nullable(Text) }),
  },
  'POST /me/devices': { summary: 'Send my notifications to this device', body: deviceInput },
  'POST /devices/release': { summary: 'Stop sending notifications to this device', body: releaseInput },
  // A mail app's own Unsubscribe button posts a form (RFC 8058).
  'POST /unsubscribe/:token': {
    summary: 'Stop notification emails',
    upload: 'application/x-www-form-urlencoded',
  },
  'GET /delivery/health': {
    summary: 'Read the health of push, email and background work',
    response: Type.Object({ push: ChannelHealth, email: MailHealth, queues: Type.Array(QueueHealth) }),
  },
  'GET /delivery/failed-jobs': {
    summary: 'List failed jobs',
    query: field.pageQuery(),
    response: Page(FailedJob),
  },
  'POST /delivery/retries': {
    summary: 'Retry failed jobs',
    body: Joi.object<{ ids?: string[] }>({ ids: field.ids('Jobs').min(1) }),
    response: Type.Object({ retried: Count }),
  },
} as const satisfies Endpoints;
