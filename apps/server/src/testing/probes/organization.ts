import type { Probes } from '../probe';

export const probes: Probes = {
  'GET /organization': { allowed: ['staff'] },
  'PUT /organization': {
    allowed: ['staff'],
    call: () => ({ body: { name: 'Her Ledger', timeZone: 'America/Chicago' } }),
  },
  'GET /overview': { allowed: ['staff'] },
};
