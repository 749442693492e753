import type { Feature } from '../feature';
import { pruneOldRows } from './prune';

export const upkeepFeature: Feature = { routes: [], jobs: [pruneOldRows] };
