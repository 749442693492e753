import { exportsContract } from '@finlit/shared/exports/contract';
import type { Probes } from '../probe';
import { probes as consentProbes } from './consent';

export const probes: Probes = {
  ...Object.fromEntries(Object.keys(exportsContract).map((key) => [key, { allowed: ['staff'] }])),
  'POST /exports/consent/:id': consentProbes['GET /consent-requirements/:id/students'],
};
