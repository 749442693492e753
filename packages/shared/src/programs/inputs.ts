import Joi from 'joi';
import * as field from '../input/fields';

export const mostSeats = 100_000;
export const mostCohorts = 100;

export interface ProgramDetails {
  title: string;
  term: string;
  description?: string;
  capacity: number;
  registrationOpen?: boolean;
  startDate: string;
  endDate: string;
}

export interface ProgramInput extends ProgramDetails {
  schoolId: string;
}

export interface ProgramChanges extends Partial<ProgramInput> {
  version?: number;
}

const details = {
  schoolId: field.id('School'),
  title: field.line('Title'),
  term: field.line('Term', 100),
  description: field.paragraphs('Description').allow(''),
  capacity: field.wholeNumber('Capacity', 1, mostSeats),
  registrationOpen: field.flag('Registration open'),
  startDate: field.day('Start date'),
  endDate: field.day('End date'),
};

export const programInput = Joi.object<ProgramInput>(details).fork(
  ['schoolId', 'title', 'term', 'capacity', 'startDate', 'endDate'],
  (schema) => schema.required(),
);

export const programChanges = Joi.object<ProgramChanges>({ ...details, version: field.version });

interface TermRename {
  term: string;
  /** Where it is another term's name, the two are joined. */
  name: string;
}

export const termRename = Joi.object<TermRename>({
  term: field.line('Term').required(),
  name: details.term.label('New name').required(),
});

export const programJoin = Joi.object<{ intoId: string }>({ intoId: field.id('Program to keep').required() });

export const registrationSwitch = Joi.object<{ ids: string[]; registrationOpen: boolean }>({
  ids: field.ids('Programs').min(1).required(),
  registrationOpen: details.registrationOpen.required(),
});

export interface CohortInput {
  name: string;
  version?: number;
}

export const cohortInput = Joi.object<CohortInput>({
  name: field.line('Name').required(),
  version: field.version,
});

/** What is left out stays as in the original. */
export interface CopyInput {
  schoolIds?: string[];
  /** Every confirmed school that does not have the program in that term yet. */
  allSchools?: boolean;
  title?: string;
  term?: string;
  /** Sessions move by as many days as this does, and so does the end unless it is given. */
  startDate?: string;
  endDate?: string;
  registrationOpen?: boolean;
}

export const copyInput = Joi.object<CopyInput>({
  schoolIds: field.ids('Schools').min(1),
  allSchools: field.flag('All schools'),
  title: details.title,
  term: details.term,
  startDate: details.startDate,
  endDate: details.endDate,
  registrationOpen: details.registrationOpen,
});
