import { isOldEnoughToJoin } from '@finlit/shared/people/age';
import { transact } from '../db/transact';
import type { Feature } from '../features/feature';
import { readUser } from '../features/people/store';
import { saveFirstProfile } from '../features/profile/first-profile';
import { forgetAddress } from '../features/sign-in/service';
import { signedIn } from '../http/access';
import { Problem } from '../http/problem';
import { route } from '../http/route';

/** The start and the end of an account, which touch every feature. */
export const accountFlows: Feature = {
  routes: [
    route('PUT /me', {
      access: signedIn,
      async handle(context, { caller, body, write }) {
        if (!isOldEnoughToJoin(body.birthMonth, context.clock.now())) {
          await transact(context, (work) => forgetAddress(work, caller.email));
          throw new Problem(403, "Sorry, we can't make an account for you. We have not kept your details.", {
            code: 'too-young',
          });
        }
        return write(async (work) => readUser(work.tx, await saveFirstProfile(work, caller, body), work.now));
      },
    }),
  ],
};
