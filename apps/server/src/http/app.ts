import cookie from '@fastify/cookie';
import { contract } from '@finlit/shared/api/contract';
import { apiPrefix } from '@finlit/shared/api/request';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../ports/context';
import { describeFault } from '../ports/faults';
import { describeApi } from './openapi';
import { notFound, toProblem } from './problem';
import { createWriteLimiter } from './rate-limit';
import { registerRoute } from './register-route';
import type { Route } from './route';
import { serveWebApp } from './web-app';

function sendProblem({ log }: Context, error: unknown, reply: FastifyReply): FastifyReply {
  const { routeOptions, method } = reply.request;
  const problem = toProblem(error, routeOptions.config?.isUpload);
  if (problem.status >= 500) {
    // The route's pattern is logged, never its address, which can hold a search or a secret.
    const frames =
      error instanceof Error ? error.stack?.split('\n').filter((line) => line.startsWith('    at ')) : [];
    log.error({ method, route: routeOptions.url, fault: describeFault(error), frames }, 'request failed');
  }
  if (problem.extras.retryAfterSeconds) reply.header('retry-after', problem.extras.retryAfterSeconds);
  return reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

function serveApi(api: FastifyInstance, context: Context, routes: Route[]): void {
  const limitWrites = createWriteLimiter(context.clock);
  const isUpload = ({ key }: Route): boolean => 'upload' in contract[key];

  api.decorateRequest('who', null);
  api.addHook('onRequest', (_, reply, done) => {
    // Browsers must keep no copy: on a shared computer it would outlast signing out.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  api.setNotFoundHandler((_, reply) => sendProblem(context, notFound('address'), reply));
  api.get('/openapi.json', async () => describeApi(routes));

  // Many HTTP clients name a JSON body on every request, even an empty DELETE.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
  for (const route of routes.filter((route) => !isUpload(route)))
    registerRoute(api, context, route, limitWrites);

  api.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
    for (const route of routes.filter(isUpload)) registerRoute(uploads, context, route, limitWrites);
  });
}

export async function createApp(context: Context, routes: Route[]): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: (_, hop) => hop < context.config.trustedProxies,
    frameworkErrors: (error, _, reply) => void sendProblem(context, error, reply),
  });
  app.setErrorHandler((error, _, reply) => sendProblem(context, error, reply));
  await app.register(cookie, { hook: false });

  app.get('/healthz', async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ready' };
  });
  await app.register(async (api) => serveApi(api, context, routes), { prefix: apiPrefix });
  await app.register((web) => serveWebApp(web, context.config));
  return app;
}
