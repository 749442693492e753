import {
  type AnyDatabase,
  addColumn,
  counter,
  createTable,
  id,
  longText,
  moment,
  optional,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await addColumn(db, 'signInCodes', 'codes', optional(longText));
  for (const name of ['codeHash', 'tries'])
    await db.schema.alterTable('signInCodes').dropColumn(name).execute();

  await addColumn(db, 'signIns', 'method', { ...text(16), initial: 'email' });
  await addColumn(db, 'signIns', 'device', optional(text(80)));
  await addColumn(db, 'signIns', 'lastUsedAt', optional(moment));

  await createTable(
    db,
    'signInCards',
    { userId: id, codeHash: id, expiresAt: moment },
    { primary: ['userId'], unique: [['codeHash']], indexes: [['expiresAt']] },
  );
  await createTable(db, 'reviewCodes', { codeHash: id, email: text(254) }, { primary: ['codeHash'] });

  await createTable(
    db,
    'secondSteps',
    {
      userId: id,
      secret: text(64),
      startedBy: id,
      turnedOnAt: optional(moment),
      lastCounter: counter,
      recoveryHashes: longText,
      failures: counter,
      failuresSince: moment,
    },
    { primary: ['userId'] },
  );
  await createTable(
    db,
    'secondStepPasses',
    { signInHash: id, userId: id, expiresAt: moment },
    { primary: ['signInHash'], indexes: [['userId'], ['expiresAt']] },
  );
  await createTable(db, 'secondStepRules', { role: text(16) }, { primary: ['role'] });
}
