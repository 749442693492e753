import type { ImportOptions } from '@finlit/shared/imports/inputs';
import type { ImportKind } from '@finlit/shared/imports/names';
import type { HarnessOptions } from './harness';
import { startTestServer } from './test-server';

/** A server, and a staff member who imports files of one kind. */
export async function startImporting(kind: ImportKind, options?: HarnessOptions) {
  const server = await startTestServer(options);
  const staff = await server.add.person('staff');
  const key = `POST /imports/${kind}` as const;
  const preview = (text: string, query: ImportOptions = {}) =>
    staff.call(key, { query, file: Buffer.from(text) });
  return {
    server,
    staff,
    preview,
    commit: (text: string, query: ImportOptions = {}) => preview(text, { ...query, commit: true }),
    send: (text: string, query: ImportOptions) => staff.send(key, { query, file: Buffer.from(text) }),
  };
}
