import {
  type AnyDatabase,
  bit,
  counter,
  createTable,
  day,
  id,
  longText,
  moment,
  optional,
  searchText,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'backgroundChecks',
    { userId: id, clearedOn: day, expiresOn: day, warnedFor: optional(day) },
    { primary: ['userId'], indexes: [['expiresOn']] },
  );
  await createTable(db, 'conductCode', { id, text: longText, version: counter });
  await createTable(db, 'conductAcceptances', { userId: id, acceptedAt: moment }, { primary: ['userId'] });

  await createTable(db, 'consentTexts', { id, text: longText, createdAt: moment });
  await createTable(
    db,
    'consentRequirements',
    { id, kind: text(16), required: bit(1), textId: id, version: counter, createdAt: moment },
    { indexes: [['createdAt', 'id']] },
  );
  await createTable(
    db,
    'consents',
    {
      id,
      subjectId: id,
      userId: id,
      status: text(16),
      guardianEmail: optional(text(254)),
      requestCount: counter,
      requestedAt: optional(moment),
      tokenHash: optional(id),
      linkExpiresAt: optional(moment),
      decidedAt: optional(moment),
    },
    { unique: [['userId', 'subjectId'], ['tokenHash']], indexes: [['subjectId', 'status', 'userId']] },
  );
  await createTable(
    db,
    'consentDecisions',
    {
      id,
      consentId: id,
      decision: text(16),
      method: text(16),
      guardianName: optional(text(120)),
      guardianEmail: optional(text(254)),
      textId: id,
      createdAt: moment,
    },
    { indexes: [['consentId']] },
  );

  await createTable(
    db,
    'concerns',
    {
      id,
      reporterId: optional(id),
      aboutUserId: optional(id),
      aboutName: optional(text(120)),
      aboutEmail: optional(text(254)),
      description: longText,
      status: text(16),
      searchText,
      version: counter,
      createdAt: moment,
      closedAt: optional(moment),
    },
    { indexes: [['createdAt', 'id'], ['status', 'createdAt', 'id'], ['reporterId'], ['aboutUserId']] },
  );
  await createTable(
    db,
    'concernNotes',
    {
      id,
      concernId: id,
      authorId: id,
      status: optional(text(16)),
      text: optional(longText),
      createdAt: moment,
    },
    { indexes: [['concernId']] },
  );
}
