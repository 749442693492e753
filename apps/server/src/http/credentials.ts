import { signInHints } from '@finlit/shared/sign-in/cookies';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { Problem } from './problem';

const cookieName = 'finlit_session';

/** Another site's form cannot set a header, and its scripts would need a CORS grant that we never give. */
export function refuseCrossSite({ headers, method }: FastifyRequest): void {
  const site = headers['sec-fetch-site'];
  const isForeign = site === 'cross-site' || site === 'same-site';
  if (isForeign || (method !== 'GET' && method !== 'HEAD' && headers['x-finlit-app'] === undefined)) {
    throw new Problem(403, 'This request came from another site, so it was refused.', { code: 'cross-site' });
  }
}

export function readToken(request: FastifyRequest): string | null {
  const { authorization, cookie } = request.headers;
  if (authorization) return /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? null;
  const token = cookie && request.server.parseCookie(cookie)[cookieName];
  if (!token) return null;
  refuseCrossSite(request);
  return token;
}

/** An empty token with no lifetime clears the cookie. */
export function setTokenCookie(
  { publicUrl }: Config,
  reply: FastifyReply,
  token: string,
  lifetime: number,
): void {
  const secure = publicUrl.startsWith('https:');
  const options = {
    httpOnly: true,
    sameSite: 'strict',
    secure,
    path: '/api',
    maxAge: lifetime / 1000,
  } as const;
  reply.header('set-cookie', reply.server.serializeCookie(cookieName, token, options));
  // Lax, since a browser may hide a Strict cookie from a page that a link in an email has opened.
  const readable = { ...options, httpOnly: false, sameSite: 'lax', path: '/' } as const;
  for (const name of Object.values(signInHints))
    reply.header('set-cookie', reply.server.serializeCookie(name, token && '1', readable));
}
