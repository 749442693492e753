import { type Static, Type } from '@sinclair/typebox';
import { Count, type Endpoints, Flag, Id, Nullable, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';
import { schoolInput } from './inputs';

export const School = Type.Object({
  id: Id,
  name: Text,
  city: Text,
  timeZone: Text,
  externalId: Nullable(Text),
  active: Flag,
  version: Count,
});
export type School = Static<typeof School>;

export interface SchoolFilters {
  search?: string;
  active?: boolean;
}

export const schoolsContract = {
  'GET /schools': {
    summary: 'List schools',
    query: field.pageQuery<SchoolFilters>({ search: field.search, active: field.flag('Active') }),
    response: Page(School),
  },
  'POST /schools': { summary: 'Add a school', body: schoolInput, response: School, creates: true },
} as const satisfies Endpoints;
