import { day, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { codesFromNetwork } from '../../http/rate-limit';
import { startTestServer } from '../../testing/test-server';

const longCode = /^(\d{4}-){5}\d{4}$/;

async function start(email = 'dana@example.org') {
  const server = await startTestServer();
  await server.add.person('staff', { email });
  const ask = (address = email) => server.visitor.send('POST /auth/code', { body: { email: address } });
  const newest = () => server.lastCodeFor(email);
  const enter = (code = newest(), address = email) =>
    server.visitor.send('POST /auth/session', { body: { email: address, code } });
  const wrongCode = () =>
    ['000000', '111111'].find((code) => !server.printed.some((line) => line.endsWith(code)));
  async function guess(times, code = wrongCode()) {
    for (let count = 0; count < times; count++) expect((await enter(code)).status).toBe(400);
  }
  return { ...server, email, ask, newest, enter, guess, wrongCode };
}

test("once the day's wrong codes are spent, she is sent one that no guessing ends", async () => {
  const { ask, enter, guess, newest, clock } = await start();
  for (let round = 0; round < 4; round++) {
    await ask();
    expect(newest()).toMatch(/^\d{6}$/);
    await guess(5);
  }
  await ask();
  expect(newest()).toMatch(longCode);
  await guess(30);
  await guess(30, '0'.repeat(24));
  expect((await enter()).status).toBe(200);
  expect((await enter()).status).toBe(400);

  await ask();
  expect(newest()).toMatch(longCode);
  clock.advance(10 * minute);
  expect((await enter()).status).toBe(400);
  clock.advance(day);
  await ask();
  expect(newest()).toMatch(/^\d{6}$/);
});

test("wrong codes never stop the demo's own", async () => {
  const { context, ask, enter, guess } = await start();
  context.demo = { code: '424242', accounts: [] };
  for (let round = 0; round < 4; round++) {
    await ask();
    await guess(5);
  }
  await ask();
  expect((await enter('424242')).status).toBe(200);
});

test('asking for more codes does not end the one that she has', async () => {
  const { ask, enter, newest } = await start();
  await ask();
  const hers = newest();
  for (let count = 0; count < 9; count++) await ask();
  expect((await ask()).body).toMatchObject({ status: 429, code: 'check-your-mail' });
  expect((await enter(hers)).status).toBe(200);
  expect((await enter()).status).toBe(400);
});

test('a guess at many live codes costs as many failures, so the odds stay the same', async () => {
  const { ask, enter, guess } = await start();
  for (let count = 0; count < 10; count++) await ask();
  await guess(2);
  expect((await enter()).body.fields.code).toContain('no longer works');
});

test('with her sends and her tries both spent she gets one more code, and her mailbox no flood', async () => {
  const { ask, enter, guess, printed } = await start();
  for (let count = 0; count < 10; count++) await ask();
  await guess(5);
  const replies = await Promise.all(Array.from({ length: 20 }, () => ask()));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(printed).toHaveLength(11);
  await guess(5);
  expect((await enter()).status).toBe(200);
});

test('guesses sent all at once get five tries between them', async () => {
  const { ask, enter, wrongCode } = await start();
  await ask();
  const replies = await Promise.all(Array.from({ length: 40 }, () => enter(wrongCode())));
  expect(replies.filter(({ body }) => body.detail.includes("isn't right"))).toHaveLength(5);
});

test('an account at a + alias gets in when strangers have spent the limit on aliases', async () => {
  const { ask, enter, lastCodeFor } = await start('dana+work@example.org');
  for (let tag = 0; tag < 50; tag++) await ask(`dana+${tag}@example.org`);
  expect((await ask()).body).toEqual((await ask('dana+new@example.org')).body);
  expect(lastCodeFor('dana+new@example.org')).toBeUndefined();
  expect((await enter()).status).toBe(200);
});

test("3,001 empty posts from a school's address do not stop anyone there joining", async () => {
  const { visitor, signIn } = await start();
  const keys = ['POST /auth/code', 'POST /auth/session', 'POST /unsubscribe/:token'] as const;
  for (let sent = 0; sent < 3001; sent += 50)
    await Promise.all(
      keys.flatMap((key) =>
        Array.from({ length: 50 }, () => visitor.send(key, { params: { token: 'none' }, body: {} })),
      ),
    );
  expect((await visitor.send('POST /unsubscribe/:token', { params: { token: 'none' } })).status).toBe(429);
  await visitor.call('DELETE /auth/session');
  const ana = await signIn('ana@example.org');
  await ana.call('PUT /me', { body: { name: 'Ana Ruiz', role: 'volunteer', birthMonth: '1995-05' } });
}, 120_000);

test('past its ceiling a network mails only accounts, one code each, and the answers do not tell them apart', async () => {
  const { ask, enter, clock, printed, email } = await start();
  for (let count = 0; count < 2999; count++) codesFromNetwork(clock, '127.0.0.1').spend();
  expect((await ask('last@example.org')).status).toBe(200);

  const [known, unknown] = [await ask(), await ask('new@example.org')];
  expect(known.body).toEqual(unknown.body);
  expect(known.body.detail).toContain('3,000 codes from one network');
  expect((await enter('123456')).body).toEqual((await enter('123456', 'new@example.org')).body);
  await ask();
  expect(printed.slice(1)).toEqual([expect.stringContaining(email)]);
  expect((await enter()).status).toBe(200);

  clock.advance(10 * minute);
  expect((await ask('new@example.org')).status).toBe(200);
});
