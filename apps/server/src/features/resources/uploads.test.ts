import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createClient } from '../../testing/client';
import { serveForTest } from '../../testing/command';
import { pdfHolding } from '../../testing/installation';
import { startStandIn } from '../../testing/loopback';
import { startTestServer } from '../../testing/test-server';

const s3At = (S3_ENDPOINT: string) => ({
  S3_ENDPOINT,
  S3_BUCKET: 'files',
  S3_ACCESS_KEY_ID: 'a',
  S3_SECRET_ACCESS_KEY: 'b',
});

test('an upload sent twice with one key is one file, and another file with that key is another', async () => {
  const { add, context } = await startTestServer();
  const staff = await add.person('staff');
  const upload = async (text: string) =>
    (await staff.call('POST /uploads', { file: pdfHolding(text), idempotencyKey: 'one' })).fileKey;
  const [first, twin] = await Promise.all([upload('a'), upload('a')]);
  const other = await upload('b');
  expect([twin, await upload('a')]).toEqual([first, first]);
  expect((await context.files.list()).sort()).toEqual([first, other].sort());
});

test('an upload that S3 turned away is sent whole again, also when she retries with its key', async () => {
  const received: { path?: string; md5: unknown; bytes: Buffer }[] = [];
  const endpoint = await startStandIn(async (request, reply) => {
    const bytes = await buffer(request);
    const count = received.push({ path: request.url, md5: request.headers['content-md5'], bytes });
    if (count <= 3) reply.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
    else reply.writeHead(200, { etag: '"1"' }).end();
  });
  const { add } = await startTestServer({ env: { LOG_LEVEL: 'silent', ...s3At(endpoint) } });
  const staff = await add.person('staff');
  const call = { file: pdfHolding('Lesson '.repeat(50_000)), idempotencyKey: 'one' };
  expect((await staff.send('POST /uploads', call)).status).toBe(503);
  const { fileKey } = await staff.call('POST /uploads', call);
  expect(received.map(({ bytes, ...rest }) => ({ ...rest, isWhole: bytes.equals(call.file) }))).toEqual(
    Array(4).fill({
      path: expect.stringContaining(fileKey),
      md5: hash('md5', call.file, 'base64'),
      isWhole: true,
    }),
  );
});

test('the server outlives uploads that S3 refuses before it has read them', async () => {
  const endpoint = await startStandIn((_, reply) =>
    reply.writeHead(403).end('<Error><Code>AccessDenied</Code></Error>'),
  );
  const { add, env } = await startTestServer({ now: Date.now() });
  const { token } = await add.person('staff');
  const staff = createClient((await serveForTest({ ...env, ...s3At(endpoint) })).url, token);
  // The SDK asks first whether it may send a file of over 2 MB.
  for (const size of [1_900_000, 1_900_000, 20_000_000, 20_000_000])
    expect((await staff.send('POST /uploads', { file: pdfHolding('a'.repeat(size)) })).status).toBe(503);
  expect((await staff.send('GET /me')).status).toBe(200);
});
