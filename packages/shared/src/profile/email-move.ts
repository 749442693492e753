import Joi from 'joi';
import * as field from '../input/fields';
import { sixDigitCode } from '../sign-in/inputs';

interface EmailMoveInput {
  email: string;
  code: string;
}

export const emailMoveInput = Joi.object<EmailMoveInput>({
  email: field.email().required(),
  code: sixDigitCode.required(),
});
