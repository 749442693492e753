import Joi from 'joi';
import * as field from '../input/fields';

export interface SchoolInput {
  name: string;
  city: string;
  timeZone: string;
  externalId?: string | null;
}

export const schoolInput = Joi.object<SchoolInput>({
  name: field.line('Name').required(),
  city: field.line('City', 100).required(),
  timeZone: field.timeZone().required(),
  externalId: field.clearable(field.line('Outside id', 64)),
});
