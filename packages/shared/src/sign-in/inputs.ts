import Joi, { type StringSchema } from 'joi';
import * as field from '../input/fields';
import { personName } from '../profile/inputs';
import { compactCode, longCodeLength } from './rules';

interface CodeRequestInput {
  email: string;
}
export const codeRequestInput = Joi.object<CodeRequestInput>({ email: field.email().required() });

function digits(label: string, lengths: number[], message: string): StringSchema {
  const isWhole = (code: string): boolean => /^\d+$/.test(code) && lengths.includes(code.length);
  return field.must(field.line(label, 60).custom(compactCode), isWhole, message);
}

export const shortOrLongCode = digits(
  'Code',
  [6, longCodeLength],
  `A code has six digits, or ${longCodeLength} if it is a long one.`,
);

interface CodeInput {
  code: string;
}
export const cardInput = Joi.object<CodeInput>({
  code: digits('Card code', [longCodeLength], `A card's code has ${longCodeLength} digits.`).required(),
});

/** From an authenticator app, or a recovery code. */
export const secondStepInput = Joi.object<CodeInput>({ code: shortOrLongCode.required() });

interface SignInInput {
  /** A card needs none. */
  email?: string;
  code: string;
  /** The web app asks for an HttpOnly cookie in place of a token. */
  cookie?: boolean;
}
export const signInInput = Joi.object<SignInInput>({
  email: field.email(),
  code: shortOrLongCode.required(),
  cookie: field.flag('Cookie'),
});

export const secondStepRuleInput = Joi.object<{ required: boolean }>({
  required: field.flag('Required').required(),
});

interface FirstStaffInput {
  key: string;
  name: string;
}
export const firstStaffInput = Joi.object<FirstStaffInput>({
  key: field.line('Set-up link').required(),
  name: personName.required(),
});
