// What she has never opened is there with no signal.
import { hour, minute } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { samplePdf } from '../../apps/server/src/testing/pdf';
import { createWorld } from '../../apps/server/src/testing/world';
import { samplePosting } from './sample-posting';
import { untilInstalled, untilSaved, withWorker } from './saved-copy';
import { startStage } from './stage';

test('her screens open from a cold start, though she had opened only her profile', async () => {
  const { server, device } = await startStage();
  const world = await createWorld(server);
  await world.staff.call('POST /curriculum/starter');
  await world.staff.call('POST /resources', {
    body: { title: 'Budget worksheet', url: 'https://example.org/a', roles: ['student'] },
  });
  await world.staff.call('POST /postings', { body: samplePosting });
  const screens = {
    '/': 'Next session',
    '/schedule': 'Your first budget',
    [`/sessions/${world.sessionId}`]: 'Room 204',
    '/cohort': world.volunteer.name,
    '/programs': 'Money Basics',
    [`/programs/${world.programId}`]: 'Class size',
    '/learn': 'Where did my paycheck go?',
    '/learn?view=resources': 'Budget worksheet',
    '/careers': 'Summer teller',
    '/notifications': 'Nothing yet',
  };
  const app = await device(world.student, withWorker);
  await app.open('/profile');
  // The curriculum is asked for once the other lists have come.
  await untilSaved(app, 'Where did my paycheck go?');
  await untilInstalled(app);

  await app.setOffline(true);
  for (const [path, words] of Object.entries(screens)) {
    await app.open(path);
    await app.see(words);
    await app.see('Offline — last updated');
    await app.notSee("This didn't load");
  }
  await app.setOffline(false);
  await app.notSee('Offline');
});

test.each(['student', 'volunteer'])(
  "a %s has the PDF lesson and the handout of today's class",
  async (role) => {
    const { server, device } = await startStage();
    const world = await createWorld(server);
    const { staff, cohortId, volunteer } = world;
    const upload = () => staff.call('POST /uploads', { file: Buffer.from(samplePdf) });
    const module = await staff.call('POST /modules', { body: { title: 'Earning' } });
    const lesson = await staff.call('POST /lessons', {
      body: { moduleId: module.id, title: 'Reading a pay stub', kind: 'pdf', ...(await upload()) },
    });
    const today = { startsAt: server.clock.now() + hour, lessonId: lesson.id };
    const sessionId = await server.add.session(cohortId, today, [volunteer.id]);
    await staff.call('POST /resources', {
      body: { title: 'Sample stub', sessionId, roles: [role], ...(await upload()) },
    });

    const app = await device(world[role], withWorker);
    await app.open('/');
    const savedFiles = () =>
      app.page.evaluate(async () => {
        const everyCache = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        const requests = await Promise.all(everyCache.map((cache) => cache.keys()));
        return requests.flat().filter(({ url }) => /\.(pdf|mjs)$/.test(url)).length;
      });
    // The two PDFs, and the two scripts of their reader.
    await expect.poll(savedFiles, { timeout: 60_000 }).toBe(4);

    await app.setOffline(true);
    for (const title of ['Reading a pay stub', 'Sample stub']) {
      await app.open(`/sessions/${sessionId}`);
      await app.press(title);
      await app.see('What do I take home?');
    }
  },
);

test.each([
  ['before she lost her signal', 0],
  ['after she lost her signal', 30 * minute],
])('a class that ended 12 minutes ago, %s, opens with its roster', async (_, timeOffline) => {
  const { server, device } = await startStage();
  const { cohortId, volunteer, student } = await createWorld(server);
  const startsAt = server.clock.now() + timeOffline - 72 * minute;
  await server.add.session(cohortId, { title: 'Saving up', startsAt }, [volunteer.id]);
  const app = await device(volunteer, withWorker);
  await app.page.clock.install();
  await app.open('/');
  await untilSaved(app, '"when":"past"', '"sessionIds"');
  await app.page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.includes('roster')).length === 2,
  );
  await untilInstalled(app);

  await app.setOffline(true);
  await app.page.clock.fastForward(timeOffline);
  await app.open('/schedule');
  await app.see('Your first budget');
  await app.notSee('Saving up');
  await app.press('Past');
  await app.press('Saving up');
  await app.see('This has ended');
  await app.press('Take attendance');
  await app.press(`${student.name}: Present`);
  await app.see('1 mark saved on this device');
});

test('a class that ends while the app is open is not lost between the coming and the past', async () => {
  const { server, device } = await startStage();
  const { cohortId, student } = await createWorld(server);
  const id = await server.add.session(cohortId, {
    title: 'Saving up',
    startsAt: server.clock.now() - hour / 2,
  });
  const app = await device(student, withWorker);
  await app.open('/');
  await untilSaved(app, '"when":"past"');
  await untilInstalled(app);

  await server.passTime(42 * minute);
  const pastAgain = app.page.waitForResponse(/when=past/);
  await app.press('Schedule');
  await (await pastAgain).finished();
  await app.setOffline(true);
  await app.open(`/sessions/${id}`);
  await app.see('Saving up');
});

test('an announcement that arrives while the app is open can be read in full', async () => {
  const { server, device } = await startStage();
  const { student, staff } = await createWorld(server);
  const app = await device(student, withWorker);
  await app.open('/');
  await untilSaved(app, '"GET /curriculum"');
  await untilInstalled(app);

  const body = `${'We have moved to the library. '.repeat(10)}Bring a pencil.`;
  await staff.call('POST /announcements', {
    body: { title: 'Room change', body, audience: { roles: ['student'] } },
  });
  await server.drain();
  await app.press('Schedule');
  await app.press('Home');
  await untilSaved(app, 'Bring a pencil.');

  await app.setOffline(true);
  await app.press('Notifications, 1 unread');
  await app.press('Room change');
  await app.see('Bring a pencil.');
});
