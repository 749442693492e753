import Joi from 'joi';
import * as field from '../input/fields';
import { type EnrollmentStatus, enrollmentStatuses } from './statuses';

export const registrationInput = Joi.object<{ programId: string }>({
  programId: field.id('Program').required(),
});

export interface EnrollmentChange {
  status: EnrollmentStatus;
  /** For an approval. Without it she joins the smallest cohort, or stays where she is. */
  cohortId?: string | null;
  version?: number;
}

const change = {
  status: field.choice('Status', enrollmentStatuses).required(),
  cohortId: field.clearable(field.id('Cohort')),
};

export const enrollmentChange = Joi.object<EnrollmentChange>({ ...change, version: field.version });

export interface BulkChange extends Omit<EnrollmentChange, 'version'> {
  ids: string[];
}

export const bulkChange = Joi.object<BulkChange>({
  ...change,
  ids: field.ids('Registrations').min(1).required(),
});
