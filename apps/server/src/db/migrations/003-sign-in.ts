import { type AnyDatabase, counter, createTable, id, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'signInCodes',
    {
      email: text(254),
      codeHash: optional(text(128)),
      expiresAt: moment,
      tries: counter,
      sends: counter,
      sendsSince: moment,
      failures: counter,
      failuresSince: moment,
    },
    { primary: ['email'] },
  );
  await createTable(
    db,
    'signIns',
    { tokenHash: id, email: text(254), createdAt: moment, expiresAt: moment },
    { primary: ['tokenHash'], indexes: [['email'], ['expiresAt']] },
  );
  await createTable(db, 'setupLinks', { keyHash: id, expiresAt: moment }, { primary: ['keyHash'] });
  await createTable(
    db,
    'retiredClerkIds',
    { idHash: id, expiresAt: optional(moment) },
    { primary: ['idHash'], indexes: [['expiresAt']] },
  );
  await createTable(
    db,
    'clerkMirrors',
    { clerkId: id, email: text(254), role: text(16) },
    { primary: ['clerkId'] },
  );
}
