import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { clerkKeyAtom } from '#/api/clerk-link';
import { request } from '#/api/client';
import { useConfig } from '#/api/me';
import { sendBuiltInCode, signInWithCode } from './built-in';
import { clerkSignIn } from './clerk';

const store = getDefaultStore();

export interface CodeSteps {
  /** Gives a warning if the code may not come. */
  sendCode(email: string): Promise<string | null>;
  verifyCode(email: string, code: string): Promise<void>;
}

/** The server says which method runs. An outage of one never switches to the other. */
export function useSignInMethod(): CodeSteps {
  const config = useConfig().data;
  useEffect(() => {
    if (config) store.set(clerkKeyAtom, config.clerkPublishableKey);
  }, [config]);

  async function usesClerk(): Promise<boolean> {
    const { clerkPublishableKey } = config ?? (await request('GET /config'));
    store.set(clerkKeyAtom, clerkPublishableKey);
    return clerkPublishableKey !== null;
  }
  return {
    sendCode: async (email) =>
      (await usesClerk()) ? clerkSignIn.sendCode(email).then(() => null) : sendBuiltInCode(email),
    verifyCode: async (email, code) =>
      (await usesClerk()) ? clerkSignIn.verifyCode(email, code) : signInWithCode(code, email),
  };
}
