import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  /** Whether the server should keep the sign-in in a cookie, in place of giving a token. */
  usesCookie: boolean;
  headers(): Promise<Record<string, string>>;
  save(token: string | null): Promise<void>;
  /** Where the app's own record of it has been erased: whether a sign-in is held, and whether she had signed out. */
  recall(): 'signed-in' | 'leaving' | null;
  /** She has signed out, which `recall` must know even if the server never hears of it. */
  disown(): void;
}

const tokenName = 'token';

export const credentials: Credentials = {
  usesCookie: false,
  async headers(): Promise<Record<string, string>> {
    const token = await SecureStore.getItemAsync(tokenName);
    return token ? { authorization: `Bearer ${token}` } : {};
  },
  save: (token) =>
    token ? SecureStore.setItemAsync(tokenName, token) : SecureStore.deleteItemAsync(tokenName),
  // A phone erases the app's records only with the app, and a new install starts signed out.
  recall: () => null,
  disown: () => {},
};
