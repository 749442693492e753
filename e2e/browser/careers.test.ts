import { test } from 'vitest';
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
