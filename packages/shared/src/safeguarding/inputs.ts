import Joi from 'joi';
import * as field from '../input/fields';
import { type ConcernStatus, concernStatuses } from './rules';

export interface BackgroundCheckInput {
  clearedOn: string;
  expiresOn: string;
}

export const backgroundCheckInput = Joi.object<BackgroundCheckInput>({
  clearedOn: field.day('Cleared on').required(),
  expiresOn: field.day('Expires on').required(),
});

export interface ConductInput {
  text: string;
  /** Everyone has to accept the new words. */
  askAgain?: boolean;
  version?: number;
}

export const conductInput = Joi.object<ConductInput>({
  text: field.paragraphs('Code of conduct', 20_000).required(),
  askAgain: field.flag('Ask everyone to accept it again'),
  version: field.version,
});

export const acceptanceInput = Joi.object<{ version?: number }>({ version: field.version });

export interface ConcernInput {
  aboutUserId?: string;
  aboutName?: string | null;
  description: string;
}

export const concernInput = Joi.object<ConcernInput>({
  aboutUserId: field.id('Person'),
  aboutName: field.clearable(field.line('Name', 120)),
  description: field.paragraphs('A description').required(),
});

export interface ConcernUpdate {
  status?: ConcernStatus;
  note?: string | null;
  version?: number;
}

export const concernUpdate = Joi.object<ConcernUpdate>({
  status: field.choice('Status', concernStatuses),
  note: field.clearable(field.paragraphs('Note')),
  version: field.version,
});
