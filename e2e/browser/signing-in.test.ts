import { expect, test } from 'vitest';
import { startSmtp } from '../../apps/server/src/testing/stand-ins/smtp';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import { openDesk } from './desk';
import { startStage } from './stage';

const email = 'ana@example.org';

async function startAtEmail() {
  const { server, device } = await startStage();
  await server.add.person('student', { name: 'Ana Núñez', email });
  const app = await device();
  await app.open('/');
  await app.type('Email', email);
  return { server, app };
}

test('a reload stays at the code step, where her code works with a space in it, and no address is kept after', async () => {
  const { server, app } = await startAtEmail();
  await app.press('Send code');
  await app.see('Enter your code');
  const code = server.lastCodeFor(email);
  await app.page.reload();
  await app.press('Send a new code');
  await app.see('New code sent');
  await app.type('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await app.press('Sign in');
  await app.see('Hi, Ana');

  await app.open('/profile');
  await app.press('Sign out');
  await app.see('Sign in or join');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test('a send that fails can be tried again at once', async () => {
  const { app } = await startAtEmail();
  await app.page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await app.press('Send code');
  await app.see("We can't connect");
  expect(await app.page.getByRole('button', { name: 'Send code' }).isEnabled()).toBe(true);
  await app.press('Send code');
  await app.see('Enter your code');
});

test('she is not told that a code was sent when its address was refused, or mail is down', async () => {
  const smtp = await startSmtp();
  const { device } = await startStage({ env: { ...smtp.env, LOG_LEVEL: 'silent' } });
  smtp.refusals.set('anna@example.org', '550 5.1.1 No such user');
  const app = await device();
  await app.open('/');
  await app.type('Email', 'anna@example.org');
  await app.press('Send code');
  await app.see('Check it for typos');

  smtp.setFault('down');
  await app.type('Email', email);
  await app.press('Send code');
  await app.see("We couldn't send your code yet");
  await app.notSee('We sent it');
});

test('she gets in after a stranger has spent her sends and her tries', async () => {
  const { server, app } = await startAtEmail();
  for (let count = 0; count < 10; count++) await server.visitor.call('POST /auth/code', { body: { email } });
  await app.press('Send code');
  await app.see('Use the newest one');
  const code = ['000000', '111111'].find((guess) => !server.printed.join().includes(guess));
  for (let count = 0; count < 5; count++)
    await server.visitor.send('POST /auth/session', { body: { email, code } });
  await app.press('Send a new code');
  await app.see('New code sent');
  await app.type('Code', server.lastCodeFor(email));
  await app.press('Sign in');
  await app.see('Hi, Ana');
});

test('"No email?" says whom to ask, and leads to typing a card', async () => {
  const { server, device } = await startStage();
  const { staff, student } = await createWorld(server);
  await staff.call('PUT /organization', {
    body: { name: 'Her Money', timeZone: 'America/New_York', contactEmail: 'help@example.org' },
  });
  const { code } = await staff.call('POST /users/:id/sign-in-card', { params: { id: student.id } });
  const app = await device();
  await app.open('/');
  await app.type('Email', student.email);
  await app.press('Send code');
  await app.press('No email?');
  await app.see('help@example.org');
  await app.press('I have a sign-in card');
  await app.type('Card code', code.replaceAll('-', ' '));
  await app.press('Sign in');
  await app.see('Next session');
});

test('a card takes her where she was going, and Back shows the next person no address', async () => {
  const { server, device } = await startStage();
  const { staff, student } = await createWorld(server);
  const { code } = await staff.call('POST /users/:id/sign-in-card', { params: { id: student.id } });
  const app = await device();
  await app.open('/profile');
  await app.type('Email', student.email);
  await app.press('Send code');
  await app.press('No email?');
  await app.press('I have a sign-in card');
  await app.type('Card code', code);
  await app.press('Sign in');
  await app.press('Sign out');
  await app.see('Sign in or join');
  await app.page.goBack();
  await app.see('Sign in or join');
  expect(await app.page.content()).not.toContain(student.email);
});

test("opening a printed card's link uses nothing up and switches nobody, until she presses", async () => {
  const stage = await startStage();
  const { staff, student, volunteer, programId } = await createWorld(stage.server);
  const desk = await openDesk(stage, staff, `/console/programs/${programId}`);
  await desk.press('Sign-in cards');
  await desk.press('Make cards');
  await desk.press('Print');
  const sheet = desk.page.frameLocator('iframe');
  expect(await sheet.locator('h2').textContent()).toBe(student.name);
  const code = await sheet.locator('code').textContent();
  await desk.press('Close');
  await desk.page.locator('iframe').waitFor({ state: 'detached' });

  const app = await stage.device(volunteer);
  const addresses = [];
  app.page.on('request', (request) => addresses.push(request.url().split('#')[0]));
  await app.open(`/card#${code}`);
  await app.see(`${volunteer.name} is signed in`);
  await app.press('Sign out');
  await app.see('Your code is filled in');
  await app.page.reload();
  await app.press('Sign in');
  await app.see('Hi, student');
  expect([app.page.url(), ...addresses].join()).not.toContain(code);
});

test("staff make one student's card, and are warned before another replaces it", async () => {
  const stage = await startStage();
  const { staff, student } = await createWorld(stage.server);
  const desk = await openDesk(stage, staff, `/console/people/${student.id}`);
  await desk.press('Make a card');
  await desk.press('Make card');
  await desk.see('She can scan it from here');
  await desk.press('Close');
  await desk.see('Make a sign-in card');
  await desk.press('Make a card');
  await desk.see('not used yet, and will stop working');
});

test('she sees her other device by name, and signs it out', async () => {
  const { server, backstage, device } = await startStage();
  const ana = await server.add.person('student', { name: 'Ana Núñez', email });
  const chromebook = await device(null, {
    userAgent:
      'Mozilla/5.0 (X11; CrOS x86_64 14541.0.0) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  });
  await chromebook.open('/');
  await signIn(chromebook, backstage, email);

  const phone = await device(ana);
  await phone.open('/profile');
  await phone.press('Sign-in and security');
  await phone.press('Sign out Chrome on a Chromebook');
  await phone.press('Sign out there');
  await phone.notSee('Chrome on a Chromebook');
  await chromebook.page.reload();
  await chromebook.see('Sign in or join');
});
