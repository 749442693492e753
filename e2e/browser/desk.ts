import type { Client } from '../../apps/server/src/testing/client';
import type { BrowserDriver } from './browser-driver';
import type { Stage } from './stage';

/** A coordinator's laptop, open at a page of the console. */
export async function openDesk({ device }: Stage, staff: Client, path: string): Promise<BrowserDriver> {
  const desk = await device(staff, { viewport: { width: 1280, height: 800 } });
  await desk.open(path);
  return desk;
}
