import { day, hour, minute, second } from '@finlit/shared/time/units';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createClerkDirectory } from '../adapters/clerk';
import { transact } from '../db/transact';
import { createUser } from '../features/people/service';
import { createClient } from '../testing/client';
import { deliverNotice } from '../testing/notices';
import { startClerk } from '../testing/stand-ins/clerk';
import { startExpo } from '../testing/stand-ins/expo';
import { startTestServer } from '../testing/test-server';

const profile = { name: 'Ana Núñez', role: 'alumna', gradYear: 2020, birthMonth: '2002-05' };
const addressesOf = (user) => user.email_addresses.map(({ email_address }) => email_address);

async function start() {
  const [clerk, expo] = [await startClerk(), await startExpo()];
  const server = await startTestServer({ env: { ...clerk.env, ...expo.env, LOG_LEVEL: 'silent' } });
  const as = async (user, claims) =>
    createClient(server.url, await clerk.token(user, server.clock.now(), claims));
  const send = async (user, ...call) => (await as(user)).send(...call);
  async function member(email, role = 'alumna') {
    await transact(server.context, (work) => createUser(work, { ...profile, email, role }));
    const user = clerk.addUser(email);
    return { user, id: (await send(user, 'GET /me')).body.id };
  }
  const post = async (message) =>
    (await fetch(`${server.url}/api/v1/webhooks/clerk`, { method: 'POST', ...message })).status;
  const users = () => server.context.db.selectFrom('users').selectAll().execute();
  return { ...server, server, clerk, expo, as, send, member, post, users };
}

test('a newcomer makes her profile with her verified address, and her role is mirrored', async () => {
  const { clerk, send, passTime, visitor } = await start();
  const ana = clerk.addUser('Ana@Example.org');
  expect((await send(ana, 'GET /me')).body.code).toBe('no-profile');
  expect((await send(ana, 'PUT /me', { body: profile })).body.email).toBe('ana@example.org');
  await passTime(minute);
  expect(ana.public_metadata).toEqual({ role: 'alumna' });

  clerk.calls.length = 0;
  await passTime(minute);
  expect((await send(ana, 'GET /me')).status).toBe(200);
  expect(clerk.calls).toEqual([]);
  expect((await visitor.send('POST /auth/code', { body: { email: 'ana@example.org' } })).status).toBe(404);
});

test('an imported person is linked by a verified address only, and metadata grants nothing', async () => {
  const { clerk, send, context } = await start();
  const id = await transact(context, (work) => createUser(work, { ...profile, email: 'ana@example.org' }));
  expect((await send(clerk.addUser('ana@example.org', 'unverified'), 'GET /me')).status).toBe(401);
  const ana = clerk.addUser('ana@example.org');
  ana.public_metadata.role = 'staff';
  expect((await send(ana, 'GET /me')).body).toMatchObject({ id, role: 'alumna' });
});

test('expired, forged, wrong-issuer, wrong-algorithm, foreign and pending tokens are refused', async () => {
  const { clerk, member, clock, url, add } = await start();
  const { user } = await member('ana@example.org');
  const signed = (claims) => clerk.token(user, clock.now(), claims);
  const good = await signed({ azp: url });
  const [claims, header] = [decodeJwt(good), decodeProtectedHeader(good)];
  const resigned = (alg, key) => new SignJWT(claims).setProtectedHeader({ ...header, alg }).sign(key);
  const bad = {
    expired: await clerk.token(user, clock.now() - 66 * second),
    early: await clerk.token(user, clock.now() + minute),
    endless: await signed({ exp: undefined }),
    forged: await resigned('RS256', (await generateKeyPair('RS256')).privateKey),
    symmetric: await resigned('HS256', Buffer.from(JSON.stringify(clerk.keys[0]))),
    unsigned: new UnsecuredJWT(claims).encode(),
    issuer: await signed({ iss: 'https://clerk.other.invalid' }),
    party: await signed({ azp: 'https://other.invalid' }),
    pending: await signed({ sts: 'pending' }),
    sessionless: await signed({ sid: undefined }),
    builtIn: (await add.person('staff')).token,
    garbage: 'a.b.c',
  };
  const statusOf = async (token) => (await createClient(url, token).send('GET /me')).status;
  expect(await statusOf(good)).toBe(200);
  for (const [name, token] of Object.entries(bad)) expect(await statusOf(token), name).toBe(401);
});

test('a new key is picked up, a withdrawn one is dropped, and known keys outlast an outage', async () => {
  const { clerk, member, send, as, clock } = await start();
  const { user } = await member('ana@example.org');
  const onOldKey = await as(user, { exp: clock.now() + hour });
  await clerk.rotateKey();
  clock.advance(second);
  expect((await send(user, 'GET /me')).status).toBe(200);
  expect((await onOldKey.send('GET /me')).status).toBe(200);

  clerk.keys.shift();
  clock.advance(5 * minute);
  await expect.poll(async () => (await onOldKey.send('GET /me')).status, { timeout: 30_000 }).toBe(401);
  clerk.setFault('down');
  clock.advance(hour);
  expect((await send(user, 'GET /me')).status).toBe(200);
  expect((await send(clerk.addUser('new@example.org'), 'GET /me')).body).toMatchObject({
    status: 503,
    detail: "Can't reach sign-in, try again",
  });
});

test('no token brings a deleted person back, and Clerk deletes her once it can', async () => {
  const { clerk, member, send, passTime, users } = await start();
  const { user } = await member('ana@example.org');
  clerk.setFault('down');
  expect((await send(user, 'DELETE /me')).status).toBe(204);
  await passTime(minute);
  clerk.setFault(null);
  expect((await send(user, 'PUT /me', { body: profile })).status).toBe(401);
  await passTime(minute);
  expect([await users(), clerk.users.size]).toEqual([[], 0]);
});

test('a child who is turned away is deleted at Clerk too', async () => {
  const { clerk, send, drain } = await start();
  const child = clerk.addUser('kid@example.org');
  expect((await send(child, 'PUT /me', { body: { ...profile, birthMonth: '2016-05' } })).status).toBe(403);
  expect((await send(child, 'PUT /me', { body: profile })).status).toBe(401);
  await drain();
  expect(clerk.users.size).toBe(0);
});

test("staff's changes of role and address reach Clerk, and one refusal holds up nobody else", async () => {
  const { clerk, member, send, passTime } = await start();
  const [dana, ana, bea] = [
    await member('dana@example.org', 'staff'),
    await member('ana@example.org'),
    await member('bea@example.org'),
  ];
  await passTime(minute);
  const squatter = clerk.addUser('bea@home.example');
  const edit = ({ id }, body) => send(dana.user, 'PATCH /users/:id', { params: { id }, body });
  await edit(ana, { email: 'ana@home.example', role: 'volunteer' });
  await edit(bea, { email: 'bea@home.example' });
  await passTime(minute);
  expect([addressesOf(ana.user), ana.user.public_metadata]).toEqual([
    ['ana@home.example'],
    { role: 'volunteer' },
  ]);
  const { queues } = (await send(dana.user, 'GET /delivery/health')).body;
  expect(queues).toContainEqual(
    expect.objectContaining({ retrying: 1, lastFault: expect.stringContaining('422') }),
  );

  // She had signed up again with the new address, which now opens her profile in place of the old one.
  expect((await send(squatter, 'GET /me')).body.id).toBe(bea.id);
  expect((await send(bea.user, 'GET /me')).status).toBe(401);
});

test('an address that she left at Clerk gives her profile to nobody else, and a webhook moves it', async () => {
  const { clerk, member, send, passTime, post, drain } = await start();
  const { user, id } = await member('ana@school.example');
  await passTime(minute);
  user.email_addresses[0].email_address = 'ana@home.example';
  expect((await send(clerk.addUser('ana@school.example'), 'GET /me')).body.code).toBe('no-profile');
  expect(await post(clerk.webhook('user.updated', { id: user.id }))).toBe(204);
  await drain();
  expect((await send(user, 'GET /me')).body).toMatchObject({ id, email: 'ana@home.example' });
});

test("her mailbox's limits follow an address that she changes at Clerk", async () => {
  const { clerk, member, send, passTime, post, drain } = await start();
  const { user } = await member('ana@school.example');
  const report = async () =>
    (await send(user, 'POST /concerns', { body: { description: 'A worry.' } })).status;
  await passTime(minute);
  for (let count = 0; count < 20; count++) await report();
  user.email_addresses[0].email_address = 'ana@home.example';
  await post(clerk.webhook('user.updated', { id: user.id }));
  await drain();
  expect([(await send(user, 'GET /me')).body.email, await report()]).toEqual(['ana@home.example', 429]);
});

test('unsigned, altered, old and replayed webhooks are refused', async () => {
  const { clerk, member, post, users } = await start();
  const { user } = await member('ana@example.org');
  const data = { id: user.id, deleted: true };
  const message = clerk.webhook('user.deleted', data);
  expect(await post({ body: message.body })).toBe(401);
  expect(await post({ ...clerk.webhook('user.updated', data), body: message.body })).toBe(401);
  expect(await post(clerk.webhook('user.deleted', data, Date.now() - 6 * minute))).toBe(401);
  expect(await post(clerk.webhook('user.deleted', { deleted: true }))).toBe(204);
  expect(await users()).toHaveLength(1);
  expect([await post(message), await post(message)]).toEqual([204, 409]);
  expect(await users()).toEqual([]);
});

test('the last staff member outlasts her deletion at Clerk', async () => {
  const { clerk, member, post, send } = await start();
  const { user, id } = await member('dana@example.org', 'staff');
  expect(await post(clerk.webhook('user.deleted', { id: user.id }))).toBe(204);
  expect((await send(user, 'GET /me')).status).toBe(401);
  expect((await send(clerk.addUser('dana@example.org'), 'GET /me')).body).toMatchObject({
    id,
    role: 'staff',
  });
});

test('a sign-in that ends here or at Clerk is refused at once, and its phone gets no more pushes', async () => {
  const { clerk, member, as, post, expo, server } = await start();
  const ana = await member('ana@example.org');
  const phones = [];
  for (const sid of ['left', 'revoked', 'kept']) {
    phones.push(await as(ana.user, { sid }));
    await phones.at(-1).call('POST /me/devices', { body: { token: `ExponentPushToken[${sid}]` } });
  }
  await phones[0].call('DELETE /auth/session');
  await post(clerk.webhook('session.revoked', { id: 'revoked' }));
  await deliverNotice(server, [ana]);
  expect(expo.pushed.map(({ to }) => to)).toEqual(['ExponentPushToken[kept]']);
  expect(await Promise.all(phones.map(async (phone) => (await phone.send('GET /me')).status))).toEqual([
    401, 401, 200,
  ]);

  await server.passTime(91 * day);
  await (await as(ana.user, { sid: 'kept' })).call('POST /me/devices', {
    body: { token: 'ExponentPushToken[kept]' },
  });
  await deliverNotice(server, [ana]);
  expect(expo.pushed.map(({ to }) => to)).toEqual(Array(2).fill('ExponentPushToken[kept]'));
});

test('the check fails for a wrong key, and for a Clerk that never answers', async () => {
  const { clerk, context } = await start();
  const check = (settings, timeout) =>
    createClerkDirectory(
      context.config,
      { ...context.config.clerk, ...settings },
      context.clock,
      timeout,
    ).check();
  await check();
  await expect(check({ secretKey: 'sk_live_wrong' })).rejects.toThrow('clerk_key_invalid');
  expect(() => check({ publishableKey: 'pk_live_wrong' })).toThrow('CLERK_PUBLISHABLE_KEY');
  clerk.setFault('slow');
  await expect(check({}, 20)).rejects.toThrow('did not answer');
});
