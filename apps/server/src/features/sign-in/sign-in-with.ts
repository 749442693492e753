import { isLongCode } from '@finlit/shared/sign-in/rules';
import { badFields } from '../../http/problem';
import type { WriteStep } from '../../http/route';
import type { Context } from '../../ports/context';
import { findCardHolder, useUpCard } from './cards';
import { redeemCode, unknownLongCode } from './redeem-code';
import { findReviewer } from './review-access';
import { startSignIn } from './service';

/** Takes a card's code, a reviewer's or an emailed one, and gives a token. A given address must be the code's own. */
export async function signInWith(
  context: Context,
  { email, code }: { email?: string; code: string },
  device: string | null,
  writeStep: WriteStep,
): Promise<string> {
  if (isLongCode(code)) {
    const holder = await findCardHolder(context.db, code, context.clock.now());
    const owner = holder ?? (await findReviewer(context.db, code));
    if (owner && email && email !== owner)
      throw badFields({ code: 'That card is for a different email address.' });
    if (owner)
      return writeStep(async (work) => {
        if (holder) await useUpCard(work, code);
        return startSignIn(work, owner, { method: holder ? 'card' : 'review', device });
      });
  }
  if (!email) throw isLongCode(code) ? unknownLongCode() : badFields({ email: 'Email is needed.' });
  return redeemCode(context, { email, code }, writeStep, (work) => startSignIn(work, email, { device }));
}
