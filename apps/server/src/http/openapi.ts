import { gzipSync } from 'node:zlib';
import { contract } from '@finlit/shared/api/contract';
import type { Endpoint } from '@finlit/shared/api/endpoint';
import { Preview } from '@finlit/shared/api/preview';
import { apiPrefix, splitRouteKey } from '@finlit/shared/api/request';
import type { FastifyInstance } from 'fastify';
import type { ObjectSchema } from 'joi';
import { anyone } from './access';
import { takesGzip } from './compression';
import type { Route } from './route';

interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

function toJsonSchema(schema: ObjectSchema): JsonSchema {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function content(mediaType: string | undefined, schema: unknown): { content: object } | undefined {
  if (mediaType) return { content: { [mediaType]: {} } };
  return schema ? { content: { 'application/json': { schema } } } : undefined;
}

const previewParameter = {
  name: 'preview',
  in: 'query',
  schema: { type: 'boolean' },
  description: 'For staff. Saves nothing, and answers 200 with the Preview schema.',
};

function describeOperation({ key, access }: Route): object {
  const { summary, query, body, upload, response, download, creates, previews }: Endpoint = contract[key];
  const { properties = {}, required = [] } = query ? toJsonSchema(query) : {};
  const answer = content(download, response);
  const status = creates ? 201 : 200;
  return {
    summary,
    security: access === anyone ? [] : [{ bearer: [] }],
    parameters: [
      ...[...key.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
      ...(previews ? [previewParameter] : []),
    ],
    requestBody: content(upload, body && toJsonSchema(body)),
    responses: {
      [answer ? status : 204]: { description: 'Done', ...answer },
      default: {
        description: 'A problem, with a `detail` fit to show',
        ...content('application/problem+json', null),
      },
    },
  };
}

function describeApi(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const { method, template } = splitRouteKey(route.key);
    const path = template.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Financial Literacy Program', version: '1' },
    servers: [{ url: apiPrefix }],
    components: { schemas: { Preview }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}

/** It is made and packed once, at the first request. */
export function serveDescription(api: FastifyInstance, routes: Route[]): void {
  let plain: Buffer | undefined;
  let packed: Buffer | undefined;
  api.get('/openapi.json', { compress: false }, (request, reply) =>
    api.turns.costly(request.ip, () => {
      plain ??= Buffer.from(JSON.stringify(describeApi(routes)));
      reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
      if (!takesGzip(request)) return plain;
      packed ??= gzipSync(plain);
      reply.header('content-encoding', 'gzip');
      return packed;
    }),
  );
}
