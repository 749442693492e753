import { request } from '#/api/client';
import { beginSession } from '#/api/session';
import { credentials } from '#/platform/credentials';
import { warningOfSend } from './public/code-warning';

/** Gives a warning if the code may not come. */
export function sendBuiltInCode(email: string): Promise<string | null> {
  return warningOfSend(request('POST /auth/code', { body: { email } }));
}

/** A card's code needs no address. */
export async function signInWithCode(code: string, email?: string): Promise<void> {
  const { token } = await request('POST /auth/session', {
    body: { email, code, cookie: credentials.usesCookie },
  });
  await beginSession(token);
}
