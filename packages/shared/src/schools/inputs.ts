import Joi from 'joi';
import * as field from '../input/fields';

export interface SchoolInput {
  name: string;
  city: string;
  timeZone: string;
  externalId?: string | null;
  /** False keeps it off the list until it is confirmed. */
  active?: boolean;
}

const schoolFields = {
  name: field.line('Name'),
  city: field.line('City', 100),
  timeZone: field.timeZone(),
  externalId: field.clearable(field.line('Outside id', 64)),
};

export const schoolInput = Joi.object<SchoolInput>({ ...schoolFields, active: field.flag('Active') }).fork(
  ['name', 'city', 'timeZone'],
  (schema) => schema.required(),
);

export interface SchoolChanges extends Partial<Omit<SchoolInput, 'active'>> {
  version?: number;
}

export const schoolChanges = Joi.object<SchoolChanges>({ ...schoolFields, version: field.version });

export const mergeInput = Joi.object<{ intoId: string }>({ intoId: field.id('School to keep').required() });
