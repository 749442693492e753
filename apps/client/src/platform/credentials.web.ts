import type { Credentials } from './credentials';

/** The browser holds an HttpOnly cookie. The header shows the server that a request is not another site's form. */
export const credentials: Credentials = {
  usesCookie: true,
  headers: async () => ({ 'x-finlit-app': 'web' }),
  save: async () => {},
};
