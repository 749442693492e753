import { expect, test } from 'vitest';
import { sampleSeries } from '../../apps/server/src/demo/sample-series';
import { startStage } from './stage';

test('a volunteer suggests a posting, staff edit and publish it, and a student tracks it', async () => {
  const { server, device } = await startStage();
  const volunteer = await device(await server.add.person('volunteer'));
  await volunteer.open('/careers?view=suggestions');
  await volunteer.press('Suggest a posting');
  await volunteer.type('Title', 'Summer analyst');
  await volunteer.type('Employer', 'Harbor Bank');
  await volunteer.type('Location', 'Albany, NY');
  await volunteer.type('Application link', 'javascript:alert(1)');
  await volunteer.press('Send to staff');
  await volunteer.see('Application link must be a web address');
  await volunteer.see('Deadline is needed.');
  await volunteer.type('Application link', 'https://example.org/apply');
  await volunteer.press('Rolling, with no set closing date');
  await volunteer.press('Send to staff');
  await volunteer.see('Waiting for staff');

  const staff = await device(await server.add.person('staff'));
  await staff.open('/console/postings?view=suggested');
  await staff.press('Edit Summer analyst');
  await staff.choose('Lowest grade', 'Grade 10');
  await staff.press('Save posting');
  await staff.see('Posting saved');
  await staff.press('Publish Summer analyst');
  await staff.see('No suggestions waiting');

  const student = await device(await server.add.person('student'));
  await student.open('/careers');
  await student.see('Grade 10 and up');
  await student.press('Jobs');
  await student.see('Nothing matches');
  await student.press('All');
  await student.press('Save Summer analyst');
  await student.see('Saved to your list');
  await student.press('My list');
  await student.press('Summer analyst');
  await student.press('Applied');
  await student.see('Moved to Applied');
  await student.setOffline(true);
  await student.seeDisabled('Apply');
});

test('the tools follow the keyboard, take exact numbers offline, and explain an impossible plan', async () => {
  const { server, device } = await startStage();
  const app = await device(await server.add.person('student'));
  await app.open('/tools/credit-card');
  await app.type('Monthly payment, exact', '30');
  await app.see('the debt never shrinks');
  await app.page.getByRole('slider', { name: 'Monthly payment' }).press('ArrowRight');
  await app.see('99 months');

  await app.open('/tools/compound-growth');
  await app.press('One deposit');
  await app.setOffline(true);
  await app.see('$465.84');
  await app.type('Deposit, exact', '1,000');
  await app.type('Yearly interest, exact', '5.25');
  await app.type('Years, exact', '1');
  await app.see('$53.90');
  await app.type('Years, exact', '900');
  await app.see('Use a whole number from 1 to 50.');
});

test('the market card says when it has nothing, follows the pointer, and dates saved figures', async () => {
  const { server, device } = await startStage({ overrides: { series: sampleSeries } });
  const app = await device(await server.add.person('student'));
  await app.open('/learn?view=resources');
  await app.see('Market data unavailable');

  await server.drain();
  server.clock.advance(2 * 24 * 60 * 60 * 1000);
  await app.press('Weekly pay');
  await app.see('Sample data');
  await app.see('These were saved on');
  const chart = app.page.getByRole('img', { name: /^Median weekly pay/ });
  await chart.locator('path').first().waitFor({ state: 'attached' });
  const caption = app.page.getByText(/^Women, /);
  const latest = await caption.innerText();
  await chart.hover({ position: { x: 100, y: 80 } });
  await expect.poll(() => caption.innerText(), { timeout: 20_000 }).not.toBe(latest);
});
