import { expect, test } from 'vitest';
import { turnOnSecondStep } from '../../testing/authenticator';
import { createClient } from '../../testing/client';
import { finlit } from '../../testing/command';
import { startClerk } from '../../testing/stand-ins/clerk';
import { startTestServer } from '../../testing/test-server';

async function start() {
  const clerk = await startClerk();
  const server = await startTestServer({ env: clerk.env });
  const dana = clerk.addUser((await server.add.person('staff')).email);
  const on = async (sid) => createClient(server.url, await clerk.token(dana, server.clock.now(), { sid }));
  return { server, laptop: await on('sess_laptop'), phone: await on('sess_phone') };
}

test("the second step applies to each of Clerk's sign-ins", async () => {
  const { server, laptop, phone } = await start();
  const { nextCode } = await turnOnSecondStep(server, laptop);
  expect((await phone.send('GET /users')).body.code).toBe('second-step');
  await phone.call('POST /auth/second-step', { body: { code: nextCode() } });
  expect((await phone.send('GET /users')).status).toBe(200);
});

test("turning the second step off ends one of Clerk's sign-ins that was waiting at it", async () => {
  const { server, laptop, phone } = await start();
  const { recoveryCodes } = await turnOnSecondStep(server, laptop);
  await laptop.call('POST /me/second-step/off', { body: { code: recoveryCodes[0] } });
  expect([(await laptop.send('GET /users')).status, (await phone.send('GET /users')).status]).toEqual([
    200, 401,
  ]);
});

test('a reset from the command line ends her sign-ins at Clerk, those that were waiting too', async () => {
  const { server, laptop, phone } = await start();
  await turnOnSecondStep(server, laptop);
  const { email } = await laptop.call('GET /me');
  expect((await finlit(server.env, 'staff', 'reset-second-step', email)).ok).toBe(true);
  expect([(await laptop.send('GET /users')).status, (await phone.send('GET /users')).status]).toEqual([
    401, 401,
  ]);
});

test("she sees Clerk's sign-ins, and one that she ends is refused from then on", async () => {
  const { laptop, phone } = await start();
  const { signIns } = await laptop.call('GET /me/sign-ins');
  expect(signIns).toMatchObject([{ isCurrent: true }, { isCurrent: false, device: 'Chrome on Macintosh' }]);
  await laptop.call('DELETE /me/sign-ins/:id', { params: { id: signIns[1].id } });
  expect((await phone.send('GET /me')).status).toBe(401);
  expect((await laptop.call('GET /me/sign-ins')).signIns).toHaveLength(1);
});

test('there are no cards and no review code, and both refusals say why', async () => {
  const { server, laptop } = await start();
  const { id } = await server.add.person('student');
  const { body } = await laptop.send('POST /users/:id/sign-in-card', { params: { id } });
  expect(body).toMatchObject({ status: 409, detail: expect.stringContaining('Clerk') });
  expect(await finlit(server.env, 'reviewer', 'add')).toEqual({
    ok: false,
    output: expect.stringContaining('Clerk'),
  });
});
