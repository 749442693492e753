import { countOf } from '@finlit/shared/text/counts';
import { everywhereOnly } from '../../belonging/reach';
import { staff } from '../../http/access';
import { route } from '../../http/route';
import { sendAgain } from './queue';
import { listEmails } from './states';

export const mailRoutes = [
  route('GET /emails', {
    access: staff,
    reach: everywhereOnly,
    handle: ({ db }, { query }) => listEmails(db, query),
  }),

  route('POST /emails/retries', {
    access: staff,
    reach: everywhereOnly,
    handle: (_, { body, write, noteForAudit }) =>
      write(async (work) => {
        const queued = await sendAgain(work, body);
        noteForAudit(countOf(queued, 'email'));
        return { queued };
      }),
  }),
];
