import { day, hour, minute, second } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createExpoPush } from '../../adapters/expo-push';
import { deliverNotice } from '../../testing/notices';
import { startExpo } from '../../testing/stand-ins/expo';
import { startTestServer } from '../../testing/test-server';

const tokenOf = (name) => `ExponentPushToken[${name}]`;

async function start() {
  const expo = await startExpo();
  const server = await startTestServer({ env: expo.env });
  const register = (who, name) => who.call('POST /me/devices', { body: { token: tokenOf(name) } });
  return {
    ...server,
    expo,
    register,
    staff: await server.add.person('staff'),
    tell: (people, notice) => deliverNotice(server, people, notice),
    pushedTo: () => expo.pushed.map(({ to }) => to.slice(18, -1)).sort(),
    rows: (table) => server.context.db.selectFrom(table).selectAll().execute(),
    async owner(...names) {
      const person = await server.add.person('student');
      for (const name of names) await register(person, name);
      return person;
    },
  };
}

test('each of her devices gets one push, which lives until the session starts and opens it', async () => {
  const { owner, tell, expo, pushedTo, clock, passTime, rows, staff } = await start();
  const ana = await owner('phone', 'tablet');
  await tell([ana], { expiresAt: clock.now() + hour });
  await passTime(15 * minute);
  expect(pushedTo()).toEqual(['phone', 'tablet']);
  const [{ id: notificationId }] = (await ana.call('GET /me/notifications')).items;
  expect(expo.pushed[0]).toMatchObject({
    title: 'Budgets start in 1 hour',
    data: { targetType: 'session', targetId: 's1', notificationId },
    ttl: 3598,
  });
  expect(await rows('deliveries')).toEqual([]);
  expect((await staff.call('GET /delivery/health')).push).toMatchObject({
    isSetUp: true,
    sent: 2,
    failed: 0,
  });
});

test('a push names no enrollment decision, and a long one still fits', async () => {
  const { owner, tell, expo } = await start();
  const ana = await owner('phone');
  await tell([ana], {
    kind: 'enrollment',
    title: 'Declined',
    body: 'You were declined',
    targetType: 'program',
  });
  await tell([ana], { title: '💸'.repeat(200), body: '💸'.repeat(2500) });
  expect(expo.pushed).toHaveLength(2);
  expect(JSON.stringify(expo.pushed)).not.toMatch(/declined/i);
});

test('on a shared phone the token is the last person’s alone, even for a push already queued', async () => {
  const { owner, tell, expo, passTime, rows } = await start();
  const ana = await owner('shared');
  expo.setFault('down');
  await tell([ana], { title: 'For Ana' });
  const bea = await owner('shared');
  expo.setFault(null);
  await passTime(minute);
  await tell([ana], { title: 'For Ana again' });
  await ana.call('DELETE /auth/session');
  await tell([bea], { title: 'For Bea' });
  expect(expo.pushed.map(({ title }) => title)).toEqual(['For Bea']);
  expect(await rows('devices')).toMatchObject([{ userId: bea.id }]);
});

test('a device stops when its sign-in ends, expires or is suspended, or it is given up', async () => {
  const { owner, tell, pushedTo, signIn, register, staff, visitor, clock } = await start();
  const lapsed = await owner('lapsed');
  const [ana, bea, cam] = [await owner('left'), await owner('suspended'), await owner('released')];
  await staff.call('POST /users/:id/suspend', { params: { id: bea.id } });
  await staff.call('POST /users/:id/restore', { params: { id: bea.id } });
  await visitor.call('POST /devices/release', { body: { token: tokenOf('released') } });
  await ana.call('DELETE /auth/session');
  await tell([ana, bea, cam]);
  clock.advance(90 * day);
  await register(await signIn(ana.email), 'kept');
  await tell([ana, lapsed]);
  expect(pushedTo()).toEqual(['kept']);
});

test('pushes go a hundred at a time, and one token of another project sinks no batch', async () => {
  const { owner, tell, pushedTo, expo } = await start();
  const people = [await owner('foreign')];
  for (let n = 0; n < 6; n++) people.push(await owner(...Array.from({ length: 20 }, (_, i) => `${n}-${i}`)));
  await tell(people);
  expect(new Set(pushedTo()).size).toBe(121);
  expect(expo.pushed).toHaveLength(121);
  expect(expo.calls.map(({ body }) => body.length).sort((a, b) => a - b)).toEqual([1, 21, 99, 100]);
});

test('DeviceNotRegistered drops a token, in a ticket or a late receipt, and other faults keep it', async () => {
  const { owner, tell, expo, passTime, rows, register, staff } = await start();
  const ana = await owner('ticket', 'receipt', 'reinstalled', 'misconfigured');
  const kept = async () => (await rows('devices')).map(({ token }) => token).sort();
  expo.ticketErrors.set(tokenOf('ticket'), 'DeviceNotRegistered');
  expo.receiptErrors.set(tokenOf('receipt'), 'pending');
  expo.receiptErrors.set(tokenOf('reinstalled'), 'DeviceNotRegistered');
  expo.receiptErrors.set(tokenOf('misconfigured'), 'InvalidCredentials');
  await tell([ana]);
  await passTime(minute);
  await register(ana, 'reinstalled');
  await passTime(14 * minute);
  expect(await kept()).toEqual(['misconfigured', 'receipt', 'reinstalled'].map(tokenOf));
  expo.receiptErrors.set(tokenOf('receipt'), 'DeviceNotRegistered');
  await passTime(hour);
  expect(await kept()).toEqual(['misconfigured', 'reinstalled'].map(tokenOf));
  const { push } = await staff.call('GET /delivery/health');
  expect(push).toMatchObject({ failed: 1, lastFault: expect.stringContaining('InvalidCredentials') });
});

test('a device that is over its rate is tried again, without repeating the others', async () => {
  const { owner, tell, expo, passTime, pushedTo } = await start();
  expo.ticketErrors.set(tokenOf('busy'), 'MessageRateExceeded');
  await tell([await owner('busy', 'calm')]);
  expo.ticketErrors.clear();
  await passTime(10 * second);
  expect(pushedTo()).toEqual(['busy', 'calm']);
});

test('after three retries the job waits for staff, whose Retry sends what has not expired', async () => {
  const { owner, tell, expo, passTime, staff, clock } = await start();
  const ana = await owner('phone');
  expo.setFault('down');
  await tell([ana], { title: 'Too late', expiresAt: clock.now() + hour });
  await tell([ana], { title: 'Still news' });
  for (let round = 0; round < 6; round++) await passTime(15 * minute);
  expect(expo.calls).toHaveLength(8);
  const { items } = await staff.call('GET /delivery/failed-jobs');
  expect(items).toMatchObject(
    Array(2).fill({ name: 'Pushes to the phone apps', attempts: 4, fault: 'Expo did not answer' }),
  );

  expo.setFault(null);
  expect(await staff.call('POST /delivery/retries', { body: {} })).toEqual({ retried: 2 });
  await passTime(second);
  expect(expo.pushed.map(({ title }) => title)).toEqual(['Still news']);
  expect((await ana.call('GET /me/notifications')).items).toHaveLength(2);
});

test('the check fails for a wrong access token, and for an Expo that never answers', async () => {
  const expo = await startExpo();
  const check = (settings) =>
    createExpoPush({ url: expo.url, accessToken: 'expo-secret', ...settings }).check();
  await check();
  await expect(check({ accessToken: 'wrong' })).rejects.toThrow('UNAUTHORIZED');
  expo.setFault('slow');
  await expect(check({ timeout: 20 })).rejects.toThrow('did not answer');
});
