import { expect, test } from 'vitest';
import { createWorld } from '../../apps/server/src/testing/world';
import { signIn } from '../driver';
import { startStage } from './stage';

const headings = ({ page }) => page.locator('h1:visible').allInnerTexts();
const goBack = ({ page }) => page.evaluate(() => history.back());

test('Back retraces her tabs, and a tab that she has left is out of reach, with its dialog', async () => {
  const { server, device } = await startStage();
  const { student, volunteer } = await createWorld(server);
  const app = await device(student);
  await app.open('/');
  await app.press('Schedule');
  await app.see('Coming up');
  await app.press('Cohort');
  await expect.poll(() => headings(app)).toEqual(['Cohort']);
  await goBack(app);
  await expect.poll(() => headings(app)).toEqual(['Schedule']);

  await app.press('Cohort');
  await app.press('Home');
  await app.press('Cohort');
  await app.press(volunteer.name);
  await app.see('Report a concern');
  await goBack(app);
  await app.see('Next session');
  expect(await app.page.getByRole('dialog').count()).toBe(0);
});

test('the sidebar marks the part of the app that a screen belongs to', async () => {
  const { server, device } = await startStage();
  const { student, sessionId } = await createWorld(server);
  const app = await device(student, { viewport: { width: 1280, height: 800 } });
  await app.open(`/sessions/${sessionId}`);
  await app.see('Room 204');
  expect(await app.page.locator('[aria-current=page]').allInnerTexts()).toEqual(['Schedule']);
});

test('Back asks before it drops what she typed in a dialog', async () => {
  const { server, device } = await startStage();
  const app = await device((await createWorld(server)).student);
  await app.open('/');
  await app.press('Profile');
  await app.press('Edit details');
  await app.type('Name', 'A new name');
  await goBack(app);
  await app.press('Discard');
  await app.see('Next session');
});

test('Back after signing in does not lead to the same page again', async () => {
  const { server, backstage, device } = await startStage();
  const { student } = await createWorld(server);
  const app = await device();
  await app.open('/privacy');
  await app.press('Delete your account');
  await app.press('Sign in to continue');
  await signIn(app, backstage, student.email);
  await app.see(`You are signed in as ${student.email}`);
  await app.press('Back');
  await expect.poll(() => headings(app)).toEqual(['Privacy']);
});

test("the browser's history does not tell the next person who a concern was about", async () => {
  const { server, backstage, device } = await startStage();
  const { student, volunteer, outsider } = await createWorld(server);
  const app = await device(student, { viewport: { width: 1280, height: 800 } });
  await app.open('/cohort');
  await app.press(volunteer.name);
  await app.press('Report a concern');
  await app.type('What happened?', 'Something private');
  await app.see(volunteer.name);
  await app.press('Profile');
  await app.press('Discard');
  await app.press('Sign out');
  await signIn(app, backstage, outsider.email);
  await app.see('New resources');

  await goBack(app);
  await app.see('Who is it about?');
  expect(new URL(app.page.url()).search).toBe('');
  expect(await app.page.content()).not.toMatch(new RegExp(`${volunteer.name}|Something private`));
});
