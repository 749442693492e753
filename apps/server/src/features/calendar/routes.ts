import { toHttpRequest } from '@finlit/shared/api/request';
import { toInstant } from '@finlit/shared/time/units';
import { anyone, members } from '../../http/access';
import { route } from '../../http/route';
import { readSession } from '../schedule/public';
import { sessionEntry, writeCalendar } from './entries';
import { writeFeed } from './feed';
import { readFeedStatus, renewFeed, revokeFeed } from './service';

const feedKey = 'GET /calendar/:token/schedule.ics';

export const calendarRoutes = [
  route('GET /me/calendar-feed', {
    access: members,
    handle: ({ db }, { viewer }) => readFeedStatus(db, viewer.id),
  }),

  route('PUT /me/calendar-feed', {
    access: members,
    // Not `write`, which would keep the secret in the answer that it stores for a retry.
    handle: (context, { viewer, writeStep }) =>
      writeStep(async (work) => {
        const { path } = toHttpRequest(feedKey, { params: { token: await renewFeed(work, viewer.id) } });
        return { url: context.config.publicUrl + path, createdAt: toInstant(work.now) };
      }),
  }),

  route('DELETE /me/calendar-feed', {
    access: members,
    handle: (_, { viewer, write }) => write((work) => revokeFeed(work, viewer.id)),
  }),

  route(feedKey, {
    access: anyone,
    costly: true,
    handle: async (context, { params }) => ({ content: await writeFeed(context, params.token) }),
  }),

  route('GET /sessions/:id/calendar.ics', {
    access: members,
    async handle(context, { viewer, params }) {
      const session = await readSession(context.db, viewer, params.id, context.clock.now());
      return {
        content: writeCalendar({ events: [sessionEntry(context, session)] }),
        fileName: 'session.ics',
      };
    },
  }),
];
