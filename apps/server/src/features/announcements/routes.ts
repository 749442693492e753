import type { SentAnnouncement } from '@finlit/shared/announcements/contract';
import { countOf } from '@finlit/shared/text/counts';
import { toInstant } from '@finlit/shared/time/units';
import type { Selectable } from 'kysely';
import { isForVerifiedOnly, placesOf } from '../../belonging/audience';
import { everywhereOnly, overRecords } from '../../belonging/reach';
import { matchesSearch, searchColumn } from '../../db/search';
import type { AnnouncementsTable } from '../../db/tables/notifications';
import { newId } from '../../db/tokens';
import { members, staff } from '../../http/access';
import { readPage } from '../../http/paging';
import { badFields, found, notFound } from '../../http/problem';
import { route } from '../../http/route';
import { enqueue } from '../../jobs/job';
import { withUnsentEmails } from '../mail/public';
import { describeAudience } from './audience';
import { announceJob, noticeKey } from './jobs';

function toAnnouncement(row: Selectable<AnnouncementsTable>): Omit<SentAnnouncement, 'unsentEmails'> {
  const { id, title, body, audienceLabel, headCount, reached, finishedAt, createdAt } = row;
  return {
    id,
    title,
    body,
    audienceLabel,
    headCount,
    reached,
    finished: finishedAt !== null,
    createdAt: toInstant(createdAt),
  };
}

export const announcementRoutes = [
  route('GET /announcements', {
    access: staff,
    reach: everywhereOnly,
    async handle({ db }, { query }) {
      const all = db.selectFrom('announcements').selectAll();
      const matching = query.search ? all.where(matchesSearch('searchText', query.search)) : all;
      const page = await readPage(
        matching,
        query,
        { by: 'createdAt', id: 'id', descending: true },
        toAnnouncement,
      );
      return { ...page, items: await withUnsentEmails(db, page.items) };
    },
  }),

  route('GET /announcements/:id', {
    access: members,
    async handle({ db }, { viewer, params }) {
      const one = db.selectFrom('announcements').selectAll().where('id', '=', params.id);
      const herNotice = db
        .selectFrom('notifications')
        .select('notifications.id')
        .where('userId', '=', viewer.id)
        .where('uniqueKey', '=', noticeKey(params.id));
      const visible = viewer.reach === 'everywhere' ? one : one.where(({ exists }) => exists(herNotice));
      const row = found(await visible.executeTakeFirst(), 'announcement');
      if (!viewer.verified && isForVerifiedOnly(JSON.parse(row.audience))) throw notFound('announcement');
      return toAnnouncement(row);
    },
  }),

  route('POST /announcements/head-count', {
    access: staff,
    reach: overRecords(({ body }) => placesOf(body)),
    audited: false,
    handle: ({ db }, { body }) => describeAudience(db, body),
  }),

  route('POST /announcements', {
    access: staff,
    reach: overRecords(({ body }) => placesOf(body.audience)),
    async handle({ db }, { body: { title, body, audience }, write, noteForAudit }) {
      const size = await describeAudience(db, audience);
      if (size.headCount === 0) throw badFields({ audience: 'Nobody is in this audience yet.' });
      noteForAudit(countOf(size.headCount, 'person', 'people'));
      return write(async (work) => {
        const row = {
          ...size,
          id: newId(),
          title,
          body,
          audience: JSON.stringify(audience),
          reached: 0,
          lastUserId: '',
          finishedAt: null,
          searchText: searchColumn(title, size.audienceLabel, body),
          createdAt: work.now,
        };
        await work.tx.insertInto('announcements').values(row).execute();
        await enqueue(work, announceJob, { id: row.id });
        return { ...toAnnouncement(row), unsentEmails: { waiting: 0, missed: 0 } };
      });
    },
  }),
];
