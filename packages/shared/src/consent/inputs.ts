import Joi from 'joi';
import * as field from '../input/fields';
import { type ConsentDecision, consentDecisions } from './rules';

export interface RequirementInput {
  text: string;
  /** True unless given. */
  required?: boolean;
  version?: number;
}

export const requirementInput = Joi.object<RequirementInput>({
  text: field.paragraphs('Consent text', 20_000).required(),
  required: field.flag('Consent is required'),
  version: field.version,
});

export interface ConsentRequestInput {
  /** A program or an event. */
  subjectId: string;
  /** Staff name the student. A student asks for herself. */
  userId?: string;
  guardianEmail: string;
}

const subjectId = field.id('Program or event').required();
const guardianName = field.line('Full name', 120).required();

export const consentRequestInput = Joi.object<ConsentRequestInput>({
  subjectId,
  userId: field.id('Student'),
  guardianEmail: field.email("Guardian's email").required(),
});

export interface PaperFormInput {
  subjectId: string;
  userId: string;
  decision: ConsentDecision;
  guardianName: string;
}

export const paperFormInput = Joi.object<PaperFormInput>({
  subjectId,
  userId: field.id('Student').required(),
  decision: field.choice('Answer', consentDecisions).required(),
  guardianName,
});

export interface GuardianAnswer {
  decision: 'signed' | 'refused';
  guardianName: string;
  /** The text on her screen. If staff have changed it since, the answer is refused. */
  textId?: string;
}

export const guardianAnswer = Joi.object<GuardianAnswer>({
  decision: field.choice('Your answer', ['signed', 'refused']).required(),
  guardianName,
  textId: field.id('Text'),
});
