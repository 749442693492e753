import { test } from 'vitest';
import { startStage } from './stage';

test("the console's front page says when the server is almost out of space, and when it is", async () => {
  let space = 'low';
  const disk = { readSpace: async () => space, noteFault() {} };
  const { server, device } = await startStage({ overrides: { disk } });
  const desk = await device(await server.add.person('staff'));
  await desk.open('/console');
  await desk.see('The server is almost out of space');
  space = 'full';
  await desk.open('/console');
  await desk.see('The server is out of space');
});
