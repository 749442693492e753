import { request } from '#/api/client';
import { beginSession } from '#/api/session';
import { credentials } from '#/platform/credentials';

/** A way of signing in by emailed code. Both steps throw an ApiFailure that is fit to show. */
export interface SignInMethod {
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
}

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
