import { type Static, Type } from '@sinclair/typebox';
import Joi from 'joi';
import { Count, type Endpoints, Flag, Id, Instant, Nullable, OneOf, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';
import { emailKinds, emailStates } from './states';

/** The mail server is away, or will not send for us. What is queued waits. */
export const MailTrouble = Type.Object({ fault: Text, since: Instant });
export type MailTrouble = Static<typeof MailTrouble>;

/** The emails of one announcement or import that have not left. */
export const UnsentEmails = Type.Object({ waiting: Count, missed: Count });
export type UnsentEmails = Static<typeof UnsentEmails>;

export const Email = Type.Object({
  id: Id,
  kind: OneOf(emailKinds),
  /** Whom it is for or, for a guardian's form, the student. */
  userId: Id,
  name: Text,
  state: OneOf(emailStates),
  /** What the mail server last said. */
  fault: Nullable(Text),
  canSendAgain: Flag,
  /** When it ended or, while it waits, when it was queued. */
  at: Instant,
});
export type Email = Static<typeof Email>;

export interface EmailFilter {
  sourceId?: string;
  missed?: boolean;
  search?: string;
}

const sourceId = field.id('Announcement or import');

export const mailContract = {
  'GET /emails': {
    summary: "List an announcement's or an import's emails or, with neither, all that were missed",
    query: field.pageQuery<EmailFilter>({ sourceId, missed: field.flag('Missed'), search: field.search }),
    response: Page(Email),
  },
  'POST /emails/retries': {
    summary: 'Send missed emails again',
    body: Joi.object<{ ids?: string[]; sourceId?: string }>({ ids: field.ids('Emails').min(1), sourceId }),
    response: Type.Object({ queued: Count }),
  },
} as const satisfies Endpoints;
