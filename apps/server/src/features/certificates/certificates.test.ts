import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { earnCertificate, titlesFor } from '../../testing/safety';
import { startTestServer } from '../../testing/test-server';
import { upgradeAgain } from '../../testing/upgrading';
import { createWorld } from '../../testing/world';
import { certificatesFeature } from './feature';

async function start(name) {
  const world = await createWorld(await startTestServer());
  const graduate = await world.server.add.person('student', { name });
  const params = { id: await earnCertificate(world, graduate.id) };
  return {
    ...world,
    graduate,
    params,
    share: async (body) => (await graduate.call('PUT /certificates/:id/link', { params, body })).url,
    check: (url) =>
      world.signedOut.send('GET /certificate-links/:token', { params: { token: url.split('/verify/')[1] } }),
  };
}

async function printedItems(reader, params) {
  const { bytes } = await reader.send('GET /certificates/:id', { params });
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  expect(pdf.numPages).toBe(1);
  return (await (await pdf.getPage(1)).getTextContent()).items;
}

async function printedText(reader, params) {
  return (await printedItems(reader, params))
    .map(({ str }) => str)
    .join('')
    .replaceAll(' ', '');
}

test.each([
  'Ana Núñez',
  'Nguyễn Thị Łucja',
  '王小明',
  '陳嘉欣 (Karen)',
  '김민지',
  '渡邊 さくら',
  'Анастасія Їжакевич',
  'Ελένη Παππά',
  'נועה לוי',
  'ሰላማዊት ተስፋዬ',
  'Անի Հակոբյան',
  'Maximiliana '.repeat(10).trim(),
])('the PDF prints %s on one page', async (name) => {
  const { graduate, params, share } = await start(name);
  const url = await share({});
  const text = await printedText(graduate, params);
  for (const words of [name, 'Stock Pitch Lab', '1 of 1', url])
    expect(text).toContain(words.replaceAll(' ', ''));
});

test('a name that reads from the right has its first word on the right', async () => {
  const { graduate, params } = await start('נועה לוי');
  const items = await printedItems(graduate, params);
  const [first, last] = ['נועה', 'לוי'].map(
    (word) => items.find(({ str }) => str.includes(word)).transform[4],
  );
  expect(first).toBeGreaterThan(last);
});

// These scripts draw some letters out of their typed order, several as one, or one as several.
test.each([
  'فاطمة حسن',
  'प्रिया त्रिपाठी',
  'শ্রেয়া চৌধুরী',
  'น้ำทิพย์ ศรีสุข',
  'ਹਰਪ੍ਰੀਤ ਕੌਰ',
  'પ્રિયા પટેલ',
  'பிரியா கிருஷ்ணன்',
  'శ్రావణి రెడ్డి',
  'ស្រីពៅ ចាន់',
  'သီရိ ကျော်မြင့်',
])('the PDF has a glyph for each letter of %s', async (name) => {
  const { graduate, params } = await start(name);
  const text = (await printedText(graduate, params)).normalize('NFKD');
  expect([...name.normalize('NFKD').replace(' ', '')].filter((letter) => !text.includes(letter))).toEqual([]);
});

test('the link shows only what she chose, and stays dead once she turns it off', async () => {
  const { graduate, params, share, check } = await start('Ana Núñez');
  const url = await share({});
  expect((await check(url)).body).toMatchObject({
    name: 'Ana N.',
    schoolName: null,
    attendancePercent: null,
  });
  expect(await share({ showFullName: true, showSchool: true, showAttendance: true })).toBe(url);
  expect((await check(url)).body).toMatchObject({
    name: 'Ana Núñez',
    schoolName: 'Lincoln High',
    attendancePercent: 100,
  });

  await graduate.call('DELETE /certificates/:id/link', { params });
  const second = await share({});
  expect([(await check(url)).status, (await check(second)).status]).toEqual([404, 200]);
  await graduate.call('DELETE /me');
  expect((await check(second)).status).toBe(404);
});

test('there is no certificate for a program that is still running', async () => {
  const { student, enrollmentId } = await start('Ana Núñez');
  const params = { id: enrollmentId };
  expect((await student.send('GET /certificates/:id', { params })).status).toBe(404);
  expect((await student.send('PUT /certificates/:id/link', { params, body: {} })).status).toBe(404);
});

test('it keeps the verified name through her own changes, until staff accept one or type one', async () => {
  const { staff, graduate, params, share, check } = await start('Ana Núñez');
  const url = await share({ showFullName: true });
  const her = { id: graduate.id };
  const shown = async () => (await check(url)).body.name;
  for (const name of ['Bea Cruz', 'Cleo Park']) await graduate.call('PATCH /me', { body: { name } });
  await staff.call('PATCH /users/:id', { params: her, body: { name: 'Cleo Park', gradYear: 2030 } });
  await staff.call('POST /users/:id/verify', { params: her });
  expect(await shown()).toBe('Ana Núñez');
  expect(await printedText(graduate, params)).toContain('AnaNúñez');
  expect(await titlesFor(staff)).toEqual(['A student changed her name']);

  const accept = (name) => staff.send('PUT /users/:id/accepted-name', { params: her, body: { name } });
  expect((await accept('Bea Cruz')).status).toBe(409);
  await accept('Cleo Park');
  expect(await shown()).toBe('Cleo Park');
  await graduate.call('PATCH /me', { body: { name: 'Dara Lee' } });
  await staff.call('PATCH /users/:id', { params: her, body: { name: 'Ana Ruiz' } });
  expect([await shown(), (await graduate.call('GET /me')).acceptedName]).toEqual(['Ana Ruiz', null]);
});

test('an unverified student waits for hers, unless 1.0.0 issued it, and then it keeps that name', async () => {
  const { server, staff, graduate, params, share, check } = await start('Ana Núñez');
  const url = await share({ showFullName: true });
  await server.context.db
    .updateTable('users')
    .set({ verifiedAt: null })
    .where('id', '=', graduate.id)
    .execute();
  expect((await graduate.send('GET /certificates/:id', { params })).body.code).toBe('unverified');

  await upgradeAgain(server, certificatesFeature);
  await graduate.call('PATCH /me', { body: { name: 'Bea Cruz' } });
  expect((await check(url)).body.name).toBe('Ana Núñez');
  await staff.call('POST /users/:id/verify', { params: { id: graduate.id } });
  expect((await check(url)).body.name).toBe('Bea Cruz');
});
