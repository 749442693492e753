import { checkInput } from '@finlit/shared/input/check';
import * as field from '@finlit/shared/input/fields';
import { personName } from '@finlit/shared/profile/inputs';
import Joi from 'joi';
import { SetupError } from '../config';
import { transact } from '../db/transact';
import { makeStaff } from '../features/people/service';
import type { Context } from '../ports/context';
import { readyDatabase } from './serve';

const staffInput = Joi.object<{ email: string; name: string }>({
  email: field.email().required(),
  name: personName.required(),
});

export async function addStaff(context: Context, email: string, name: string): Promise<void> {
  const input = checkInput(staffInput, { email, name });
  if (!input.ok) throw new SetupError(Object.values(input.fields).join(' '));
  await readyDatabase(context);
  await transact(context, (work) => makeStaff(work, input.value));
  context.print(`${input.value.email} is now staff, and can sign in.`);
}
