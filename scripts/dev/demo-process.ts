// The entry of the server that demo-server.ts bundles and starts.
import { readConfig } from '../../apps/server/src/config';
import { type DemoAccounts, startDemo } from '../../apps/server/src/demo/run';

export interface Orders {
  publicUrl: string;
  dataDir: string;
  /** Set once the data has been seeded. */
  accounts?: DemoAccounts;
}

export interface Ready {
  port: number;
  accounts: DemoAccounts;
}

const { publicUrl, dataDir, accounts }: Orders = JSON.parse(process.argv[2] ?? '');
const settings = { PORT: '0', PUBLIC_URL: publicUrl, DATA_DIR: dataDir, LOG_LEVEL: 'warn' };
const demo = await startDemo(readConfig(settings, import.meta.dirname), accounts);
process.send?.({ port: demo.server.port, accounts: demo.accounts } satisfies Ready);
