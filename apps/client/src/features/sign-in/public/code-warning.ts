import { describeFailure, hasCode } from '#/api/failure';

/** Null if the code is on its way. Past a limit, one that works may be in her mailbox, so she goes on with a warning. */
export async function warningOfSend(sending: Promise<unknown>): Promise<string | null> {
  try {
    await sending;
    return null;
  } catch (error) {
    if (hasCode(error, 'check-your-mail')) return describeFailure(error);
    throw error;
  }
}
