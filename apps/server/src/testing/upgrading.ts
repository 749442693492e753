import { runUpgrades } from '../db/upgrade';
import type { Feature } from '../features/feature';
import type { Harness } from './harness';

/** Runs a feature's upgrades as at the first start, over rows that a test has put back as an earlier release stored them. */
export async function upgradeAgain({ context }: Harness, { upgrades = [] }: Feature): Promise<void> {
  const ids = upgrades.map(({ id }) => id);
  await context.db.deleteFrom('upgrades').where('id', 'in', ids).execute();
  await runUpgrades(context, upgrades);
}
