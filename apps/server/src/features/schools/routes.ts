import { matchesSearch, toBit } from '../../db/values';
import { signedIn, staff } from '../../http/access';
import { readPage } from '../../http/paging';
import { route } from '../../http/route';
import { createSchool } from './service';
import { selectSchools, toSchool } from './store';

export const schoolRoutes = [
  route('GET /schools', {
    access: signedIn,
    handle({ db }, { viewer, query }) {
      let schools = selectSchools(db);
      if (viewer?.role !== 'staff')
        schools = schools.where((eb) => eb('active', '=', 1).or('id', '=', viewer?.schoolId ?? ''));
      if (query.search) schools = schools.where(matchesSearch('searchText', query.search));
      if (query.active !== undefined) schools = schools.where('active', '=', toBit(query.active));
      return readPage(schools, query, { by: 'searchText', id: 'id' }, toSchool);
    },
  }),

  route('POST /schools', {
    access: staff,
    handle: (_, { body, write }) => write((work) => createSchool(work, body)),
  }),
];
