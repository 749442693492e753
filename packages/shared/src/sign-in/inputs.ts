import Joi from 'joi';
import * as field from '../input/fields';
import { personName } from '../profile/inputs';

interface CodeRequestInput {
  email: string;
}
export const codeRequestInput = Joi.object<CodeRequestInput>({ email: field.email().required() });

export const sixDigitCode = field.must(
  field.line('Code', 20),
  (value) => /^\d{6}$/.test(value),
  'The code has six digits.',
);

interface SignInInput {
  email: string;
  code: string;
  /** The web app asks for an HttpOnly cookie in place of a token. */
  cookie?: boolean;
}
export const signInInput = Joi.object<SignInInput>({
  email: field.email().required(),
  code: sixDigitCode.required(),
  cookie: field.flag('Cookie'),
});

interface FirstStaffInput {
  key: string;
  name: string;
}
export const firstStaffInput = Joi.object<FirstStaffInput>({
  key: field.line('Set-up link').required(),
  name: personName.required(),
});
