import type { Client } from '../../apps/server/src/testing/client';
import type { BrowserDriver } from './browser-driver';
import { laptop } from './chromium';
import type { Stage } from './stage';

/** A coordinator's laptop, open at a page of the console. */
export async function openDesk({ device }: Stage, staff: Client, path: string): Promise<BrowserDriver> {
  const desk = await device(staff, { viewport: laptop });
  await desk.open(path);
  return desk;
}
