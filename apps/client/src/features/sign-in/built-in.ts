import type { SignInMethod } from '#/api/clerk-link';
import { request } from '#/api/client';
import { beginSession } from '#/api/session';
import { credentials } from '#/platform/credentials';

export const builtInSignIn: SignInMethod = {
  async sendCode(email) {
    await request('POST /auth/code', { body: { email } });
  },
  async verifyCode(email, code) {
    const { token } = await request('POST /auth/session', {
      body: { email, code, cookie: credentials.usesCookie },
    });
    await beginSession(token);
  },
};
