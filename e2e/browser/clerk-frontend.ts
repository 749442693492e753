// Clerk's real browser library runs against this stand-in for its Frontend API. No request leaves the machine.
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import type { BrowserContext } from 'playwright-core';
import { type ClerkStandIn, type ClerkUser, clerkHost } from '../../apps/server/src/testing/stand-ins/clerk';
import type { Answer } from '../../apps/server/src/testing/stand-ins/http';

const library = dirname(createRequire(import.meta.url).resolve('@clerk/clerk-js'));

export const clerkCode = '424242';

interface ClerkFrontend {
  /** `stuck`: the library never arrives. `unreachable`: it cannot be fetched. `api-down`: it loads, and gets no answers. */
  state: 'up' | 'stuck' | 'unreachable' | 'api-down';
  /** How many of the next sign-in starts are refused with 429. */
  crowd: number;
  signedIn: ClerkUser | null;
}

const refusal = (status: number, code: string): Answer => [status, { errors: [{ code, message: code }] }];

export async function serveClerkFrontend(
  browser: BrowserContext,
  clerk: ClerkStandIn,
  now: () => number,
): Promise<ClerkFrontend> {
  const frontend: ClerkFrontend = { state: 'up', crowd: 0, signedIn: null };
  let signIn: { identifier: string; [field: string]: unknown } | null = null;
  let sessionId = 'sess_0';

  const token = async (user: ClerkUser) => ({
    object: 'token',
    jwt: await clerk.token(user, now(), { sid: sessionId }),
  });

  async function client() {
    const user = frontend.signedIn;
    const session = user && {
      object: 'session',
      id: sessionId,
      status: 'active',
      expire_at: now() + 3_600_000,
      user: { ...user, organization_memberships: [] },
      public_user_data: {},
      last_active_token: await token(user),
    };
    return {
      object: 'client',
      id: 'client_1',
      sessions: session ? [session] : [],
      sign_in: signIn,
      sign_up: null,
      last_active_session_id: session?.id ?? null,
    };
  }
  const reply = async (response: unknown): Promise<Answer> => [200, { response, client: await client() }];

  function complete(user: ClerkUser, attempt: object): Promise<Answer> {
    frontend.signedIn = user;
    sessionId += '1';
    signIn = null;
    return reply({ ...attempt, status: 'complete', created_session_id: sessionId });
  }

  async function answer(path: string, form: URLSearchParams): Promise<Answer> {
    if (path === '/v1/environment')
      return [
        200,
        {
          object: 'environment',
          id: 'env_1',
          auth_config: { single_session_mode: true },
          display_config: {},
          user_settings: {},
        },
      ];
    if (path === '/v1/client') return reply(await client());
    if (path === '/v1/client/sign_ins') {
      if (frontend.crowd-- > 0) return refusal(429, 'too_many_requests');
      if (frontend.signedIn) return refusal(400, 'session_exists');
      const identifier = form.get('identifier') ?? '';
      const factor = { strategy: 'email_code', email_address_id: 'idn_1', safe_identifier: identifier };
      signIn = {
        object: 'sign_in_attempt',
        id: 'sia_1',
        identifier,
        status: 'needs_first_factor',
        supported_first_factors: [factor],
      };
      return reply(signIn);
    }
    if (signIn && path.endsWith('/prepare_first_factor')) return reply(signIn);
    if (signIn && path.endsWith('/attempt_first_factor')) {
      if (form.get('code') !== clerkCode) return refusal(422, 'form_code_incorrect');
      const email = signIn.identifier;
      const user = [...clerk.users.values()].find((one) => one.email_addresses[0]?.email_address === email);
      return user ? complete(user, signIn) : refusal(404, 'sign_up_if_missing_transfer');
    }
    if (signIn && path === '/v1/client/sign_ups')
      return complete(clerk.addUser(signIn.identifier), { object: 'sign_up_attempt', id: 'sua_1' });
    if (!frontend.signedIn) return refusal(401, 'signed_out');
    if (path.endsWith('/tokens')) return [200, await token(frontend.signedIn)];
    if (path.endsWith('/touch')) return reply((await client()).sessions[0]);
    if (path !== '/v1/client/sessions') return refusal(404, 'resource_not_found');
    frontend.signedIn = null;
    return reply(await client());
  }

  await browser.route(
    ({ hostname }) => hostname !== '127.0.0.1',
    async (route) => {
      const request = route.request();
      const { hostname, pathname } = new URL(request.url());
      if (hostname !== clerkHost || frontend.state === 'unreachable') return route.abort();
      if (frontend.state === 'stuck') return;
      const headers = {
        'access-control-allow-origin': request.headers().origin ?? '*',
        'access-control-allow-credentials': 'true',
      };
      if (pathname.startsWith('/npm/'))
        return route.fulfill({ headers, path: join(library, basename(pathname)) });
      const [status, json] =
        frontend.state === 'api-down'
          ? refusal(503, 'unavailable')
          : await answer(pathname, new URLSearchParams(request.postData() ?? ''));
      return route.fulfill({ status, headers, json });
    },
  );
  return frontend;
}
