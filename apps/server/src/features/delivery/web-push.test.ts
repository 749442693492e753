import { join } from 'node:path';
import { day, hour, minute, second } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { createClient } from '../../testing/client';
import { emptyInstallation, finlit, serveForTest, testFolder } from '../../testing/command';
import { openInstallation } from '../../testing/installation';
import { deliverNotice } from '../../testing/notices';
import { startClerk } from '../../testing/stand-ins/clerk';
import { startExpo } from '../../testing/stand-ins/expo';
import { startSmtp } from '../../testing/stand-ins/smtp';
import { startWebPush } from '../../testing/stand-ins/web-push';
import { startTestServer } from '../../testing/test-server';
import { createUser } from '../people/service';

async function start(env = {}) {
  const hosts = await startWebPush();
  const server = await startTestServer({ env, webPushTransport: hosts.transport });
  const staff = await server.add.person('staff');
  const { key } = await staff.call('GET /web-push/key');
  async function subscribe(person, host?) {
    const subscription = hosts.subscribe(key, host);
    await person.call('POST /me/devices', { body: subscription });
    return subscription.token;
  }
  return {
    ...server,
    hosts,
    staff,
    key,
    subscribe,
    tell: (people, notice) => deliverNotice(server, people, notice),
    pushedTo: () => hosts.pushed.map(({ endpoint }) => endpoint).sort(),
    rows: (table) => server.context.db.selectFrom(table).selectAll().execute(),
    async subscriber(host?) {
      const person = await server.add.person('student');
      return { ...person, endpoint: await subscribe(person, host) };
    },
  };
}

test.each([
  'fcm.googleapis.com',
  'web.push.apple.com',
  'updates.push.services.mozilla.com',
  'wns2-bl2p.notify.windows.com',
])('with no set-up, %s gets a signed push that only her browser can read', async (host) => {
  const { subscriber, tell, hosts, clock, rows, staff } = await start({
    PUBLIC_URL: 'https://app.example.org',
  });
  const ana = await subscriber(host);
  await tell([ana], { expiresAt: clock.now() + hour });
  const [{ id: notificationId }] = (await ana.call('GET /me/notifications')).items;
  expect(hosts.pushed).toMatchObject([
    {
      endpoint: ana.endpoint,
      headers: { ttl: '3598', urgency: 'high', 'content-type': 'application/octet-stream' },
      claims: { aud: `https://${host}`, sub: 'https://app.example.org' },
      content: {
        title: 'Budgets start in 1 hour',
        body: 'Room 204',
        data: { targetType: 'session', targetId: 's1', notificationId, userId: ana.id },
      },
    },
  ]);
  expect(hosts.pushed[0].claims.exp * second).toBeLessThan(Date.now() + day);
  expect(await rows('deliveries')).toEqual([]);
  expect((await staff.call('GET /delivery/health')).push).toMatchObject({
    isSetUp: true,
    sent: 1,
    failed: 0,
  });
});

test('a push to a browser names no enrollment decision, and a long one still fits', async () => {
  const { subscriber, tell, hosts } = await start();
  const ana = await subscriber();
  await tell([ana], { kind: 'enrollment', title: 'Declined', body: 'Declined', targetType: 'program' });
  await tell([ana], { title: '💸'.repeat(200), body: '💸'.repeat(2500) });
  expect(hosts.pushed).toHaveLength(2);
  expect(JSON.stringify(hosts.pushed.map(({ content }) => content))).not.toMatch(/declined/i);
});

test('servers that start together share one pair of keys, which a backup keeps', async () => {
  const keysOf = async (env) =>
    (await openInstallation(env)).db.selectFrom('webPushKeys').selectAll().execute();
  const [first, second] = [await emptyInstallation(), await emptyInstallation()];
  const [used] = await Promise.all([second, first, first].map(serveForTest));
  const keys = await keysOf(first);
  expect(keys).toHaveLength(1);
  expect(await keysOf(second)).not.toEqual(keys);

  await used.stop();
  const file = join(testFolder(), 'backup.tar.gz');
  expect(await finlit(first, 'backup', file)).toMatchObject({ ok: true });
  expect(await finlit(second, 'restore', file)).toMatchObject({ ok: true });
  await serveForTest(second);
  expect(await keysOf(second)).toEqual(keys);
});

test('with Web Push off, the app is given no key', async () => {
  const ana = await (await startTestServer()).add.person('student');
  expect(await ana.call('GET /web-push/key')).toEqual({ key: null });
});

test('a browser does not stand in for her emails, as the phone app does', async () => {
  const [smtp, expo] = [await startSmtp(), await startExpo()];
  const { subscriber, tell, hosts } = await start({ ...smtp.env, ...expo.env });
  const [ana, bea] = [await subscriber(), await subscriber()];
  await bea.call('POST /me/devices', { body: { token: 'ExponentPushToken[phone]' } });
  await tell([ana, bea]);
  expect(smtp.received.map(({ to }) => to)).toEqual([ana.email]);
  expect([hosts.pushed.length, expo.pushed.length]).toEqual([2, 1]);
});

test('a subscription is the last person’s alone, even for a push already queued', async () => {
  const { add, key, tell, hosts, passTime } = await start();
  const [ana, bea] = [await add.person('student'), await add.person('student')];
  const body = hosts.subscribe(key);
  await ana.call('POST /me/devices', { body });
  hosts.troubles.set(body.token, 'down');
  await tell([ana], { title: 'For Ana' });
  await bea.call('POST /me/devices', { body });
  hosts.troubles.clear();
  await passTime(minute);
  await tell([ana], { title: 'For Ana again' });
  await tell([bea], { title: 'For Bea' });
  expect(hosts.pushed.map(({ content }) => content.title)).toEqual(['For Bea']);
});

test('a subscription ends with its sign-in, however that ends, and when it is given up', async () => {
  const { subscriber, subscribe, tell, pushedTo, signIn, staff, url, clock } = await start();
  const [left, suspended, released, erased, lapsed] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => subscriber()),
  );
  await left.call('DELETE /auth/session');
  await staff.call('POST /users/:id/suspend', { params: { id: suspended.id } });
  await staff.call('POST /users/:id/restore', { params: { id: suspended.id } });
  await createClient(url, null).call('POST /devices/release', { body: { token: released.endpoint } });
  await erased.call('DELETE /me');
  await tell([left, suspended, released, erased]);
  clock.advance(90 * day);
  const kept = await subscribe(await signIn(left.email));
  await tell([left, lapsed]);
  expect(pushedTo()).toEqual([kept]);
});

test('with Clerk, a browser that she has not opened for a week gets no more, until she does', async () => {
  const [clerk, hosts] = [await startClerk(), await startWebPush()];
  const server = await startTestServer({ env: clerk.env, webPushTransport: hosts.transport });
  const person = { name: 'Ana', role: 'alumna', email: 'ana@example.org', birthMonth: '2000-01' } as const;
  await transact(server.context, (work) => createUser(work, person));
  const account = clerk.addUser(person.email);
  const visit = async () => createClient(server.url, await clerk.token(account, server.clock.now()));
  const ana = await (await visit()).call('GET /me');
  const body = hosts.subscribe((await (await visit()).call('GET /web-push/key')).key);

  for (const daysAway of [7, 6]) {
    await (await visit()).call('POST /me/devices', { body });
    server.clock.advance(daysAway * day);
    await deliverNotice(server, [ana], { title: `After ${daysAway} days` });
  }
  expect(hosts.pushed.map(({ content }) => content.title)).toEqual(['After 6 days']);
});

test('only a known push host is accepted, and only one is ever called', async () => {
  const { subscriber, key, tell, hosts, context, rows } = await start();
  const ana = await subscriber();
  const { token, keys } = hosts.subscribe(key);
  const strangers = [
    `${hosts.url}/send`,
    `${hosts.url.replace('http', 'https')}/send`,
    'https://push.example/send',
    'https://fcm.googleapis.com.example/send',
    'https://fcm.googleapis.com@push.example/send',
    'https://push.example/.push.apple.com',
    'https://push.example\\.notify.windows.com/',
    'https://fcm.googleapis.com:8443/send',
    'http://fcm.googleapis.com/send',
    'https://',
  ];
  const unfit = [
    ...strangers.map((stranger) => ({ token: stranger, keys })),
    { token },
    { token: token + 'x'.repeat(2000), keys },
    { token, keys: { ...keys, auth: 'short' } },
    { token: 'ExponentPushToken[phone]', keys },
  ];
  for (const body of unfit)
    expect((await ana.send('POST /me/devices', { body })).status, body.token).toBe(400);
  expect(await rows('devices')).toHaveLength(1);

  await context.push.browsers.send(
    strangers.map((to) => ({ to, keys, title: '', body: '', data: {}, ttl: 1 })),
  );
  await context.db.updateTable('devices').set({ endpoint: 'https://push.example/send' }).execute();
  await tell([ana]);
  expect(hosts.calls).toEqual([]);
});

test('404, 410 and unusable keys drop a subscription, while a refusal or a redirect keeps it and is counted', async () => {
  const { subscriber, key, tell, hosts, rows, staff, passTime } = await start();
  const people = [];
  for (const status of [404, 410, 403, 307]) {
    const person = await subscriber();
    hosts.troubles.set(person.endpoint, [status, { location: `${hosts.url}/elsewhere` }]);
    people.push(person);
  }
  const { token, keys } = hosts.subscribe(key);
  await people[0].call('POST /me/devices', { body: { token, keys: { ...keys, p256dh: 'B'.repeat(87) } } });
  await tell(people);
  await passTime(hour);
  const endpointsOf = (list) => list.map(({ endpoint }) => endpoint).sort();
  expect(hosts.calls.sort()).toEqual(endpointsOf(people));
  expect(endpointsOf(await rows('devices'))).toEqual(endpointsOf(people.slice(2)));
  const { push } = await staff.call('GET /delivery/health');
  expect(push).toMatchObject({ sent: 0, failed: 2, lastFault: expect.stringMatching(/^fcm.* answered/) });
});

test.each([
  ['seconds', () => '120'],
  ['a date', (now) => new Date(now + 2 * minute).toUTCString()],
])(
  'after a 429 that gives %s, that browser is left alone for so long, and no other',
  async (_, retryAfter) => {
    const { subscriber, tell, hosts, passTime, pushedTo, clock } = await start();
    const [busy, calm] = [await subscriber(), await subscriber()];
    hosts.troubles.set(busy.endpoint, [429, { 'retry-after': retryAfter(clock.now()) }]);
    await tell([busy, calm]);
    hosts.troubles.clear();
    await tell([busy, calm]);
    await passTime(110 * second);
    expect(pushedTo()).toEqual([calm.endpoint, calm.endpoint]);
    await passTime(10 * second);
    expect(pushedTo()).toEqual([busy, busy, calm, calm].map(({ endpoint }) => endpoint).sort());
  },
);

test('a host that is down is not asked for the whole batch, and gets each push once when it is back', async () => {
  const { add, subscribe, tell, hosts, passTime, pushedTo } = await start();
  const people = await Promise.all([1, 2, 3].map(() => add.person('student')));
  const endpoints = [];
  for (const person of people) for (let n = 0; n < 15; n++) endpoints.push(await subscribe(person));
  for (const endpoint of endpoints) hosts.troubles.set(endpoint, [503]);
  await tell(people);
  expect(hosts.calls).toHaveLength(20);
  hosts.troubles.clear();
  await passTime(10 * second);
  expect(pushedTo()).toEqual(endpoints.sort());
});

test('a host that does not answer holds up no other', async () => {
  const expo = await startExpo();
  const { subscriber, tell, hosts, pushedTo } = await start(expo.env);
  const [stuck, other] = [await subscriber('web.push.apple.com'), await subscriber()];
  await other.call('POST /me/devices', { body: { token: 'ExponentPushToken[phone]' } });
  let answer = (): void => {};
  hosts.troubles.set(stuck.endpoint, new Promise((resolve) => (answer = resolve)));
  const firstNotice = tell([stuck]);
  await expect.poll(() => hosts.calls, { timeout: 30_000 }).toEqual([stuck.endpoint]);

  await tell([other]);
  expect([pushedTo(), expo.pushed.length]).toEqual([[other.endpoint], 1]);
  answer();
  await firstNotice;
  expect(hosts.pushed).toHaveLength(2);
});
