import Joi from 'joi';
import * as field from '../input/fields';
import {
  type Audience,
  audiences,
  interestNames,
  notSure,
  type PrivateQuestion,
  privateQuestions,
  type Round,
  rounds,
  type Stage,
  stages,
  surveyLimits,
} from './names';

export interface KnowledgeQuestion {
  prompt: string;
  choices: string[];
  /** The text of the right choice. */
  answer: string;
}

const blankLine = Joi.string().trim().valid('').strip();

const question = Joi.object<KnowledgeQuestion>({
  prompt: field.line('Question').required(),
  choices: Joi.array()
    .items(blankLine, field.line('Choice'))
    .unique()
    .min(2)
    .max(surveyLimits.choices)
    .required()
    .label('Choices')
    .messages({ 'array.min': 'Give at least two choices.', 'array.unique': 'Two choices are the same.' }),
  answer: Joi.string()
    .trim()
    .valid(Joi.in('choices'))
    .required()
    .label('Right answer')
    .messages({ 'any.only': 'Choose the right answer.', 'any.required': 'Choose the right answer.' }),
});

export interface SurveyInput {
  title: string;
  audience: Audience;
  /** The approved students of this term's programs are asked. Not for alumnae. */
  term?: string;
  questions?: KnowledgeQuestion[];
  asksRace?: boolean;
  version?: number;
}

const forStudents = (schema: Joi.Schema): Joi.Schema =>
  Joi.when('audience', { is: 'alumnae', otherwise: schema }).when('audience', {
    not: 'alumnae',
    otherwise: Joi.any().strip(),
  });

export const surveyInput = Joi.object<SurveyInput>({
  title: field.line('Title').required(),
  audience: field.choice('Who answers', audiences).default('students'),
  term: forStudents(field.line('Term').required()),
  questions: forStudents(
    Joi.array()
      .items(question)
      .min(1)
      .max(surveyLimits.questions)
      .required()
      .label('Questions')
      .messages({ 'array.min': 'Add at least one question.' }),
  ),
  asksRace: forStudents(field.flag('Ask about race and ethnicity')),
  version: field.version,
});

export const stageInput = Joi.object<{ stage: Stage }>({ stage: field.choice('Stage', stages).required() });

export interface AnswersInput extends Partial<Record<PrivateQuestion, string | null>> {
  round: Round;
  /** For each knowledge question, the place of her choice. */
  choices?: number[];
  interest?: number;
}

const unanswered = { 'number.base': 'Choose an answer.' };

export const answersInput = Joi.object<AnswersInput>({
  round: field.choice('Round', rounds).required(),
  choices: Joi.array()
    .items(field.wholeNumber('Answer', notSure, surveyLimits.choices - 1).messages(unanswered))
    .max(surveyLimits.questions)
    .label('Answers'),
  interest: field.wholeNumber('Interest', 1, interestNames.length).messages(unanswered),
  ...Object.fromEntries(
    Object.entries(privateQuestions).map(([name, { groups }]) => [
      name,
      field.clearable(field.choice('Answer', Object.keys(groups))),
    ]),
  ),
});
