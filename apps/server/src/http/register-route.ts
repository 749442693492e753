import { hash } from 'node:crypto';
import { contract } from '@finlit/shared/api/contract';
import type { Endpoint } from '@finlit/shared/api/endpoint';
import { splitRouteKey } from '@finlit/shared/api/request';
import { limits } from '@finlit/shared/limits';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Viewer } from '../db/viewers';
import type { Context } from '../ports/context';
import { anyone, forbidden } from './access';
import { readToken } from './credentials';
import { readInput } from './input';
import { Ledger } from './ledger';
import { previewAsOne, takePreviewFlag } from './preview';
import type { Download, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    who: { viewer?: Viewer | null } | null;
  }
  interface FastifyContextConfig {
    isUpload?: boolean;
  }
}

function sendDownload(reply: FastifyReply, mediaType: string, { content, fileName }: Download): FastifyReply {
  if (fileName) {
    const encoded = encodeURIComponent(fileName).replace(/['()*]/g, '_');
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  return reply.type(mediaType.startsWith('text/') ? `${mediaType}; charset=utf-8` : mediaType).send(content);
}

/** The tag is a hash of the answer just worked out for this viewer, so a 304 is never stale. */
function sendUnlessUnchanged(reply: FastifyReply, answer: unknown): FastifyReply {
  const json = Buffer.from(reply.serialize(answer) as string);
  const etag = `W/"${hash('sha1', json, 'base64url')}"`;
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match'] === etag) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(json);
}

export function registerRoute(
  app: FastifyInstance,
  context: Context,
  route: Route,
  limitWrites: (viewer: Viewer | null, address: string) => void,
): void {
  const endpoint: Endpoint = contract[route.key];
  const { method, template } = splitRouteKey(route.key);
  const status = endpoint.creates ? 201 : 200;
  // A webhook or a form is taken unparsed too, but someone who is not signed in has no file to send.
  const isUpload = endpoint.upload !== undefined && route.access !== anyone;

  app.route({
    method,
    url: template,
    bodyLimit: isUpload ? limits.uploadBytes : limits.jsonBytes,
    config: { isUpload },
    schema: endpoint.response ? { response: { [status]: endpoint.response } } : {},

    async onRequest(request) {
      const token = readToken(request);
      const caller = token ? await context.identity.authenticate(token) : null;
      request.who = route.access(caller);
      if (method !== 'GET') limitWrites(caller?.viewer ?? null, request.ip);
    },

    async handler(request, reply) {
      const viewer = request.who?.viewer ?? null;
      const { isPreview, rest } = takePreviewFlag(
        request.query,
        endpoint.previews === true && viewer?.role === 'staff',
      );
      const query = readInput(endpoint.query, rest);
      const body = endpoint.upload
        ? (request.body ?? Buffer.alloc(0))
        : readInput(endpoint.body, request.body);
      const inputFor = ({ write, writeStep, writeEach, noteForAudit }: Ledger): object => ({
        ...request.who,
        params: request.params,
        query,
        body,
        write,
        writeStep,
        writeEach,
        isPreview,
        noteForAudit,
        http: { request, reply },
      });
      const ledger = new Ledger(context, route, request, viewer);
      const input = inputFor(ledger);
      await route.reach?.(context, input);
      if (route.policy && !(await route.policy(context, input))) throw forbidden();
      if (isPreview) {
        const preview = await (route.previewer ?? previewAsOne)(context, viewer?.id, (trial) =>
          route.handle(
            { ...context, db: trial.db },
            inputFor(new Ledger(context, route, request, viewer, trial)),
          ),
        );
        return reply.type('application/json; charset=utf-8').send(JSON.stringify(preview));
      }
      const answer = await route.handle(context, input);

      if (endpoint.download) {
        await ledger.auditDownload();
        return sendDownload(reply, endpoint.download, answer as Download);
      }
      if (!endpoint.response) return reply.code(204).send();

      reply.code(status);
      return method === 'GET' ? sendUnlessUnchanged(reply, answer) : reply.send(answer);
    },
  });
}
