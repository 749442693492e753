import { acceptanceChecks } from '../journeys/acceptance';
import { forkServer } from '../remote-backstage';
import { createDetoxDriver } from './detox-driver';
import { startGate } from './gate';

// The address that .detoxrc.js builds into the app.
const serverPort = 3456;

test('the twelve acceptance checks', async () => {
  const { url, backstage, stop } = await forkServer();
  const gate = await startGate(serverPort, Number(new URL(url).port));
  try {
    await acceptanceChecks({ backstage, device: async () => createDetoxDriver(backstage, gate) });
  } finally {
    gate.close();
    await stop();
  }
});
