import { contract } from '@finlit/shared/api/contract';
import { day, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { appCode, turnOnSecondStep } from '../../testing/authenticator';
import { finlit } from '../../testing/command';
import { loadProbeFiles } from '../../testing/probe';
import { watchTables } from '../../testing/table-state';
import { startTestServer } from '../../testing/test-server';

const takeStep = async (who, code) => (await who.send('POST /auth/second-step', { body: { code } })).status;
const readPeople = async (who) => (await who.send('GET /users')).status;
const titlesFor = async (who) => (await who.call('GET /me/notifications')).items.map(({ title }) => title);

async function start() {
  const server = await startTestServer();
  const dana = await server.add.person('staff');
  const older = await server.signIn(dana.email);
  const app = await turnOnSecondStep(server, dana);
  const setRequired = (required) => dana.call('PUT /organization/second-step', { body: { required } });
  return { server, dana, older, setRequired, ...app };
}

test('with it on, her other sign-ins, old or new, need a code, and none is accepted twice', async () => {
  const { server, dana, older, key, nextCode } = await start();
  const newer = await server.signIn(dana.email);
  expect([await readPeople(dana), await readPeople(older), await readPeople(newer)]).toEqual([200, 403, 403]);
  expect(await takeStep(older, appCode(key, server.clock.now()))).toBe(400);

  const code = nextCode();
  expect((await Promise.all([takeStep(older, code), takeStep(newer, code)])).sort()).toEqual([204, 400]);
  expect([await readPeople(older), await readPeople(newer)].sort()).toEqual([200, 403]);
});

test("a phone's clock may be half a minute out, and no more", async () => {
  const { server, older, key } = await start();
  server.clock.advance(10 * minute);
  expect(await takeStep(older, appCode(key, server.clock.now() - minute))).toBe(400);
  expect(await takeStep(older, appCode(key, server.clock.now() - minute / 2))).toBe(204);
});

test('a sign-in that owes the step opens no route but those for taking it', async () => {
  const { older } = await start();
  const probes = Object.assign({}, ...(await loadProbeFiles()).map((file) => file.probes));
  const params = new Proxy({}, { get: () => 'any' });
  const open = [];
  for (const key of Object.keys(contract).filter((key) => probes[key].allowed.includes('staff'))) {
    if (probes[key].allowed.includes('signedOut')) continue;
    if ((await older.send(key, { params })).body?.code !== 'second-step') open.push(key);
  }
  expect(open).toEqual([
    'POST /auth/second-step',
    'GET /me/second-step',
    'POST /me/second-step/key',
    'POST /me/second-step/on',
  ]);
  expect((await older.send('POST /me/second-step/key')).status).toBe(409);
  expect((await older.send('POST /me/second-step/on', { body: { code: '123456' } })).status).toBe(409);
});

test('a key that is being set up is shown only to the sign-in that began it', async () => {
  const server = await startTestServer();
  const dana = await server.add.person('staff');
  const other = await server.signIn(dana.email);
  const theirs = await other.call('POST /me/second-step/key');
  const hers = await dana.call('POST /me/second-step/key');
  expect(hers.key).not.toBe(theirs.key);
  expect(new URL(hers.link).searchParams.get('secret')).toBe(hers.key);
  expect(await dana.call('POST /me/second-step/key')).toEqual(hers);
  expect(await readPeople(other)).toBe(200);
});

test('guessing stops at ten a day, she is told, and her recovery codes and sign-ins still work', async () => {
  const { server, dana, older, key, nextCode, recoveryCodes } = await start();
  const wrong = appCode(key, 0);
  const statuses = await Promise.all(Array.from({ length: 15 }, () => takeStep(older, wrong)));
  expect(statuses.filter((status) => status === 400)).toHaveLength(10);
  expect(await takeStep(older, nextCode())).toBe(429);
  expect((await dana.call('GET /me/notifications')).items).toContainEqual(
    expect.objectContaining({ title: 'Many wrong codes at your second step', readAt: null }),
  );
  expect(await takeStep(await server.signIn(dana.email), recoveryCodes[0])).toBe(204);
  server.clock.advance(day);
  expect(await takeStep(older, nextCode())).toBe(204);
});

test('a recovery code works once, is stored hashed, and is replaced by new ones', async () => {
  const { server, dana, older, nextCode, recoveryCodes } = await start();
  expect([await takeStep(older, recoveryCodes[0]), await takeStep(older, recoveryCodes[0])]).toEqual([
    204, 400,
  ]);
  expect((await dana.call('GET /me/second-step')).recoveryCodesLeft).toBe(9);
  const renewed = await dana.call('POST /me/second-step/recovery-codes', {
    body: { code: nextCode() },
    idempotencyKey: 'once',
  });
  const stored = JSON.stringify(await (await watchTables(server.context.db)).read()).replaceAll('-', '');
  expect(stored).not.toContain(renewed.recoveryCodes[0].replaceAll('-', ''));
  expect([await takeStep(older, recoveryCodes[1]), await takeStep(older, renewed.recoveryCodes[0])]).toEqual([
    400, 204,
  ]);
});

test('turning it off takes a code, and turning it on again asks her other sign-ins afresh', async () => {
  const { server, dana, older, key, nextCode } = await start();
  await takeStep(older, nextCode());
  const turnOff = async (code) => (await dana.send('POST /me/second-step/off', { body: { code } })).status;
  expect([await turnOff(appCode(key, 0)), await turnOff(nextCode())]).toEqual([400, 204]);
  expect(await readPeople(await server.signIn(dana.email))).toBe(200);
  await turnOnSecondStep(server, dana);
  expect(await readPeople(older)).toBe(403);
});

test('turning it off ends the sign-ins that were waiting at it, rather than letting them in', async () => {
  const { server, dana, older, nextCode } = await start();
  const waiting = await server.signIn(dana.email);
  await takeStep(older, nextCode());
  await dana.call('POST /me/second-step/off', { body: { code: nextCode() } });
  expect([await readPeople(dana), await readPeople(older), await readPeople(waiting)]).toEqual([
    200, 200, 401,
  ]);
});

test('the switch holds for staff who are signed in already, and for whoever becomes staff', async () => {
  const { server, dana, setRequired } = await start();
  const [eve, val] = [await server.add.person('staff'), await server.add.person('volunteer')];
  expect((await eve.send('PUT /organization/second-step', { body: { required: true } })).status).toBe(409);
  await setRequired(true);
  expect([await readPeople(eve), (await val.send('GET /me')).status]).toEqual([403, 200]);
  await dana.call('PATCH /users/:id', { params: { id: val.id }, body: { role: 'staff' } });
  expect(await readPeople(val)).toBe(403);
  expect((await val.send('PUT /organization/second-step', { body: { required: false } })).status).toBe(403);

  await turnOnSecondStep(server, eve);
  expect(await titlesFor(eve)).toContain('Staff now need a second step');
  await setRequired(false);
  expect(await readPeople(val)).toBe(200);
});

test('the command line resets it, and ends her sign-ins', async () => {
  const { server, dana, older } = await start();
  const reset = () => finlit(server.env, 'staff', 'reset-second-step', dana.email.toUpperCase());
  expect(await reset()).toMatchObject({ ok: true });
  expect([await readPeople(dana), await readPeople(older)]).toEqual([401, 401]);
  expect(await titlesFor(await server.signIn(dana.email))).toContain('Your second step was reset');
  expect(await reset()).toMatchObject({ ok: false, output: expect.stringContaining('Nobody') });
});

test('her download holds no key, and deleting her account leaves none', async () => {
  const { server, dana, key } = await start();
  await server.add.person('staff');
  expect(String((await dana.send('GET /me/data')).bytes)).not.toContain(key);
  await dana.call('DELETE /me');
  const stored = await (await watchTables(server.context.db)).read();
  expect([stored.secondSteps, stored.secondStepPasses]).toEqual([undefined, undefined]);
});
