import Joi from 'joi';
import * as field from '../input/fields';
import { type PostingType, postingTypes } from './names';
import { afterHighSchool, type Eligibility, firstGrade } from './rules';

export interface PostingInput extends Partial<Eligibility> {
  title: string;
  employer: string;
  location: string;
  type: PostingType;
  /** Null, or left out, for a rolling deadline. */
  deadline?: string | null;
  applyUrl: string;
  description?: string | null;
  paid?: boolean | null;
  remote?: boolean;
}

export type PostingChanges = Partial<PostingInput> & { version?: number };

const grade = (label: string): Joi.AnySchema =>
  field.clearable(field.wholeNumber(label, firstGrade, afterHighSchool));
const age = (label: string): Joi.AnySchema => field.clearable(field.wholeNumber(label, 13, 99));

const fields = {
  title: field.line('Title'),
  employer: field.line('Employer'),
  location: field.line('Location'),
  type: field.choice('Type', postingTypes),
  deadline: field.day('Deadline').allow(null),
  applyUrl: field.link('Application link'),
  description: field.clearable(field.paragraphs('Description')),
  paid: field.flag('Paid').allow(null),
  remote: field.flag('Remote'),
  minGrade: grade('Lowest grade'),
  maxGrade: grade('Highest grade'),
  minAge: age('Youngest age'),
  maxAge: age('Oldest age'),
} satisfies field.FieldsOf<PostingInput>;

export const postingInput = Joi.object<PostingInput>(fields).fork(
  ['title', 'employer', 'location', 'type', 'applyUrl'],
  (schema) => schema.required(),
);

export const postingChanges = Joi.object<PostingChanges>({ ...fields, version: field.version });
