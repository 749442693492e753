import type { useSignIn, useSignUp } from '@clerk/expo';
import { type SignInMethod, signInIsDown } from '#/api/clerk-link';
import { ApiFailure } from '#/api/failure';

interface Attempts {
  signIn: ReturnType<typeof useSignIn>['signIn'];
  signUp: ReturnType<typeof useSignUp>['signUp'];
}

const spent = { code: 'That code no longer works. Ask for a new one.' };
const fieldFaults: Record<string, Record<string, string>> = {
  form_code_incorrect: { code: "That code isn't right. Check it and try again." },
  verification_expired: spent,
  verification_failed: spent,
  form_param_format_invalid: { email: 'Email should look like name@example.org.' },
};
const otherFaults: Record<string, string> = {
  user_locked: 'There were too many wrong codes. Try again in an hour.',
  captcha_invalid: "We couldn't tell that you're a person. Reload the page and try again.",
};
const cannotFinish = "We couldn't finish signing you in. Ask program staff for help.";

function toFailure(error: unknown): ApiFailure {
  const { status = 0, errors } = error as { status?: number; errors?: { code: string }[] };
  const code = errors?.[0]?.code;
  if (!code || status >= 500) return signInIsDown();
  const fields = fieldFaults[code];
  const detail = Object.values(fields ?? {})[0] ?? otherFaults[code] ?? cannotFinish;
  return new ApiFailure({ status: code === 'too_many_requests' ? 429 : 400, code, detail, fields });
}

/** Clerk's methods give their error back, and do not throw it. */
async function must(step: Promise<{ error: unknown }>): Promise<void> {
  const { error } = await step;
  if (error) throw toFailure(error);
}

/** One flow serves both new and known addresses, so it reveals nothing about who has an account. */
export function emailCodeSteps(attempts: () => Attempts): SignInMethod {
  // Starts are limited for each network, so a resend or a retry goes on with the one that she has.
  let startedFor: string | null = null;

  async function finish(attempt: Attempts[keyof Attempts]): Promise<void> {
    if (attempt.status !== 'complete') throw new ApiFailure({ status: 400, detail: cannotFinish });
    await must(attempt.finalize({ navigate: () => {} }));
    startedFor = null;
  }

  return {
    async sendCode(email) {
      if (startedFor !== email)
        await must(attempts().signIn.create({ identifier: email, signUpIfMissing: true }));
      startedFor = email;
      await must(attempts().signIn.emailCode.sendCode()).catch((error: ApiFailure) => {
        if (error.status !== 429) startedFor = null;
        throw error;
      });
    },
    async verifyCode(_, code) {
      const { signIn, signUp } = attempts();
      // The code was accepted at an earlier try, and only making the account had to wait.
      const error = signIn.isTransferable ? null : (await signIn.emailCode.verifyCode({ code })).error;
      const failure = error && toFailure(error);
      if (failure && failure.code !== 'sign_up_if_missing_transfer') throw failure;
      if (!failure && !signIn.isTransferable) return finish(signIn);
      await must(signUp.create({ transfer: true }));
      await finish(signUp);
    },
  };
}
