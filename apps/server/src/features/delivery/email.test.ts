import { day, hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { deliverNotice } from '../../testing/notices';
import { createClass } from '../../testing/schedule';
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

test('after an outage, no reminder goes for a cancelled or moved session, and only the latest for another', async () => {
  const smtp = await startSmtp();
  const { server, staff, ana, addSession, timesIn } = await createClass(
    await startTestServer({ env: smtp.env }),
  );
  await addSession(25 * hour, { title: 'Kept' });
  const cancelled = await addSession(25 * hour, { title: 'Dropped' });
  const moved = await addSession(25 * hour, { title: 'Shifted' });
  smtp.setFault('down');
  await server.passTime(hour);
  await server.passTime(minute);
  await staff.call('DELETE /sessions/:id', { params: { id: cancelled.id } });
  await staff.call('PATCH /sessions/:id', { params: { id: moved.id }, body: timesIn(5 * day) });
  await server.passTime(23 * hour);
  smtp.setFault(null);
  await server.passTime(minute);
  await server.passTime(minute);
  const reminders = smtp.received.filter(
    ({ to, source }) => to === ana.email && source.includes('Reminder:'),
  );
  expect(reminders.map(({ source }) => /Subject: (.*)/.exec(source)[1])).toEqual(['Reminder: Kept']);
  expect(reminders[0].source).toContain('Starts in 59 minutes');
});

test('an email that is sent again days later says when it was written', async () => {
  const { add, tell, smtp, passTime } = await start();
  const [ana, bea, staff] = [
    await add.person('student'),
    await add.person('student'),
    await add.person('staff'),
  ];
  smtp.refusals.set(bea.email, 550);
  await tell([ana, bea], { kind: 'essential', title: 'Snow day', body: 'No class today.' });
  smtp.refusals.clear();
  await passTime(9 * day);
  await staff.call('POST /emails/retries', { body: {} });
  await passTime(minute);
  const [prompt, late] = smtp.received.map(({ source }) => source);
  expect(prompt).not.toContain('delayed');
  expect(late).toContain('This email was delayed. It was written on Monday, January 11 at 10:00 AM ET.');
});
