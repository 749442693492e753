import { checkInput } from '@finlit/shared/input/check';
import * as field from '@finlit/shared/input/fields';
import { personName } from '@finlit/shared/profile/inputs';
import Joi from 'joi';
import { SetupError } from '../config';
import { transact } from '../db/transact';
import { lockPerson, withdrawIneligible } from '../features/enrollment/public';
import { makeStaff } from '../features/people/public';
import { Problem } from '../http/problem';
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
  const known = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', input.value.email)
    .executeTakeFirst();
  await transact(context, async (work) => {
    if (known) await lockPerson(work, known.id);
    await withdrawIneligible(work, [await makeStaff(work, input.value)]);
  }).catch((error: unknown) => {
    throw error instanceof Problem ? new SetupError(error.message) : error;
  });
  context.print(`${input.value.email} is now staff, and can sign in.`);
}
