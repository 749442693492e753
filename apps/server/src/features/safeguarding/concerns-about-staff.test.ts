import { expect, test } from 'vitest';
import { deliverNotice } from '../../testing/notices';
import { startTestServer } from '../../testing/test-server';
import { upgradeAgain } from '../../testing/upgrading';
import { safeguardingFeature } from './feature';

const description = 'She shouted at us.';
const everyWay = ['list', 'search', 'export', 'page', 'notes', 'update', 'count', 'log', 'log export'];

async function start(names = ['Dana Cole', 'Priya Raman']) {
  const server = await startTestServer();
  const student = await server.add.person('student');
  const [dana, priya] = await Promise.all(names.map((name) => server.add.person('staff', { name })));
  const report = (body) => student.call('POST /concerns', { body: { description, ...body } });
  return { server, student, dana, priya, report };
}

/** The ways in which she can learn of the one concern that there is. */
async function waysFor(reader, id) {
  const params = { id };
  const text = async (key, call = {}) => (await reader.send(key, call)).bytes.toString();
  const ways = {
    list: (await text('GET /concerns')).includes(id),
    search: (await text('GET /concerns', { query: { search: 'shouted' } })).includes(id),
    export: (await text('POST /exports/concerns')).includes('shouted'),
    page: (await reader.send('GET /concerns/:id', { params })).status !== 404,
    notes: (await reader.send('GET /concerns/:id/notes', { params })).status !== 404,
    update: (await reader.send('PATCH /concerns/:id', { params, body: { note: 'Seen.' } })).status !== 404,
    count: (await reader.call('GET /overview')).waiting.concerns > 0,
    log: (await text('GET /audit', { query: { search: 'concern' } })).includes('Update a concern'),
    'log export': (await text('POST /exports/audit-log')).includes('Update a concern'),
    notice: (await text('GET /me/notifications')).includes(id),
    unread: (await reader.call('GET /me/notifications/unread')).count > 0,
    download: (await text('GET /me/data')).includes(id),
  };
  return Object.keys(ways).filter((way) => ways[way]);
}

test.each([
  ['picked', (dana) => ({ aboutUserId: dana.id })],
  ['typed', () => ({ aboutName: 'ms. kole' })],
  ['named in the description', () => ({ description: 'After class dana shouted at us.' })],
])('a staff member who is %s never learns of the concern, and her colleague does', async (_, naming) => {
  const { dana, priya, report } = await start();
  const { id, hasReader } = await report(naming(dana));
  expect(hasReader).toBe(true);
  expect(await waysFor(priya, id)).toEqual([...everyWay, 'notice', 'unread', 'download']);
  expect(await waysFor(dana, id)).toEqual([]);
  expect((await priya.call('GET /concerns/:id', { params: { id } })).keptFrom).toEqual(['Dana Cole']);
});

test('no change of name, before or after the report, shows it to her', async () => {
  const { dana, priya, report } = await start();
  await dana.call('PATCH /me', { body: { name: 'Zed Quill' } });
  const { id } = await report({ aboutName: 'Dana' });
  await priya.call('PATCH /users/:id', { params: { id: dana.id }, body: { name: 'Yan Moss' } });
  expect(await waysFor(priya, id)).toContain('log');
  expect(await waysFor(dana, id)).toEqual([]);
});

test('once her account has the name that was typed, her notice goes too', async () => {
  const { dana, report } = await start(['Front Office', 'Priya Raman']);
  const { id } = await report({ aboutName: 'Dana' });
  await dana.call('PATCH /me', { body: { name: 'Dana Cole' } });
  expect(await waysFor(dana, id)).toEqual([]);
});

test('a volunteer who is later made staff, or joins it under a new account, cannot read what was said of her', async () => {
  const { server, priya, report } = await start();
  const promoted = await server.add.person('volunteer', { name: 'Tess Varga' });
  const leaver = await server.add.person('volunteer', { name: 'Ola Finch' });
  const { id } = await report({ aboutUserId: leaver.id, description: 'She shouted, and Tess laughed.' });
  await promoted.call('PATCH /me', { body: { name: 'T. Smith' } });
  await priya.call('PATCH /users/:id', { params: { id: promoted.id }, body: { role: 'staff' } });
  await promoted.call('POST /me/notifications/read', { body: {} });
  await leaver.call('DELETE /me');
  const returner = await server.add.person('staff', { name: 'O. F.', email: leaver.email });
  expect([await waysFor(promoted, id), await waysFor(returner, id)]).toEqual([[], []]);
});

test('a concern that nobody may read says so, and waits for the next staff member', async () => {
  const { server, dana, report } = await start(['Dana Cole']);
  await server.add.person('staff', { suspendedAt: 1 });
  const { id, hasReader } = await report({ aboutName: 'Dana' });
  expect([hasReader, await waysFor(dana, id)]).toEqual([false, []]);
  expect(await waysFor(await server.add.person('staff', { name: 'Priya Raman' }), id)).toEqual(everyWay);
});

test('the only staff member reads a concern about a namesake, or one with her name as an everyday word', async () => {
  const { server, dana, report } = await start(['Hope Park']);
  const namesake = await server.add.person('volunteer', { name: 'Hope Adeyemi' });
  await report({ aboutUserId: namesake.id });
  await report({ aboutName: 'hope adeyemi' });
  await report({ description: 'I hope you can help. We wait in the park.' });
  expect((await dana.call('GET /concerns')).items).toHaveLength(3);
});

test('a concern that 1.0.0 stored, and told her of, is hidden from her', async () => {
  const { server, student, dana, priya } = await start();
  const row = {
    id: 'old',
    reporterId: student.id,
    aboutName: 'dana',
    description,
    searchText: 'dana she shouted',
  };
  await server.context.db
    .insertInto('concerns')
    .values({ ...row, status: 'open', createdAt: 1 })
    .execute();
  await deliverNotice(server, [dana, priya], { kind: 'essential', targetType: 'concern', targetId: 'old' });
  await upgradeAgain(server, safeguardingFeature);
  expect(await waysFor(priya, 'old')).toContain('notice');
  expect(await waysFor(dana, 'old')).toEqual([]);
});
