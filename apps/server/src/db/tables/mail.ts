import type { EmailKind, EmailState } from '@finlit/shared/mail/states';
import type { Generated } from 'kysely';

/** One email, waiting or done. It holds no address and none of the words. */
export interface EmailsTable {
  id: string;
  kind: EmailKind;
  /** The lowest leaves first. */
  priority: number;
  /** Whom it is for or, for a guardian's form, about. Null for a code, unless it missed someone with an account. */
  userId: string | null;
  /** What its letter is written from: a notification, a consent or a person. Null for a code. */
  aboutId: string | null;
  /** Where its state is shown: an announcement, an import or a consent. */
  sourceId: string | null;
  state: EmailState;
  attempts: Generated<number>;
  /** What the mail server last said, with no address in it. */
  fault: string | null;
  /** When it may next be tried. While a server is sending it, this is when its lease ends. */
  dueAt: number;
  expiresAt: number;
  /** Null while it waits. */
  settledAt: number | null;
  createdAt: number;
}

export interface MailTables {
  emails: EmailsTable;
  /** One row while the mail server is failing, and none once a message has left. */
  mailFaults: { id: 'smtp'; fault: string; since: number };
}
