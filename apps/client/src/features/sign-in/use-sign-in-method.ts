import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { clerkKeyAtom, type SignInMethod } from '#/api/clerk-link';
import { request } from '#/api/client';
import { useConfig } from '#/api/me';
import { builtInSignIn } from './built-in';
import { clerkSignIn } from './clerk';

const store = getDefaultStore();

/** The server says which method runs. An outage of one never switches to the other. */
export function useSignInMethod(): SignInMethod {
  const config = useConfig().data;
  useEffect(() => {
    if (config) store.set(clerkKeyAtom, config.clerkPublishableKey);
  }, [config]);

  async function choose(): Promise<SignInMethod> {
    const { clerkPublishableKey } = config ?? (await request('GET /config'));
    store.set(clerkKeyAtom, clerkPublishableKey);
    return clerkPublishableKey ? clerkSignIn : builtInSignIn;
  }
  return {
    sendCode: async (email) => (await choose()).sendCode(email),
    verifyCode: async (email, code) => (await choose()).verifyCode(email, code),
  };
}
