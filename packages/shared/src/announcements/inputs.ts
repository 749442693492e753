import Joi from 'joi';
import * as field from '../input/fields';
import type { Role } from '../people/roles';

/** People with one of the roles, in any of the schools, programs or cohorts. A part that is left out does not narrow it. */
export interface Audience {
  roles?: Role[];
  schoolIds?: string[];
  programIds?: string[];
  cohortIds?: string[];
}

// An empty list is refused, since reading it as "left out" would widen the audience to everyone.
export const audienceInput = Joi.object<Audience>({
  roles: field.roleList('Roles'),
  schoolIds: field.ids('Schools').min(1),
  programIds: field.ids('Programs').min(1),
  cohortIds: field.ids('Cohorts').min(1),
});

export interface AnnouncementInput {
  title: string;
  body: string;
  audience: Audience;
}

export const announcementInput = Joi.object<AnnouncementInput>({
  title: field.line('Title').required(),
  body: field.paragraphs('Message').required(),
  audience: audienceInput.required().label('Audience'),
});
