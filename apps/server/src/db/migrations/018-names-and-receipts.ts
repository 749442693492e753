import {
  type AnyDatabase,
  addColumn,
  addIndex,
  counter,
  createTable,
  id,
  longText,
  optional,
  searchText,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await addColumn(db, 'schools', 'label', { ...text(400), initial: '' });
  await addColumn(db, 'schools', 'nameKey', { ...text(255), initial: '' });
  await addIndex(db, 'schools', ['nameKey']);

  await addColumn(db, 'imports', 'leftOut', counter);
  await addColumn(db, 'imports', 'details', optional(longText));
  await addColumn(db, 'imports', 'keyHash', optional(text(64)));
  await addColumn(db, 'imports', 'requestHash', optional(text(64)));
  await addIndex(db, 'imports', ['keyHash']);

  await addColumn(db, 'auditEntries', 'searchText', optional(searchText));
  await addColumn(db, 'auditEntries', 'touched', optional(text(1000)));
  await createTable(db, 'auditNames', { id, kind: text(16), name: text(1000), searchText });
}
