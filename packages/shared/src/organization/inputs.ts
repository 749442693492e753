import Joi from 'joi';
import * as field from '../input/fields';

export interface OrganizationInput {
  name: string;
  timeZone: string;
  /** Gets a copy of each email between an adult and a minor. */
  contactEmail?: string | null;
  version?: number;
}

export const organizationInput = Joi.object<OrganizationInput>({
  name: field.line('Name').required(),
  timeZone: field.timeZone().required(),
  contactEmail: field.clearable(field.email('Contact email')),
  version: field.version,
});
