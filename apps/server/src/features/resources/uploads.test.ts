import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { pdfHolding } from '../../testing/installation';
import { startStandIn } from '../../testing/loopback';
import { startTestServer } from '../../testing/test-server';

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
  const S3_ENDPOINT = await startStandIn(async (request, reply) => {
    const bytes = await buffer(request);
    const count = received.push({ path: request.url, md5: request.headers['content-md5'], bytes });
    if (count <= 3) reply.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
    else reply.writeHead(200, { etag: '"1"' }).end();
  });
  const { add } = await startTestServer({
    env: {
      LOG_LEVEL: 'silent',
      S3_ENDPOINT,
      S3_BUCKET: 'files',
      S3_ACCESS_KEY_ID: 'a',
      S3_SECRET_ACCESS_KEY: 'b',
    },
  });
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
