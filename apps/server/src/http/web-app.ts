import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { apiPrefix } from '@finlit/shared/api/request';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { serveAppLinks } from './app-links';
import { notFound } from './problem';
import { addSecurityHeaders } from './security-headers';

// These folders' file names hold a hash of their contents.
const immutablePaths = /^\/(_expo\/static|assets)\//;

export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  await addSecurityHeaders(app, config);
  serveAppLinks(app, config);
  await app.register(fastifyStatic, {
    root: join(config.installDir, 'web'),
    preCompressed: true,
    cacheControl: false,
    serve: false,
  });

  // A mail app posts to this address. A person who opens it is shown the page, where she chooses.
  app.get<{ Params: { token: string } }>(`${apiPrefix}/unsubscribe/:token`, ({ params }, reply) =>
    reply.redirect(`/unsubscribe/${encodeURIComponent(params.token)}`),
  );
  app.get('/*', (request, reply) => {
    const path = `/${(request.params as { '*': string })['*']}`;
    if (/^\/api(\/|$)/.test(path)) throw notFound('address');
    // An address with no file extension is a screen, which the app's own router finds.
    const file = /\.\w+$/.test(path) ? path : '/index.html';
    return reply
      .header('cache-control', immutablePaths.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
  app.setNotFoundHandler((_, reply) => {
    reply.header('cache-control', 'no-store');
    throw notFound('page');
  });
}
