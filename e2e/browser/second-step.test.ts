import { expect, test } from 'vitest';
import { appCode, turnOnSecondStep } from '../../apps/server/src/testing/authenticator';
import { signIn } from '../driver';
import { openDesk } from './desk';
import { startStage } from './stage';

async function turnOn(app, { clock }) {
  await app.press('I have an app');
  const key = await app.page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).textContent();
  await app.type('Code', appCode(key.replaceAll(' ', ''), clock.now()));
  await app.press('Turn on');
}

/** Gives her recovery codes. */
async function setUp(app, server) {
  await turnOn(app, server);
  const codes = await app.page.getByText(/(\d{4}-){5}\d{4}/).textContent();
  await app.press('I have saved them');
  return codes.split('\n');
}

test('the checklist leads to the second step, and a recovery code stands in for the app', async () => {
  const stage = await startStage();
  const dana = await stage.server.add.person('staff');
  const desk = await openDesk(stage, dana, '/console');
  await desk.press('Protect staff accounts');
  await desk.press('Set up');
  const codes = await setUp(desk, stage.server);
  expect(codes).toHaveLength(10);
  await desk.see('10 recovery codes left');

  const phone = await stage.device();
  await phone.open('/console/schools');
  await signIn(phone, stage.backstage, dana.email);
  await phone.see('One more step');
  await phone.page.reload();
  await phone.type('Code', '0'.repeat(24));
  await phone.press('Continue');
  await phone.see("That recovery code isn't right");
  await phone.type('Code', codes[0]);
  await phone.press('Continue');
  await phone.see('Add school');
});

test('recovery codes are not closed by a slip', async () => {
  const stage = await startStage();
  const desk = await openDesk(stage, await stage.server.add.person('staff'), '/security');
  await desk.press('Set up');
  await turnOn(desk, stage.server);
  await desk.see('Save your recovery codes');
  await desk.press('Close');
  await desk.press('Go back');
  await desk.press('I have saved them');
  await desk.see('10 recovery codes left');
});

test('once it is required, a colleague who was signed in must set it up, and a new phone takes a new set-up', async () => {
  const stage = await startStage();
  const { server } = stage;
  const [dana, eve] = [
    await server.add.person('staff'),
    await server.add.person('staff', { name: 'Eve Park' }),
  ];
  const { nextCode } = await turnOnSecondStep(server, dana);
  const colleague = await openDesk(stage, eve, '/console/people');
  await colleague.see(dana.name);

  const desk = await openDesk(stage, dana, '/security');
  await desk.see('Your authenticator app is on');
  await desk.press('Require it of all staff');
  await desk.see('Eve Park');
  await desk.press('Require it');
  await desk.see('All staff need a second step');

  await colleague.page.reload();
  await colleague.see('Set up your second step');
  await setUp(colleague, server);
  await colleague.see(dana.name);

  await desk.press('Turn off');
  await desk.type('Code', nextCode());
  await desk.press('Turn it off');
  await desk.see('Set up your second step');
  await setUp(desk, server);
  await desk.see('Your authenticator app is on');
});
