import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { FileStoreFault } from '../ports/files';
import { pdfHolding } from '../testing/installation';
import { freePort, startStandIn } from '../testing/loopback';
import { startTestServer } from '../testing/test-server';
import { createS3FileStore } from './s3-files';

const storeAt = (endpoint: string, patience?: number) =>
  createS3FileStore(
    { endpoint, bucket: 'files', region: 'us-east-1', accessKeyId: 'a', secretAccessKey: 'b' },
    patience,
  );

const refuse = (status: number, code: string) => (reply: ServerResponse) =>
  reply.writeHead(status, { 'content-type': 'application/xml' }).end(`<Error><Code>${code}</Code></Error>`);

const faults: Record<string, (reply: ServerResponse) => void> = {
  silent: () => {},
  'hanging up': (reply) => reply.destroy(),
  'rate-limiting': refuse(503, 'SlowDown'),
  'refusing our key': refuse(403, 'SignatureDoesNotMatch'),
  'without our bucket': refuse(404, 'NoSuchBucket'),
  'answering nonsense': (reply) => reply.end('<html><body>Sign in to the network</body></html>'),
};

test.each([...Object.keys(faults), 'down'])('with S3 %s, no call passes for done', async (name) => {
  const endpoint =
    name === 'down'
      ? `http://127.0.0.1:${await freePort()}`
      : await startStandIn((_, reply) => faults[name](reply));
  const store = storeAt(endpoint, 200);
  const results = await Promise.allSettled([
    store.put('a', pdfHolding('a')),
    store.get('a'),
    store.remove('a'),
    store.list(),
  ]);
  expect(results).toEqual(Array(4).fill({ status: 'rejected', reason: expect.any(FileStoreFault) }));
});

test('a file that cannot be read to its end fails the call, and not the process', async () => {
  const endpoint = await startStandIn((request) => request.resume());
  async function* pieces() {
    yield Buffer.from('%PDF');
    await setImmediate();
    throw new Error('The disk failed');
  }
  const file = { size: 100, md5: '', stream: () => Readable.from(pieces()) };
  await expect(storeAt(endpoint, hour).put('a', file)).rejects.toThrow(FileStoreFault);
});

test('an upload that S3 holds up delays no other request, and ends in 503', async () => {
  const held: ServerResponse[] = [];
  let arrived = (): void => {};
  const isHeld = new Promise<void>((resolve) => {
    arrived = resolve;
  });
  const endpoint = await startStandIn((_, reply) => {
    held.push(reply);
    arrived();
  });
  const server = await startTestServer({
    env: { LOG_LEVEL: 'silent' },
    overrides: { files: storeAt(endpoint) },
  });
  const staff = await server.add.person('staff');

  const upload = staff.send('POST /uploads', { file: pdfHolding('a') });
  await isHeld;
  await staff.call('POST /schools', {
    body: { name: 'Lincoln', city: 'Albany', timeZone: 'America/New_York' },
  });
  refuse(403, 'AccessDenied')(held[0]);
  expect(await upload).toMatchObject({
    status: 503,
    body: { detail: expect.stringContaining("can't reach our files") },
  });
});
