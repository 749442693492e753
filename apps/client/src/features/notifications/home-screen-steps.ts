/** An iPhone or iPad gives notifications only to a web app that is on its Home Screen. */
export const homeScreenSteps = [
  'To get reminders here, add this app to your Home Screen:',
  '1. Tap Share, the square with an arrow. It may be in the ••• menu.',
  '2. Tap Add to Home Screen.',
  '3. Open the app from there, sign in if it asks, and turn on notifications.',
].join('\n');
