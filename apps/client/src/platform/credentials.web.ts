import { signInHints } from '@finlit/shared/sign-in/cookies';
import type { Credentials } from './credentials';

const hasCookie = (name: string): boolean => document.cookie.split('; ').includes(`${name}=1`);

/** The browser holds an HttpOnly cookie. The header shows the server that a request is not another site's form. */
export const credentials: Credentials = {
  usesCookie: true,
  headers: async () => ({ 'x-finlit-app': 'web' }),
  save: async () => {},
  recall() {
    if (!hasCookie(signInHints.held)) return null;
    return hasCookie(signInHints.wanted) ? 'signed-in' : 'leaving';
  },
  disown() {
    // biome-ignore lint/suspicious/noDocumentCookie: Safari before 18.4 has no other way
    document.cookie = `${signInHints.wanted}=; path=/; max-age=0`;
  },
};
