import * as field from '../input/fields';
import { gradYear } from '../profile/inputs';
import { type Role, roles } from './roles';
import { type Standing, standings } from './standings';

export interface PeopleFilters {
  search?: string;
  /** One role, or several with commas between. */
  role?: string;
  schoolId?: string;
  gradYear?: number;
  standing?: Standing;
}

export const peopleQuery = field.pageQuery<PeopleFilters>({
  search: field.search,
  role: field.must(
    field.line('Role'),
    (value) => value.split(',').every((role) => roles.includes(role as Role)),
    '{#label} must be one of the choices.',
  ),
  schoolId: field.id('School'),
  gradYear,
  standing: field.choice('Status', standings),
});
