import { day, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { transact } from '../../db/transact';
import { enqueue } from '../../jobs/job';
import { startImporting } from '../../testing/importing';
import { prepareConsent } from '../../testing/mail';
import { deliverNotice } from '../../testing/notices';
import { startSmtp } from '../../testing/stand-ins/smtp';
import { startTestServer } from '../../testing/test-server';

const sheet = 'Name,Email\nAna Lee,ana@example.org\nBea Kim,bea@gmial.example';

async function startAsking(env) {
  const server = await startTestServer({ env });
  const { staff, student, subjectId } = await prepareConsent(server);
  const ask = (guardianEmail) => student.call('POST /consents', { body: { subjectId, guardianEmail } });
  async function emailState() {
    const { consents } = await student.call('GET /me/consents', { query: { programId: subjectId } });
    const { items } = await staff.call('GET /consent-requirements/:id/students', {
      params: { id: subjectId },
    });
    expect(items[0].emailState).toBe(consents[0].emailState);
    return consents[0].emailState;
  }
  return { server, staff, student, subjectId, ask, emailState };
}

test("a student and staff both see what became of her guardian's email", async () => {
  const smtp = await startSmtp();
  const { server, staff, ask, emailState } = await startAsking(smtp.env);
  smtp.refusals.set('typo@example.org', 550);
  expect((await ask('typo@example.org')).emailState).toBe('waiting');
  await server.drain();
  expect(await emailState()).toBe('refused');

  smtp.setFault('down');
  await ask('rosa@example.org');
  await server.passTime(day);
  expect(await emailState()).toBe('waiting');
  expect((await staff.call('GET /overview')).mailTrouble).not.toBeNull();
  await server.passTime(2 * day);
  expect(await emailState()).toBe('expired');

  smtp.setFault(null);
  expect(await staff.call('POST /emails/retries', { body: {} })).toEqual({ queued: 1 });
  await server.passTime(minute);
  expect(await emailState()).toBe('sent');
  expect(await staff.call('GET /overview')).toMatchObject({
    mailTrouble: null,
    waiting: { missedEmails: 0 },
  });
  const [, token] = /\/consent\/(\S+)/.exec(smtp.received.find(({ to }) => to === 'rosa@example.org').source);
  expect((await server.visitor.call('GET /consent-links/:token', { params: { token } })).status).toBe(
    'requested',
  );
});

test('a missed form is not sent again once she has left the program', async () => {
  const smtp = await startSmtp();
  const { server, staff, student, subjectId, ask } = await startAsking(smtp.env);
  smtp.refusals.set('rosa@example.org', 550);
  const { consentId } = await ask('rosa@example.org');
  await server.drain();
  smtp.refusals.clear();
  const { items } = await staff.call('GET /enrollments');
  await student.call('PATCH /enrollments/:id', {
    params: { id: items[0].id },
    body: { status: 'withdrawn' },
  });
  await staff.call('POST /emails/retries', { body: {} });
  await server.drain();
  expect(smtp.received.map(({ to }) => to)).not.toContain('rosa@example.org');
  expect((await staff.call('GET /emails', { query: { sourceId: consentId } })).items).toMatchObject([
    { state: 'skipped' },
  ]);
  const { results } = await staff.call('POST /consent-requirements/:id/reminders', {
    params: { id: subjectId },
    body: { userIds: [student.id] },
  });
  expect(results).toMatchObject([{ problem: 'She no longer needs this form.' }]);
});

test('with no mail set up, a form is never called sent', async () => {
  const { server, ask, emailState } = await startAsking({});
  await ask('rosa@example.org');
  await server.drain();
  expect(await emailState()).toBe('printed');
  expect(server.printed).toEqual([expect.stringContaining('Consent form for rosa@example.org')]);
  expect((await server.visitor.call('GET /config')).sendsMail).toBe(false);
});

test('staff see whose invitation was refused, mend her address, and send hers alone again', async () => {
  const smtp = await startSmtp();
  const { server, staff, commit } = await startImporting('people', { env: smtp.env });
  smtp.refusals.set('bea@gmial.example', '550 5.1.2 No such domain');
  const { id } = await commit(sheet, { role: 'alumna' });
  await staff.call('POST /imports/:id/invitations', { params: { id } });
  const past = async () => (await staff.call('GET /imports')).items[0];
  expect(await past()).toMatchObject({ invited: 2, unsentEmails: { waiting: 2, missed: 0 } });
  await server.drain();
  expect((await past()).unsentEmails).toEqual({ waiting: 0, missed: 1 });

  const { items } = await staff.call('GET /emails', { query: { sourceId: id, missed: true } });
  expect(items).toMatchObject([{ name: 'Bea Kim', state: 'refused', canSendAgain: true }]);
  await staff.call('PATCH /users/:id', {
    params: { id: items[0].userId },
    body: { email: 'bea@example.org' },
  });
  expect(await staff.call('POST /emails/retries', { body: { sourceId: id } })).toEqual({ queued: 1 });
  await server.drain();
  const invited = smtp.received.filter(({ source }) => source.includes('is ready'));
  expect(invited.map(({ to }) => to)).toEqual(['ana@example.org', 'bea@example.org']);
});

test("an announcement lists each email's state, and hers goes with her account", async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: smtp.env });
  const staff = await server.add.person('staff');
  const [ana, bea, cleo] = [
    await server.add.person('student', { name: 'Ana' }),
    await server.add.person('student', { name: 'Bea' }),
    await server.add.person('student', { name: 'Cleo' }),
  ];
  smtp.refusals.set(bea.email, 550).set(cleo.email, 452);
  const { id } = await staff.call('POST /announcements', {
    body: { title: 'Snow day', body: 'Stay home.', audience: { roles: ['student'] } },
  });
  await server.drain();
  await server.passTime(minute);
  async function states() {
    const { items } = await staff.call('GET /emails', { query: { sourceId: id } });
    return Object.fromEntries(items.map(({ name, state }) => [name, state]));
  }
  expect(await states()).toEqual({ Ana: 'sent', Bea: 'refused', Cleo: 'waiting' });
  expect((await staff.call('GET /announcements')).items[0].unsentEmails).toEqual({ waiting: 1, missed: 1 });

  await cleo.call('PATCH /me', { body: { notifyByEmail: false } });
  await ana.call('DELETE /me');
  await server.passTime(minute);
  expect(await states()).toEqual({ Bea: 'refused', Cleo: 'skipped' });
  expect(await server.context.db.selectFrom('emails').select('id').execute()).toHaveLength(2);
  await server.passTime(61 * day);
  expect(await server.context.db.selectFrom('emails').select('id').execute()).toEqual([]);
});

test('no list shows who was emailed about a concern', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: smtp.env });
  const [told, named] = [await server.add.person('staff'), await server.add.person('staff')];
  smtp.refusals.set(told.email, 550);
  await deliverNotice(server, [told], { kind: 'essential', targetType: 'concern', targetId: 'c1' });
  expect((await named.call('GET /delivery/health')).email.failed).toBe(1);
  expect((await named.call('GET /emails')).items).toEqual([]);
  expect((await named.call('GET /emails', { query: { sourceId: 'c1' } })).items).toEqual([]);
  expect((await named.call('GET /overview')).waiting.missedEmails).toBe(0);
});

test('what 1.0.0 had queued still goes out, once', async () => {
  const smtp = await startSmtp();
  const { server, student, ask } = await startAsking(smtp.env);
  const { db } = server.context;
  const { consentId } = await ask('rosa@example.org');
  const imported = await server.add.person('student', { birthMonth: null });
  await db.deleteFrom('emails').execute();
  await db.deleteFrom('notifications').execute();

  await transact(server.context, async (work) => {
    const { tx, now } = work;
    const queue = (kind, payload) => enqueue(work, { kind, queue: 'mail' }, payload);
    const notice = { id: 'n1', userId: student.id, kind: 'reminder', title: 'Class soon', body: 'Room 204' };
    const times = { sentAt: now, dispatchedAt: now };
    await tx
      .insertInto('notifications')
      .values({ ...notice, ...times, targetType: 'session', targetId: 's1' })
      .execute();
    const delivery = { id: 'd1', batchId: 'b1', notificationId: 'n1', userId: student.id, createdAt: now };
    await tx.insertInto('deliveries').values(delivery).execute();
    await tx
      .insertInto('invitations')
      .values({ userId: imported.id, importId: 'i1', requestedAt: now, dueAt: now })
      .execute();
    await queue('delivery.email', { batchId: 'b1' });
    await queue('delivery.email', { batchId: 'b1' });
    await queue('mail-guardian', { consentId, requestCount: 1 });
    await queue('imports.invite', { importId: 'i1' });
  });
  await server.passTime(minute);
  expect(smtp.received.map(({ to }) => to).sort()).toEqual(
    ['rosa@example.org', student.email, imported.email].sort(),
  );
});
