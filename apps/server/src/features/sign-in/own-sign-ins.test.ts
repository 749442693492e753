import { hour, minute, toInstant } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { deliverNotice } from '../../testing/notices';
import { startExpo } from '../../testing/stand-ins/expo';
import { startTestServer } from '../../testing/test-server';
import { nameDevice } from './device-name';

const listOf = async (who) => (await who.call('GET /me/sign-ins')).signIns;
const statusOf = async (who) => (await who.send('GET /me')).status;

test.each([
  [
    'Mozilla/5.0 (X11; CrOS x86_64 14541.0.0) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
    'Chrome on a Chromebook',
  ],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.6 Mobile/15E148 Safari/604.1',
    'Safari on iPhone',
  ],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0', 'Firefox on Windows'],
  ['okhttp/4.12.0', 'The app on Android'],
  ['Finlit/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'The app on iPhone or iPad'],
  ['Mozilla/Pay the fee at example.org/1 (now)', 'A browser'],
  ['curl/8.14.1', null],
])('%s is named %s', (userAgent, name) => {
  expect(nameDevice(userAgent)).toBe(name);
});

test("she ends one sign-in, which stops its pushes, or all the others, and never someone else's", async () => {
  const expo = await startExpo();
  const server = await startTestServer({ env: expo.env });
  const [ana, bea] = [await server.add.person('student'), await server.add.person('student')];
  const [phone, laptop] = [await server.signIn(ana.email), await server.signIn(ana.email)];
  await phone.call('PATCH /me', { body: { pushToken: 'ExponentPushToken[phone]' } });
  await laptop.call('PATCH /me', { body: { pushToken: 'ExponentPushToken[laptop]' } });
  expect((await listOf(ana)).map(({ isCurrent }) => isCurrent)).toEqual([true, false, false]);

  const params = { id: (await listOf(phone))[0].id };
  expect((await bea.send('DELETE /me/sign-ins/:id', { params })).status).toBe(404);
  await ana.call('DELETE /me/sign-ins/:id', { params });
  expect([await statusOf(phone), await statusOf(laptop)]).toEqual([401, 200]);
  await deliverNotice(server, [ana]);
  expect(expo.pushed.map(({ to }) => to)).toEqual(['ExponentPushToken[laptop]']);

  await ana.call('DELETE /me/sign-ins');
  expect([await statusOf(laptop), await statusOf(ana), await statusOf(bea)]).toEqual([401, 200, 200]);
});

test('last use is saved once it is an hour old, not at each read', async () => {
  const { add, clock } = await startTestServer();
  const ana = await add.person('student');
  clock.advance(30 * minute);
  const bea = await add.person('student');
  const signedInAt = toInstant(clock.now());
  clock.advance(hour - minute);
  const lastUseOf = async (who) => (await listOf(who))[0].lastUsedAt;
  await statusOf(bea);
  await expect.poll(() => lastUseOf(ana), { timeout: 20_000 }).toBe(toInstant(clock.now()));
  expect(await lastUseOf(bea)).toBe(signedInAt);
});

test('past 100 sign-ins, the one used longest ago ends', async () => {
  const { add, clock, signIn } = await startTestServer();
  const ana = await add.person('student');
  clock.advance(minute);
  let newest = null;
  for (let count = 0; count < 100; count++) newest = await signIn(ana.email);
  expect(await listOf(newest)).toHaveLength(100);
  expect(await statusOf(ana)).toBe(401);
});
