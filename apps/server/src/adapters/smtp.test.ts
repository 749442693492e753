import { hour, minute } from '@finlit/shared/time/units';
import { expect, onTestFinished, test } from 'vitest';
import { runDoctor } from '../commands/doctor';
import { readConfig } from '../config';
import { queueBacklog } from '../testing/mail';
import { deliverNotice } from '../testing/notices';
import { startSmtp } from '../testing/stand-ins/smtp';
import { startTestServer } from '../testing/test-server';
import { createSmtpMailer } from './smtp';

const mail = {
  to: 'ana@example.org',
  fromName: 'Money Club',
  subject: 'Hello',
  text: 'Hi',
  html: '<p>Hi</p>',
};

/** Whatever the settings name, the mailer dials only the stand-in. */
function mailerFor(smtp, env = {}, query = '') {
  const config = readConfig({ ...smtp.env, ...env }, '');
  const mailer = createSmtpMailer({ ...config.smtp, url: smtp.env.SMTP_URL + query }, config.publicUrl);
  onTestFinished(mailer.close);
  return mailer;
}

test.each([
  ['550 5.1.1 No such user', 'refused'],
  ['550 5.1.1 User unknown in relay recipient table', 'refused'],
  ['550 No mail for relay.sender@example.org', 'refused'],
  ['452 4.2.2 Mailbox full', 'deferred'],
  ['554 5.7.1 Access denied', 'blocked'],
  ['550 Relaying denied', 'blocked'],
  ['530 Sign in first', 'blocked'],
  ['450 4.1.8 Sender address rejected: Domain not found', 'blocked'],
  ['421 4.3.2 Closing down', 'outage'],
])('"%s" for a recipient is taken as: %s', async (reply, kind) => {
  const smtp = await startSmtp();
  smtp.refusals.set('*', reply);
  await expect(mailerFor(smtp).send(mail)).rejects.toMatchObject({
    kind,
    message: expect.not.stringContaining('@'),
  });
});

test('a server that will not relay for us loses no mail, and the doctor and staff are told', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: smtp.env });
  const staff = await server.add.person('staff');
  smtp.refusals.set('*', '554 5.7.1 Relay access denied');
  await queueBacklog(server, 25);
  await server.passTime(hour);
  await server.passTime(hour);
  expect((await staff.call('GET /delivery/health')).email).toMatchObject({ waiting: 25, failed: 0 });
  expect((await staff.call('GET /overview')).mailTrouble.fault).toMatch('554 5.7.1 Relay access denied');
  await expect(runDoctor(server.context)).rejects.toThrow('To fix: Email.');

  smtp.refusals.clear();
  await runDoctor(server.context);
  await server.passTime(hour);
  expect(smtp.received).toHaveLength(25);
});

test('one full mailbox raises no alarm, but a server that puts everyone off does', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: smtp.env });
  const staff = await server.add.person('staff');
  smtp.refusals.set('*', '451 4.3.0 Try later');
  await queueBacklog(server, 1);
  for (let round = 0; round < 6; round++) await server.passTime(hour);
  expect((await staff.call('GET /overview')).mailTrouble).toBeNull();
  await queueBacklog(server, 10);
  await server.drain();
  expect((await staff.call('GET /overview')).mailTrouble.fault).toMatch('451');
});

test('a policy against one address holds up nobody else', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: { ...smtp.env, SMTP_CONNECTIONS: '1' } });
  const [barred, ana] = [await server.add.person('student'), await server.add.person('student')];
  smtp.refusals.set(barred.email, '554 5.7.1 Not allowed');
  await deliverNotice(server, [barred, ana]);
  await server.passTime(1000);
  expect(smtp.received.map(({ to }) => to)).toEqual([ana.email]);
});

test('a message that is refused once it has been read is the only one lost', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: smtp.env });
  const staff = await server.add.person('staff');
  smtp.refusalsAfterData.set(staff.email, '554 5.7.1 Looks like spam');
  await deliverNotice(server, [staff]);
  await queueBacklog(server, 19);
  await server.drain();
  expect(smtp.received).toHaveLength(19);
  expect((await staff.call('GET /emails')).items).toMatchObject([
    { userId: staff.id, state: 'refused', fault: 'The mail server refused the message (554)' },
  ]);
});

test.each([
  '550 The from address does not match a verified Sender Identity.',
  '554 Message rejected: Email address is not verified.',
  '554 5.2.252 SendAsDenied',
])('"%s" after the message is about our sender, so the message waits', async (reply) => {
  const smtp = await startSmtp();
  smtp.refusalsAfterData.set(mail.to, reply);
  await expect(mailerFor(smtp).send(mail)).rejects.toMatchObject({ kind: 'blocked' });
});

test('a server that takes messages and hangs up without a word gives nobody more than two', async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ env: { ...smtp.env, SMTP_CONNECTIONS: '1' } });
  const staff = await server.add.person('staff');
  smtp.gate.beforeTaking = async () => smtp.setFault(null);
  await queueBacklog(server, 1);
  await server.visitor.call('POST /auth/code', { body: { email: 'ana@example.org' } });
  for (let round = 0; round < 8; round++) await server.passTime(minute);
  const arrivals = smtp.received.map(({ to }) => to.slice(0, 3));
  expect(arrivals.sort()).toEqual(['ana', 'ana', 'ann', 'ann']);
  expect((await staff.call('GET /emails')).items).toMatchObject([
    { state: 'expired', fault: expect.stringContaining('never said'), canSendAgain: true },
  ]);
  expect((await staff.call('GET /overview')).mailTrouble).not.toBeNull();
});

test('the check signs in, and sends nobody anything', async () => {
  const smtp = await startSmtp({ password: 'right' });
  await mailerFor(smtp).check();
  const wrong = { env: { SMTP_URL: smtp.env.SMTP_URL.replace('right', 'wrong') } };
  await expect(mailerFor(wrong).check()).rejects.toThrow('Invalid login');
  await mailerFor(smtp).send(mail);
  expect(smtp.received).toHaveLength(1);
});

test.each([
  ['https://app.example.org', 'app.example.org'],
  ['http://192.0.2.7:3000', '[192.0.2.7]'],
])('at %s, the server greets as %s', async (PUBLIC_URL, greeting) => {
  const smtp = await startSmtp();
  await mailerFor(smtp, { PUBLIC_URL }).send(mail);
  expect(smtp.received).toMatchObject([{ greeting }]);
});

test.each(['', '?ignoreTLS=true', '?opportunisticTLS=true'])(
  'off this computer, nothing is sent to a server that offers no TLS (%s)',
  async (query) => {
    const smtp = await startSmtp({ password: 'right' });
    const mailer = mailerFor(smtp, { SMTP_URL: `smtp://mail.example.org:587${query}` }, query);
    await expect(mailer.send(mail)).rejects.toThrow('TLS');
    await expect(mailer.check()).rejects.toThrow('TLS');
    expect(smtp.received).toEqual([]);
  },
);

test('an operator can do without TLS by saying so', async () => {
  const smtp = await startSmtp();
  await mailerFor(smtp, { SMTP_URL: 'smtp://mail.example.org:25?requireTLS=false' }).send(mail);
  expect(smtp.received).toHaveLength(1);
});

test("mail comes in the organization's name, unless the settings give another, with both parts", async () => {
  const smtp = await startSmtp();
  await mailerFor(smtp, { SMTP_FROM: 'hello@example.org' }).send(mail);
  await mailerFor(smtp, { SMTP_FROM: 'The Office <hello@example.org>' }).send(mail);
  const [plain, named] = smtp.received.map(({ source }) => source);
  expect(plain).toMatch(/From: Money Club <hello@example.org>.*text\/plain.*text\/html/s);
  expect(named).toContain('From: The Office <hello@example.org>');
});

test('a low rate also lowers the connections, so that no backlog stands in front of a code', () => {
  const read = (env) => readConfig({ SMTP_URL: 'smtp://127.0.0.1', ...env }, '').smtp;
  expect(read({})).toMatchObject({ connections: 10, perSecond: null });
  expect(read({ SMTP_RATE: '0.5' })).toMatchObject({ connections: 1, perSecond: 0.5 });
  expect(read({ SMTP_RATE: '14', SMTP_CONNECTIONS: '3' })).toMatchObject({ connections: 3, perSecond: 14 });
});
