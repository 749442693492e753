// Things that people do, through the screens, in more than one journey.
import { addDays, dayAt } from '../../packages/shared/src/time/days';
import { type Driver, type Scene, signIn } from '../driver';

const school = 'Lincoln High';
export const zone = 'America/New_York';

export async function dayFromNow({ backstage }: Scene, days: number): Promise<string> {
  return addDays(dayAt(await backstage.now(), zone), days);
}

export async function becomeFirstStaff({ device, backstage }: Scene): Promise<Driver> {
  const staff = await device();
  await staff.open(await backstage.setupPath());
  await signIn(staff, backstage, 'dana@example.org');
  await staff.type('Your name', 'Dana Cole');
  await staff.press('Open the console');
  await staff.notSee('Set up your program');
  return staff;
}

/** Presses a form's button, and waits for the form to close. */
export async function save(app: Driver, button: string): Promise<void> {
  await app.press(button);
  await app.notSeeControl(button);
}

export async function addSchool(staff: Driver): Promise<void> {
  await staff.open('/console/schools');
  await staff.press('Add school');
  await staff.type('Name', school);
  await staff.type('City', 'Albany');
  await staff.choose('Time zone', 'Eastern Time');
  await save(staff, 'Save');
  await staff.see(school);
}

export async function signUp(
  scene: Scene,
  name: string,
  role: 'Student' | 'Volunteer' | 'Alumna' = 'Student',
): Promise<Driver> {
  const [firstName = ''] = name.split(' ');
  const birthYear = Number((await dayFromNow(scene, 0)).slice(0, 4)) - (role === 'Student' ? 16 : 25);
  const app = await scene.device();
  await app.open('/');
  await signIn(app, scene.backstage, `${firstName.toLowerCase()}@example.org`);
  await app.type('Name', name);
  await app.press(role);
  if (role !== 'Volunteer') {
    await app.choose('School', school);
    await app.type('Graduation year', String(birthYear + 18));
  }
  await app.choose('Birth month', 'May');
  await app.type('Birth year', String(birthYear));
  await app.press('Finish');
  await app.press("Yes, that's right");
  await app.see(`Hi, ${firstName}`);
  return app;
}

export async function addProgram(scene: Scene, staff: Driver, title: string): Promise<void> {
  await staff.open('/console/programs');
  await staff.press('Add program');
  await staff.choose('School', school);
  await staff.type('Title', title);
  await staff.type('Term', 'This term');
  await staff.type('Capacity', '2');
  await staff.pick('Start date', await dayFromNow(scene, 0));
  await staff.pick('End date', await dayFromNow(scene, 90));
  await save(staff, 'Save program');
  await staff.see('Join link');
}

export async function addPosting(staff: Driver, title: string, deadline: string): Promise<void> {
  await staff.open('/console/postings');
  await staff.press('Add posting');
  await staff.type('Title', title);
  await staff.type('Employer', 'Harborline Bank');
  await staff.type('Location', 'Albany');
  await staff.press('Internship');
  await staff.type('Application link', 'https://example.org/apply');
  await staff.pick('Deadline', deadline);
  await save(staff, 'Save posting');
}
