import { everywhereOnly } from '../../belonging/reach';
import { staff } from '../../http/access';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { listEntries } from './store';

export const auditFeature: Feature = {
  routes: [
    route('GET /audit', {
      access: staff,
      reach: everywhereOnly,
      handle: ({ db }, { viewer, query }) => listEntries(db, viewer.id, query),
    }),
  ],
};
