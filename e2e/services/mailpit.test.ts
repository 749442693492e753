import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { deliverNotice } from '../../apps/server/src/testing/notices';
import { startTestServer } from '../../apps/server/src/testing/test-server';

const patiently = { timeout: 30_000 };

async function freeAddresses(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const addresses = servers.map((server) => `127.0.0.1:${server.address().port}`);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return addresses;
}

async function start() {
  const [web, smtp] = await freeAddresses(2);
  const program = join(process.env.FINLIT_TOOLS ?? '/tmp/finlit-tools', 'bin/mailpit');
  const mailpit = spawn(program, ['--disable-version-check', '--smtp-disable-rdns', '-l', web, '-s', smtp], {
    stdio: 'ignore',
  });
  onTestFinished(() => void mailpit.kill());
  await once(mailpit, 'spawn');
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://${smtp}`, SMTP_FROM: 'Money Club <hello@example.org>' },
  });
  const read = async (path) => (await fetch(`http://${web}/api/v1/${path}`)).json();
  await expect
    .poll(() => server.context.mailer.check().then(() => read('messages')), patiently)
    .toMatchObject({ total: 0 });

  async function onlyMessage() {
    await expect.poll(() => read('messages'), patiently).toMatchObject({ total: 1 });
    return read('message/latest');
  }
  return { server, onlyMessage };
}

test('an emailed code signs her in, and is printed nowhere', async () => {
  const { server, onlyMessage } = await start();
  const email = 'ana@example.org';
  await server.visitor.call('POST /auth/code', { body: { email } });
  const message = await onlyMessage();
  expect(message).toMatchObject({ From: { Name: 'Money Club' }, To: [{ Address: email }] });
  const [code] = /\d{6}/.exec(message.Text);
  expect((await server.visitor.call('POST /auth/session', { body: { email, code } })).token).toBeTruthy();
  expect(server.printed).toEqual([]);
});

test("a notification arrives as people's own text, with an unsubscribe header that works", async () => {
  const { server, onlyMessage } = await start();
  const ana = await server.add.person('student');
  await deliverNotice(server, [ana], {
    title: 'Café 💸\r\nBcc: other@example.org',
    body: '<b>Núñez</b> hall',
  });
  const message = await onlyMessage();
  expect(message).toMatchObject({ Subject: 'Café 💸 Bcc: other@example.org', Bcc: [] });
  expect(message.HTML).toContain('&lt;b&gt;Núñez');
  expect(message.Text).toContain('<b>Núñez</b> hall');
  expect(message.ListUnsubscribe).toMatchObject({ Errors: '', HeaderPost: 'List-Unsubscribe=One-Click' });

  await fetch(message.ListUnsubscribe.Links[0], {
    method: 'POST',
    body: new URLSearchParams(message.ListUnsubscribe.HeaderPost),
  });
  expect((await ana.call('GET /me')).notifyByEmail).toBe(false);
});
