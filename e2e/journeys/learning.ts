import type { Scene } from '../driver';
import { addPosting, addSchool, becomeFirstStaff, dayFromNow, save, signUp } from './steps';

export async function learnAndSave(scene: Scene): Promise<void> {
  const staff = await becomeFirstStaff(scene);
  await addSchool(staff);
  await addPosting(staff, 'Summer analyst', await dayFromNow(scene, 30));
  await staff.open('/console/curriculum');
  await staff.press('Add starter curriculum');
  await staff.see('Starter lessons are model-written');

  const student = await signUp(scene, 'Ana Núñez');
  await student.press('Where did my paycheck go?');
  for (const [index, choice] of ['Net pay', '$15.30', 'File a tax return'].entries()) {
    await student.press(choice);
    await save(student, `Check answer ${index + 1}`);
  }
  await student.see('Without one, no refund is sent.');
  await student.press('Finish lesson');
  await student.see('Next lesson');
  await student.open('/');
  await student.see('1 of 14 done');

  await student.open('/tools/compound-growth');
  await student.press('One deposit');
  await student.type('Deposit, exact', '1000');
  await student.type('Yearly interest, exact', '5.25');
  await student.type('Years, exact', '1');
  await student.see('$53.90');

  await student.open('/careers');
  await save(student, 'Save Summer analyst');
  await student.press('My list');
  await student.see('Summer analyst');
}
