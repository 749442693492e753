import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { earnCertificate } from '../../testing/safety';
import { startTestServer } from '../../testing/test-server';
import { createWorld } from '../../testing/world';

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

test.each(['Ana Núñez', 'Nguyễn Thị Łucja', 'Maximiliana '.repeat(10).trim()])(
  'the PDF prints %s on one page',
  async (name) => {
    const { graduate, params, share } = await start(name);
    const url = await share({});
    const { bytes } = await graduate.send('GET /certificates/:id', { params });
    const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
    const { items } = await (await pdf.getPage(1)).getTextContent();
    const text = items
      .map(({ str }) => str)
      .join('')
      .replaceAll(' ', '');
    expect(pdf.numPages).toBe(1);
    for (const words of [name, 'Stock Pitch Lab', '1 of 1', url])
      expect(text).toContain(words.replaceAll(' ', ''));
  },
);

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
