import { countOf } from '@finlit/shared/text/counts';
import { overRecord, overRecords } from '../belonging/reach';
import type { Work } from '../db/transact';
import { setThreshold } from '../features/attendance/public';
import type { Feature } from '../features/feature';
import {
  cancelSessions,
  readChosen,
  readSession,
  readToCancel,
  readToRestore,
  restoreSessions,
} from '../features/schedule/public';
import { staff } from '../http/access';
import { route } from '../http/route';
import { findProgramsOf, withCertificateChanges } from './certificate-changes';

async function recount(
  work: Work,
  change: typeof cancelSessions,
  sessions: Parameters<typeof cancelSessions>[1],
): Promise<void> {
  await withCertificateChanges(work, await findProgramsOf(work, sessions), () => change(work, sessions));
}

/** Changes to which classes count, and to how many are needed. Each can give or take a certificate. */
export const countedClassesFlows: Feature = {
  routes: [
    route('DELETE /sessions/:id', {
      access: staff,
      reach: overRecord('session'),
      handle(_, { params, query, write, noteForAudit }) {
        if (query.scope === 'following') noteForAudit('and the rest of its series');
        return write(async (work) =>
          recount(work, cancelSessions, await readToCancel(work.tx, params.id, query.scope)),
        );
      },
    }),

    route('POST /sessions/cancel', {
      access: staff,
      reach: overRecords(({ body }) => ({ session: body.ids })),
      handle(_, { body, write, noteForAudit }) {
        noteForAudit(countOf(body.ids.length, 'session'));
        return write(async (work) => recount(work, cancelSessions, await readChosen(work.tx, body.ids)));
      },
    }),

    route('POST /sessions/:id/restore', {
      access: staff,
      reach: overRecord('session'),
      handle(_, { viewer, params, query, write, noteForAudit }) {
        if (query.scope === 'following') noteForAudit('and the rest of its series');
        return write(async (work) => {
          await recount(work, restoreSessions, await readToRestore(work.tx, params.id, query.scope));
          return readSession(work.tx, viewer, params.id, work.now);
        });
      },
    }),

    route('POST /sessions/restore', {
      access: staff,
      reach: overRecords(({ body }) => ({ session: body.ids })),
      handle(_, { body, write, noteForAudit }) {
        noteForAudit(countOf(body.ids.length, 'session'));
        return write(async (work) => recount(work, restoreSessions, await readChosen(work.tx, body.ids)));
      },
    }),

    route('PUT /programs/:id/attendance-threshold', {
      access: staff,
      reach: overRecord('program'),
      handle(_, { params: { id }, body, write, noteForAudit }) {
        noteForAudit(`${body.percent}%`);
        return write((work) => withCertificateChanges(work, [id], () => setThreshold(work, id, body)));
      },
    }),
  ],
};
