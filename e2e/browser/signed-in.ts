import type { BrowserContextOptions } from 'playwright-core';

/** What a browser holds just after signing in with this token. */
export function signedInState(url: string, token: string): BrowserContextOptions['storageState'] {
  const cookie = { name: 'finlit_session', value: token, domain: '127.0.0.1', path: '/api', expires: -1 };
  return {
    cookies: [{ ...cookie, httpOnly: true, secure: false, sameSite: 'Strict' }],
    origins: [{ origin: url, localStorage: [{ name: 'device:standing', value: '"signed-in"' }] }],
  };
}
