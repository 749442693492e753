import { printSetupLink } from '../apps/server/src/features/sign-in/first-staff';
import type { Harness } from '../apps/server/src/testing/harness';
import type { Backstage } from './driver';

export function backstageOf(server: Harness): Backstage {
  return {
    now: async () => server.clock.now(),
    passTime: server.passTime,
    codeFor: async (email) => server.lastCodeFor(email) ?? '',
    async setupPath() {
      await printSetupLink(server.context);
      return server.printed.at(-1)?.split(server.url)[1] ?? '';
    },
  };
}
