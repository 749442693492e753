import { day, hour } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { startSmtp } from '../../apps/server/src/testing/stand-ins/smtp';
import { startStage } from './stage';

test('staff send to a cohort, retry its failed emails, and a student reads it and unsubscribes', async () => {
  const smtp = await startSmtp();
  const { server, device } = await startStage({ env: smtp.env });
  const { add } = server;
  const program = await add.program(await add.school());
  const ana = await add.person('student', { name: 'Ana Núñez' });
  await add.seat(program, ana.id);

  const staff = await device(await add.person('staff'));
  await staff.open('/console/announcements');
  await staff.type('Title', 'Room change');
  await staff.type('Message', 'We meet in the <b>library</b>.');
  await staff.press('Cohorts');
  await staff.press('Send announcement');
  await staff.see('Cohorts: choose at least 1.');
  await staff.choose('Cohorts', 'Money Basics · Cohort 1');
  await staff.press('Done');
  await staff.see('person will get this');
  await staff.press('Send announcement');
  await staff.see('Send to 1 person?');
  await staff.press('Send now');
  await staff.see('Sending: 0 of 1');

  smtp.setFault('down');
  for (let round = 0; round < 2; round++) await server.passTime(hour);
  smtp.setFault(null);
  await staff.open('/console/announcements');
  await staff.see('1 email waiting');
  await server.passTime(3 * day);
  await staff.see("1 email didn't go out");
  await staff.press('See emails: Room change');
  await staff.see('Email expired');
  await staff.press('Send again for Ana Núñez');
  await staff.see('Email waiting');
  await server.drain();
  await staff.see('Email sent');

  const student = await device(ana);
  await student.open('/');
  await student.press('Notifications, 1 unread');
  await student.press('Room change');
  await student.see('From program staff');
  await student.see('We meet in the <b>library</b>.');
  await student.press('Back');
  await student.see('Earlier');

  const visitor = await device();
  await visitor.open(/List-Unsubscribe: <http:\/\/[^/]+(\S+)>/.exec(smtp.received[0].source)[1]);
  await visitor.see('Unsubscribe');
  expect((await ana.call('GET /me')).notifyByEmail).toBe(true);
  await visitor.press('Unsubscribe');
  await visitor.see("You're unsubscribed");
  expect((await ana.call('GET /me')).notifyByEmail).toBe(false);
});
