import type { Probes } from '../probe';

export const probes: Probes = {
  'GET /emails': { allowed: ['staff'] },
  'POST /emails/retries': { allowed: ['staff'], call: () => ({ body: {} }) },
};
