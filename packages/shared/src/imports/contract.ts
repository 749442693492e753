import { type Static, Type } from '@sinclair/typebox';
import { Count, type Endpoints, Flag, Id, Instant, Nullable, OneOf, Page, Text } from '../api/endpoint';
import { pageQuery } from '../input/fields';
import { importOptions } from './inputs';
import { importKinds, outcomes } from './names';

const counts = { created: Count, updated: Count, unchanged: Count };

export const ImportReport = Type.Object({
  ...counts,
  /** Rows are numbered as a spreadsheet numbers them. */
  problems: Type.Array(Type.Object({ row: Count, reason: Text })),
  /** The saved import. Null in a preview. */
  id: Nullable(Id),
  /** False while the file lacks a column or a value, so that no row could be checked. */
  checked: Flag,
  /** The first rows of each outcome. */
  rows: Type.Array(Type.Object({ row: Count, name: Text, outcome: OneOf(outcomes), detail: Text })),
  /** What was assumed or left out, and what deserves a second look. */
  notes: Type.Array(Text),
  columns: Type.Array(Type.Object({ title: Text, example: Text })),
  /** `column` counts from 1, and is 0 where the file has none. */
  fields: Type.Array(Type.Object({ name: Text, label: Text, column: Count })),
  /** People in the file who have neither signed in nor been invited. Counted on commit. */
  uninvited: Count,
});
export type ImportReport = Static<typeof ImportReport>;

export const PastImport = Type.Object({
  id: Id,
  kind: OneOf(importKinds),
  ...counts,
  uninvited: Count,
  createdAt: Instant,
});
export type PastImport = Static<typeof PastImport>;

const upload = { query: importOptions, upload: '*/*', response: ImportReport } as const;

export const importsContract = {
  'POST /imports/schools': { summary: 'Import schools', ...upload },
  'POST /imports/people': { summary: 'Import people', ...upload },
  'POST /imports/postings': { summary: 'Import postings', ...upload },
  'GET /imports': { summary: 'List imports, newest first', query: pageQuery(), response: Page(PastImport) },
  'GET /imports/progress': {
    summary: 'Read how far my import has got, from 0 to 1',
    response: Type.Object({ progress: Nullable(Type.Number()) }),
  },
  'GET /imports/terms': {
    summary: 'List the latest terms that people can be imported into',
    response: Type.Object({
      terms: Type.Array(Type.Object({ term: Text, programTitle: Text, schools: Count })),
    }),
  },
  'POST /imports/:id/invitations': {
    summary: 'Invite imported people',
    response: Type.Object({ invited: Count }),
  },
} as const satisfies Endpoints;
