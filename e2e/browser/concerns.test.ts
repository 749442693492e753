import { test } from 'vitest';
import { startStage } from './stage';

async function startReport(staffNames) {
  const { server, device } = await startStage();
  const staff = await Promise.all(staffNames.map((name) => server.add.person('staff', { name })));
  const student = await device(await server.add.person('student'));
  await student.open('/report-concern');
  await student.type('What happened?', 'She shouted at us.');
  return { server, device, staff, student };
}

test('a student types the name of a staff member, and only her colleague hears of it', async () => {
  const { device, staff, student } = await startReport(['Dana Cole', 'Priya Raman']);
  await student.type('Who is it about?', 'ms cole');
  await student.press('Send to staff');
  await student.see('Program staff have your report');

  const [dana, priya] = await Promise.all(staff.map((member) => device(member)));
  await priya.open('/notifications');
  await priya.press('A concern was reported');
  await priya.see('Hidden from Dana Cole');
  await dana.open('/console/concerns');
  await dana.see('No open concerns');
});

test('a student who picks the only staff member is told where else to turn, and a later one reads it', async () => {
  const { server, device, student } = await startReport(['Dana Cole']);
  await student.choose('Is it about someone on staff?', 'Dana Cole');
  await student.see('Nobody else is on staff to read it');
  await student.press('Send to staff');
  await student.see('nobody can read it yet');
  await student.see('school counselor');

  const priya = await device(await server.add.person('staff', { name: 'Priya Raman' }));
  await priya.open('/console');
  await priya.press('Open concern');
  await priya.see('About Dana Cole');
});
