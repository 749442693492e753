import type { Scene } from '../driver';
import { acceptanceChecks } from './acceptance';

/** Each starts from an empty database, and runs in the browser and on the iOS and Android code. */
export const journeys: Record<string, (scene: Scene) => Promise<void>> = {
  'the twelve acceptance checks': acceptanceChecks,
};
