import { anyReach, appliedInQuery, everywhereOnly } from '../../belonging/reach';
import { readOrganization } from '../../db/organization';
import { staff } from '../../http/access';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readMailTrouble } from '../mail/public';
import { readOverview } from './overview';
import { saveOrganization } from './store';

export const organizationFeature: Feature = {
  routes: [
    route('GET /organization', { access: staff, reach: anyReach, handle: ({ db }) => readOrganization(db) }),

    route('PUT /organization', {
      access: staff,
      reach: everywhereOnly,
      handle: (_, { body, write }) => write((work) => saveOrganization(work, body)),
    }),

    route('GET /overview', {
      access: staff,
      reach: appliedInQuery,
      handle: async ({ db, clock, disk, mailer }, { viewer }) => ({
        ...(await readOverview(db, viewer, clock.now())),
        diskSpace: await disk.readSpace(),
        mailTrouble: await readMailTrouble({ db, mailer }),
      }),
    }),
  ],
};
