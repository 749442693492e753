import { minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { deliverNotice } from '../../testing/notices';
import { startExpo } from '../../testing/stand-ins/expo';
import { startSmtp } from '../../testing/stand-ins/smtp';
import { startTestServer } from '../../testing/test-server';

async function start() {
  const [smtp, expo] = [await startSmtp(), await startExpo()];
  const server = await startTestServer({ env: { ...smtp.env, ...expo.env } });
  return { ...server, smtp, tell: (people, notice) => deliverNotice(server, people, notice) };
}

test('email goes only to people who have signed in, want it and have no device', async () => {
  const { add, tell, smtp, url } = await start();
  const ana = await add.person('student');
  const withPhone = await add.person('student');
  await withPhone.call('POST /me/devices', { body: { token: 'ExponentPushToken[phone]' } });
  const imported = await add.person('student', { birthMonth: null });
  await tell([ana, withPhone, imported, await add.person('student', { notifyByEmail: 0 })]);
  expect(smtp.received.map(({ to }) => to)).toEqual([ana.email]);
  expect(smtp.received[0].source).toContain('Subject: Budgets start in 1 hour');
  expect(smtp.received[0].source).toContain(`${url}/sessions/s1`);
});

test("a mail app's one-click unsubscribe stops emails, and merely opening the link does not", async () => {
  const { add, tell, smtp } = await start();
  const ana = await add.person('student');
  await tell([ana]);
  const [{ source }] = smtp.received;
  expect(source).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const link = /List-Unsubscribe: <(.+)>/.exec(source)[1];
  const opened = await fetch(link, { redirect: 'manual' });
  expect(opened.headers.get('location')).toBe(new URL(link).pathname.replace('/api/v1', ''));
  expect((await ana.call('GET /me')).notifyByEmail).toBe(true);

  const click = (address) =>
    fetch(address, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
  expect((await click(`${link}x`)).status).toBe(404);
  expect((await click(link)).status).toBe(204);
  await tell([ana]);
  expect(smtp.received).toHaveLength(1);
  expect((await ana.call('GET /me/notifications')).items).toHaveLength(2);
});

test('a dead address is given up and a full mailbox is tried again, and neither holds up the rest', async () => {
  const { add, tell, smtp, passTime } = await start();
  const people = [await add.person('student'), await add.person('student'), await add.person('staff')];
  const [dead, full, staff] = people;
  smtp.refusals.set(dead.email, 550).set(full.email, 452);
  await tell(people);
  smtp.refusals.clear();
  await passTime(minute);
  expect(smtp.received.map(({ to }) => to)).toEqual([staff.email, full.email]);
  expect((await staff.call('GET /delivery/health')).email).toEqual({
    isSetUp: true,
    sent: 2,
    failed: 1,
    expired: 0,
    waiting: 0,
    trouble: null,
    lastFault: 'The mail server refused an address (550)',
  });
});

test('an announcement is emailed whole and as plain text, and a reminder goes ahead of it', async () => {
  const { add, smtp, drain, tell } = await start();
  const staff = await add.person('staff');
  const ana = await add.person('student');
  for (let n = 0; n < 19; n++) await add.person('staff');
  await drain();
  const body = `<b>Hello</b> ${'word '.repeat(100)}The end.`;
  await staff.call('POST /announcements', { body: { title: 'News', body, audience: { roles: ['staff'] } } });
  await drain();
  await tell([ana]);
  expect(smtp.received).toHaveLength(21);
  expect(smtp.received[0].to).toBe(ana.email);
  expect(smtp.received[1].source).toContain(body);
  expect(smtp.received[1].source).toContain('Content-Type: text/plain');
});
