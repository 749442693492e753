// The twelve acceptance checks, as one story from an empty database. Staff's steps go through the screens too.
import { hour, minute } from '../../packages/shared/src/time/units';
import { momentAt } from '../../packages/shared/src/time/wall-clock';
import type { Driver, Scene } from '../driver';
import { addPosting, addProgram, addSchool, becomeFirstStaff, dayFromNow, save, signUp, zone } from './steps';

const program = 'Money Basics';
const session = 'Your first budget';

async function check<Result>(name: string, steps: () => Promise<Result>): Promise<Result> {
  try {
    return await steps();
  } catch (cause) {
    throw new Error(`Check ${name}: ${(cause as Error).message}`, { cause });
  }
}

async function register(student: Driver, button: string): Promise<void> {
  await student.press('Find my program');
  await student.press(program);
  await student.press(button);
  await student.see('Hi, ');
}

async function approve(staff: Driver, name: string): Promise<void> {
  await staff.open('/console/queue');
  await save(staff, `Approve ${name}`);
}

async function fillTimes(staff: Driver, title: string, day: string): Promise<void> {
  await staff.type('Title', title);
  await staff.pick('Date', day);
  await staff.pick('Start time', '15:00');
  await staff.pick('End time', '16:00');
}

async function addResource(staff: Driver, title: string, rolesToUntick: string[]): Promise<void> {
  await staff.open('/console/resources');
  await staff.press('Add resource');
  await staff.type('Title', title);
  await staff.type('Link', 'https://example.org/guide');
  for (const role of rolesToUntick) await staff.press(role);
  await save(staff, 'Save resource');
}

export async function acceptanceChecks(scene: Scene): Promise<void> {
  const { backstage } = scene;
  const staff = await becomeFirstStaff(scene);
  await addSchool(staff);

  const ana = await check('1, a new student is not enrolled', async () => {
    const student = await signUp(scene, 'Ana Núñez');
    await student.see("You're not enrolled yet");
    return student;
  });

  await check('2, an open program shows its seats', async () => {
    await addProgram(scene, staff, program);
    await ana.press('Find my program');
    await ana.see('2 seats left');
  });

  await check('3, registering is pending, and only once', async () => {
    await ana.press(program);
    await ana.press('Register');
    await ana.see('Hi, Ana');
    await ana.see('Pending');
    await ana.press(program);
    await ana.seeDisabled('Register');
  });

  await check('4, approval reaches her', async () => {
    await approve(staff, 'Ana Núñez');
    await ana.open('/');
    await ana.see('Approved');
    await ana.press('Notifications, 1 unread');
    await ana.see(`Approved: ${program}`);
  });

  const bea = await check('5, the third student is waitlisted', async () => {
    const second = await signUp(scene, 'Bea Okafor');
    await register(second, 'Register');
    await approve(staff, 'Bea Okafor');
    const third = await signUp(scene, 'Cam Tran');
    await register(third, 'Join the waitlist');
    await third.see('Waitlisted');
    return second;
  });

  await check('6, a session 25 hours ahead brings a reminder after one hour', async () => {
    const day = await dayFromNow(scene, 2);
    const start = momentAt(day, '15:00', zone);
    await backstage.passTime(start - 25 * hour - (await backstage.now()));
    await staff.open('/console/sessions');
    await staff.press('Add session');
    await staff.choose('Cohort', `${program} · Cohort 1`);
    await fillTimes(staff, session, day);
    await save(staff, 'Save session');

    await backstage.passTime(59 * minute);
    await ana.open('/schedule');
    await ana.see(session);
    await ana.open('/notifications');
    await ana.see(`Approved: ${program}`);
    await ana.notSee('Reminder');
    await backstage.passTime(minute);
    await ana.open('/notifications');
    await ana.see(`Reminder: ${session}`);
  });

  await check('7, an event for alumnae is theirs alone', async () => {
    await staff.open('/console/sessions');
    await staff.press('Add event');
    await staff.press('Alumnae');
    await fillTimes(staff, 'Women in banking', await dayFromNow(scene, 3));
    await save(staff, 'Save event');
    const alumna = await signUp(scene, 'Dee Patel', 'Alumna');
    await alumna.open('/schedule');
    await alumna.see('Women in banking');
    await alumna.see('Career event');
    await ana.open('/schedule');
    await ana.see(session);
    await ana.notSee('Women in banking');
  });

  await check('8, a resource for volunteers is theirs alone', async () => {
    await addResource(staff, 'Teaching guide', ['Students', 'Alumnae']);
    await addResource(staff, 'Budget worksheet', []);
    const volunteer = await signUp(scene, 'Eve Adams', 'Volunteer');
    await volunteer.open('/learn?view=resources');
    await volunteer.see('Teaching guide');
    await ana.open('/learn?view=resources');
    await ana.see('Budget worksheet');
    await ana.notSee('Teaching guide');
  });

  await check('9, an email shows only once it is shared', async () => {
    await ana.open('/cohort');
    await ana.see('Bea Okafor');
    await ana.notSee('bea@example.org');
    await bea.open('/profile');
    await bea.press('Share my email');
    await bea.press('Back');
    await bea.press('Cohort');
    await bea.see('bea@example.org');
    await ana.open('/cohort');
    await ana.see('bea@example.org');
  });

  await check('10, offline she has her schedule and cannot register', async () => {
    await addProgram(scene, staff, 'Investing Club');
    await ana.open('/schedule');
    await ana.see(session);
    await ana.press('Home');
    await ana.press('All programs');
    await ana.press('Investing Club');
    await ana.see('Register');
    await ana.setOffline(true);
    await ana.press('Back');
    await ana.press('Investing Club');
    await ana.seeDisabled('Register');
    await ana.press('Back');
    await ana.see(program);
    await ana.press('Back');
    await ana.press('Schedule');
    await ana.see(session);
    await ana.see('Offline — last updated');
    await ana.setOffline(false);
  });

  await check("11, yesterday's deadline is not listed", async () => {
    await addPosting(staff, 'Spring analyst', await dayFromNow(scene, -1));
    await addPosting(staff, 'Summer analyst', await dayFromNow(scene, 0));
    await ana.open('/careers');
    await ana.see('Summer analyst');
    await ana.notSee('Spring analyst');
  });

  await check('12, a deleted account is signed out and leaves the cohort', async () => {
    await bea.open('/profile');
    await bea.press('Delete account');
    await bea.press('Delete my account');
    await bea.see('Sign in or join');
    await ana.open('/cohort');
    await ana.see('Ana Núñez');
    await ana.notSee('Bea Okafor');
  });
}
