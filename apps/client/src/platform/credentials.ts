import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  /** Whether the server should keep the sign-in in a cookie, in place of giving a token. */
  usesCookie: boolean;
  headers(): Promise<Record<string, string>>;
  save(token: string | null): Promise<void>;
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
};
