import { type Static, Type } from '@sinclair/typebox';
import { Count, type Endpoints, Flag, Id, Instant, Nullable, OneOf, Page, Text } from '../api/endpoint';
import { Preview } from '../api/preview';
import { line, pageQuery } from '../input/fields';
import { UnsentEmails } from '../mail/contract';
import { importOptions } from './inputs';
import { importKinds, outcomes } from './names';

const counts = { created: Count, updated: Count, unchanged: Count };

/** What an import did. Once its reply has been sent, it no longer quotes the file or names anyone. */
export const ImportReceipt = Type.Object({
  ...counts,
  /** Rows are numbered as a spreadsheet numbers them. */
  problems: Type.Array(Type.Object({ row: Count, reason: Text })),
  /** The saved import. Null in a preview. */
  id: Nullable(Id),
  /** What was assumed, and what happens in sum. */
  notes: Type.Array(Text),
  /** What it does to seats and places that people already hold. */
  consequences: Preview.properties.consequences,
  /** People in the file who have neither signed in nor been invited. Counted on commit. */
  uninvited: Count,
});
export type ImportReceipt = Static<typeof ImportReceipt>;

export const ImportReport = Type.Object({
  ...ImportReceipt.properties,
  peopleTold: Count,
  /** How many of the problems are only rows that the file marks as no longer current. They stop no commit. */
  gone: Count,
  /** What may well be a mistake, though it stops nothing. */
  warnings: Type.Array(Text),
  /** False while the file lacks a column or a value, so that no row could be checked. */
  checked: Flag,
  /** The first rows of each outcome, starting with those that have a warning. */
  rows: Type.Array(
    Type.Object({ row: Count, name: Text, outcome: OneOf(outcomes), detail: Text, warning: Nullable(Text) }),
  ),
  columns: Type.Array(Type.Object({ title: Text, example: Text })),
  /** `column` counts from 1, and is 0 where the file has none. */
  fields: Type.Array(Type.Object({ name: Text, label: Text, column: Count })),
});
export type ImportReport = Static<typeof ImportReport>;

export const PastImport = Type.Object({
  id: Id,
  kind: OneOf(importKinds),
  ...counts,
  leftOut: Count,
  uninvited: Count,
  invited: Count,
  unsentEmails: UnsentEmails,
  createdAt: Instant,
});
export type PastImport = Static<typeof PastImport>;

export const ImportTerm = Type.Object({
  term: Text,
  programTitle: Text,
  schools: Count,
  /** It is the running term, or else the next. */
  current: Flag,
});
export type ImportTerm = Static<typeof ImportTerm>;

const upload = { query: importOptions, upload: '*/*', response: ImportReport } as const;

export const importsContract = {
  'POST /imports/schools': { summary: 'Import schools', ...upload },
  'POST /imports/people': { summary: 'Import people', ...upload },
  'POST /imports/postings': { summary: 'Import postings', ...upload },
  'GET /imports': {
    summary: 'List imports, newest first',
    // The key finds the import that she sent with it, when its reply was lost.
    query: pageQuery<{ idempotencyKey?: string }>({ idempotencyKey: line('Idempotency key', 200) }),
    response: Page(PastImport),
  },
  'GET /imports/:id': { summary: "Read an import's receipt", response: ImportReceipt },
  'GET /imports/progress': {
    summary: 'Read how far my import has got, from 0 to 1',
    response: Type.Object({ progress: Nullable(Type.Number()) }),
  },
  'GET /imports/terms': {
    summary: 'List the latest terms that people can be imported into',
    response: Type.Object({
      terms: Type.Array(ImportTerm),
    }),
  },
  'POST /imports/:id/invitations': {
    summary: 'Invite imported people',
    response: Type.Object({ invited: Count }),
  },
} as const satisfies Endpoints;
