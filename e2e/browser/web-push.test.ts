import { expect, test } from 'vitest';
import { deliverNotice } from '../../apps/server/src/testing/notices';
import { startWebPush } from '../../apps/server/src/testing/stand-ins/web-push';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import { openPushBrowser } from './push-browser';
import { startStage } from './stage';

const patiently = { timeout: 30_000 };

async function start() {
  const hosts = await startWebPush();
  const stage = await startStage({ webPushTransport: hosts.transport });
  const { server } = stage;
  const { student, sessionId } = await createWorld(server);
  await server.passTime(2000);
  const browser = await openPushBrowser(stage, hosts, student);
  const owners = async () =>
    (await server.context.db.selectFrom('devices').select('userId').execute()).map(({ userId }) => userId);
  return {
    ...stage,
    ...browser,
    student,
    sessionId,
    owners,
    async turnOn() {
      await browser.app.press('Turn on notifications');
      await browser.app.see('Notifications are on');
      // The words may be left from the last person's turn.
      await expect.poll(owners, patiently).toHaveLength(1);
    },
    /** Gives the push that the stand-in took, if there was one. */
    async tell(person, title) {
      await deliverNotice(server, [person], { title, targetId: sessionId });
      return hosts.pushed.find(({ content }) => content.title === title);
    },
    isRead: async (title) =>
      Boolean(
        (await student.call('GET /me/notifications')).items.find((item) => item.title === title).readAt,
      ),
  };
}

test('she is asked only when she taps, the worker shows her push, and a tap on it opens its item', async () => {
  const { app, state, turnOn, tell, deliver, shown, tap, isRead, student, sessionId, server } = await start();
  await app.see('Never miss a session');
  expect(state).toMatchObject({ askedDuring: [], subscription: null });
  await turnOn();
  expect(state.askedDuring).toEqual(['click']);
  await app.notSee('Never miss a session');

  const reminder = await tell(student, 'Budgets start in 1 hour');
  await deliver(reminder);
  await deliver(reminder);
  expect(await shown()).toEqual([{ title: 'Budgets start in 1 hour', body: 'Room 204' }]);
  expect(await tap()).toEqual({ focused: `${server.url}/` });
  await app.page.waitForURL(`${server.url}/sessions/${sessionId}`);
  await app.see('Add to calendar');
  await expect.poll(() => isRead('Budgets start in 1 hour'), patiently).toBe(true);
  expect(await shown()).toEqual([]);

  await app.page.goto('about:blank');
  await deliver(await tell(student, 'Budgets has moved'));
  const { opened } = await tap();
  expect(new URL(opened).pathname).toBe(`/sessions/${sessionId}`);
  await app.page.goto(opened);
  await app.see('Add to calendar');
  await expect.poll(() => isRead('Budgets has moved'), patiently).toBe(true);
});

test('after an offline sign-out, the next person sees none of her pushes, and is asked afresh', async () => {
  const { app, state, turnOn, tell, deliver, shown, owners, student, server, backstage } = await start();
  await turnOn();
  const hers = state.subscription.token;
  await deliver(await tell(student, 'On the screen'));
  await app.press('Profile');
  await app.setOffline(true);
  await app.press('Sign out');
  await app.see('Sign in or join');
  await expect.poll(() => state.subscription, patiently).toBeNull();
  expect(await shown()).toEqual([]);

  const late = await tell(student, 'Sent before the server heard');
  await deliver(late);
  expect(await shown()).toEqual([]);

  await app.setOffline(false);
  const next = await server.add.person('student');
  await signIn(app, backstage, next.email);
  await app.see('Never miss a session');
  expect(await owners()).toEqual([]);
  await turnOn();
  expect(state.subscription.token).not.toBe(hers);
  expect(await tell(student, 'For the last person')).toBeUndefined();
  await deliver(late);
  await deliver(await tell(next, 'For the next person'));
  expect(await shown()).toMatchObject([{ title: 'For the next person' }]);
});

test('she can turn them off in Profile, and a sign-in that is ended elsewhere ends them too', async () => {
  const { app, state, turnOn, tell, owners, student } = await start();
  await app.open('/profile');
  await turnOn();
  await app.press('Turn off notifications');
  await app.see('Notifications are off in this browser');
  await expect.poll(owners, patiently).toEqual([]);
  expect(state.subscription).toBeNull();

  await app.press('Turn on notifications');
  await app.see('Notifications are on in this browser');
  await student.call('DELETE /auth/session');
  expect(await tell(student, 'Too late')).toBeUndefined();
  await app.open('/');
  await app.see('Sign in or join');
  await expect.poll(() => state.subscription, patiently).toBeNull();
});

test('a sign-out that was cut short takes her pushes off the screen at the next start', async () => {
  const { app, state, turnOn, tell, deliver, shown, owners, student } = await start();
  await turnOn();
  await deliver(await tell(student, 'On the screen'));
  await app.page.evaluate(() => localStorage.setItem('device:standing', '"leaving"'));
  await app.open('/');
  await app.see('Sign in or join');
  await expect
    .poll(async () => [state.subscription, await shown(), await owners()], patiently)
    .toEqual([null, [], []]);
});

test.each([
  [null, "This browser couldn't turn on notifications"],
  ['push.example', "We can't send notifications to this browser"],
])('a browser whose push service is %s is told so, and not that they are on', async (host, words) => {
  const { app, state, owners } = await start();
  state.host = host;
  await app.open('/profile');
  await app.press('Turn on notifications');
  await app.see(words);
  await app.open('/profile');
  await app.see('Notifications are off in this browser');
  expect([state.subscription, await owners()]).toEqual([null, []]);
});

test('Safari on an iPhone is shown how to add the app to its Home Screen', async () => {
  const { server, device } = await startStage({ webPushTransport: (await startWebPush()).transport });
  const app = await device(await server.add.person('student'));
  await app.page.addInitScript(() => {
    delete window.PushManager;
    delete window.Notification;
    navigator.standalone = false;
  });
  await app.open('/');
  await app.see('Tap Add to Home Screen');
  await app.notSeeControl('Turn on notifications');
  await app.press('Not now');
  await app.notSee('Tap Add to Home Screen');
  await app.press('Profile');
  await app.see('Tap Add to Home Screen');
});
