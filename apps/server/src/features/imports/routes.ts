import type { ImportReport } from '@finlit/shared/imports/contract';
import { type ImportKind, importKinds, type Outcome } from '@finlit/shared/imports/names';
import { limits } from '@finlit/shared/limits';
import { countOf } from '@finlit/shared/text/counts';
import { toInstant } from '@finlit/shared/time/units';
import { everywhereOnly } from '../../belonging/reach';
import { staff } from '../../http/access';
import { readPage } from '../../http/paging';
import { found, Problem } from '../../http/problem';
import { type Route, route } from '../../http/route';
import { countUninvited, requestInvitations } from './invitations';
import { refuseOtherFiles } from './reading/file-kind';
import { importOnThread } from './thread';

/** Each staff member's running commit. It cannot be in the database, whose one writer the commit may be holding. */
const progressByStaff = new Map<string, number>();

class RefusedCommit extends Problem {
  constructor(private readonly report: ImportReport) {
    const { problems } = report;
    const first = problems.slice(0, 3).map(({ row, reason }) => `Row ${row}: ${reason}`);
    super(
      422,
      [`Nothing was imported, as the file has ${countOf(problems.length, 'problem')}.`, ...first].join(' '),
      { code: 'problem-rows' },
    );
  }

  override toJSON(): ReturnType<Problem['toJSON']> & Pick<ImportReport, Outcome | 'problems'> {
    const { unchanged, problems } = this.report;
    return { ...super.toJSON(), created: 0, updated: 0, unchanged, problems };
  }
}

function importRoute(kind: ImportKind): Route {
  return route(`POST /imports/${kind}`, {
    access: staff,
    reach: everywhereOnly,
    async handle({ config, clock }, { viewer, query, body }) {
      refuseOtherFiles(body);
      const report = await importOnThread(
        config,
        { kind, bytes: body, options: query, now: clock.now(), actorId: viewer.id },
        (share) => {
          if (query.commit) progressByStaff.set(viewer.id, share);
        },
      ).finally(() => query.commit && progressByStaff.delete(viewer.id));
      if (query.commit && !report.id) throw new RefusedCommit(report);
      return report;
    },
  });
}

export const importRoutes: Route[] = [
  ...importKinds.map(importRoute),

  route('GET /imports', {
    access: staff,
    reach: everywhereOnly,
    async handle({ db }, { query }) {
      const page = await readPage(
        db.selectFrom('imports').selectAll(),
        query,
        { by: 'id', id: 'id', descending: true },
        (row) => row,
      );
      const uninvited = await countUninvited(
        db,
        page.items.map(({ id }) => id),
      );
      return {
        ...page,
        items: page.items.map((row) => ({
          ...row,
          uninvited: uninvited.get(row.id) ?? 0,
          createdAt: toInstant(row.createdAt),
        })),
      };
    },
  }),

  route('GET /imports/progress', {
    access: staff,
    reach: everywhereOnly,
    handle: async (_, { viewer }) => ({ progress: progressByStaff.get(viewer.id) ?? null }),
  }),

  route('GET /imports/terms', {
    access: staff,
    reach: everywhereOnly,
    handle: async ({ db }) => ({
      terms: await db
        .selectFrom('programs')
        .select((eb) => [
          'term',
          'title as programTitle',
          eb.fn.count<number>('schoolId').distinct().as('schools'),
        ])
        .where('archivedAt', 'is', null)
        .groupBy(['term', 'title'])
        .orderBy((eb) => eb.fn.max('startDate'), 'desc')
        .limit(limits.largestPageSize)
        .execute(),
    }),
  }),

  route('POST /imports/:id/invitations', {
    access: staff,
    reach: everywhereOnly,
    async handle({ db }, { params, write, noteForAudit }) {
      found(
        await db.selectFrom('imports').select('id').where('id', '=', params.id).executeTakeFirst(),
        'import',
      );
      return write(async (work) => {
        const invited = await requestInvitations(work, params.id);
        noteForAudit(countOf(invited, 'person', 'people'));
        return { invited };
      });
    },
  }),
];
