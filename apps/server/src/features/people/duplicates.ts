import type { SqlBool } from 'kysely';
import { sql } from 'kysely';

/** The signs that a row of `users` named `other` is a second account of the one named `users`. */
export const duplicateSigns = {
  'same-mailbox': sql<SqlBool>`(other.mailbox = users.mailbox and other.id <> users.id)`,
  'same-name': sql<SqlBool>`(other.nameKey = users.nameKey and other.id <> users.id and other.mailbox <> users.mailbox
    and other.schoolId = users.schoolId)`,
};
