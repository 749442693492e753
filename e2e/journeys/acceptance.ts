import { type Scene, signIn } from '../driver';

export async function acceptanceChecks({ device, backstage }: Scene): Promise<void> {
  const app = await device();
  await app.open(await backstage.setupPath());
  await signIn(app, backstage, 'dana@example.org');
  await app.type('Your name', 'Dana Cole');
  await app.press('Open the console');
  await app.see('Registrations');
  const b = await device();
  await b.open('/');
  await signIn(b, backstage, 'ana@example.org');
  await b.type('Name', 'Ana Núñez');
  await b.choose('School', "My school isn't listed");
  await b.type('School name', 'Garfield High');
  await b.type('City', 'Seattle');
  await b.type('Graduation year', '2030');
  await b.choose('Birth month', 'May');
  await b.type('Birth year', '2010');
  await b.press('Finish');
  await b.see('Hi, Ana');
  await app.see('Registrations');
}
