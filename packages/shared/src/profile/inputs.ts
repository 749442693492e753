import Joi from 'joi';
import * as field from '../input/fields';
import { type SignUpRole, signUpRoles } from '../people/roles';

export const personName = field.line('Name', 120);
export const gradYear = field.wholeNumber('Graduation year', 1950, 2100);
export const birthMonth = field.must(
  field.line('Birth month', 7),
  (value) => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(value),
  'Choose the month and type the four-digit year.',
);

export interface FirstProfileInput {
  name: string;
  role: SignUpRole;
  schoolId?: string | null;
  /** "My school isn't listed", in place of `schoolId`. */
  newSchool?: { name: string; city: string; timeZone: string };
  gradYear?: number | null;
  birthMonth: string;
}

export const firstProfileInput = Joi.object<FirstProfileInput>({
  name: personName.required(),
  role: field.choice('Role', signUpRoles).required(),
  schoolId: field.clearable(field.id('School')),
  newSchool: Joi.object({
    name: field.line('School name').required(),
    city: field.line('City', 100).required(),
    timeZone: field.timeZone().required(),
  }),
  gradYear: field.clearable(gradYear),
  birthMonth: birthMonth.required(),
});
