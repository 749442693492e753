import { isOldEnoughToJoin } from '@finlit/shared/people/age';
import { User } from '@finlit/shared/profile/contract';
import { dayAt } from '@finlit/shared/time/days';
import { toInstant } from '@finlit/shared/time/units';
import type { Work } from '../db/transact';
import type { Feature } from '../features/feature';
import { readUser, selectUsers, toUser } from '../features/people/public';
import { alreadySetUp, saveFirstProfile } from '../features/profile/public';
import { forgetCaller } from '../features/sign-in/public';
import { members, signedIn } from '../http/access';
import type { WriteStep } from '../http/ledger';
import { badFields, found, Problem } from '../http/problem';
import { route } from '../http/route';
import type { Context } from '../ports/context';
import type { Caller } from '../ports/identity';
import { eraseAccount, holders } from './erase-account';

/** With no profile there is still a sign-in to end, here and at Clerk. */
function eraseCaller(work: Work, caller: Caller): Promise<void> {
  return caller.viewer ? eraseAccount(work, caller.viewer.id) : forgetCaller(work, caller);
}

async function turnAwayChild(
  context: Context,
  writeStep: WriteStep,
  caller: Caller,
  birthMonth: string,
): Promise<never> {
  const now = context.clock.now();
  if (birthMonth > dayAt(now, 'UTC')) throw badFields({ birthMonth: 'That month has not come yet.' });
  // Only a first answer counts, or one wrong request would erase a settled account.
  const user = caller.viewer && (await readUser(context.db, caller.viewer.id, now));
  if (user && (user.birthMonth !== null || user.role === 'staff')) throw alreadySetUp();
  await writeStep((work) => eraseCaller(work, caller));
  throw new Problem(403, "Sorry, we can't make an account for you. We have not kept your details.", {
    code: 'too-young',
  });
}

async function gatherData({ db, clock }: Context, userId: string): Promise<Record<string, unknown>> {
  const row = found(await selectUsers(db).where('users.id', '=', userId).executeTakeFirst(), 'person');
  const user = toUser(row, clock.now());
  // A download passes through no response schema, so the row's own columns are left out here.
  const profile = Object.fromEntries(Object.entries(user).filter(([name]) => name in User.properties));
  const data = { downloadedAt: toInstant(clock.now()), profile };
  for (const holder of holders) Object.assign(data, await holder.exportPerson?.(db, row));
  return data;
}

/** The start and the end of an account, which touch every feature. */
export const accountFlows: Feature = {
  routes: [
    route('PUT /me', {
      access: signedIn,
      async handle(context, { caller, body, write, writeStep }) {
        if (!isOldEnoughToJoin(body.birthMonth, context.clock.now()))
          return turnAwayChild(context, writeStep, caller, body.birthMonth);
        return write(async (work) => readUser(work.tx, await saveFirstProfile(work, caller, body), work.now));
      },
    }),

    route('GET /me/data', {
      access: members,
      handle: async (context, { viewer }) => ({
        content: Buffer.from(JSON.stringify(await gatherData(context, viewer.id), null, 2)),
        fileName: 'my-data.json',
      }),
    }),

    route('DELETE /me', {
      access: signedIn,
      handle: (_, { caller, write }) => write((work) => eraseCaller(work, caller)),
    }),
  ],
};
