import type { Probes } from '../probe';
import { memberPersonas } from '../world';

export const probes: Probes = {
  'GET /schools': { allowed: [...memberPersonas, 'newcomer'] },
  'POST /schools': {
    allowed: ['staff'],
    call: () => ({ body: { name: 'Garfield High', city: 'Seattle', timeZone: 'America/Los_Angeles' } }),
  },
};
