import { gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

const smallestCompressed = 4096;
const largestAtOnce = 64 * 1024;

export async function compressReplies(api: FastifyInstance): Promise<void> {
  // A compressed request could grow far past the size limits, so only replies are.
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: smallestCompressed,
    globalDecompression: false,
  });
}

/**
 * The plugin streams through Node's pool of threads. For an everyday reply that costs this thread more than the
 * compression itself, and puts the reply in line behind the hashing of sign-in codes. The plugin takes the rest.
 */
export function compressIfSmall(reply: FastifyReply, body: Buffer): Buffer {
  const takesGzip = /(^|,)\s*gzip\s*(,|$)/.test(reply.request.headers['accept-encoding'] ?? '');
  if (!takesGzip || body.length < smallestCompressed || body.length > largestAtOnce) return body;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return gzipSync(body);
}
