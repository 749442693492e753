import type { CodeSent } from '@finlit/shared/sign-in/code-sent';
import { ApiFailure, describeFailure, hasCode } from '#/api/failure';

/** Null if the code is on its way. Past a limit, one that works may be in her mailbox, so she goes on with a warning. */
export async function warningOfSend(sending: Promise<CodeSent>): Promise<string | null> {
  try {
    const { mailing, detail } = await sending;
    // An address that was refused is mended where she typed it.
    if (mailing === 'refused') throw new ApiFailure({ status: 400, detail, fields: { email: detail } });
    return mailing === 'delayed' ? detail : null;
  } catch (error) {
    if (hasCode(error, 'check-your-mail')) return describeFailure(error);
    throw error;
  }
}
