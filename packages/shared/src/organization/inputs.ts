import Joi from 'joi';
import * as field from '../input/fields';

export interface OrganizationInput {
  name: string;
  timeZone: string;
  version?: number;
}

export const organizationInput = Joi.object<OrganizationInput>({
  name: field.line('Name').required(),
  timeZone: field.timeZone().required(),
  version: field.version,
});
