import Joi from 'joi';
import * as field from '../input/fields';
import { shortOrLongCode } from '../sign-in/inputs';

interface EmailMoveInput {
  email: string;
  code: string;
}

export const emailMoveInput = Joi.object<EmailMoveInput>({
  email: field.email().required(),
  code: shortOrLongCode.required(),
});
